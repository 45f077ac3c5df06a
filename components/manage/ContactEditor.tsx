import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ApiMutation } from '@/hooks/useApiMutation';
import { useDeleteContactMutation, useSaveContactMutation } from '@/hooks/useContacts';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useSheet } from '@/hooks/useSheet';
import { omitEditedFields } from '@/lib/api/errors';
import { getCurrentError } from '@/lib/api/formErrors';
import type { ListingContact } from '@/lib/api/schema';
import { createContactDraft, toContactInput } from '@/lib/manage/contactDraft';

import { ContactFields } from './ContactFields';
import { FormBody } from './FormBody';
import { RowError } from './RowError';
import type { SettingsProps } from './settingsProps';

interface ContactEditorProps extends SettingsProps {
  /** Undefined for a new contact. */
  contact?: ListingContact;
}

export function ContactEditor({ settings, contact }: ContactEditorProps): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { draft, updateDraft, hasChanges } = useFormDraft(createContactDraft(contact));
  const saveMutation = useSaveContactMutation(settings.mlsNumber, contact?.id);
  const deleteMutation = useDeleteContactMutation(settings.mlsNumber);
  const input = toContactInput(draft);
  const fieldErrors = omitEditedFields(saveMutation.fieldErrors, saveMutation.variables, input);

  return (
    <FormBody
      submitLabel={t('common:save')}
      onSubmit={() => saveMutation.mutate(input)}
      isPending={saveMutation.isPending}
      error={getCurrentError(saveMutation, input)}
      hasChanges={hasChanges}
      isSaved={saveMutation.isSuccess || deleteMutation.isSuccess}
    >
      {contact?.isUnreachable && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('contacts.unreachable')}
          message={t('contacts.unreachableHint')}
        />
      )}
      <ContactFields values={input} errors={fieldErrors} onChange={updateDraft}>
        <SwitchRow
          icon={UserCheck}
          label={t('contacts.mustConfirm')}
          description={t(
            settings.approvalMode === 'agentOccupant'
              ? 'contacts.mustConfirmActive'
              : 'contacts.mustConfirmInactive',
          )}
          value={input.mustConfirm}
          onChange={(mustConfirm) => updateDraft({ mustConfirm })}
        />
        <RowError message={fieldErrors.mustConfirm} />
      </ContactFields>
      {contact && <RemoveContactButton contact={contact} mutation={deleteMutation} />}
    </FormBody>
  );
}

interface RemoveContactButtonProps {
  contact: ListingContact;
  mutation: ApiMutation<void, string>;
}

function RemoveContactButton({ contact, mutation }: RemoveContactButtonProps): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const sheet = useSheet();

  function openSheet(): void {
    mutation.reset();
    sheet.open();
  }

  return (
    <>
      <ActionButton
        isWrite
        isCompact
        variant="destructive"
        label={t('contacts.remove')}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={t('contacts.removeTitle', { name: contact.name })}
        message={t('contacts.removeMessage')}
        confirmLabel={t('common:remove')}
        isLoading={mutation.isPending}
        onConfirm={() => mutation.mutate(contact.id, { onSuccess: sheet.close })}
      >
        <ErrorNotice error={mutation.error} />
      </ConfirmSheet>
    </>
  );
}
