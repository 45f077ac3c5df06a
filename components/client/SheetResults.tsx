import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { FullBleed } from '@/components/ui/FullBleed';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import type { PagedQuery } from '@/hooks/usePagedQuery';

interface SheetResultsProps<Item> {
  query: PagedQuery<{ items: Item[] }>;
  emptyMessage: string;
  /** Returns a keyed `ListItem`. */
  renderItem: (item: Item) => ReactElement;
}

/** A paginated list inside a sheet, whose own scroll view cannot contain a `PagedList`. */
export function SheetResults<Item>({
  query,
  emptyMessage,
  renderItem,
}: SheetResultsProps<Item>): ReactElement {
  const { t } = useTranslation('client');
  const placeholder = (
    <LoadingPlaceholder repeatCount={3} style={styles.placeholder}>
      <PlaceholderBlock height={52} />
    </LoadingPlaceholder>
  );

  return (
    <Column gap="sm" style={styles.results}>
      <QueryView query={query} loading={placeholder}>
        {({ items }) =>
          items.length > 0 ? (
            <FullBleed>{items.map(renderItem)}</FullBleed>
          ) : (
            <Notice message={emptyMessage} />
          )
        }
      </QueryView>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <ActionButton
          isCompact
          variant="text"
          label={t('showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from resizing on each keystroke.
  results: { minHeight: 180 },
  placeholder: { padding: 0 },
});
