import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';

export function ClientsItem(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <ListItem icon={UsersRound} label={t('clients')} onPress={() => router.navigate('/clients')} />
  );
}

export function CalendarLinkItem(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <ListItem
      icon={CalendarSync}
      label={t('calendar.title')}
      onPress={() => router.navigate('/profile/calendar')}
    />
  );
}

export function PortalItem(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <ListItem
      icon={House}
      label={t('portal.label')}
      description={t('portal.description')}
      onPress={() => router.navigate('/portal')}
    />
  );
}

export function CallCenterItem(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <ListItem
      icon={ClipboardList}
      label={t('callCenter.title')}
      onPress={() => router.navigate('/profile/call-center')}
    />
  );
}
