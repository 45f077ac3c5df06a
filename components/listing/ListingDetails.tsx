import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AgentContactCard } from '@/components/agent/AgentContactCard';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { Listing } from '@/lib/api/schema';
import { formatFullAddress } from '@/lib/format/address';
import { describeUnbookableReason } from '@/lib/listing/unbookable';

import { ListingDescription } from './ListingDescription';
import { Fact, ListingFacts } from './ListingFacts';
import { ListingLocation } from './ListingLocation';
import { ListingPhotoPager, PAGER_HEIGHT } from './ListingPhotoPager';
import { ShowingInstructions } from './ShowingInstructions';

interface ListingDetailsProps {
  listing: Listing;
}

export function ListingDetails({ listing }: ListingDetailsProps): ReactElement {
  const { t } = useTranslation('listing');
  const refusal = describeUnbookableReason(listing);

  return (
    <>
      <ListingPhotoPager listing={listing} />
      <Column gap="xl" style={styles.body}>
        <Column gap="sm">
          <ListingFacts listing={listing} headlineVariant="title" />
          <Fact icon={MapPin} text={formatFullAddress(listing)} />
        </Column>
        {refusal && <Notice {...refusal} tone="warning" icon={CalendarOff} />}
        <ShowingInstructions listing={listing} />
        {listing.listingAgent && (
          <AgentContactCard
            variant="sunken"
            agent={listing.listingAgent}
            caption={t('agent.listingAgent')}
          />
        )}
        <ListingDescription listing={listing} />
        <ListingLocation listing={listing} />
      </Column>
    </>
  );
}

export function ListingDetailsPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder isFlush>
      <PlaceholderBlock height={PAGER_HEIGHT} radius={0} />
      <Column gap="md" style={styles.body}>
        <PlaceholderBlock width="45%" height={28} />
        <PlaceholderBlock width="70%" />
        <PlaceholderBlock width="80%" />
        <Grid columnCount={2}>
          {Array.from({ length: 4 }, (_, index) => (
            <PlaceholderBlock key={index} height={60} />
          ))}
        </Grid>
      </Column>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SCREEN_MARGIN },
});
