import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { RADII } from '@/constants/theme';
import type { ActivityTotals } from '@/lib/api/schema';
import { useColors } from '@/lib/theme';

const OUTCOMES = [
  { name: 'completed', color: 'info' },
  { name: 'declined', color: 'error' },
  { name: 'cancelled', color: 'inputBorder' },
  { name: 'noShow', color: 'text' },
] as const;

interface OutcomeTotalsProps {
  totals: ActivityTotals;
}

/** A stacked bar of past showings by outcome, with the counts as its legend. */
export function OutcomeTotals({ totals }: OutcomeTotalsProps): ReactElement {
  const { t } = useTranslation('showing');
  const colors = useColors();
  const outcomes = OUTCOMES.map(({ name, color }) => ({
    label: t(`status.${name}`),
    count: totals[name],
    backgroundColor: colors[color],
  }));

  return (
    <Card gap="md">
      <Row gap="xs">
        {outcomes
          .filter(({ count }) => count > 0)
          .map(({ label, count, backgroundColor }) => (
            <View key={label} style={[styles.swatch, { flexGrow: count, backgroundColor }]} />
          ))}
      </Row>
      <Grid columnCount={2}>
        {outcomes.map(({ label, count, backgroundColor }) => (
          <Row key={label} accessible role="group" aria-label={`${label}: ${count}`}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="label" weight="bold">
              {count}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
          </Row>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 8, borderRadius: RADII.pill },
});
