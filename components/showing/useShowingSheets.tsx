import { type ReactElement, useState } from 'react';

import type { Showing } from '@/lib/api/schema';

import { CancelSheet } from './CancelSheet';
import { DeclineSheet } from './DeclineSheet';
import { NoShowSheet } from './NoShowSheet';
import { RunningLateSheet } from './RunningLateSheet';

const SHEETS = {
  decline: DeclineSheet,
  cancel: CancelSheet,
  reportLate: RunningLateSheet,
  markNoShow: NoShowSheet,
};

type SheetAction = keyof typeof SHEETS;

interface ShowingSheets {
  openSheet: (action: SheetAction, showing: Showing) => void;
  /** Render it once per screen. */
  sheet: ReactElement | null;
}

export interface ShowingActionProps {
  showing: Showing;
  onOpenSheet: ShowingSheets['openSheet'];
}

/**
 * A sheet gets a snapshot of the showing and outlives the button that opened it. A live update
 * therefore discards no typed text, and a decision is sent with the start that the user saw.
 */
export function useShowingSheets(): ShowingSheets {
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  function openSheet(action: SheetAction, showing: Showing): void {
    const Sheet = SHEETS[action];
    setSheet(<Sheet showing={showing} onClose={() => setSheet(null)} />);
  }

  return { openSheet, sheet };
}
