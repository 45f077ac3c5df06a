import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { MapPin } from '@/lib/adapters/MapPin';
import { fitRegion } from '@/lib/adapters/region';
import type { Coordinate, StreetMapProps } from '@/lib/adapters/types';
import { useColors } from '@/lib/theme';

import { MapBackdrop } from './MapBackdrop';

export function SvgStreetMap({
  label,
  markers,
  route = [],
  bottomInset = 0,
  onMarkerPress,
  style,
}: StreetMapProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const region = fitRegion([...markers, ...route]);
  const visibleHeight = height - bottomInset;
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    width / (region.longitudeDelta * longitudeScale),
    visibleHeight / region.latitudeDelta,
  );

  function projectCoordinate({ lat, lng }: Coordinate): { left: number; top: number } {
    return {
      left: width / 2 + (lng - region.longitude) * longitudeScale * pointsPerDegree,
      top: visibleHeight / 2 - (lat - region.latitude) * pointsPerDegree,
    };
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.map, style]}
    >
      <MapBackdrop />
      {route.length > 1 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Polyline
            testID="map-route"
            points={route
              .map(projectCoordinate)
              .map(({ left, top }) => `${left},${top}`)
              .join(' ')}
            stroke={colors.brand}
            strokeWidth={4}
            strokeLinejoin="round"
            fill="none"
          />
        </Svg>
      )}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={marker.title}
          onPress={() => onMarkerPress?.(marker.id)}
          style={[styles.marker, projectCoordinate(marker)]}
        >
          <MapPin marker={marker} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: -MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
