import { randomUUID } from 'node:crypto';

import type { BlockedTime } from '@/lib/api/schema';

import { createRecords, removeRecord } from '../records';
import { defineRoute } from '../router';
import { showings } from './showings';

export const blocks = createRecords<BlockedTime>();

/** By default tomorrow from 12:00 to 2:00 PM in New York. */
export function buildBlock(overrides: Partial<BlockedTime> = {}): BlockedTime {
  return {
    id: randomUUID(),
    mlsNumber: '73210458',
    start: '2027-06-16T16:00:00Z',
    end: '2027-06-16T18:00:00Z',
    repeatsWeekly: false,
    ...overrides,
  };
}

defineRoute('get', '/listings/{mls}/blocks', ({ path }) => ({
  items: blocks.filter((block) => block.mlsNumber === path.mls),
}));

defineRoute('post', '/listings/{mls}/block-preview', ({ body }) => ({
  items: showings.filter(
    ({ start, end }) =>
      Date.parse(start) < Date.parse(body.end) && Date.parse(body.start) < Date.parse(end),
  ),
}));

defineRoute('post', '/listings/{mls}/blocks', ({ path, body }) => {
  const { start, end, repeatsWeekly = false, reason } = body;
  const block = buildBlock({ mlsNumber: path.mls, start, end, repeatsWeekly, reason });
  blocks.push(block);
  return block;
});

defineRoute('delete', '/listings/{mls}/blocks/{id}', ({ path }) => {
  removeRecord(blocks, ({ id }) => id === path.id);
});
