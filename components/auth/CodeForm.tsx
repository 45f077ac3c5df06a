import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { MaskedField } from '@/components/ui/MaskedField';
import { FONT_FAMILIES } from '@/constants/theme';
import { useCodeRequestMutation, useCodeSignInMutation } from '@/hooks/useSession';
import { showToast } from '@/lib/toast';

const CODE_LENGTH = 6;
const CODE_MASK = Array.from({ length: CODE_LENGTH }, () => /\d/);

interface CodeFormProps {
  email: string;
}

export function CodeForm({ email }: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const signIn = useCodeSignInMutation();
  const codeRequest = useCodeRequestMutation();

  function submitCode(): void {
    setIsIncomplete(code.length < CODE_LENGTH);
    if (code.length === CODE_LENGTH) signIn.mutate({ email, code });
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setIsIncomplete(false);
    // A seventh digit leaves the code unchanged, and must not use up one of its attempts.
    if (nextCode.length === CODE_LENGTH && nextCode !== code)
      signIn.mutate({ email, code: nextCode });
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    codeRequest.mutate({ email }, { onSuccess: () => showToast('success', t('code.resent')) });
  }

  return (
    <Column gap="lg">
      <MaskedField
        label={t('code.label')}
        mask={CODE_MASK}
        value={code}
        onChangeText={changeCode}
        error={isIncomplete ? t('code.incomplete') : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <ErrorNotice error={signIn.error} onRetry={submitCode} />
      <ErrorNotice error={codeRequest.error} onRetry={resendCode} />
      <Column gap="xs">
        <ActionButton
          isWrite
          label={t('signIn')}
          isLoading={signIn.isPending}
          onPress={submitCode}
        />
        <ActionButton
          isWrite
          variant="text"
          label={t('code.resend')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 62,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
