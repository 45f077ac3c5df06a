import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gauge from 'lucide-react-native/icons/gauge';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOptimisticSettings } from '@/hooks/useListingSettings';
import { useIsOperator } from '@/lib/stores/session';

import { LimitRow } from './LimitRow';
import type { SettingsProps } from './settingsProps';

export function LimitsSection({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const isOperator = useIsOperator();
  const [{ paused }, saveSettings] = useOptimisticSettings(settings);
  return (
    <ListSection title={t('sections.limits')}>
      <LimitRow settings={settings} name="bufferMin" icon={TimerReset} />
      <LimitRow settings={settings} name="maxPerDay" icon={Gauge} />
      {isOperator ? (
        <ListItem icon={CirclePause} label={t('pause.label')} value={t(paused ? 'on' : 'off')} />
      ) : (
        <SwitchRow
          isWrite
          icon={CirclePause}
          label={t('pause.label')}
          description={t('pause.description')}
          value={paused}
          onChange={(value) => saveSettings({ paused: value })}
        />
      )}
    </ListSection>
  );
}
