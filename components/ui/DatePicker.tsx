import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { formatDate, getWeekdayName } from '@/lib/format/date';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Selectable } from './Selectable';

/** Calendar dates as `YYYY-MM-DD`, both inclusive. `end` is unset until the second tap. */
export interface DateRange {
  start?: string;
  end?: string;
}

interface PickerProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  minDate?: string;
  maxDate?: string;
}

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

// The library's `markedDates` needs an entry per day, and a range can be years long.
const SelectionContext = createContext<DateRange>({});

export function DatePicker({ value, onChange, ...limits }: PickerProps<string>): ReactElement {
  return <MonthCalendar {...limits} selection={{ start: value }} onDatePress={onChange} />;
}

export function DateRangePicker({
  value = {},
  onChange,
  ...limits
}: PickerProps<DateRange>): ReactElement {
  function extendRange(date: string): void {
    const { start, end } = value;
    onChange(start && !end && date >= start ? { start, end: date } : { start: date });
  }

  return <MonthCalendar {...limits} selection={value} onDatePress={extendRange} />;
}

interface MonthCalendarProps extends Pick<CalendarProps, 'minDate' | 'maxDate'> {
  selection: DateRange;
  onDatePress: (date: string) => void;
}

function MonthCalendar({
  selection,
  onDatePress,
  minDate,
  maxDate,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  return (
    <SelectionContext value={selection}>
      <Calendar
        current={selection.start ?? minDate}
        minDate={minDate}
        maxDate={maxDate}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DayCell}
        // `timestamp` is midnight UTC, which is the previous day in every American time zone.
        onDayPress={({ dateString }) => onDatePress(dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </SelectionContext>
  );
}

interface MonthHeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <LiveText variant="heading">
          {formatDate(month.toString('yyyy-MM-dd'), 'monthYear')}
        </LiveText>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, weekday) => (
          <Column key={weekday} fill>
            <AppText
              variant="caption"
              color="textTertiary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {getWeekdayName(weekday, 'weekdayShort')}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, state, onPress }: DayCellProps): ReactElement | null {
  const styles = useStyles();
  const { start, end } = use(SelectionContext);
  if (!date) return null;
  const { dateString, day } = date;
  const isEndpoint = dateString === start || dateString === end;
  const isInRange =
    start !== undefined && end !== undefined && start < dateString && dateString < end;
  return (
    <Selectable
      aria-label={formatDate(dateString, 'long')}
      isSelected={isEndpoint || isInRange}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, isInRange && styles.inRange, isEndpoint && styles.endpoint]}
    >
      <AppText
        weight={isEndpoint || state === 'today' ? 'extrabold' : 'medium'}
        color={isEndpoint ? 'onFill' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {day}
      </AppText>
    </Selectable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { gap: 0, minHeight: 24 },
  day: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: RADII.control,
  },
  inRange: { backgroundColor: colors.brandTint },
  endpoint: { backgroundColor: colors.brandFill },
}));
