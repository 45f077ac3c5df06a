import { ErrorResponse } from './errors';

export const DEFAULT_PAGE_SIZE = 25;

const collections: unknown[][] = [];

/** Returns an array of records that is emptied after each test. */
export function createRecords<Item>(): Item[] {
  const records: Item[] = [];
  collections.push(records);
  return records;
}

export function clearRecords() {
  for (const records of collections) records.length = 0;
}

/** Returns the matching record, or answers the request with 404. */
export function findRecord<Item>(records: Item[], isMatch: (record: Item) => boolean): Item {
  const record = records.find(isMatch);
  if (!record) throw new ErrorResponse('not_found');
  return record;
}

/** Removes the matching record, or answers the request with 404. */
export function removeRecord<Item>(records: Item[], isMatch: (record: Item) => boolean) {
  records.splice(records.indexOf(findRecord(records, isMatch)), 1);
}

export function getPage<Item>(records: Item[], query: { cursor?: string; limit?: string }) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
