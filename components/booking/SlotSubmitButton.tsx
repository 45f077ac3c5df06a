import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import type { SlotSelection } from '@/hooks/useSlotSelection';
import type { Slot } from '@/lib/api/schema';
import { countDaysBetween, formatDate } from '@/lib/format/date';
import { formatTimeRange } from '@/lib/format/time';

interface SlotSubmitButtonProps {
  selection: SlotSelection;
  /** Receives the selected slot as "Sun, 10:00 – 10:30 AM". */
  formatLabel: (time: string) => string;
  isLoading: boolean;
  onSubmit: (slot: Slot) => void;
}

/** The button under a `SlotPicker`. It is disabled until a slot is selected. */
export function SlotSubmitButton({
  selection: { slot, date, today, timeZone },
  formatLabel,
  isLoading,
  onSubmit,
}: SlotSubmitButtonProps): ReactElement {
  const { t } = useTranslation('booking');
  // A weekday identifies a date only within one week.
  const day = formatDate(date, countDaysBetween(today, date) < 7 ? 'weekdayShort' : 'monthDay');

  return (
    <ActionButton
      isWrite
      label={slot ? formatLabel(`${day}, ${formatTimeRange(slot, timeZone)}`) : t('submit.noSlot')}
      disabled={!slot}
      isLoading={isLoading}
      onPress={() => slot && onSubmit(slot)}
    />
  );
}
