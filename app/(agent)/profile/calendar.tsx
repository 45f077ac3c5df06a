import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarLinkDetails } from '@/components/profile/CalendarLinkDetails';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { RADII } from '@/constants/theme';
import { useCalendarLinkQuery, useCreateCalendarLinkMutation } from '@/hooks/useCalendarLink';

export default function CalendarLinkScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useCalendarLinkQuery();
  const mutation = useCreateCalendarLinkMutation();
  const introduction = (
    <EmptyPlaceholder
      icon={CalendarSync}
      title={t('calendar.headline')}
      message={t('calendar.summary')}
      action={{
        label: t('calendar.create'),
        isWrite: true,
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(),
      }}
    />
  );
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock height={260} radius={RADII.card} />
    </LoadingPlaceholder>
  );
  return (
    <Screen header={<StackHeader title={t('calendar.title')} />}>
      <QueryView query={query} loading={placeholder}>
        {({ url }) => (url ? <CalendarLinkDetails url={url} /> : introduction)}
      </QueryView>
    </Screen>
  );
}
