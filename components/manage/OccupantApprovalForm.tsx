import Contact from 'lucide-react-native/icons/contact';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { OptionCard } from '@/components/ui/OptionCard';
import { useSaveContactMutation } from '@/hooks/useContacts';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useUpdateSettingsMutation } from '@/hooks/useListingSettings';
import { omitEditedFields } from '@/lib/api/errors';
import { getCurrentError } from '@/lib/api/formErrors';
import type { ListingContact } from '@/lib/api/schema';
import { createContactDraft, toContactInput } from '@/lib/manage/contactDraft';
import { goBack } from '@/lib/navigation';

import { ContactFields } from './ContactFields';
import { FormBody } from './FormBody';
import type { SettingsProps } from './settingsProps';

interface OccupantApprovalFormProps extends SettingsProps {
  contacts: ListingContact[];
}

/** Saves a new or existing contact as one who must confirm, then turns on occupant approval. */
export function OccupantApprovalForm({
  settings,
  contacts,
}: OccupantApprovalFormProps): ReactElement {
  const { t } = useTranslation('manage');
  const [contactId, setContactId] = useState<string>();
  const { draft, updateDraft, hasChanges } = useFormDraft(createContactDraft());
  const contact = contacts.find(({ id }) => id === contactId);
  const contactMutation = useSaveContactMutation(settings.mlsNumber, contact?.id);
  const settingsMutation = useUpdateSettingsMutation(settings.mlsNumber);
  const input = {
    ...toContactInput(contact ? createContactDraft(contact) : draft),
    mustConfirm: true,
  };

  // The form closes after a failure too: submitting it again would add the contact twice.
  function enableOccupantApproval(): void {
    settingsMutation.mutate({ approvalMode: 'agentOccupant' });
    goBack();
  }

  return (
    <FormBody
      submitLabel={t('occupantApproval.submit')}
      onSubmit={() => contactMutation.mutate(input)}
      isPending={contactMutation.isPending}
      error={getCurrentError(contactMutation, input)}
      hasChanges={hasChanges}
      isSaved={contactMutation.isSuccess}
      onSaved={enableOccupantApproval}
    >
      <Notice tone="brand" icon={Users} message={t('occupantApproval.message')} />
      {contacts.length > 0 && (
        <Column role="radiogroup" aria-label={t('occupantApproval.title')} gap="sm">
          {contacts.map(({ id, name, kind }) => (
            <OptionCard
              key={id}
              icon={Contact}
              label={name}
              description={t(`contacts.${kind}`)}
              isSelected={id === contactId}
              onPress={() => setContactId(id)}
            />
          ))}
          <OptionCard
            icon={UserPlus}
            label={t('occupantApproval.newContact')}
            isSelected={!contact}
            onPress={() => setContactId(undefined)}
          />
        </Column>
      )}
      {!contact && (
        <ContactFields
          values={input}
          errors={omitEditedFields(contactMutation.fieldErrors, contactMutation.variables, input)}
          onChange={updateDraft}
        />
      )}
    </FormBody>
  );
}
