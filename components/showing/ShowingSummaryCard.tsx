import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { Showing } from '@/lib/api/schema';
import { formatDollars } from '@/lib/format/number';
import { joinDetails } from '@/lib/format/text';
import { formatTimeRange } from '@/lib/format/time';
import { getListingHref } from '@/lib/listing/routes';
import { describeTiming, formatShowingDay } from '@/lib/showing/text';

import { ShowingStatusChip } from './ShowingStatusChip';

interface ShowingSummaryCardProps {
  showing: Showing;
}

export function ShowingSummaryCard({ showing }: ShowingSummaryCardProps): ReactElement {
  const { t } = useTranslation('showing');
  const nowMs = useNow();
  const { address, city, price, photo, timeZone } = showing.listing;
  return (
    <Card isFlush>
      <Touchable
        aria-label={t('detail.viewListing', { address })}
        onPress={() => router.navigate(getListingHref(showing.mlsNumber))}
      >
        <Photo uri={photo} shade="bottom" style={styles.photo}>
          <Row style={styles.caption}>
            <Column fill>
              <AppText variant="lead" color="onFill">
                {address}
              </AppText>
              <AppText variant="detail" color="onFill">
                {joinDetails(city, price !== undefined && formatDollars(price))}
              </AppText>
            </Column>
            <AppIcon icon={ChevronRight} color="onFill" />
          </Row>
        </Photo>
      </Touchable>
      <Row accessible wrap justify="space-between" style={styles.schedule}>
        <Column style={styles.time}>
          <AppText variant="subtitle" weight="extrabold">
            {formatTimeRange(showing, timeZone)}
          </AppText>
          <AppText variant="detail" color="textTertiary">
            {joinDetails(formatShowingDay(showing), describeTiming(showing, nowMs))}
          </AppText>
        </Column>
        <ShowingStatusChip status={showing.status} isNoShow={showing.isNoShow} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { minHeight: 160, justifyContent: 'flex-end', paddingTop: 2 * SPACING.huge },
  caption: { paddingHorizontal: 14, paddingBottom: SPACING.md },
  schedule: { padding: 14 },
  time: { flexShrink: 1 },
});
