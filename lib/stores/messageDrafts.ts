import { createAccountStore } from '@/lib/account/createAccountStore';

/** A submitted message that the server has not acknowledged. Only the user sends it again. */
export interface UnsentMessage {
  /** The idempotency key of every attempt. */
  id: string;
  showingId: string;
  text: string;
  /** The newest message of the thread at the first attempt. */
  precedingMessageId: string | undefined;
}

interface MessageDraftState {
  draftsByShowingId: Record<string, string | undefined>;
  unsentMessages: UnsentMessage[];
}

export const useMessageDraftStore = createAccountStore<MessageDraftState>('messageDrafts', {
  draftsByShowingId: {},
  unsentMessages: [],
});

export function setMessageDraft(showingId: string, text: string): void {
  useMessageDraftStore.setState(({ draftsByShowingId }) => ({
    // JSON omits an undefined value, so an empty draft leaves no key in storage.
    draftsByShowingId: { ...draftsByShowingId, [showingId]: text || undefined },
  }));
}

export function addUnsentMessage(message: UnsentMessage): void {
  useMessageDraftStore.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages, message],
  }));
}

export function removeUnsentMessage({ id }: UnsentMessage): void {
  useMessageDraftStore.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter((message) => message.id !== id),
  }));
}

/** Moves the text of `message` back to the composer, before anything that was typed since. */
export function restoreAsDraft(message: UnsentMessage): void {
  const draft = useMessageDraftStore.getState().draftsByShowingId[message.showingId];
  setMessageDraft(message.showingId, draft ? `${message.text}\n${draft}` : message.text);
  removeUnsentMessage(message);
}
