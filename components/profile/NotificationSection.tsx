import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationPrompt } from '@/hooks/useNotificationPermission';
import { useUpdateProfileMutation } from '@/hooks/useProfile';
import type { User } from '@/lib/api/schema';
import { formatPhone } from '@/lib/format/phone';

import { CHANNEL_ICONS, type NotificationChannel } from './channels';
import { PushPermissionNotice } from './PushPermissionNotice';

interface NotificationSectionProps {
  user: User;
}

export function NotificationSection({ user }: NotificationSectionProps): ReactElement {
  const { t } = useTranslation('profile');
  const isReachableWhenClosed = user.notifyEmail || user.notifySms;
  return (
    <ListSection
      title={t('sections.notifications')}
      footnote={t(isReachableWhenClosed ? 'notifications.footnote' : 'notifications.unreachable')}
    >
      <ChannelSwitch
        user={user}
        channel="notifyPush"
        description={t('notifications.pushDescription')}
      />
      {user.notifyPush && <PushPermissionNotice />}
      <ChannelSwitch user={user} channel="notifyEmail" description={user.email} />
      {user.phone ? (
        <ChannelSwitch user={user} channel="notifySms" description={formatPhone(user.phone)} />
      ) : (
        <ListItem
          icon={CHANNEL_ICONS.notifySms}
          label={t('notifications.notifySms')}
          value={t('notifications.addPhone')}
          onPress={() => router.navigate('/profile/edit')}
        />
      )}
    </ListSection>
  );
}

interface ChannelSwitchProps extends NotificationSectionProps {
  channel: NotificationChannel;
  description: string;
}

function ChannelSwitch({ user, channel, description }: ChannelSwitchProps): ReactElement {
  const { t } = useTranslation('profile');
  const { mutate, isPending, variables } = useUpdateProfileMutation();
  const promptForPermission = useNotificationPrompt();
  const pendingValue = isPending ? variables?.[channel] : undefined;

  function savePreference(isEnabled: boolean): void {
    // A second request could be applied before the first.
    if (isPending) return;
    mutate({ [channel]: isEnabled });
    if (channel === 'notifyPush' && isEnabled) void promptForPermission();
  }

  return (
    <SwitchRow
      isWrite
      icon={CHANNEL_ICONS[channel]}
      label={t(`notifications.${channel}`)}
      description={description}
      value={pendingValue ?? user[channel]}
      onChange={savePreference}
    />
  );
}
