import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';

interface FullBleedProps {
  children: ReactNode;
}

/** Cancels the margin of a screen or sheet, for full-width rows among padded content. */
export function FullBleed({ children }: FullBleedProps): ReactElement {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SCREEN_MARGIN },
});
