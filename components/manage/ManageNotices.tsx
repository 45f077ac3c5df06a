import CirclePause from 'lucide-react-native/icons/circle-pause';
import Headset from 'lucide-react-native/icons/headset';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useContactsQuery } from '@/hooks/useContacts';
import { useUpdateSettingsMutation } from '@/hooks/useListingSettings';
import { openManageScreen } from '@/lib/manage/routes';
import { useActingAgent } from '@/lib/stores/session';

import type { SettingsProps } from './settingsProps';

/** What needs attention before any setting: operator limits, a pause, unreachable contacts. */
export function ManageNotices({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const { mlsNumber, paused } = settings;
  const actingAgent = useActingAgent();
  const contacts = useContactsQuery(mlsNumber).data?.items ?? [];
  const unreachableContacts = contacts.filter((contact) => contact.isUnreachable);
  const mutation = useUpdateSettingsMutation(mlsNumber);

  return (
    <>
      {actingAgent && (
        <Notice
          tone="info"
          icon={Headset}
          message={t('operator.notice', { name: actingAgent.name })}
        />
      )}
      {paused && (
        <Notice
          tone="warning"
          icon={CirclePause}
          title={t('pause.noticeTitle')}
          message={t('pause.noticeMessage')}
          action={
            actingAgent
              ? undefined
              : {
                  label: t('pause.resume'),
                  isWrite: true,
                  isLoading: mutation.isPending,
                  onPress: () => mutation.mutate({ paused: false }),
                }
          }
        />
      )}
      {unreachableContacts.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          icon={PhoneMissed}
          message={t('contacts.unreachableNamed', { name })}
          action={{
            label: t('contacts.review'),
            onPress: () => openManageScreen(mlsNumber, 'contacts'),
          }}
        />
      ))}
    </>
  );
}
