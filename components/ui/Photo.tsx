import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import House from 'lucide-react-native/icons/house';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const TOP_SHADE = {
  colors: ['rgba(18, 3, 46, 0.7)', 'rgba(18, 3, 46, 0.26)', 'rgba(18, 3, 46, 0)'],
  locations: [0, 0.2, 0.42],
} as const;

interface PhotoProps {
  uri: string | null | undefined;
  /** Accessible name. Without it the photo is decorative. */
  label?: string;
  /** Makes a rounded square thumbnail. Otherwise `style` sets the dimensions. */
  size?: number;
  contentFit?: 'cover' | 'contain';
  /** Keeps the top edge dark, also without a photo, for a white status bar. */
  hasDarkTop?: boolean;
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
  hasDarkTop = false,
  fallback,
  children,
  style,
}: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const fallbackColor = hasDarkTop ? 'onFill' : 'brand';
  const hasPhoto = uri && uri !== failedUri;
  return (
    <View
      style={[
        styles.frame,
        size !== undefined && { width: size, height: size, borderRadius: RADII.control },
        style,
      ]}
    >
      {hasPhoto ? (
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
          style={[StyleSheet.absoluteFill, styles.fallback, hasDarkTop && styles.darkFallback]}
        >
          {fallback ?? (
            <AppIcon icon={House} size={size ? size * 0.42 : 48} color={fallbackColor} />
          )}
          {label !== undefined && (
            <AppText variant="label" color={fallbackColor}>
              {t('noPhoto')}
            </AppText>
          )}
        </View>
      )}
      {hasDarkTop && Boolean(hasPhoto) && (
        <LinearGradient {...TOP_SHADE} style={[StyleSheet.absoluteFill, styles.shade]} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.brandTint,
  },
  darkFallback: { backgroundColor: colors.brandFill },
  shade: { pointerEvents: 'none' },
}));
