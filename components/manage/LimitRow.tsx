import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useOptimisticSettings } from '@/hooks/useListingSettings';
import { useSheet } from '@/hooks/useSheet';
import { formatLimit, type LimitName, listLimitValues } from '@/lib/manage/limits';

import { SettingRow } from './SettingRow';
import type { SettingsProps } from './settingsProps';

interface LimitRowProps extends SettingsProps {
  name: LimitName;
  icon: LucideIcon;
}

/** A numeric setting. Choosing a value in its sheet saves it. */
export function LimitRow({ settings, name, icon }: LimitRowProps): ReactElement {
  const { t } = useTranslation('manage');
  const sheet = useSheet();
  const [displayedSettings, saveSettings] = useOptimisticSettings(settings);
  const currentValue = displayedSettings[name];
  const label = t(`${name}.label`);
  const options = listLimitValues(name, currentValue).map((value) => ({
    value,
    label: formatLimit(name, value),
  }));

  function selectValue(value: number): void {
    sheet.close();
    if (value !== currentValue) saveSettings({ [name]: value });
  }

  return (
    <>
      <SettingRow
        icon={icon}
        label={label}
        value={formatLimit(name, currentValue)}
        onPress={sheet.open}
      />
      <ModalSheet {...sheet.props} title={label}>
        <AppText color="textSecondary">{t(`${name}.description`)}</AppText>
        <ChoiceGrid
          isWrite
          label={label}
          options={options}
          columnCount={3}
          value={currentValue}
          onChange={selectValue}
        />
      </ModalSheet>
    </>
  );
}
