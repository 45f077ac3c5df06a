import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Photo } from '@/components/ui/Photo';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { ListingSummary } from '@/lib/api/schema';
import { formatShortAddress } from '@/lib/format/address';
import { getListingHref } from '@/lib/listing/routes';

import { BookingTermsChip } from './BookingTermsChip';
import { Fact, ListingFacts } from './ListingFacts';
import { OwnListingLinks } from './OwnListingLinks';

const PHOTO_HEIGHT = 210;

interface ListingCardProps {
  listing: ListingSummary;
}

export const ListingCard = memo(function ListingCard({ listing }: ListingCardProps): ReactElement {
  const { t } = useTranslation('listing');
  const isNarrow = useIsNarrow();
  const { mlsNumber, isListingAgent } = listing;

  return (
    <Card isFlush>
      <Touchable onPress={() => router.navigate(getListingHref(mlsNumber))}>
        <Photo uri={listing.photo} style={styles.photo}>
          <Row wrap justify="space-between" style={styles.chips}>
            <BookingTermsChip listing={listing} />
            {isListingAgent && <StatusChip tone="brand" label={t('yourListing')} />}
          </Row>
        </Photo>
        <Column gap="xs" style={styles.body}>
          <ListingFacts listing={listing} headlineVariant="figure" />
          <Row justify="space-between">
            <Fact icon={MapPin} text={formatShortAddress(listing)} numberOfLines={1} />
            {!isNarrow && (
              <AppText
                variant="detail"
                color="textTertiary"
                numberOfLines={1}
                style={styles.mlsNumber}
              >
                {t('mlsNumber', { mlsNumber })}
              </AppText>
            )}
          </Row>
        </Column>
      </Touchable>
      {isListingAgent && <OwnListingLinks listing={listing} />}
    </Card>
  );
});

export function ListingCardsPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder repeatCount={3}>
      <Card isFlush>
        <PlaceholderBlock height={PHOTO_HEIGHT} radius={0} />
        <Column gap="sm" style={styles.body}>
          <PlaceholderBlock width="40%" height={24} />
          <PlaceholderBlock width="75%" />
          <PlaceholderBlock width="55%" />
        </Column>
      </Card>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT },
  chips: { padding: 10 },
  body: { padding: 14 },
  mlsNumber: { flexShrink: 0, maxWidth: '40%' },
});
