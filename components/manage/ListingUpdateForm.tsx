import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useSendListingUpdateMutation } from '@/hooks/useListingUpdates';
import { omitEditedFields } from '@/lib/api/errors';
import { MAX_MESSAGE_LENGTH } from '@/lib/api/limits';

import { FormBody } from './FormBody';
import type { SettingsProps } from './settingsProps';

export function ListingUpdateForm({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const [text, setText] = useState('');
  const mutation = useSendListingUpdateMutation(settings.mlsNumber);
  const hasNoRecipients = mutation.data?.recipientCount === 0;

  return (
    <FormBody
      submitLabel={t('update.submit')}
      onSubmit={() => mutation.mutate({ text })}
      isPending={mutation.isPending}
      error={mutation.formError}
      hasChanges={text.trim() !== ''}
      isSaved={mutation.isSuccess && !hasNoRecipients}
    >
      <TextField
        multiline
        autoComplete="off"
        label={t('update.field')}
        placeholder={t('update.placeholder')}
        characterLimit={MAX_MESSAGE_LENGTH}
        value={text}
        onChangeText={setText}
        error={omitEditedFields(mutation.fieldErrors, mutation.variables, { text }).text}
      />
      {hasNoRecipients ? (
        <Notice tone="warning" icon={TriangleAlert} message={t('update.noRecipients')} />
      ) : (
        <Notice tone="brand" icon={Megaphone} message={t('update.audience')} />
      )}
    </FormBody>
  );
}
