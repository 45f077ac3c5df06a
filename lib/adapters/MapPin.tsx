import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES, LIGHT_COLORS, RADII } from '@/constants/theme';

import type { MapMarker } from './types';

/** Pins have a white ring, so the same colors work on light and dark tiles. */
const PIN_COLORS = {
  brand: LIGHT_COLORS.brandFill,
  error: LIGHT_COLORS.errorFill,
  neutral: LIGHT_COLORS.textTertiary,
};

interface MapPinProps {
  marker: MapMarker;
}

export function MapPin({ marker }: MapPinProps): ReactElement {
  if (marker.kind === 'start') return <View style={[styles.pin, styles.start]} />;
  return (
    <View
      style={[
        styles.pin,
        marker.isSelected && styles.selected,
        { backgroundColor: PIN_COLORS[marker.tone ?? 'brand'] },
      ]}
    >
      {marker.number === undefined ? (
        <House size={16} color={LIGHT_COLORS.onFill} />
      ) : (
        <Text allowFontScaling={false} style={styles.number}>
          {marker.number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: LIGHT_COLORS.onFill,
  },
  selected: { width: 48, height: 48, borderWidth: 4 },
  start: { width: 20, height: 20, backgroundColor: LIGHT_COLORS.text },
  number: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, color: LIGHT_COLORS.onFill },
});
