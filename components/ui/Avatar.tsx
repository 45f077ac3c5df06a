import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_GRADIENT, RADII, type Tone } from '@/constants/theme';
import { getInitials } from '@/lib/format/text';
import { useColors } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const DEFAULT_SIZE = 44;

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = DEFAULT_SIZE }: AvatarProps): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      {...BRAND_GRADIENT}
      style={[styles.circle, { width: size, height: size }]}
    >
      <AppText
        allowFontScaling={false}
        weight="bold"
        color="onFill"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </LinearGradient>
  );
}

interface IconAvatarProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconAvatar({
  icon,
  tone = 'brand',
  size = DEFAULT_SIZE,
}: IconAvatarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <AppIcon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
