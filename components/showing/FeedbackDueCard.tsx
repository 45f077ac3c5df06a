import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { StatusChip } from '@/components/ui/StatusChip';
import { SPACING } from '@/constants/theme';
import type { Showing } from '@/lib/api/schema';
import { formatDayAndTime } from '@/lib/format/time';

interface FeedbackDueCardProps {
  showing: Showing;
}

/** Opens the feedback form. */
export function FeedbackDueCard({ showing }: FeedbackDueCardProps): ReactElement {
  const { t } = useTranslation('showing');
  const { address, photo, timeZone } = showing.listing;
  const time = formatDayAndTime(showing.start, timeZone);
  return (
    <Card
      aria-label={t('list.giveFeedbackFor', { address })}
      accessibilityHint={time}
      onPress={() => router.navigate(`/showing/${showing.id}/feedback`)}
      style={styles.card}
    >
      <Row gap="md">
        <Photo uri={photo} size={44} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {address}
          </AppText>
          <AppText variant="detail" color="textTertiary">
            {time}
          </AppText>
        </Column>
        <StatusChip tone="brand" icon={Star} label={t('list.rate')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
