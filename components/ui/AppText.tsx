import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeightName,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/theme';
import { useColors } from '@/lib/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of pushing its siblings off the screen.
  text: { flexShrink: 1 },
});
