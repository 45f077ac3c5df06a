import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export default function ShowingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.showings')} />}>{null}</Screen>;
}
