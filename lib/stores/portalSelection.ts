import { createAccountStore } from '@/lib/account/createAccountStore';

const useSelectionStore = createAccountStore<{ linkId?: string }>('portalSelection', {});

/** The client link whose view was chosen last. The link can have been removed since. */
export function useSelectedLinkId(): string | undefined {
  return useSelectionStore((state) => state.linkId);
}

export function selectLink(linkId: string): void {
  useSelectionStore.setState({ linkId });
}
