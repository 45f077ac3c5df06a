import { useState } from 'react';

interface SheetControls {
  open: () => void;
  close: () => void;
  /** Spread onto the sheet. */
  props: { isOpen: boolean; onClose: () => void };
}

export function useSheet(): SheetControls {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return { open: () => setIsOpen(true), close: closeSheet, props: { isOpen, onClose: closeSheet } };
}
