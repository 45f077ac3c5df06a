import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingRow } from '@/components/listing/ListingRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Flex';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Photo } from '@/components/ui/Photo';
import { SearchField } from '@/components/ui/SearchField';
import { SheetResults } from '@/components/ui/SheetResults';
import { useListingsQuery } from '@/hooks/useListings';
import { useSheet } from '@/hooks/useSheet';
import type { ListingSummary } from '@/lib/api/schema';
import { formatLocality } from '@/lib/format/address';

interface OwnListingSearchProps {
  onChange: (listing: ListingSummary) => void;
}

interface SellerListingPickerProps extends OwnListingSearchProps {
  value: ListingSummary | undefined;
  error?: string;
}

/** Chooses one of the listings that the agent manages. */
export function SellerListingPicker({
  value,
  onChange,
  error,
}: SellerListingPickerProps): ReactElement {
  const { t } = useTranslation('client');
  const sheet = useSheet();

  function selectListing(listing: ListingSummary): void {
    sheet.close();
    onChange(listing);
  }

  return (
    <Column gap="sm">
      <AppText variant="label">{t('home.label')}</AppText>
      {value ? (
        <ListingRow listing={value} caption={formatLocality(value)} onPress={sheet.open} />
      ) : (
        <ActionButton
          variant="outlined"
          icon={House}
          label={t('home.choose')}
          onPress={sheet.open}
        />
      )}
      <FieldError message={error} />
      <ModalSheet {...sheet.props} title={t('home.choose')}>
        <OwnListingSearch onChange={selectListing} />
      </ModalSheet>
    </Column>
  );
}

function OwnListingSearch({ onChange }: OwnListingSearchProps): ReactElement {
  const { t } = useTranslation('client');
  const [query, setQuery] = useState('');
  const listingsQuery = useListingsQuery({ mine: true, query });

  return (
    <Column gap="sm">
      <SearchField
        label={t('home.search')}
        placeholder={t('home.searchPlaceholder')}
        maxLength={100}
        query={query}
        onSearch={setQuery}
      />
      <SheetResults
        query={listingsQuery}
        emptyMessage={t(query ? 'home.noMatch' : 'home.empty')}
        renderItem={(listing) => (
          <ListItem
            key={listing.mlsNumber}
            label={listing.address}
            description={formatLocality(listing)}
            leading={<Photo uri={listing.photo} size={44} />}
            onPress={() => onChange(listing)}
          />
        )}
      />
    </Column>
  );
}
