import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Outbox } from '@/hooks/useOutbox';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { Message, MessagePage } from '@/lib/api/schema';
import { useIsOffline } from '@/lib/stores/connectivity';
import { useColors } from '@/lib/theme';

import { SentMessageRow } from './SentMessageRow';
import { UnsentMessageRow } from './UnsentMessageRow';

interface ThreadMessagesProps {
  /** Newest first. */
  messages: Message[];
  query: PagedQuery<MessagePage>;
  outbox: Outbox;
}

/** An inverted list: its header is at the bottom of the screen, and its end at the top. */
export function ThreadMessages({ messages, query, outbox }: ThreadMessagesProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const colors = useColors();
  const isOffline = useIsOffline();
  const listRef = useRef<FlatList<Message>>(null);

  useEffect(() => {
    if (outbox.sendingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [outbox.sendingId]);

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  if (messages.length === 0 && outbox.unsentMessages.length === 0) {
    return (
      <EmptyPlaceholder
        icon={MessageCircle}
        title={t('thread.emptyTitle')}
        message={t('thread.emptyMessage')}
      />
    );
  }
  return (
    <>
      {query.error && !isOffline && (
        <View style={styles.error}>
          <ErrorNotice
            error={query.error}
            onRetry={query.isFetchNextPageError ? loadOlderMessages : query.refetch}
          />
        </View>
      )}
      <FlatList
        inverted
        aria-label={t('thread.title')}
        data={messages}
        renderItem={({ item, index }) => (
          <SentMessageRow
            message={item}
            olderMessage={messages[index + 1]}
            newerMessage={messages[index - 1]}
          />
        )}
        ListHeaderComponent={
          <View>
            {outbox.unsentMessages.map((message) => (
              <UnsentMessageRow key={message.id} message={message} outbox={outbox} />
            ))}
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.brand} />
          ) : null
        }
        ref={listRef}
        onEndReached={loadOlderMessages}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  error: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
