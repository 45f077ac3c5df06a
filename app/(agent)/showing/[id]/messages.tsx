import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageComposer } from '@/components/inbox/MessageComposer';
import { ThreadHeader } from '@/components/inbox/ThreadHeader';
import { ThreadMessages } from '@/components/inbox/ThreadMessages';
import { ThreadPlaceholder } from '@/components/inbox/ThreadPlaceholder';
import { ThreadShowingLink } from '@/components/inbox/ThreadShowingLink';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOutbox } from '@/hooks/useOutbox';
import { useShowingQuery } from '@/hooks/useShowings';
import { useThreadQuery, useThreadReadMarker } from '@/hooks/useThread';
import { isNotFound } from '@/lib/api/errors';

export default function ThreadScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: showing } = useShowingQuery(id);
  const query = useThreadQuery(id);
  const messages = query.data?.items ?? [];
  const outbox = useOutbox(id, messages);
  useThreadReadMarker(id, messages);

  const composer = query.data && !isNotFound(query.error) && (
    <MessageComposer
      showingId={id}
      isSending={outbox.sendingId !== undefined}
      onSend={outbox.sendText}
    />
  );
  return (
    <Screen header={<ThreadHeader showing={showing} />} footer={composer}>
      {showing && <ThreadShowingLink showing={showing} />}
      <QueryView query={query} loading={<ThreadPlaceholder />} notFoundTitle={t('thread.notFound')}>
        {() => <ThreadMessages messages={messages} query={query} outbox={outbox} />}
      </QueryView>
    </Screen>
  );
}
