import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { LIGHT_COLORS } from '@/constants/theme';
import { useColors } from '@/lib/theme';

/** The insets of a 390-point phone with a notch. */
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export function SimulatedDeviceFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {children}
      <View style={[styles.homeIndicator, { backgroundColor: colors.text }]} />
    </SafeAreaInsetsContext>
  );
}

export function SimulatedStatusBar({ style }: { style: 'light' | 'dark' }): ReactElement {
  const color = style === 'light' ? LIGHT_COLORS.onFill : LIGHT_COLORS.text;
  return (
    <View aria-hidden style={styles.statusBar}>
      <AppText variant="bodyStrong" style={[styles.clock, { color }]}>
        9:41
      </AppText>
      <Signal size={16} color={color} strokeWidth={2.5} />
      <Wifi size={16} color={color} strokeWidth={2.5} />
      <BatteryFull size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: INSETS.top,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 28,
    pointerEvents: 'none',
  },
  clock: { flex: 1 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: 'none',
  },
});
