import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import type { ListingSearch } from '@/hooks/useListings';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSheet } from '@/hooks/useSheet';
import { joinDetails } from '@/lib/format/text';
import { describeFilters, type ListingFilters } from '@/lib/listing/filters';

import { ListingFilterForm } from './ListingFilterForm';

interface ListingSearchControlsProps {
  search: ListingSearch;
  /** An unused field is undefined, never '' or false, so that equal searches share a cache key. */
  onChange: (search: ListingSearch) => void;
}

export function ListingSearchControls({
  search,
  onChange,
}: ListingSearchControlsProps): ReactElement {
  const { t } = useTranslation('listing');
  const filterSheet = useSheet();
  const { query, mine, ...filters } = search;
  const filterLabels = describeFilters(filters);

  function applyFilters(nextFilters: ListingFilters): void {
    onChange({ query, mine, ...nextFilters });
    filterSheet.close();
  }

  return (
    <>
      <Row align="stretch">
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          maxLength={200}
          query={query ?? ''}
          onSearch={(text) => onChange({ ...search, query: text || undefined })}
          boxStyle={styles.searchBox}
        />
        <FiltersButton isActive={filterLabels.length > 0} onPress={filterSheet.open} />
      </Row>
      <ChoiceChipRow
        label={t('search.scope')}
        options={[
          { value: undefined, label: t('search.all') },
          { value: true, label: t('search.mine') },
        ]}
        value={mine}
        onChange={(value) => onChange({ ...search, mine: value })}
      />
      {filterLabels.length > 0 && (
        <Notice
          tone="brand"
          message={joinDetails(...filterLabels)}
          action={{ label: t('filters.clear'), onPress: () => applyFilters({}) }}
        />
      )}
      <ModalSheet {...filterSheet.props} title={t('filters.title')}>
        <ListingFilterForm initialFilters={filters} onApply={applyFilters} />
      </ModalSheet>
    </>
  );
}

interface FiltersButtonProps {
  isActive: boolean;
  onPress: () => void;
}

function FiltersButton({ isActive, onPress }: FiltersButtonProps): ReactElement {
  const { t } = useTranslation('listing');
  const isNarrow = useIsNarrow();
  const action = { icon: SlidersHorizontal, label: t('filters.title'), onPress };

  // A labelled button would clip the search placeholder.
  if (isNarrow) {
    return (
      <IconButton {...action} variant={isActive ? 'solid' : 'tinted'} style={styles.iconButton} />
    );
  }
  return <ActionButton {...action} isCompact variant={isActive ? 'solid' : 'outlined'} />;
}

const styles = StyleSheet.create({
  searchBox: { flex: 1 },
  iconButton: { alignSelf: 'center' },
});
