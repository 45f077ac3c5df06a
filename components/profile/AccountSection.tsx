import Constants from 'expo-constants';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceItem } from '@/components/account/AppearanceItem';
import { SignOutItem } from '@/components/account/SignOutItem';
import { AppText } from '@/components/ui/AppText';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import type { User } from '@/lib/api/schema';

import { CreditsItem } from './CreditsItem';

interface AccountSectionProps {
  user: User;
  passwordHref: string;
}

/** The settings that agents and operators have in common. */
export function AccountSection({ user, passwordHref }: AccountSectionProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <ListSection title={t('sections.account')}>
        <ListItem
          icon={Lock}
          label={t(user.hasPassword ? 'password.change' : 'password.set')}
          onPress={() => router.navigate(passwordHref)}
        />
        <AppearanceItem />
        <CreditsItem />
        <SignOutItem />
      </ListSection>
      <AppText variant="caption" color="textTertiary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </AppText>
    </>
  );
}
