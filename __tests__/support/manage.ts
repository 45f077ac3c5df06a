import { waitFor } from '@testing-library/react-native';

import type { ListingSettings } from '@/lib/api/schema';

import { getRequests } from './api/router';
import { listings } from './api/routes/listings';
import { buildListingSettings, listingSettings } from './api/routes/listingSettings';
import { buildListing } from './builders';
import { renderApp } from './renderApp';

export const MANAGE_URL = '/listing/73210458/manage';

/** Opens Manage listing for 64 Standish St. */
export async function renderManage(
  overrides: Partial<ListingSettings> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const unbookableReason = overrides.paused ? 'paused' : undefined;
  listings.push(buildListing({ isListingAgent: true, unbookableReason }));
  listingSettings.push(buildListingSettings(overrides));
  await renderApp({ url: MANAGE_URL, ...options });
}

/** Returns the body of the first request that changes the settings. */
export function waitForSettingsChange() {
  return waitFor(() => {
    const [request] = getRequests('patch', '/listings/{mls}/settings');
    expect(request).toBeDefined();
    return request?.body;
  });
}

/** The `details` of an `invalid_input` response that names one field. */
export function buildFieldError(field: string, message: string) {
  return { message, fields: { [field]: message } };
}
