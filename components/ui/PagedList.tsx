import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/lib/stores/connectivity';
import { useColors } from '@/lib/theme';

import { AppText } from './AppText';
import { ErrorNotice } from './ErrorNotice';
import { type QueryState, QueryView } from './QueryView';
import { useScreenInsets } from './ScreenInsets';
import { useRefreshControl } from './useRefreshControl';

type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage'
>;

/** The result of `usePagedQuery`, or of any query whose data has `items`. */
export type ListQuery<Item> = QueryState<{ items: Item[] }> & Partial<Pagination>;

interface PagedListProps<Item> {
  /** Accessible name. */
  label: string;
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** A heading is shown above each item whose title differs from that of the previous item. */
  getSectionTitle?: (item: Item) => string;
  empty: ReactElement;
  loading?: ReactElement;
  /** Scrolls with the items. */
  header?: ReactElement;
  /** `cards` have margins and gaps; `rows` reach the edges of the screen. */
  layout?: 'cards' | 'rows';
}

/** A virtualized list with pagination, pull to refresh and every state of `QueryView`. */
export function PagedList<Item>({
  label,
  query,
  getKey,
  renderItem,
  getSectionTitle,
  empty,
  loading,
  header,
  layout = 'cards',
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useScreenInsets();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(query.refetch);
  const { error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void query.fetchNextPage?.();
  }

  function renderRow(item: Item, index: number, previousItem: Item | undefined): ReactElement {
    const title = getSectionTitle?.(item);
    const isSectionStart = previousItem === undefined || title !== getSectionTitle?.(previousItem);
    return (
      <View style={layout === 'cards' && styles.card}>
        {title !== undefined && isSectionStart && (
          <AppText
            role="heading"
            variant="heading"
            style={[styles.heading, layout === 'rows' && styles.cards]}
          >
            {title}
          </AppText>
        )}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <QueryView query={query} loading={loading}>
      {({ items }) => (
        <>
          <FlatList
            aria-label={label}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => renderRow(item, index, items[index - 1])}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ListFooterComponent={
              isFetchingNextPage ? (
                <ActivityIndicator
                  aria-label={t('loading')}
                  color={colors.brand}
                  style={styles.status}
                />
              ) : null
            }
            refreshControl={refreshControl}
            onEndReached={loadNextPage}
            windowSize={9}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[
              styles.content,
              layout === 'cards' && styles.cards,
              { paddingBottom: insets.bottom + SPACING.xs },
            ]}
          />
          {error && !isOffline && (
            <View style={[styles.status, { marginBottom: insets.bottom }]}>
              <ErrorNotice
                error={error}
                onRetry={isFetchNextPageError ? loadNextPage : query.refetch}
              />
            </View>
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cards: { paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  card: { paddingBottom: SPACING.md },
  heading: { paddingBottom: SPACING.sm },
  status: { paddingVertical: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
