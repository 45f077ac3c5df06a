import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { Photo } from '@/components/ui/Photo';
import { RADII } from '@/constants/theme';
import type { BuyerTourStop } from '@/lib/api/schema';
import { openDirections } from '@/lib/directions';
import { formatFullAddress } from '@/lib/format/address';
import { formatDollars } from '@/lib/format/number';
import { formatDayAndTimeRange } from '@/lib/format/time';

import { VisitStatusChip } from './VisitStatusChip';

interface VisitSheetProps extends SheetProps {
  /** A tour stop or a showing. */
  visit: BuyerTourStop;
}

export function VisitSheet({ visit, ...sheetProps }: VisitSheetProps): ReactElement {
  const { t } = useTranslation(['portal', 'common']);
  const { listing } = visit;

  return (
    <ModalSheet {...sheetProps} title={listing.address}>
      <Photo uri={listing.photo} style={styles.photo} />
      <Column>
        {listing.price !== undefined && (
          <AppText variant="figure">{formatDollars(listing.price)}</AppText>
        )}
        <AppText selectable variant="detail" color="textSecondary">
          {formatFullAddress(listing)}
        </AppText>
      </Column>
      <Card variant="sunken">
        <Row wrap justify="space-between">
          <AppText variant="label" weight="semibold">
            {formatDayAndTimeRange(visit, listing.timeZone)}
          </AppText>
          <VisitStatusChip status={visit.status} />
        </Row>
      </Card>
      <ActionButton
        icon={Navigation}
        label={t('common:directions')}
        onPress={() => openDirections(listing)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  photo: { height: 200, borderRadius: RADII.card },
});
