import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { useCallQueueQuery } from '@/hooks/useCallQueue';
import type { CallQueueItem } from '@/lib/api/schema';
import { formatDay } from '@/lib/format/time';

import { CallCard } from './CallCard';
import { CallOutcomeSheet } from './CallOutcomeSheet';

export function CallQueue(): ReactElement {
  const { t } = useTranslation('operator');
  const query = useCallQueueQuery();
  // A copy, so that a refetch cannot change the time that the operator has read out.
  const [selectedCall, setSelectedCall] = useState<CallQueueItem>();
  return (
    <>
      <PagedList
        label={t('views.queue')}
        query={query}
        getKey={(call) => call.id}
        getSectionTitle={({ start, listing }) => formatDay(start, listing.timeZone, 'long')}
        renderItem={(call) => <CallCard call={call} onRecord={() => setSelectedCall(call)} />}
        empty={
          <EmptyPlaceholder
            icon={CircleCheckBig}
            tone="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
      {selectedCall && (
        <CallOutcomeSheet call={selectedCall} onClose={() => setSelectedCall(undefined)} />
      )}
    </>
  );
}
