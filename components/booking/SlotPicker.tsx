import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { SlotSelection } from '@/hooks/useSlotSelection';
import { DURATIONS_MIN } from '@/lib/api/limits';

import { DaySelector } from './DaySelector';
import { SLOT_COLUMN_COUNT } from './SlotGrid';
import { SlotTimeline } from './SlotTimeline';

interface SlotPickerProps {
  /** The result of `useSlotSelection`. */
  selection: SlotSelection;
}

/** Selects the day, length and start of a showing. Place it in a padded `ScrollContent`. */
export function SlotPicker({ selection }: SlotPickerProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);

  return (
    <Column gap="lg">
      <DaySelector today={selection.today} value={selection.date} onChange={selection.selectDate} />
      <Section title={t('length')}>
        <ChoiceGrid
          label={t('length')}
          options={DURATIONS_MIN.map((value) => ({
            value,
            label: t('common:duration.minutes', { count: value }),
          }))}
          value={selection.durationMin}
          onChange={selection.selectDuration}
        />
      </Section>
      <QueryView query={selection.slotsQuery} loading={<SlotsPlaceholder />}>
        {(slotList) => (
          <SlotTimeline
            slotList={slotList}
            timeZone={selection.timeZone}
            selectedStart={selection.slot?.start}
            onSelect={selection.selectStart}
          />
        )}
      </QueryView>
    </Column>
  );
}

function SlotsPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder repeatCount={2} isFlush>
      <PlaceholderBlock width={88} height={18} />
      <Grid columnCount={SLOT_COLUMN_COUNT}>
        {Array.from({ length: 3 * SLOT_COLUMN_COUNT }, (_, index) => (
          <PlaceholderBlock key={index} height={MIN_TOUCH_TARGET} />
        ))}
      </Grid>
    </LoadingPlaceholder>
  );
}
