import { Redirect, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';

export default function CodeEntryScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/sign-in" />;
  return (
    <Screen background="surface" header={<StackHeader title={t('code.title')} />}>
      <ScrollContent gap="xxl">
        <Column align="center" gap="sm">
          <IconAvatar icon={MailCheck} size={64} />
          <AppText role="heading" variant="title" align="center">
            {t('code.heading')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('code.instructions', { email })}
          </AppText>
        </Column>
        <CodeForm email={email} />
      </ScrollContent>
    </Screen>
  );
}
