import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useTourActions } from '@/hooks/useTourActions';
import type { TourEditor } from '@/hooks/useTourEditor';
import type { Tour } from '@/lib/api/schema';
import { useStoredDraft } from '@/lib/stores/tourDrafts';
import { createThemedStyles } from '@/lib/theme';
import { hasConflict, hasFixedTime } from '@/lib/tour/stop';

import { DeleteTourButton } from './DeleteTourButton';
import { DroppedStopCard } from './DroppedStopCard';
import { MapButton } from './MapButton';
import { NextStopCard } from './NextStopCard';
import { RequestResultSheet } from './RequestResultSheet';
import { StopSection } from './StopSection';
import { StopSheet } from './StopSheet';
import { TourActionBar } from './TourActionBar';
import { type TourField, TourFields } from './TourFields';
import { TourMap } from './TourMap';
import { TourSummary } from './TourSummary';

const MAP_OVERLAP = RADII.card;

interface TourBuilderProps {
  editor: TourEditor;
  onSaved: (tour: Tour) => void;
}

export function TourBuilder({ editor, onSaved }: TourBuilderProps): ReactElement {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const { tourId, tour, draft, isEditable } = editor;
  const storedDraft = useStoredDraft(tourId);
  const [openField, setOpenField] = useState<TourField>();
  const [openMlsNumber, setOpenMlsNumber] = useState<string>();
  const actions = useTourActions(editor, { onMissingField: setOpenField, onSaved });
  const hasStops = draft.stops.length > 0;
  // Saving discards the draft, so a change made meanwhile would be lost.
  const isSaving =
    actions.pendingActionName === 'save' || actions.pendingActionName === 'requestAll';
  // A new tour starts with its fields, and a saved one with its stops.
  const fields = isEditable && (
    <TourFields editor={editor} openField={openField} onOpenField={setOpenField} />
  );

  function openStopPicker(): void {
    router.navigate(`/tour/${tourId}/stops`);
  }

  return (
    <Screen
      background="surface"
      offlineDetail={storedDraft && t('builder.offlineDraft')}
      header={
        <StackHeader
          title={draft.buyer ? t('tourFor', { name: draft.buyer.name }) : t('newTour')}
          trailing={
            isEditable && (
              <IconButton
                isWrite
                icon={Plus}
                label={t('builder.addStops')}
                disabled={isSaving}
                onPress={openStopPicker}
              />
            )
          }
        />
      }
      footer={needsActionBar(editor) && <TourActionBar editor={editor} actions={actions} />}
    >
      <ScrollContent
        padding="none"
        style={isSaving && styles.inert}
        onRefresh={tour && editor.tourQuery.refetch}
      >
        {hasStops && (
          <View>
            <TourMap
              editor={editor}
              bottomInset={MAP_OVERLAP}
              onStopPress={setOpenMlsNumber}
              style={styles.map}
            />
            <MapButton
              icon={Maximize2}
              label={t('map.open')}
              onPress={() => router.navigate(`/tour/${tourId}/map`)}
              style={styles.mapButton}
            />
          </View>
        )}
        <Column gap="lg" style={[styles.card, hasStops && styles.cardOverMap]}>
          {hasStops && <TourSummary editor={editor} plan={actions.optimizer.plan} />}
          {tour?.allowedActions.includes('reportLate') && <NextStopCard tour={tour} />}
          {tour?.droppedStops.map((stop) => (
            <DroppedStopCard
              key={stop.mlsNumber}
              tour={tour}
              stop={stop}
              hasActions={isEditable && !editor.hasChanges}
            />
          ))}
          {!tour && fields}
          <StopSection
            editor={editor}
            onAddStops={openStopPicker}
            onOriginPress={() => setOpenField('origin')}
            onStopPress={setOpenMlsNumber}
          />
          {tour && fields}
          {tour?.allowedActions.includes('delete') && <DeleteTourButton tour={tour} />}
        </Column>
      </ScrollContent>
      <StopSheet
        editor={editor}
        mlsNumber={openMlsNumber}
        onClose={() => setOpenMlsNumber(undefined)}
      />
      <RequestResultSheet
        result={actions.requestResult}
        onOptimize={actions.optimize}
        onClose={actions.clearRequestResult}
      />
    </Screen>
  );
}

/** False if there is nothing to optimize or request: no stops, or only settled ones. */
function needsActionBar({ isEditable, hasChanges, tour }: TourEditor): boolean {
  const hasOpenStop = tour?.stops.some((stop) => !hasFixedTime(stop) || hasConflict(stop)) ?? false;
  return isEditable && (hasChanges || hasOpenStop);
}

const useStyles = createThemedStyles((colors) => ({
  inert: { pointerEvents: 'none' },
  map: { height: 216 },
  mapButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  card: { paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  cardOverMap: {
    // Closes the gap of `ScrollContent`, and covers the map's edge with the rounded corners.
    marginTop: -(SPACING.lg + MAP_OVERLAP),
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
