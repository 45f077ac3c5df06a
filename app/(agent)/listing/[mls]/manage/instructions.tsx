import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageScreen } from '@/components/manage/ManageScreen';
import { TextSettingForm } from '@/components/manage/TextSettingForm';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOperator } from '@/lib/stores/session';

export default function ShowingInstructionsScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const isOperator = useIsOperator();
  return (
    <ManageScreen title={t('showingInstructions.label')} background="surface">
      {(settings) =>
        isOperator ? (
          <ScrollContent>
            <Card variant="sunken">
              <AppText selectable>{settings.showingInstructions || t('none')}</AppText>
            </Card>
          </ScrollContent>
        ) : (
          <TextSettingForm settings={settings} name="showingInstructions" />
        )
      }
    </ManageScreen>
  );
}
