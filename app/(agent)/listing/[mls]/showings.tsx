import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ShowingPeriod, ShowingsByDay } from '@/components/showing/ShowingsByDay';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useListingQuery } from '@/hooks/useListings';
import { createThemedStyles } from '@/lib/theme';

const PERIODS: ShowingPeriod[] = ['upcoming', 'past'];

export default function ListingShowingsScreen(): ReactElement {
  const { t } = useTranslation(['showing', 'common']);
  const styles = useStyles();
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const [period, setPeriod] = useState<ShowingPeriod>('upcoming');
  const { data: listing } = useListingQuery(mls);
  return (
    <Screen header={<StackHeader title={t('common:tabs.showings')} subtitle={listing?.address} />}>
      <View style={styles.filters}>
        <ChoiceChipRow
          label={t('list.filter')}
          options={PERIODS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <ShowingsByDay key={period} view={period} mlsNumber={mls} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filters: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
