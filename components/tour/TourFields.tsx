import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuyerSheet } from '@/components/client/BuyerSheet';
import { AppText } from '@/components/ui/AppText';
import { DatePicker } from '@/components/ui/DatePicker';
import { Row } from '@/components/ui/Flex';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { TimePickerSheet } from '@/components/ui/TimePicker';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { TourEditor } from '@/hooks/useTourEditor';
import { HORIZON_DAYS } from '@/lib/api/limits';
import { addDays, formatRelativeDate } from '@/lib/format/date';
import { formatTime } from '@/lib/format/time';
import { getToday } from '@/lib/format/zone';
import { createThemedStyles } from '@/lib/theme';
import {
  DEPARTURE_STEP_MIN,
  getDeparture,
  getTourTimeZone,
  setDate,
  type TourDraft,
} from '@/lib/tour/draft';

import { OriginSheet } from './OriginSheet';

export type TourField = 'buyer' | 'date' | 'departure' | 'origin';

interface TourFieldsProps {
  editor: TourEditor;
  /** The field whose sheet is open. */
  openField: TourField | undefined;
  onOpenField: (field: TourField | undefined) => void;
}

export function TourFields({ editor, openField, onOpenField }: TourFieldsProps): ReactElement {
  const { t } = useTranslation('tour');
  const { draft } = editor;
  const timeZone = getTourTimeZone(draft);
  const today = getToday(timeZone);

  function getSheetProps(field: TourField): SheetProps {
    return { isOpen: openField === field, onClose: () => onOpenField(undefined) };
  }

  function applyChange(nextDraft: TourDraft): void {
    editor.setDraft(nextDraft);
    onOpenField(undefined);
  }

  return (
    <>
      <Row wrap align="stretch">
        <FieldTile
          label={t('builder.buyer')}
          value={draft.buyer?.name ?? t('builder.chooseBuyer')}
          onPress={() => onOpenField('buyer')}
        />
        <FieldTile
          label={t('builder.date')}
          value={formatRelativeDate(draft.date, timeZone)}
          onPress={() => onOpenField('date')}
        />
        <FieldTile
          label={t('builder.departure')}
          value={formatTime(getDeparture(draft), timeZone)}
          onPress={() => onOpenField('departure')}
        />
      </Row>
      <BuyerSheet
        {...getSheetProps('buyer')}
        value={draft.buyer}
        onChange={(buyer) => applyChange({ ...draft, buyer })}
      />
      <ModalSheet {...getSheetProps('date')} title={t('builder.dateTitle')}>
        <DatePicker
          value={draft.date}
          minDate={today}
          maxDate={addDays(today, HORIZON_DAYS)}
          onChange={(date) => applyChange(setDate(draft, date))}
        />
      </ModalSheet>
      <TimePickerSheet
        {...getSheetProps('departure')}
        title={t('builder.departure')}
        minuteStep={DEPARTURE_STEP_MIN}
        value={draft.departureMinute}
        onChange={(departureMinute) => applyChange({ ...draft, departureMinute })}
      />
      <OriginSheet
        {...getSheetProps('origin')}
        onChange={(origin) => applyChange({ ...draft, origin })}
      />
    </>
  );
}

interface FieldTileProps {
  label: string;
  value: string;
  onPress: () => void;
}

function FieldTile({ label, value, onPress }: FieldTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable isWrite aria-label={`${label}, ${value}`} onPress={onPress} style={styles.tile}>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText variant="label" weight="semibold" color="brand">
        {value}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.sunken,
  },
}));
