import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ui/ActionTile';
import { Grid } from '@/components/ui/Grid';
import { getListingHref } from '@/lib/listing/routes';

import type { SettingsProps } from './settingsProps';

const SHORTCUTS = [
  { subroute: 'showings', icon: CalendarCheck },
  { subroute: 'activity', icon: ChartColumn },
  { subroute: 'feedback', icon: MessageSquareText },
] as const;

export function ManageShortcuts({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <Grid>
      {SHORTCUTS.map(({ subroute, icon }) => (
        <ActionTile
          key={subroute}
          icon={icon}
          label={t(`links.${subroute}`)}
          onPress={() => router.navigate(getListingHref(settings.mlsNumber, subroute))}
        />
      ))}
    </Grid>
  );
}
