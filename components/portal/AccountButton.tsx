import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function AccountButton(
  buttonProps: Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'>,
): ReactElement {
  const { t } = useTranslation('portal');
  return (
    <IconButton
      {...buttonProps}
      icon={UserRound}
      label={t('account.title')}
      onPress={() => router.navigate('/portal/account')}
    />
  );
}
