import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Photo } from '@/components/ui/Photo';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
}

/** A full-screen photo that a pinch magnifies until release, so that a swipe always turns the page. */
export function ZoomablePhoto({ uri, label }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() => scale.set(withTiming(1)));

  // A view scales about its center. The translation keeps the focal point under the fingers.
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Photo uri={uri} label={label} contentFit="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The margin keeps a tall photo, or the light fallback of a broken one, clear of the controls.
  photo: { flex: 1, marginVertical: 112, backgroundColor: 'transparent' },
});
