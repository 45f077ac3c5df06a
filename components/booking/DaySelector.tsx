import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { DatePicker } from '@/components/ui/DatePicker';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';
import { HORIZON_DAYS } from '@/lib/api/limits';
import { addDays, formatDate } from '@/lib/format/date';

import { DayStrip } from './DayStrip';

interface DaySelectorProps {
  /** The current date in the listing's time zone. */
  today: string;
  value: string;
  onChange: (date: string) => void;
}

export function DaySelector({ today, value, onChange }: DaySelectorProps): ReactElement {
  const { t } = useTranslation('booking');
  const calendarSheet = useSheet();
  const maxDate = addDays(today, HORIZON_DAYS);

  function selectCalendarDate(date: string): void {
    onChange(date);
    calendarSheet.close();
  }

  return (
    <Section
      title={formatDate(value, 'month')}
      trailing={
        <ActionButton
          variant="text"
          isCompact
          icon={Calendar}
          label={t('calendar')}
          onPress={calendarSheet.open}
          style={styles.calendarButton}
        />
      }
    >
      <DayStrip minDate={today} maxDate={maxDate} value={value} onChange={onChange} />
      <ModalSheet {...calendarSheet.props} title={t('calendarTitle')}>
        <DatePicker minDate={today} maxDate={maxDate} value={value} onChange={selectCalendarDate} />
      </ModalSheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  calendarButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.xs },
});
