import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { useBlocksQuery } from '@/hooks/useBlocks';
import { openManageScreen } from '@/lib/manage/routes';

import { HoursRow } from './HoursRow';
import { LimitRow } from './LimitRow';
import type { SettingsProps } from './settingsProps';

export function AvailabilitySection({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const blocks = useBlocksQuery(settings.mlsNumber).data?.items;
  return (
    <ListSection title={t('sections.availability')}>
      <HoursRow settings={settings} />
      <LimitRow settings={settings} name="minNoticeMin" icon={Hourglass} />
      <LimitRow settings={settings} name="maxConcurrent" icon={Layers} />
      <ListItem
        icon={CalendarOff}
        label={t('blocks.label')}
        value={blocks && t('blocks.count', { count: blocks.length })}
        onPress={() => openManageScreen(settings.mlsNumber, 'blocks')}
      />
    </ListSection>
  );
}
