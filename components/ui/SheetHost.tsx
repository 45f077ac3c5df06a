import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Column } from './Flex';

const useSheetCountStore = create(() => ({ count: 0 }));

interface SheetHostProps {
  children: ReactNode;
}

/** Presents every `ModalSheet` above the screens in `children`. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const isCovered = useSheetCountStore(({ count }) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Column
        fill
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}

/**
 * Hides the screens from screen readers while `isPresented`. `aria-modal` cannot: iOS applies it to
 * sibling views only, and Android ignores it.
 */
export function useModalAccessibility(isPresented: boolean): void {
  useEffect(() => {
    if (!isPresented) return;
    useSheetCountStore.setState(({ count }) => ({ count: count + 1 }));
    return () => useSheetCountStore.setState(({ count }) => ({ count: count - 1 }));
  }, [isPresented]);
}
