import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageScreen } from '@/components/manage/ManageScreen';
import { TextSettingForm } from '@/components/manage/TextSettingForm';

export default function AccessNotesScreen(): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <ManageScreen title={t('accessNotes.label')} background="surface" isAgentOnly>
      {(settings) => <TextSettingForm settings={settings} name="accessNotes" />}
    </ManageScreen>
  );
}
