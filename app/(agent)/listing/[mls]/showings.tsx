import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ShowingPeriod, ShowingsByDay } from '@/components/showing/ShowingsByDay';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { FilterBar } from '@/components/ui/FilterBar';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useListingQuery } from '@/hooks/useListings';

const PERIODS: ShowingPeriod[] = ['upcoming', 'past'];

export default function ListingShowingsScreen(): ReactElement {
  const { t } = useTranslation(['showing', 'common']);
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const [period, setPeriod] = useState<ShowingPeriod>('upcoming');
  const { data: listing } = useListingQuery(mls);
  return (
    <Screen header={<StackHeader title={t('common:tabs.showings')} subtitle={listing?.address} />}>
      <FilterBar>
        <ChoiceChipRow
          label={t('list.filter')}
          options={PERIODS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </FilterBar>
      <ShowingsByDay key={period} view={period} mlsNumber={mls} />
    </Screen>
  );
}
