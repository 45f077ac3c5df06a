import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingUpdateForm } from '@/components/manage/ListingUpdateForm';
import { ManageScreen } from '@/components/manage/ManageScreen';

export default function ListingUpdateScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('update.label')} background="surface" isAgentOnly>
      {(settings) => <ListingUpdateForm settings={settings} />}
    </ManageScreen>
  );
}
