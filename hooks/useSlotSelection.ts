import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { apiClient } from '@/lib/api/client';
import { DEFAULT_DURATION_MIN } from '@/lib/api/limits';
import type { DurationMin, ListingReference, Slot, SlotList } from '@/lib/api/schema';
import { toLocalTime } from '@/lib/format/zone';

import { useNow } from './useNow';

interface SlotParameters {
  date: string;
  durationMin: DurationMin;
  /** The showing that is being moved, whose current time then counts as open. */
  showingId?: string;
  /** Also offers blocked starts. Only the listing agent may set it. */
  overrideBlock?: boolean;
}

interface SlotSelectionOptions extends Pick<SlotParameters, 'showingId' | 'overrideBlock'> {
  listing: Pick<ListingReference, 'mlsNumber' | 'timeZone'>;
  /** An instant on the day that is shown until the user makes a choice. Defaults to now. */
  defaultInstant?: string;
  defaultDurationMin?: DurationMin;
}

export interface SlotSelection {
  timeZone: string;
  /** The current date in `timeZone`. */
  today: string;
  date: string;
  durationMin: DurationMin;
  /** Undefined until a slot is selected, and again when the server stops offering it. */
  slot: Slot | undefined;
  slotsQuery: UseQueryResult<SlotList>;
  selectDate: (date: string) => void;
  selectDuration: (durationMin: DurationMin) => void;
  /** Also selects the date of `start`. */
  selectStart: (start: string) => void;
}

export function useSlotsQuery(
  mlsNumber: string,
  parameters: SlotParameters,
): UseQueryResult<SlotList> {
  return useQuery({
    queryKey: ['listings', 'slots', mlsNumber, parameters],
    queryFn: ({ signal }) =>
      apiClient.get('/listings/{mls}/slots', {
        path: { mls: mlsNumber },
        query: parameters,
        signal,
      }),
    // Other agents' bookings send no live event to this one.
    staleTime: 0,
  });
}

/** The state of a `SlotPicker`. */
export function useSlotSelection({
  listing: { mlsNumber, timeZone },
  defaultInstant,
  defaultDurationMin = DEFAULT_DURATION_MIN,
  showingId,
  overrideBlock,
}: SlotSelectionOptions): SlotSelection {
  const nowMs = useNow();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [selectedStart, setSelectedStart] = useState<string>();
  const [durationMin, setDurationMin] = useState(defaultDurationMin);

  const today = toLocalTime(nowMs, timeZone).date;
  const preferredDate = selectedDate ?? toLocalTime(defaultInstant ?? nowMs, timeZone).date;
  // A cached default can be in the past, and so is a selected date after midnight.
  const date = preferredDate < today ? today : preferredDate;
  const slotsQuery = useSlotsQuery(mlsNumber, { date, durationMin, showingId, overrideBlock });

  function selectStart(start: string): void {
    setSelectedDate(toLocalTime(start, timeZone).date);
    setSelectedStart(start);
  }

  return {
    timeZone,
    today,
    date,
    durationMin,
    slot: slotsQuery.data?.items.find(({ start }) => start === selectedStart),
    slotsQuery,
    selectDate: setSelectedDate,
    selectDuration: setDurationMin,
    selectStart,
  };
}
