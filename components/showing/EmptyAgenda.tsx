import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { useShowingsQuery } from '@/hooks/useShowings';
import type { ShowingRole } from '@/lib/api/schema';

interface EmptyAgendaProps {
  role: ShowingRole | undefined;
}

export function EmptyAgenda({ role }: EmptyAgendaProps): ReactElement | null {
  const { t } = useTranslation('showing');
  const pastQuery = useShowingsQuery({ view: 'past' }, { enabled: !role });
  const searchAction = { label: t('empty.search'), onPress: () => router.navigate('/listings') };

  if (pastQuery.isLoading) return null;
  if (!role && !pastQuery.data?.items.length) {
    return (
      <EmptyPlaceholder icon={CalendarPlus} title={t('empty.firstUse')} action={searchAction} />
    );
  }
  const isListingSide = role === 'listingAgent';
  return (
    <EmptyPlaceholder
      icon={CalendarCheck}
      title={t('empty.upcoming.title')}
      message={t(isListingSide ? 'empty.listingAgent' : 'empty.showingAgent')}
      action={isListingSide ? undefined : searchAction}
    />
  );
}
