import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { DateRangePicker } from '@/components/ui/DatePicker';
import { Column } from '@/components/ui/Flex';
import { FullBleed } from '@/components/ui/FullBleed';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { TimePickerSheet } from '@/components/ui/TimePicker';
import { useSheet } from '@/hooks/useSheet';
import type { FieldErrors } from '@/lib/api/schema';
import { formatDayAndTime } from '@/lib/format/time';
import { formatZoneName, getToday, getZoneLabel } from '@/lib/format/zone';
import { type BlockDraft, moveBlockStart, toBlockInput } from '@/lib/manage/blockDraft';
import { formatBlockDays } from '@/lib/manage/blockText';

import { RowError } from './RowError';

const MAX_REASON_LENGTH = 200;

interface BlockFieldsProps {
  draft: BlockDraft;
  timeZone: string;
  errors: FieldErrors;
  onChange: (changes: Partial<BlockDraft>) => void;
}

export function BlockFields({ draft, timeZone, errors, onChange }: BlockFieldsProps): ReactElement {
  const { t } = useTranslation('manage');
  const { isAllDay, repeatsWeekly } = draft;
  const { start, end } = toBlockInput(draft, timeZone);
  const zoneNote =
    getZoneLabel(start, timeZone) && t('blocks.zone', { zone: formatZoneName(timeZone) });

  return (
    <>
      <Column gap="xs">
        <DateRangePicker
          minDate={getToday(timeZone)}
          value={{ start: draft.firstDate, end: draft.lastDate }}
          onChange={(range) => onChange({ firstDate: range.start, lastDate: range.end })}
        />
        <AppText variant="detail" color="textTertiary" align="center">
          {t('blocks.calendarHint')}
        </AppText>
      </Column>
      <FullBleed>
        <ListSection footnote={zoneNote}>
          <SwitchRow
            label={t('blocks.allDay')}
            description={isAllDay ? formatBlockDays({ start, end }, timeZone) : undefined}
            value={isAllDay}
            onChange={(value) => onChange({ isAllDay: value })}
          />
          {!isAllDay && (
            <TimeRow
              label={t('blocks.start')}
              value={formatDayAndTime(start, timeZone)}
              minuteOfDay={draft.startMinute}
              onChange={(startMinute) => onChange(moveBlockStart(draft, startMinute))}
            />
          )}
          <RowError message={errors.start} />
          {!isAllDay && (
            <TimeRow
              label={t('blocks.end')}
              value={formatDayAndTime(end, timeZone)}
              minuteOfDay={draft.endMinute}
              onChange={(endMinute) => onChange({ endMinute })}
            />
          )}
          <RowError message={errors.end} />
          <SwitchRow
            label={t('blocks.repeat')}
            description={
              repeatsWeekly ? formatBlockDays({ start, end, repeatsWeekly }, timeZone) : undefined
            }
            value={repeatsWeekly}
            onChange={(value) => onChange({ repeatsWeekly: value })}
          />
        </ListSection>
      </FullBleed>
      <TextField
        autoComplete="off"
        label={t('blocks.reason')}
        hint={t('blocks.reasonHint')}
        characterLimit={MAX_REASON_LENGTH}
        value={draft.reason}
        onChangeText={(reason) => onChange({ reason })}
        error={errors.reason}
      />
    </>
  );
}

interface TimeRowProps {
  label: string;
  value: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

function TimeRow({ label, value, minuteOfDay, onChange }: TimeRowProps): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <ListItem label={label} value={value} onPress={sheet.open} />
      <TimePickerSheet {...sheet.props} title={label} value={minuteOfDay} onChange={onChange} />
    </>
  );
}
