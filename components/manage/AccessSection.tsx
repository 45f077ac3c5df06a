import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Contact from 'lucide-react-native/icons/contact';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { useClientsQuery } from '@/hooks/useClients';
import { useContactsQuery } from '@/hooks/useContacts';
import { useManagersQuery } from '@/hooks/useManagers';
import { openManageScreen } from '@/lib/manage/routes';

import { FeedbackSharingRow } from './FeedbackSharingRow';
import type { SettingsProps } from './settingsProps';

export function AccessSection({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const { mlsNumber, accessNotes, showingInstructions } = settings;
  const contacts = useContactsQuery(mlsNumber).data?.items;
  const sellers = useClientsQuery({ kind: 'seller', mlsNumber }).data?.items;
  const managers = useManagersQuery(mlsNumber).data?.items;
  const accessNotesValue = t(accessNotes ? 'accessNotes.value' : 'none');

  function formatCount(items: unknown[] | undefined): string | undefined {
    return items?.length === 0 ? t('none') : items?.length.toString();
  }

  return (
    <ListSection title={t('sections.access')}>
      <ListItem
        icon={KeyRound}
        label={t('accessNotes.label')}
        value={accessNotes === undefined ? t('accessNotes.hidden') : accessNotesValue}
        onPress={
          accessNotes === undefined ? undefined : () => openManageScreen(mlsNumber, 'access-notes')
        }
      />
      <ListItem
        icon={ClipboardList}
        label={t('showingInstructions.label')}
        value={t(showingInstructions ? 'showingInstructions.value' : 'none')}
        onPress={() => openManageScreen(mlsNumber, 'instructions')}
      />
      <ListItem
        icon={Contact}
        label={t('contacts.label')}
        value={formatCount(contacts)}
        onPress={() => openManageScreen(mlsNumber, 'contacts')}
      />
      <ListItem
        icon={House}
        label={t('sellers.label')}
        value={formatCount(sellers)}
        onPress={() => openManageScreen(mlsNumber, 'sellers')}
      />
      <ListItem
        icon={UserCog}
        label={t('managers.label')}
        value={formatCount(managers?.filter(({ role }) => role !== 'listingAgent'))}
        onPress={() => openManageScreen(mlsNumber, 'managers')}
      />
      <FeedbackSharingRow settings={settings} />
    </ListSection>
  );
}
