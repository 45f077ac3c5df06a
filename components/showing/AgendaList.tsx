import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { PagedList } from '@/components/ui/PagedList';
import { useShowingsQuery } from '@/hooks/useShowings';
import type { ShowingRole } from '@/lib/api/schema';
import { type AgendaRow, buildAgenda } from '@/lib/showing/agenda';
import { formatShowingDay } from '@/lib/showing/text';

import { EmptyAgenda } from './EmptyAgenda';
import { FeedbackDueCard } from './FeedbackDueCard';
import { MovedRowGuard } from './MovedRowGuard';
import { NeedsAnswerCard } from './NeedsAnswerCard';
import { ShowingCard } from './ShowingCard';
import { useShowingSheets } from './useShowingSheets';

interface AgendaListProps {
  role: ShowingRole | undefined;
}

/** What needs an answer, then today's showings, then feedback due, then the later days. */
export function AgendaList({ role }: AgendaListProps): ReactElement {
  const { t } = useTranslation('showing');
  const [isFeedbackExpanded, setIsFeedbackExpanded] = useState(false);
  const { openSheet, sheet } = useShowingSheets();
  const needsAnswerQuery = useShowingsQuery({ view: 'needsAnswer' });
  const feedbackDueQuery = useShowingsQuery({ view: 'feedbackDue' });
  const upcomingQuery = useShowingsQuery({ view: 'upcoming' });
  const queries = [upcomingQuery, needsAnswerQuery, feedbackDueQuery];

  const items = buildAgenda(
    {
      needsAnswer: needsAnswerQuery.data?.items ?? [],
      feedbackDue: feedbackDueQuery.data?.items ?? [],
      upcoming: upcomingQuery.data?.items ?? [],
    },
    { role, isFeedbackExpanded },
  );
  // A section that arrived late would move an Approve button under the user's finger.
  const isReady = upcomingQuery.data && !queries.some((query) => query.isLoading);

  function renderRow({ section, showing, hiddenCount }: AgendaRow, index: number): ReactElement {
    if (section === 'upcoming') return <ShowingCard showing={showing} />;
    if (section === 'needsAnswer') {
      return (
        <MovedRowGuard index={index}>
          <NeedsAnswerCard showing={showing} onOpenSheet={openSheet} />
        </MovedRowGuard>
      );
    }
    return (
      <>
        <FeedbackDueCard showing={showing} />
        {hiddenCount > 0 && (
          <ActionButton
            isCompact
            variant="text"
            label={t('list.showMore', { count: hiddenCount })}
            onPress={() => setIsFeedbackExpanded(true)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <PagedList
        label={t('list.upcomingLabel')}
        query={{
          ...upcomingQuery,
          data: isReady ? { items } : undefined,
          error: queries.find((query) => query.error)?.error ?? null,
          refetch: () => Promise.all(queries.map((query) => query.refetch())),
        }}
        getKey={({ section, showing }) => `${section}.${showing.id}`}
        getSectionTitle={({ section, showing }) =>
          section === 'upcoming' ? formatShowingDay(showing) : t(`list.${section}`)
        }
        renderItem={renderRow}
        empty={<EmptyAgenda role={role} />}
      />
      {sheet}
    </>
  );
}
