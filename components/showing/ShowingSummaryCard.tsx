import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND_GRADIENT, SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import type { Showing } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatTimeRange } from '@/lib/format/time';
import { getListingHref } from '@/lib/listing/routes';
import { describeListing } from '@/lib/listing/text';
import { describeTiming, formatShowingDay } from '@/lib/showing/text';

import { ShowingStatusChip } from './ShowingStatusChip';

/** Grows with the caption, so that every line of a long address has contrast. */
const CAPTION_GRADIENT = {
  colors: ['rgba(18, 3, 46, 0)', 'rgba(18, 3, 46, 0.62)', 'rgba(18, 3, 46, 0.84)'],
  locations: [0, 0.45, 1],
} as const;

interface ShowingSummaryCardProps {
  showing: Showing;
}

export function ShowingSummaryCard({ showing }: ShowingSummaryCardProps): ReactElement {
  const { t } = useTranslation('showing');
  const isNarrow = useIsNarrow();
  const nowMs = useNow();
  const { address, photo, timeZone } = showing.listing;
  return (
    <Card isFlush>
      <Touchable
        aria-label={t('detail.viewListing', { address })}
        onPress={() => router.navigate(getListingHref(showing.mlsNumber))}
      >
        <Photo uri={photo} fallback={<BrandBackdrop />} style={styles.photo}>
          <LinearGradient {...CAPTION_GRADIENT} style={styles.caption}>
            <Column fill>
              <AppText variant="lead" color="onFill">
                {address}
              </AppText>
              <AppText variant="detail" color="onFill">
                {describeListing(showing.listing)}
              </AppText>
            </Column>
            <AppIcon icon={ChevronRight} color="onFill" />
          </LinearGradient>
        </Photo>
      </Touchable>
      <Row accessible wrap justify="space-between" style={styles.schedule}>
        <Column style={styles.time}>
          <AppText variant={isNarrow ? 'heading' : 'subtitle'} weight="extrabold">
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

function BrandBackdrop(): ReactElement {
  return (
    <LinearGradient {...BRAND_GRADIENT} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <AppIcon icon={House} size={32} color="onFill" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  photo: { minHeight: 176, justifyContent: 'flex-end', paddingTop: 72 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.huge,
    paddingHorizontal: 14,
    paddingBottom: SPACING.md,
  },
  backdrop: { padding: 14 },
  schedule: { padding: 14 },
  time: { flexShrink: 1 },
});
