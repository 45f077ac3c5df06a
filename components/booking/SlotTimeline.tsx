import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Flex';
import type { SlotList } from '@/lib/api/schema';
import { buildTimeline } from '@/lib/booking/timeline';

import { NoSlotsMessage } from './NoSlotsMessage';
import { SlotGrid } from './SlotGrid';
import { UnavailableNotice } from './UnavailableNotice';

interface SlotTimelineProps {
  slotList: SlotList;
  timeZone: string;
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
}

/** One day's slots, with the reason for each gap in its position. */
export function SlotTimeline({
  slotList,
  timeZone,
  selectedStart,
  onSelect,
}: SlotTimelineProps): ReactElement {
  return (
    <Column gap="md">
      {buildTimeline(slotList, timeZone).map((entry) =>
        'reason' in entry ? (
          <UnavailableNotice key={entry.start} range={entry} timeZone={timeZone} />
        ) : (
          <SlotGrid
            key={entry.start}
            group={entry}
            timeZone={timeZone}
            selectedStart={selectedStart}
            onSelect={onSelect}
          />
        ),
      )}
      {slotList.items.length === 0 && (
        <NoSlotsMessage
          nextOpening={slotList.nextOpening}
          timeZone={timeZone}
          onSelect={onSelect}
        />
      )}
    </Column>
  );
}
