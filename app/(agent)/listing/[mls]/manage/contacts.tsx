import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/manage/ContactList';
import { ManageScreen } from '@/components/manage/ManageScreen';

export default function ContactListScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('contacts.label')}>
      {(settings) => <ContactList settings={settings} />}
    </ManageScreen>
  );
}
