import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/lib/adapters/context';
import type { Listing } from '@/lib/api/schema';
import { openDirections } from '@/lib/directions';
import { formatLocality } from '@/lib/format/address';

interface ListingLocationProps {
  listing: Listing;
}

export function ListingLocation({ listing }: ListingLocationProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const { StreetMap } = useAdapters();
  const { mlsNumber, address, lat, lng, isLocationApproximate } = listing;
  const hasCoordinates = lat !== undefined && lng !== undefined;

  return (
    <Section title={t('location.title')}>
      <Card variant="sunken" isFlush>
        {hasCoordinates && (
          <StreetMap
            label={t('location.map', { address })}
            markers={[{ id: mlsNumber, title: address, lat, lng }]}
            style={styles.map}
          />
        )}
        <Row wrap style={styles.footer}>
          <Column style={styles.address}>
            <AppText variant="bodyStrong">{address}</AppText>
            <AppText variant="detail" color="textTertiary">
              {formatLocality(listing)}
            </AppText>
          </Column>
          <ActionButton
            variant="text"
            isCompact
            icon={Navigation}
            label={t('common:directions')}
            onPress={() => openDirections(listing)}
          />
        </Row>
      </Card>
      {hasCoordinates && isLocationApproximate && (
        <AppText variant="detail" color="textTertiary">
          {t('location.approximate')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
  footer: { padding: SPACING.md },
  address: { flexGrow: 1, flexBasis: 140 },
});
