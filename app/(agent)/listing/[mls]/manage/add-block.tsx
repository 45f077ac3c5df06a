import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockForm } from '@/components/manage/BlockForm';
import { ManageScreen } from '@/components/manage/ManageScreen';

export default function AddBlockScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('blocks.add')} background="surface">
      {(settings) => <BlockForm settings={settings} />}
    </ManageScreen>
  );
}
