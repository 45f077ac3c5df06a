import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccessSection } from '@/components/manage/AccessSection';
import { ApprovalModeSection } from '@/components/manage/ApprovalModeSection';
import { AvailabilitySection } from '@/components/manage/AvailabilitySection';
import { LimitsSection } from '@/components/manage/LimitsSection';
import { ManageNotices } from '@/components/manage/ManageNotices';
import { ManageScreen } from '@/components/manage/ManageScreen';
import { ManageShortcuts } from '@/components/manage/ManageShortcuts';
import { MoreSection } from '@/components/manage/MoreSection';
import { Column } from '@/components/ui/Flex';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RADII, SCREEN_MARGIN } from '@/constants/theme';

export default function ManageListingScreen(): ReactElement {
  const queryClient = useQueryClient();
  const placeholder = (
    <LoadingPlaceholder repeatCount={8}>
      <PlaceholderBlock height={62} radius={RADII.card} />
    </LoadingPlaceholder>
  );

  return (
    <ManageScreen loading={placeholder}>
      {(settings) => (
        <ScrollContent
          padding="vertical"
          gap="xl"
          // Pausing adds a notice at the top, which would move the switch away from the finger.
          maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
          onRefresh={() => queryClient.invalidateQueries({ queryKey: ['listings'] })}
        >
          <Column gap="lg" style={styles.cards}>
            <ManageNotices settings={settings} />
            <ManageShortcuts settings={settings} />
            <ApprovalModeSection settings={settings} />
          </Column>
          <AvailabilitySection settings={settings} />
          <AccessSection settings={settings} />
          <LimitsSection settings={settings} />
          <MoreSection settings={settings} />
        </ScrollContent>
      )}
    </ManageScreen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: SCREEN_MARGIN },
});
