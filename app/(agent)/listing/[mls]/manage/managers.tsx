import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagerList } from '@/components/manage/ManagerList';
import { ManageScreen } from '@/components/manage/ManageScreen';

export default function ManagerListScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('managers.label')}>
      {(settings) => <ManagerList settings={settings} />}
    </ManageScreen>
  );
}
