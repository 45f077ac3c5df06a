import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { TimeChangeAction } from '@/hooks/useShowingActions';
import { useShowingQuery } from '@/hooks/useShowings';
import { isNotFound } from '@/lib/api/errors';
import { isActionAllowed } from '@/lib/showing/state';

import { TimeChangeForm } from './TimeChangeForm';

interface TimeChangeScreenProps {
  action: TimeChangeAction;
}

/** The screen behind both Reschedule and "Propose another time". */
export function TimeChangeScreen({ action }: TimeChangeScreenProps): ReactElement {
  const { t } = useTranslation('showing');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShowingQuery(id);
  const header = <StackHeader title={t(`timeChange.${action}.title`)} />;

  function returnToShowing(): void {
    router.dismissTo(`/showing/${id}`);
  }

  if (query.data && !isNotFound(query.error) && isActionAllowed(query.data, action)) {
    return (
      <TimeChangeForm
        header={header}
        showing={query.data}
        action={action}
        onDone={returnToShowing}
      />
    );
  }
  return (
    <Screen background="surface" header={header}>
      <QueryView query={query} notFoundTitle={t('detail.notFound')}>
        {() => (
          <EmptyPlaceholder
            icon={CalendarOff}
            tone="warning"
            title={t('timeChange.unavailableTitle')}
            message={t('timeChange.unavailableMessage')}
            action={{ label: t('timeChange.viewShowing'), onPress: returnToShowing }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
