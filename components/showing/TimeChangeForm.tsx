import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotPicker } from '@/components/booking/SlotPicker';
import { SlotSubmitButton } from '@/components/booking/SlotSubmitButton';
import { ListingRow } from '@/components/listing/ListingRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { type TimeChangeAction, useChangeTimeMutation } from '@/hooks/useShowingActions';
import { useSlotSelection } from '@/hooks/useSlotSelection';
import type { Showing, Slot } from '@/lib/api/schema';
import { formatDayAndTimeRange } from '@/lib/format/time';

import { RescheduleWarningSheet } from './RescheduleWarningSheet';

interface TimeChangeFormProps {
  header: ReactElement;
  showing: Showing;
  action: TimeChangeAction;
  onDone: () => void;
}

export function TimeChangeForm({
  header,
  showing,
  action,
  onDone,
}: TimeChangeFormProps): ReactElement {
  const { t } = useTranslation('showing');
  const { id, listing } = showing;
  const mutation = useChangeTimeMutation(id, action);
  const [slotToConfirm, setSlotToConfirm] = useState<Slot>();
  const selection = useSlotSelection({
    listing,
    showingId: id,
    defaultInstant: showing.start,
    defaultDurationMin: showing.durationMin,
  });
  const { slot, durationMin } = selection;
  const releasesConfirmedTime = action === 'reschedule' && showing.status === 'confirmed';
  const isUnchanged =
    slot !== undefined &&
    Date.parse(slot.start) === Date.parse(showing.start) &&
    durationMin === showing.durationMin;
  // An error is obsolete once another slot is selected, and a retry must not submit that slot.
  const error = !slot || slot.start === mutation.variables?.start ? mutation.error : null;

  function submitSlot({ start }: Slot): void {
    setSlotToConfirm(undefined);
    mutation.mutate({ start, durationMin }, { onSuccess: onDone });
  }

  const footer = (
    <ActionBar notice={<ErrorNotice error={error} onRetry={slot && (() => submitSlot(slot))} />}>
      {isUnchanged ? (
        <ActionButton variant="outlined" label={t('timeChange.keep')} onPress={onDone} />
      ) : (
        <SlotSubmitButton
          selection={selection}
          formatLabel={(time) => t(`timeChange.${action}.submit`, { time })}
          isLoading={mutation.isPending}
          onSubmit={releasesConfirmedTime ? setSlotToConfirm : submitSlot}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen background="surface" header={header} footer={footer}>
      <ScrollContent>
        <ListingRow
          listing={listing}
          caption={t('timeChange.current', {
            time: formatDayAndTimeRange(showing, listing.timeZone),
          })}
        />
        <SlotPicker selection={selection} />
      </ScrollContent>
      {slotToConfirm && (
        <RescheduleWarningSheet
          showing={showing}
          slot={slotToConfirm}
          onClose={() => setSlotToConfirm(undefined)}
          onConfirm={() => submitSlot(slotToConfirm)}
        />
      )}
    </Screen>
  );
}
