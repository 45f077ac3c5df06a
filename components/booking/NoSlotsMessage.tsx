import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { SPACING } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/format/time';

interface NoSlotsMessageProps {
  nextOpening: string | undefined;
  timeZone: string;
  onSelect: (start: string) => void;
}

export function NoSlotsMessage({
  nextOpening,
  timeZone,
  onSelect,
}: NoSlotsMessageProps): ReactElement {
  const { t } = useTranslation('booking');

  return (
    <Column align="center" gap="md" style={styles.container}>
      <Column gap="xs">
        <AppText role="heading" variant="lead" align="center">
          {t('noSlots.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {nextOpening === undefined
            ? t('noSlots.noLaterOpening')
            : t('noSlots.nextOpening', { time: formatDayAndTime(nextOpening, timeZone) })}
        </AppText>
      </Column>
      {nextOpening !== undefined && (
        <ActionButton
          variant="outlined"
          isCompact
          label={t('noSlots.goToNextOpening')}
          onPress={() => onSelect(nextOpening)}
          style={styles.button}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm },
  button: { paddingHorizontal: SPACING.xl },
});
