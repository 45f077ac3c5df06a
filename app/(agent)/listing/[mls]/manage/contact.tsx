import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactEditor } from '@/components/manage/ContactEditor';
import { ManageScreen } from '@/components/manage/ManageScreen';
import { NotFoundPlaceholder } from '@/components/ui/NotFoundPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { useContactsQuery } from '@/hooks/useContacts';
import type { ListingContact, ListingSettings } from '@/lib/api/schema';

/** Edits the contact with `id`, or adds one if the parameter is absent. */
export default function ContactEditorScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const { mls, id } = useLocalSearchParams<{ mls: string; id?: string }>();
  const contactsQuery = useContactsQuery(mls);

  function renderEditor(settings: ListingSettings, contacts: ListingContact[]): ReactElement {
    const contact = contacts.find((candidate) => candidate.id === id);
    if (id && !contact) return <NotFoundPlaceholder title={t('contacts.notFound')} />;
    return <ContactEditor key={id} settings={settings} contact={contact} />;
  }

  return (
    <ManageScreen
      title={t(id ? 'contacts.editTitle' : 'contacts.add')}
      background="surface"
      isAgentOnly
    >
      {(settings) => (
        <QueryView query={contactsQuery}>{({ items }) => renderEditor(settings, items)}</QueryView>
      )}
    </ManageScreen>
  );
}
