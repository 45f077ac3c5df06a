import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { type ShowingFilters, useShowingsQuery } from '@/hooks/useShowings';
import { formatShowingDay } from '@/lib/showing/text';

import { ShowingCard } from './ShowingCard';

export type ShowingPeriod = 'upcoming' | 'past';

interface ShowingsByDayProps extends ShowingFilters {
  view: ShowingPeriod;
}

export function ShowingsByDay(filters: ShowingsByDayProps): ReactElement {
  const { t } = useTranslation('showing');
  const query = useShowingsQuery(filters);
  return (
    <PagedList
      label={t(`list.${filters.view}Label`)}
      query={query}
      getKey={(showing) => showing.id}
      getSectionTitle={formatShowingDay}
      renderItem={(showing) => <ShowingCard showing={showing} />}
      empty={
        <EmptyPlaceholder
          icon={CalendarCheck}
          title={t(`empty.${filters.view}.title`)}
          message={t(`empty.${filters.view}.message`)}
        />
      }
    />
  );
}
