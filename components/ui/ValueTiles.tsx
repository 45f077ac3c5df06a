import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface ValueTileProps {
  label: string;
  value: string | number;
}

/** A large figure above its label, for use in a `Grid`. */
export function StatisticTile({ label, value }: ValueTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, styles.statistic]}
    >
      <AppText variant="figure" color="brand">
        {value}
      </AppText>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
    </Card>
  );
}

/** A label above its value on a sunken background, for use in a `Grid`. */
export function FactTile({ label, value }: ValueTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      variant="sunken"
      style={styles.tile}
    >
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText variant="label" weight="semibold">
        {value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  statistic: { padding: SPACING.md, borderRadius: RADII.control },
});
