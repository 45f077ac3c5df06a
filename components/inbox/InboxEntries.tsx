import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { RowsPlaceholder } from '@/components/ui/RowsPlaceholder';
import { useCanMarkRead, useInboxQuery, useMarkReadMutation } from '@/hooks/useInbox';
import { useNow } from '@/hooks/useNow';
import type { InboxEntry, InboxFilter } from '@/lib/api/schema';
import { getNoticeHref } from '@/lib/inbox/routes';

import { InboxEntrySheet } from './InboxEntrySheet';
import { InboxRow } from './InboxRow';

interface InboxEntriesProps {
  filter: InboxFilter | undefined;
}

export function InboxEntries({ filter }: InboxEntriesProps): ReactElement {
  const { t } = useTranslation('inbox');
  const nowMs = useNow();
  const query = useInboxQuery(filter);
  const canMarkRead = useCanMarkRead();
  const markReadMutation = useMarkReadMutation('silent');
  const [expandedEntry, setExpandedEntry] = useState<InboxEntry>();

  function openEntry(entry: InboxEntry): void {
    if (entry.isUnread && canMarkRead) markReadMutation.mutate({ entryId: entry.id });
    if (entry.showingId) router.navigate(getNoticeHref(entry.showingId, entry.kind));
    else setExpandedEntry(entry);
  }

  return (
    <>
      <PagedList
        layout="rows"
        label={t('title')}
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <InboxRow entry={entry} nowMs={nowMs} onPress={() => openEntry(entry)} />
        )}
        loading={<RowsPlaceholder />}
        empty={
          <EmptyPlaceholder
            icon={Inbox}
            title={t(`empty.${filter ?? 'all'}.title`)}
            message={t(`empty.${filter ?? 'all'}.message`)}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/showings') }}
          />
        }
      />
      {expandedEntry && (
        <InboxEntrySheet entry={expandedEntry} onClose={() => setExpandedEntry(undefined)} />
      )}
    </>
  );
}
