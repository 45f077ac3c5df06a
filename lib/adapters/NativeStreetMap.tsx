import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { useColors, useSchemeName } from '@/lib/theme';

import { MapPin } from './MapPin';
import { fitRegion } from './region';
import type { MapMarker, StreetMapProps } from './types';

// An iOS build contains the Google Maps SDK only if it was built with a key.
const hasGoogleMaps =
  Platform.OS === 'android' || Constants.expoConfig?.extra?.hasIosGoogleMapsKey === true;

const FIT_DURATION_MS = 500;

export function NativeStreetMap(mapProps: StreetMapProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <FittedMap key={useSchemeName()} {...mapProps} />;
}

function FittedMap({
  label,
  markers,
  route = [],
  isInteractive = false,
  bottomInset = 0,
  onMarkerPress,
  style,
}: StreetMapProps): ReactElement {
  const colors = useColors();
  const schemeName = useSchemeName();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = fitRegion([...markers, ...route]);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depends on the numbers, so that a render with equal markers does not undo the user's panning.
  useEffect(() => {
    if (!isReady) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      mapRef.current?.animateToRegion(
        { latitude, longitude, latitudeDelta, longitudeDelta },
        isMotionReduced ? 0 : FIT_DURATION_MS,
      ),
    );
  }, [isReady, bottomInset, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <View style={[{ backgroundColor: colors.sunken }, style]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={label}
        provider={hasGoogleMaps ? PROVIDER_GOOGLE : undefined}
        initialRegion={region}
        // On Android, setting the padding between layout and readiness dereferences a null map.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        userInterfaceStyle={schemeName}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        style={StyleSheet.absoluteFill}
      >
        {route.length > 1 && (
          <Polyline
            coordinates={route.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
            strokeColor={colors.brand}
            strokeWidth={4}
          />
        )}
        {markers.map((marker) => (
          <Marker
            key={getMarkerKey(marker)}
            accessibilityLabel={marker.title}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={marker.isSelected ? 1 : 0}
            onPress={() => onMarkerPress?.(marker.id)}
          >
            <MapPin marker={marker} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

/** Android draws a pin from a bitmap, which a change of color does not refresh. A new key does. */
function getMarkerKey({ id, number, tone, isSelected }: MapMarker): string {
  return [id, number, tone, isSelected].join();
}
