import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { SPACING } from '@/constants/theme';
import { useBlocksQuery } from '@/hooks/useBlocks';
import { useListingQuery } from '@/hooks/useListings';
import { getListingHref } from '@/lib/listing/routes';
import { openManageScreen } from '@/lib/manage/routes';

import { BlockCard } from './BlockCard';
import type { SettingsProps } from './settingsProps';

export function BlockList({ settings: { mlsNumber, timeZone } }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const blocksQuery = useBlocksQuery(mlsNumber);
  const hasBlocks = Boolean(blocksQuery.data?.items.length);
  const isBookable = !useListingQuery(mlsNumber).data?.unbookableReason;
  const addAction = {
    label: t('blocks.add'),
    isWrite: true,
    onPress: () => openManageScreen(mlsNumber, 'add-block'),
  };
  const bookAction = {
    label: t('blocks.book'),
    isWrite: true,
    onPress: () => router.navigate(getListingHref(mlsNumber, 'request')),
  };
  const overrideNotice = (
    <View style={styles.notice}>
      <Notice tone="brand" message={t('blocks.override')} action={bookAction} />
    </View>
  );

  return (
    <>
      <PagedList
        label={t('blocks.label')}
        query={blocksQuery}
        getKey={(block) => block.id}
        getSectionTitle={(block) => t(block.repeatsWeekly ? 'blocks.weekly' : 'blocks.upcoming')}
        renderItem={(block) => <BlockCard block={block} timeZone={timeZone} />}
        header={hasBlocks && isBookable ? overrideNotice : undefined}
        empty={
          <EmptyPlaceholder
            icon={CalendarOff}
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
            action={addAction}
          />
        }
      />
      {hasBlocks && (
        <ActionBar>
          <ActionButton {...addAction} icon={Plus} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.lg },
});
