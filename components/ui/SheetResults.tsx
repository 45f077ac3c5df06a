import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Flex';
import { FullBleed } from './FullBleed';
import { LoadingPlaceholder, PlaceholderBlock } from './LoadingPlaceholder';
import { Notice } from './Notice';
import type { ListQuery } from './PagedList';
import { QueryView } from './QueryView';

interface SheetResultsProps<Item> {
  query: ListQuery<Item> & { isEnabled: boolean };
  /** Shown while `query` is disabled for lack of search text. */
  hint?: string;
  emptyMessage: string;
  /** Returns a keyed `ListItem`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Search results inside a sheet, whose own scroll view cannot contain a `PagedList`. */
export function SheetResults<Item>({
  query,
  hint,
  emptyMessage,
  renderItem,
}: SheetResultsProps<Item>): ReactElement {
  const { t } = useTranslation();

  if (!query.isEnabled) {
    return (
      <AppText variant="detail" color="textTertiary" style={styles.results}>
        {hint}
      </AppText>
    );
  }

  const placeholder = (
    <LoadingPlaceholder repeatCount={3} isFlush>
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
            <Notice icon={SearchX} message={emptyMessage} />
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
          onPress={() => void query.fetchNextPage?.()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from resizing on each keystroke.
  results: { minHeight: 200 },
});
