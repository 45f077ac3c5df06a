import type { ListingSettings } from '@/lib/api/schema';

import { createRecords, findRecord } from '../records';
import { defineRoute } from '../router';
import { showings } from './showings';

export const listingSettings = createRecords<ListingSettings>();

export function buildListingSettings(overrides: Partial<ListingSettings> = {}): ListingSettings {
  return {
    mlsNumber: '73210458',
    approvalMode: 'agent',
    openHour: 9,
    closeHour: 18,
    minNoticeMin: 120,
    maxConcurrent: 1,
    bufferMin: 0,
    maxPerDay: 0,
    paused: false,
    showingInstructions: 'Please remove shoes.',
    accessNotes: 'Lockbox code 4821',
    timeZone: 'America/New_York',
    isTimeZoneOverridden: false,
    feedbackShare: false,
    ...overrides,
  };
}

function findSettings(mlsNumber: string) {
  return findRecord(listingSettings, (settings) => settings.mlsNumber === mlsNumber);
}

defineRoute('get', '/listings/{mls}/settings', ({ path, user }) => {
  const settings = findSettings(path.mls);
  return user.role === 'operator' ? { ...settings, accessNotes: undefined } : settings;
});

defineRoute('patch', '/listings/{mls}/settings', ({ path, body: { timeZone, ...changes } }) => {
  const settings = findSettings(path.mls);
  if (timeZone !== undefined) {
    settings.timeZone = timeZone || buildListingSettings().timeZone;
    settings.isTimeZoneOverridden = timeZone !== '';
  }
  return Object.assign(settings, changes);
});

defineRoute('post', '/listings/{mls}/settings/copy', ({ path, body }) => {
  const { approvalMode, openHour, closeHour, minNoticeMin } = findSettings(body.sourceMlsNumber);
  return Object.assign(findSettings(path.mls), { approvalMode, openHour, closeHour, minNoticeMin });
});

defineRoute('post', '/listings/{mls}/updates', ({ path }) => ({
  recipientCount: showings.filter((showing) => showing.mlsNumber === path.mls).length,
}));
