import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Column, Row } from './Flex';
import { LoadingPlaceholder, PlaceholderBlock } from './LoadingPlaceholder';

/** The loading state of full-width rows that start with an avatar. */
export function RowsPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder repeatCount={6} style={styles.rows}>
      <Row gap="md">
        <PlaceholderBlock width={44} height={44} radius={RADII.pill} />
        <Column fill gap="sm">
          <PlaceholderBlock width="55%" />
          <PlaceholderBlock width="85%" height={12} />
        </Column>
      </Row>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xxl },
});
