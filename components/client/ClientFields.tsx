import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { EmailField, TextField } from '@/components/ui/TextField';
import type { ClientForm } from '@/hooks/useClientForm';

interface ClientFieldsProps {
  form: ClientForm;
}

/** Autofill is off, because it would offer the agent's own name and email. */
export function ClientFields({ form }: ClientFieldsProps): ReactElement {
  const { t } = useTranslation('client');
  const emailRef = useRef<TextInput>(null);
  const { fieldErrors, mutation } = form;

  return (
    <>
      <TextField
        label={t('form.name')}
        value={form.name}
        onChangeText={form.setName}
        error={fieldErrors.name}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <EmailField
        ref={emailRef}
        label={t('form.email')}
        value={form.email}
        onChangeText={form.setEmail}
        hint={t('form.emailHint')}
        error={fieldErrors.email}
        autoComplete="off"
        returnKeyType="done"
      />
      <ErrorNotice error={mutation.formError} onRetry={form.submit} />
    </>
  );
}
