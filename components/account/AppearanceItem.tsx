import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ListItem } from '@/components/ui/ListItem';
import { useSheet } from '@/hooks/useSheet';
import { setAppearance, useAppearanceStore } from '@/lib/stores/appearance';

const OPTIONS = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppearanceItem(): ReactElement {
  const { t } = useTranslation('auth');
  const sheet = useSheet();
  const preference = useAppearanceStore((state) => state.preference);
  return (
    <>
      <ListItem
        icon={SunMoon}
        label={t('appearance.title')}
        value={t(`appearance.${preference}`)}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.props}
        title={t('appearance.title')}
        options={OPTIONS.map((option) => ({ ...option, label: t(`appearance.${option.value}`) }))}
        value={preference}
        onChange={setAppearance}
      />
    </>
  );
}
