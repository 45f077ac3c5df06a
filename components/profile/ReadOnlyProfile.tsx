import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import type { User } from '@/lib/api/schema';

import { CHANNEL_ICONS, NOTIFICATION_CHANNELS } from './channels';
import { CallCenterItem, ClientsItem } from './ProfileLinks';
import { ProfileSummary } from './ProfileSummary';

interface ReadOnlyProfileProps {
  user: User;
}

/** The parts of an agent's profile that an operator who acts for them may use. */
export function ReadOnlyProfile({ user }: ReadOnlyProfileProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <ProfileSummary user={user} />
      <ListSection>
        <ClientsItem />
        <CallCenterItem />
      </ListSection>
      <ListSection
        title={t('sections.notifications')}
        footnote={t('readOnly', { name: user.name })}
      >
        {NOTIFICATION_CHANNELS.map((channel) => (
          <ListItem
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            label={t(`notifications.${channel}`)}
            value={t(user[channel] ? 'notifications.on' : 'notifications.off')}
          />
        ))}
      </ListSection>
    </>
  );
}
