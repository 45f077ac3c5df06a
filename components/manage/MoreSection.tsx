import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { useListingQuery } from '@/hooks/useListings';
import { getListingHref } from '@/lib/listing/routes';
import { openManageScreen } from '@/lib/manage/routes';
import { useIsOperator } from '@/lib/stores/session';

import type { SettingsProps } from './settingsProps';
import { TimeZoneRow } from './TimeZoneRow';

export function MoreSection({ settings }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const { mlsNumber } = settings;
  const isOperator = useIsOperator();
  const isBookable = !useListingQuery(mlsNumber).data?.unbookableReason;
  return (
    <ListSection title={t('sections.more')}>
      {!isOperator && (
        <ListItem
          isWrite
          icon={Megaphone}
          label={t('update.label')}
          description={t('update.description')}
          onPress={() => openManageScreen(mlsNumber, 'update')}
        />
      )}
      {isBookable && (
        <ListItem
          isWrite
          icon={CalendarPlus}
          label={t('links.book')}
          description={t('links.bookDescription')}
          onPress={() => router.navigate(getListingHref(mlsNumber, 'request'))}
        />
      )}
      {!isOperator && (
        <ListItem
          isWrite
          icon={Copy}
          label={t('copy.label')}
          description={t('copy.description')}
          onPress={() => openManageScreen(mlsNumber, 'copy')}
        />
      )}
      <TimeZoneRow settings={settings} />
    </ListSection>
  );
}
