import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/auth/HeroScreen';
import { SignInForm } from '@/components/auth/SignInForm';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/lib/stores/session';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const isExpired = useSessionStore((state) => state.isExpired);

  return (
    <HeroScreen>
      <AppText role="heading" variant="title">
        {t('signIn')}
      </AppText>
      {isExpired && (
        <Notice tone="info" icon={LogOut} message={t('errors:codes.unauthenticated')} />
      )}
      <SignInForm
        onCodeSent={(email) => router.navigate({ pathname: '/code', params: { email } })}
      />
      <AppText variant="detail" color="textTertiary" align="center">
        {t('clientHint')}
      </AppText>
    </HeroScreen>
  );
}
