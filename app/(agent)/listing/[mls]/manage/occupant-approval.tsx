import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageScreen } from '@/components/manage/ManageScreen';
import { OccupantApprovalForm } from '@/components/manage/OccupantApprovalForm';
import { QueryView } from '@/components/ui/QueryView';
import { useContactsQuery } from '@/hooks/useContacts';

export default function OccupantApprovalScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const contactsQuery = useContactsQuery(mls);
  return (
    <ManageScreen title={t('occupantApproval.title')} background="surface" isAgentOnly>
      {(settings) => (
        <QueryView query={contactsQuery}>
          {({ items }) => <OccupantApprovalForm settings={settings} contacts={items} />}
        </QueryView>
      )}
    </ManageScreen>
  );
}
