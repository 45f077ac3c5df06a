import type { Showing } from '@/lib/api/schema';

/** The props of a sheet that acts on a showing. Such a sheet is open while it is mounted. */
export interface ShowingSheetProps {
  showing: Showing;
  onClose: () => void;
}
