import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { StatusChip } from '@/components/ui/StatusChip';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Showing } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatDayAndTime, formatDuration, getTimeParts } from '@/lib/format/time';
import { getActiveDelay } from '@/lib/showing/state';

import { ShowingStatusChip } from './ShowingStatusChip';

/** The window width divided by the font scale. Below it, the text needs the photo's space. */
const MIN_WIDTH_FOR_PHOTO = 280;

interface ShowingCardProps {
  showing: Showing;
}

/** A showing in a list that is grouped by day. It opens Showing detail. */
export const ShowingCard = memo(function ShowingCard({ showing }: ShowingCardProps): ReactElement {
  const { t } = useTranslation('showing');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const { listing, start, status, isNoShow } = showing;
  const { clock, period, zoneLabel } = getTimeParts(start, listing.timeZone);
  const delayMin = getActiveDelay(showing);
  const lateLabel = delayMin !== undefined && t('list.lateChip', { count: delayMin });
  const proposalLabel = showing.proposal !== undefined && t('list.proposalChip');
  const details = showing.isShowingAgent
    ? joinDetails(formatDuration(showing.durationMin), showing.buyerName)
    : joinDetails(t('list.yourListing'), showing.showingAgent.name);

  return (
    <Card
      aria-label={joinDetails(
        listing.address,
        formatDayAndTime(start, listing.timeZone),
        t(`status.${isNoShow ? 'noShow' : status}`),
        lateLabel,
        proposalLabel,
        details,
      )}
      onPress={() => router.navigate(`/showing/${showing.id}`)}
      style={styles.card}
    >
      <Row gap="md">
        <Column align="center" style={[styles.time, isNarrow && styles.narrowTime]}>
          <AppText variant="heading">{clock}</AppText>
          <AppText variant="caption" color="textTertiary">
            {zoneLabel ? `${period} ${zoneLabel}` : period}
          </AppText>
        </Column>
        {width / fontScale >= MIN_WIDTH_FOR_PHOTO && (
          <Photo uri={listing.photo} size={isNarrow ? 48 : 64} />
        )}
        <Column fill gap="xs">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {listing.address}
          </AppText>
          <AppText variant="detail" color="textTertiary" numberOfLines={2}>
            {details}
          </AppText>
          <Row wrap gap="xs">
            <ShowingStatusChip status={status} isNoShow={isNoShow} />
            {lateLabel && <StatusChip tone="warning" icon={Timer} label={lateLabel} />}
            {proposalLabel && (
              <StatusChip tone="brand" icon={CalendarClock} label={proposalLabel} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  time: { minWidth: 46 },
  narrowTime: { marginHorizontal: -SPACING.xs },
});
