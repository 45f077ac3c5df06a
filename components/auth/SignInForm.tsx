import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { EmailField, PasswordField } from '@/components/ui/TextField';
import { useCodeRequestMutation, usePasswordSignInMutation } from '@/hooks/useSession';
import { omitEditedFields } from '@/lib/api/errors';

interface SignInFormProps {
  onCodeSent: (email: string) => void;
}

export function SignInForm({ onCodeSent }: SignInFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const passwordRef = useRef<TextInput>(null);
  const [emailText, setEmailText] = useState('');
  const [password, setPassword] = useState('');
  const [method, setMethod] = useState<'password' | 'code'>();
  const signIn = usePasswordSignInMutation();
  const codeRequest = useCodeRequestMutation();

  const email = emailText.trim();
  const mutation = method === 'code' ? codeRequest : signIn;
  const credentials = { email, password };
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, credentials);

  function submitPassword(): void {
    setMethod('password');
    if (email && password) signIn.mutate(credentials);
  }

  function requestCode(): void {
    setMethod('code');
    if (email) codeRequest.mutate({ email }, { onSuccess: () => onCodeSent(email) });
  }

  return (
    <Column gap="lg">
      <EmailField
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        value={emailText}
        onChangeText={setEmailText}
        error={method && !email ? t('emailRequired') : fieldErrors.email}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label={t('password')}
        value={password}
        onChangeText={setPassword}
        error={method === 'password' && !password ? t('passwordRequired') : fieldErrors.password}
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      <ErrorNotice
        error={mutation.formError}
        onRetry={method === 'code' ? requestCode : submitPassword}
      />
      <ActionButton
        isWrite
        label={t('signIn')}
        isLoading={signIn.isPending}
        onPress={submitPassword}
      />
      <ActionButton
        isWrite
        variant="outlined"
        label={t('requestCode')}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
    </Column>
  );
}
