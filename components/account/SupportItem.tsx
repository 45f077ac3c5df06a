import Headset from 'lucide-react-native/icons/headset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { dialPhone } from '@/lib/links';
import { useSessionUser } from '@/lib/stores/session';

export function SupportItem(): ReactElement | null {
  const { t } = useTranslation('auth');
  const user = useSessionUser();
  if (!user) return null;
  return (
    <ListItem
      icon={Headset}
      label={t('support.call')}
      description={t('support.hours')}
      onPress={() => dialPhone(user.supportPhone)}
    />
  );
}
