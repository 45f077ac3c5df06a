import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import House from 'lucide-react-native/icons/house';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';

const DARK = 'rgba(0, 0, 0, 0.72)';
const CLEAR = 'rgba(0, 0, 0, 0)';
const SHADE_COLORS = {
  top: [DARK, CLEAR, CLEAR, CLEAR],
  bottom: [CLEAR, CLEAR, 'rgba(0, 0, 0, 0.45)', DARK],
  both: [DARK, CLEAR, 'rgba(0, 0, 0, 0.3)', DARK],
} as const;

interface PhotoProps {
  uri: string | null | undefined;
  /** Accessible name. Without it the photo is decorative. */
  label?: string;
  /** Makes a rounded square thumbnail. Otherwise `style` sets the dimensions. */
  size?: number;
  contentFit?: 'cover' | 'contain';
  /** Darkens an edge, behind white text or the status bar. */
  shade?: keyof typeof SHADE_COLORS;
  /** Replaces the house icon of a missing photo. */
  fallback?: ReactNode;
  /** Rendered over the photo. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A remote photo, or a house icon if `uri` is missing or fails to load. */
export function Photo({
  uri,
  label,
  size,
  contentFit = 'cover',
  shade,
  fallback,
  children,
  style,
}: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View
      style={[
        styles.frame,
        size !== undefined && { width: size, height: size, borderRadius: RADII.control },
        style,
      ]}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          transition={150}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={t('noPhoto')}
          aria-hidden={label === undefined}
          style={[StyleSheet.absoluteFill, styles.fallback]}
        >
          {fallback ?? <AppIcon icon={House} size={size ? size * 0.42 : 48} color="brand" />}
        </View>
      )}
      {shade && (
        <LinearGradient
          colors={SHADE_COLORS[shade]}
          style={[StyleSheet.absoluteFill, styles.shade]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
  fallback: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandTint },
  shade: { pointerEvents: 'none' },
}));
