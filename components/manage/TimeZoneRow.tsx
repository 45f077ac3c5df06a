import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useUpdateSettingsMutation } from '@/hooks/useListingSettings';
import { useSheet } from '@/hooks/useSheet';
import { AUTOMATIC_TIME_ZONE, formatTimeZoneOption, listTimeZones } from '@/lib/manage/timeZones';

import { SettingRow } from './SettingRow';
import type { SettingsProps } from './settingsProps';

export function TimeZoneRow({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const sheet = useSheet();
  const mutation = useUpdateSettingsMutation(settings.mlsNumber);
  const override = settings.isTimeZoneOverridden ? settings.timeZone : AUTOMATIC_TIME_ZONE;
  const options = listTimeZones(override).map((value) => ({
    value,
    label: formatTimeZoneOption(value),
    description: value === AUTOMATIC_TIME_ZONE ? t('timeZone.automaticDescription') : undefined,
  }));

  return (
    <>
      <SettingRow
        icon={Globe}
        label={t('timeZone.label')}
        value={formatTimeZoneOption(settings.timeZone)}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.props}
        isWrite
        title={t('timeZone.label')}
        options={options}
        value={override}
        onChange={(timeZone) => mutation.mutate({ timeZone })}
      />
    </>
  );
}
