import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import type { TourEditor } from '@/hooks/useTourEditor';

import { OriginRow } from './OriginRow';
import { StopTimeline } from './StopTimeline';

interface StopSectionProps {
  editor: TourEditor;
  onStopPress: (mlsNumber: string) => void;
  onAddStops: () => void;
  onOriginPress: () => void;
}

/** The start point and the stops, with the buttons that add and reorder them. */
export function StopSection({
  editor,
  onAddStops,
  onOriginPress,
  onStopPress,
}: StopSectionProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const [isReordering, setIsReordering] = useState(false);
  const { draft, schedule, isEditable } = editor;
  const hasStops = draft.stops.length > 0;

  return (
    <Column gap="md">
      <Column>
        <OriginRow editor={editor} onPress={onOriginPress} />
        <StopTimeline editor={editor} isReordering={isReordering} onStopPress={onStopPress} />
      </Column>
      {isEditable && !hasStops && (
        <EmptyPlaceholder
          icon={MapPinPlus}
          title={t('builder.noStopsTitle')}
          message={t('builder.noStopsMessage')}
          action={{ label: t('builder.chooseHomes'), onPress: onAddStops, isWrite: true }}
        />
      )}
      {isEditable && hasStops && (
        <Grid>
          <ActionButton
            isWrite
            isCompact
            variant="text"
            icon={Plus}
            label={t('builder.addStop')}
            onPress={onAddStops}
          />
          <ActionButton
            isWrite={!isReordering}
            isCompact
            variant="text"
            icon={isReordering ? Check : ArrowUpDown}
            label={isReordering ? t('common:done') : t('builder.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        </Grid>
      )}
      {schedule && (
        <AppText variant="caption" color="textTertiary" align="center">
          {t('builder.estimates')}
        </AppText>
      )}
    </Column>
  );
}
