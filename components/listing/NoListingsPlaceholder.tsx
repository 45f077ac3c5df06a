import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import type { ListingSearch } from '@/hooks/useListings';

interface NoListingsPlaceholderProps {
  search: ListingSearch;
  onChange: (search: ListingSearch) => void;
  onRefresh: () => void;
}

/** Explains an empty result, and offers the next wider search. */
export function NoListingsPlaceholder({
  search,
  onChange,
  onRefresh,
}: NoListingsPlaceholderProps): ReactElement {
  const { t } = useTranslation('listing');
  const cause = getEmptyCause(search);
  const { icon, onPress } = {
    noOwnMatch: { icon: SearchX, onPress: () => onChange({ ...search, mine: undefined }) },
    noMatch: { icon: SearchX, onPress: () => onChange({}) },
    noOwnListings: { icon: House, onPress: () => onChange({}) },
    noListings: { icon: House, onPress: onRefresh },
  }[cause];

  return (
    <EmptyPlaceholder
      icon={icon}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}
      action={{ label: t(`empty.${cause}.action`), onPress }}
    />
  );
}

type EmptyCause = 'noOwnMatch' | 'noMatch' | 'noOwnListings' | 'noListings';

function getEmptyCause({
  mine,
  query,
  minPrice,
  maxPrice,
  minBeds,
  status,
}: ListingSearch): EmptyCause {
  const isFiltered = [query, minPrice, maxPrice, minBeds, status].some(
    (value) => value !== undefined,
  );
  if (isFiltered) return mine ? 'noOwnMatch' : 'noMatch';
  return mine ? 'noOwnListings' : 'noListings';
}
