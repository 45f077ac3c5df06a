import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockList } from '@/components/manage/BlockList';
import { ManageScreen } from '@/components/manage/ManageScreen';

export default function BlockedTimesScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('blocks.label')}>
      {(settings) => <BlockList settings={settings} />}
    </ManageScreen>
  );
}
