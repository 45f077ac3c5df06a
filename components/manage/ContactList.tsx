import Contact from 'lucide-react-native/icons/contact';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { SPACING } from '@/constants/theme';
import { useContactsQuery } from '@/hooks/useContacts';
import { openManageScreen } from '@/lib/manage/routes';
import { useIsOperator } from '@/lib/stores/session';

import { ContactCard } from './ContactCard';
import type { SettingsProps } from './settingsProps';

export function ContactList({ settings: { mlsNumber } }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const isOperator = useIsOperator();
  const contactsQuery = useContactsQuery(mlsNumber);
  const hasContacts = Boolean(contactsQuery.data?.items.length);
  const addAction = {
    label: t('contacts.add'),
    isWrite: true,
    onPress: () => openManageScreen(mlsNumber, 'contact'),
  };
  const description = (
    <AppText color="textSecondary" style={styles.description}>
      {t('contacts.description')}
    </AppText>
  );

  return (
    <>
      <PagedList
        label={t('contacts.label')}
        query={contactsQuery}
        getKey={(contact) => contact.id}
        renderItem={(contact) => <ContactCard contact={contact} isEditable={!isOperator} />}
        header={hasContacts ? description : undefined}
        empty={
          <EmptyPlaceholder
            icon={Contact}
            title={t('contacts.emptyTitle')}
            message={isOperator ? undefined : t('contacts.emptyMessage')}
            action={isOperator ? undefined : addAction}
          />
        }
      />
      {hasContacts && !isOperator && (
        <ActionBar>
          <ActionButton {...addAction} icon={UserPlus} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: SPACING.lg },
});
