import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SellerSection } from '@/components/client/SellerSection';
import { ManageScreen } from '@/components/manage/ManageScreen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function SellerListScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('sellers.label')}>
      {(settings) => (
        <ScrollContent padding="vertical">
          <SellerSection mlsNumber={settings.mlsNumber} />
        </ScrollContent>
      )}
    </ManageScreen>
  );
}
