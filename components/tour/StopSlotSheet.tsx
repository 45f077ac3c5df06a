import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useSlotsQuery } from '@/hooks/useSlotSelection';
import type { SlotList, TourStop } from '@/lib/api/schema';
import { formatTime } from '@/lib/format/time';

interface StopSlotsProps {
  stop: TourStop;
  /** The date of the tour. */
  date: string;
  /** Without `start`, the server plans the stop after the last one. */
  onSelect: (start?: string) => void;
}

/** Selects a new start for a stop that has left the route. */
export function StopSlotSheet({
  isOpen,
  onClose,
  ...slotsProps
}: SheetProps & StopSlotsProps): ReactElement {
  const { t } = useTranslation('booking');
  const { stop, onSelect } = slotsProps;
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('tourStop.title', { address: stop.listing.address })}
    >
      <ActionButton isWrite label={t('tourStop.addLast')} onPress={() => onSelect()} />
      <Section title={t('tourStop.slots')}>
        <StopSlots {...slotsProps} />
      </Section>
    </ModalSheet>
  );
}

function StopSlots({ stop, date, onSelect }: StopSlotsProps): ReactElement {
  const { t } = useTranslation('booking');
  const query = useSlotsQuery(stop.mlsNumber, { date, durationMin: stop.durationMin });

  function renderSlots({ items }: SlotList): ReactElement {
    const options = items
      .filter(
        ({ start, overlapsOwnShowing }) =>
          !overlapsOwnShowing && Date.parse(start) !== Date.parse(stop.start),
      )
      .map(({ start }) => ({ value: start, label: formatTime(start, stop.listing.timeZone) }));
    if (options.length === 0) return <Notice message={t('tourStop.noSlots')} />;
    return (
      <ChoiceGrid
        isWrite
        label={t('tourStop.slots')}
        columnCount={3}
        options={options}
        value={undefined}
        onChange={onSelect}
      />
    );
  }

  return <QueryView query={query}>{renderSlots}</QueryView>;
}
