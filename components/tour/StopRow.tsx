import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import type { ListingReference } from '@/lib/api/schema';
import { formatTimeRange } from '@/lib/format/time';

import { StopNumber, type StopNumberProps } from './StopNumber';
import { TimelineRow, type TimelineRowProps } from './TimelineRow';

/** The chip wraps below the labels when it would leave them less, at the default text size. */
const MIN_LABELS_WIDTH = 132;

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
  const { fontScale } = useWindowDimensions();
  return (
    <TimelineRow {...rowProps} marker={<StopNumber number={number} tone={tone} />}>
      <Column gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABELS_WIDTH * fontScale }}>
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
