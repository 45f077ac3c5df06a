import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { TourEditor } from '@/hooks/useTourEditor';
import { findStop } from '@/lib/tour/draft';
import { describeLeg, getStopTone } from '@/lib/tour/stop';

import { StopChip } from './StopChip';
import { StopNotes } from './StopNotes';
import { StopOrderControls } from './StopOrderControls';
import { StopRow } from './StopRow';

interface StopTimelineProps {
  editor: TourEditor;
  /** Replaces each stop's chip with buttons that move it. */
  isReordering: boolean;
  onStopPress: (mlsNumber: string) => void;
}

export function StopTimeline({
  editor,
  isReordering,
  onStopPress,
}: StopTimelineProps): ReactElement {
  const { draft, schedule, isPlanning, showingsQuery } = editor;
  return (
    <View aria-busy={isPlanning} style={isPlanning && styles.outdated}>
      {draft.stops.map(({ listing }, index) => {
        const stop = findStop(schedule?.stops, listing.mlsNumber);
        const nextStop = findStop(schedule?.stops, draft.stops[index + 1]?.listing.mlsNumber);
        const showing = showingsQuery.data?.items.find(({ id }) => id === stop?.showingId);
        const chip = stop && <StopChip stop={stop} />;
        return (
          <Animated.View key={listing.mlsNumber} layout={LinearTransition}>
            <StopRow
              number={index + 1}
              tone={getStopTone(stop)}
              listing={listing}
              range={stop}
              chip={
                isReordering ? (
                  <StopOrderControls editor={editor} index={index} listing={listing} />
                ) : (
                  chip
                )
              }
              hasConnector={index < draft.stops.length - 1}
              legText={stop && nextStop && describeLeg(stop.end, nextStop, stop.conflict?.lateMin)}
              onPress={isReordering ? undefined : () => onStopPress(listing.mlsNumber)}
            >
              {stop && <StopNotes stop={stop} showing={showing} />}
            </StopRow>
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
});
