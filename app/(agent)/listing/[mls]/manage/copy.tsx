import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CopySourceList } from '@/components/manage/CopySourceList';
import { ManageScreen } from '@/components/manage/ManageScreen';

export default function CopyRulesScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('copy.label')} background="surface" isAgentOnly>
      {(settings) => <CopySourceList settings={settings} />}
    </ManageScreen>
  );
}
