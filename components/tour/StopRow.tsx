import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import type { ListingReference } from '@/lib/api/schema';
import { formatTimeRange } from '@/lib/format/time';

import { StopNumber, type StopNumberProps } from './StopNumber';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

interface StopRowProps extends StopNumberProps, Omit<TimelineRowProps, 'marker' | 'children'> {
  listing: ListingReference;
  range?: { start: string; end: string };
  chip?: ReactNode;
  /** Shown below the time. */
  children?: ReactNode;
}

export function StopRow({
  number,
  tone,
  listing,
  range,
  chip,
  children,
  ...rowProps
}: StopRowProps): ReactElement {
  return (
    <TimelineRow {...rowProps} marker={<StopNumber number={number} tone={tone} />}>
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Column style={styles.labels}>
            <AppText variant="bodyStrong">{listing.address}</AppText>
            <AppText variant="detail" color="textSecondary">
              {range ? formatTimeRange(range, listing.timeZone) : listing.city}
            </AppText>
          </Column>
          {chip}
        </Row>
        {children}
      </Column>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  // The chip wraps below the labels when it would leave them less than this width.
  labels: { flexGrow: 1, flexBasis: 132 },
});
