import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockTime } from '@/lib/format/time';

import { ActionButton } from './ActionButton';
import { ChoiceGrid } from './ChoiceTile';
import { Column } from './Flex';
import { ModalSheet, type SheetProps } from './ModalSheet';
import { Section } from './Section';

const NOON = 12 * 60;
const HOUR_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % 12,
  label: String(index + 1),
}));

interface TimePickerProps {
  /** Minutes after midnight. */
  value: number;
  onChange: (minuteOfDay: number) => void;
  minuteStep?: 5 | 15 | 30;
}

export function TimePicker({ value, onChange, minuteStep = 15 }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const periodStart = value >= NOON ? NOON : 0;
  const hour = Math.floor(value / 60) % 12;
  const minute = value % 60;
  const minuteOptions = Array.from({ length: 60 / minuteStep }, (_, index) => ({
    value: index * minuteStep,
    label: `:${String(index * minuteStep).padStart(2, '0')}`,
  }));
  return (
    <Column gap="lg">
      <Section title={t('time.hour')}>
        <ChoiceGrid
          label={t('time.hour')}
          options={HOUR_OPTIONS}
          columnCount={6}
          gap="xs"
          value={hour}
          onChange={(nextHour) => onChange(periodStart + nextHour * 60 + minute)}
        />
      </Section>
      <Section title={t('time.minute')}>
        <ChoiceGrid
          label={t('time.minute')}
          options={minuteOptions}
          columnCount={Math.min(minuteOptions.length, 6)}
          gap="xs"
          value={minute}
          onChange={(nextMinute) => onChange(periodStart + hour * 60 + nextMinute)}
        />
      </Section>
      <ChoiceGrid
        label={t('time.period')}
        options={[
          { value: 0, label: t('time.am') },
          { value: NOON, label: t('time.pm') },
        ]}
        gap="xs"
        value={periodStart}
        onChange={(nextPeriodStart) => onChange(nextPeriodStart + hour * 60 + minute)}
      />
    </Column>
  );
}

interface TimePickerSheetProps extends SheetProps, TimePickerProps {
  title: string;
}

/** Calls `onChange` once, when the user confirms the time. */
export function TimePickerSheet({
  isOpen,
  onClose,
  title,
  onChange,
  ...pickerProps
}: TimePickerSheetProps): ReactElement {
  function confirmTime(minuteOfDay: number): void {
    onClose();
    onChange(minuteOfDay);
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      <TimeForm {...pickerProps} onChange={confirmTime} />
    </ModalSheet>
  );
}

function TimeForm({ value, onChange, minuteStep }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <>
      <TimePicker value={draft} onChange={setDraft} minuteStep={minuteStep} />
      <ActionButton
        label={t('time.confirm', { time: formatClockTime(draft) })}
        onPress={() => onChange(draft)}
      />
    </>
  );
}
