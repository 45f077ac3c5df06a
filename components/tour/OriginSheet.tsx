import { useMutation } from '@tanstack/react-query';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet, type SheetProps } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SheetResults } from '@/components/ui/SheetResults';
import { useAddressSuggestionsQuery } from '@/hooks/useAddresses';
import { useAdapters } from '@/lib/adapters/context';
import { useIsOperator } from '@/lib/stores/session';
import type { TourOrigin } from '@/lib/tour/draft';

interface OriginInputProps {
  onChange: (origin: TourOrigin) => void;
}

export function OriginSheet({
  onChange,
  ...sheetProps
}: SheetProps & OriginInputProps): ReactElement {
  const { t } = useTranslation('tour');
  // An operator's phone is not where the agent is.
  const isOperator = useIsOperator();
  return (
    <ModalSheet {...sheetProps} title={t('origin.title')}>
      {!isOperator && <PhoneLocationButton onChange={onChange} />}
      <AddressSearch onChange={onChange} />
    </ModalSheet>
  );
}

function PhoneLocationButton({ onChange }: OriginInputProps): ReactElement {
  const { t } = useTranslation('tour');
  const { getCurrentLocation } = useAdapters();
  const locationMutation = useMutation({ mutationFn: getCurrentLocation });
  const status = locationMutation.data?.status;

  function requestLocation(): void {
    // The callback does not run if the sheet has closed, so a slow fix cannot replace an address.
    locationMutation.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status === 'granted') onChange(result.coordinate);
      },
    });
  }

  if (status === 'denied' || status === 'unavailable') {
    return <Notice tone="warning" icon={LocateOff} message={t(`origin.${status}`)} />;
  }
  return (
    <ActionButton
      variant="outlined"
      icon={LocateFixed}
      label={t('origin.useLocation')}
      isLoading={locationMutation.isPending}
      onPress={requestLocation}
    />
  );
}

function AddressSearch({ onChange }: OriginInputProps): ReactElement {
  const { t } = useTranslation('tour');
  const [query, setQuery] = useState('');
  const suggestionsQuery = useAddressSuggestionsQuery(query);

  return (
    <>
      <SearchField
        label={t('origin.search')}
        placeholder={t('origin.placeholder')}
        autoComplete="street-address"
        maxLength={200}
        query={query}
        onSearch={setQuery}
      />
      <SheetResults
        query={suggestionsQuery}
        hint={t('origin.hint')}
        emptyMessage={t('origin.noMatch')}
        renderItem={({ label, lat, lng, precision }, index) => (
          <ListItem
            key={index}
            icon={precision === 'address' ? MapPin : CircleDashed}
            label={label}
            description={precision === 'address' ? undefined : t(`origin.${precision}`)}
            onPress={() => onChange({ lat, lng, address: label })}
          />
        )}
      />
    </>
  );
}
