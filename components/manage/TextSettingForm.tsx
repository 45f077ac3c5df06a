import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useUpdateSettingsMutation } from '@/hooks/useListingSettings';
import { omitEditedFields } from '@/lib/api/errors';

import { FormBody } from './FormBody';
import type { SettingsProps } from './settingsProps';

const FIELD_PROPS = {
  // Without autocorrection the keyboard neither rewrites a code nor adds it to its dictionary.
  accessNotes: { characterLimit: 500, autoCorrect: false },
  showingInstructions: { characterLimit: 2000 },
};

const AUDIENCE_ICONS = { accessNotes: Lock, showingInstructions: Eye };

interface TextSettingFormProps extends SettingsProps {
  name: 'accessNotes' | 'showingInstructions';
}

export function TextSettingForm({ settings, name }: TextSettingFormProps): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const mutation = useUpdateSettingsMutation(settings.mlsNumber, 'inline');
  // Until the first edit, the field follows changes that a co-manager makes.
  const [editedText, setEditedText] = useState<string>();
  const savedText = settings[name] ?? '';
  const text = editedText ?? savedText;
  const input = { [name]: text };
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, input);

  return (
    <FormBody
      submitLabel={t('common:save')}
      onSubmit={() => mutation.mutate(input)}
      isPending={mutation.isPending}
      error={mutation.formError}
      hasChanges={text !== savedText}
      isSaved={mutation.isSuccess}
    >
      <TextField
        {...FIELD_PROPS[name]}
        multiline
        isLabelHidden
        autoComplete="off"
        label={t(`${name}.label`)}
        placeholder={t(`${name}.placeholder`)}
        value={text}
        onChangeText={setEditedText}
        error={fieldErrors[name]}
      />
      <Notice tone="brand" icon={AUDIENCE_ICONS[name]} message={t(`${name}.audience`)} />
    </FormBody>
  );
}
