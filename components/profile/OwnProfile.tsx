import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SupportItem } from '@/components/account/SupportItem';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import type { User } from '@/lib/api/schema';

import { AccountSection } from './AccountSection';
import { NotificationSection } from './NotificationSection';
import { CalendarLinkItem, CallCenterItem, ClientsItem, PortalItem } from './ProfileLinks';
import { ProfileSummary } from './ProfileSummary';

interface OwnProfileProps {
  user: User;
}

export function OwnProfile({ user }: OwnProfileProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <ProfileSummary
        user={user}
        trailing={
          <IconButton
            variant="tinted"
            icon={Pencil}
            iconSize={20}
            label={t('edit.title')}
            onPress={() => router.navigate('/profile/edit')}
          />
        }
      />
      <ListSection title={t('sections.work')}>
        <ClientsItem />
        <CalendarLinkItem />
        {user.hasPortal && <PortalItem />}
      </ListSection>
      <ListSection title={t('sections.help')}>
        <SupportItem />
        <CallCenterItem />
      </ListSection>
      <NotificationSection user={user} />
      <AccountSection user={user} passwordHref="/profile/password" />
    </>
  );
}
