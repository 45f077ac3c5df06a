import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useColors } from '@/lib/theme';

import { Card } from './Card';
import { Column, Row } from './Flex';

interface LoadingPlaceholderProps {
  /** The shape of the content, made of `PlaceholderBlock`s. Defaults to a card with a thumbnail. */
  children?: ReactNode;
  repeatCount?: number;
  /** Removes the padding, for use inside padded content. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Pulses, unless the phone is set to reduce motion. */
export function LoadingPlaceholder({
  children = <PlaceholderCard />,
  repeatCount = 1,
  isFlush = false,
  style,
}: LoadingPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: 800 }), -1, true, undefined, ReduceMotion.System),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, isFlush && styles.flush, style, pulseStyle]}
    >
      {Array.from({ length: repeatCount }, (_, index) => (
        <Column key={index} gap="md">
          {children}
        </Column>
      ))}
    </Animated.View>
  );
}

interface PlaceholderBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function PlaceholderBlock({
  width = '100%',
  height = 14,
  radius = RADII.control,
}: PlaceholderBlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

function PlaceholderCard(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <PlaceholderBlock width={64} height={64} />
        <Column fill gap="sm">
          <PlaceholderBlock width="75%" />
          <PlaceholderBlock width="55%" height={12} />
          <PlaceholderBlock width="35%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.md, padding: SCREEN_MARGIN, overflow: 'hidden' },
  flush: { padding: 0 },
});
