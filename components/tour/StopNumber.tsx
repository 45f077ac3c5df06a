import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/theme';
import { useColors } from '@/lib/theme';

import { TIMELINE_MARKER_SIZE } from './TimelineRow';

export interface StopNumberProps {
  number: number;
  tone?: 'brand' | 'error';
}

/** The number that a stop has on the map. */
export function StopNumber({ number, tone = 'brand' }: StopNumberProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: colors[`${tone}Fill`] }]}>
      <AppText variant="detail" weight="bold" color="onFill" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TIMELINE_MARKER_SIZE,
    height: TIMELINE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
