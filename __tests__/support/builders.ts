import { randomUUID } from 'node:crypto';

import type {
  Agent,
  Listing,
  ListingReference,
  ListingSummary,
  Showing,
  User,
} from '@/lib/api/schema';

import { addMinutes } from './clock';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    role: 'agent',
    name: 'Priya Nair',
    email: 'priya@example.com',
    phone: '+16175550142',
    officeName: 'Harbor Realty',
    licenseNo: '9512345',
    canEditLicenseNo: false,
    hasPassword: true,
    requiresCurrentPassword: true,
    hasPortal: false,
    notifyPush: true,
    notifyEmail: true,
    notifySms: false,
    supportPhone: '+16175550100',
    ...overrides,
  };
}

export function buildAgent(overrides: Partial<Agent> = {}): Agent {
  return {
    id: randomUUID(),
    name: 'Marcus Chen',
    officeName: 'Elm & Main',
    phone: '+16175550177',
    email: 'marcus@example.com',
    licenseNo: '9067890',
    ...overrides,
  };
}

export function buildListingReference(overrides: Partial<ListingReference> = {}): ListingReference {
  return {
    mlsNumber: '73210458',
    address: '64 Standish St',
    city: 'Cambridge',
    state: 'MA',
    postalCode: '02138',
    lat: 42.3826,
    lng: -71.1385,
    timeZone: 'America/New_York',
    price: 1_249_000,
    status: 'active',
    photo: 'https://photos.example.com/1.jpg',
    ...overrides,
  };
}

export function buildListingSummary(overrides: Partial<ListingSummary> = {}): ListingSummary {
  return {
    ...buildListingReference(),
    beds: 4,
    baths: 2.5,
    livingAreaSqFt: 2340,
    approvalMode: 'auto',
    minNoticeMin: 120,
    isListingAgent: false,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    ...buildListingSummary(),
    photos: ['https://photos.example.com/1.jpg', 'https://photos.example.com/2.jpg'],
    isLocationApproximate: false,
    openHour: 9,
    closeHour: 18,
    listingAgent: buildAgent(),
    modifiedAt: '2027-06-14T12:00:00Z',
    ...overrides,
  };
}

/** By default a confirmed showing tomorrow at 10:00 AM, as its showing agent sees it. */
export function buildShowing(overrides: Partial<Showing> = {}): Showing {
  const {
    listing = buildListingReference(),
    showingAgent = buildAgent({
      name: 'Priya Nair',
      officeName: 'Harbor Realty',
      phone: '+16175550142',
      email: 'priya@example.com',
    }),
    start = '2027-06-16T14:00:00Z',
    durationMin = 30,
  } = overrides;
  return {
    id: randomUUID(),
    mlsNumber: listing.mlsNumber,
    listing,
    showingAgentId: showingAgent.id,
    showingAgent,
    listingAgent: buildAgent(),
    isShowingAgent: true,
    isListingAgent: false,
    start,
    end: addMinutes(start, durationMin),
    durationMin,
    status: 'confirmed',
    isNoShow: false,
    confirmations: [],
    unreachableContactNames: [],
    history: [],
    allowedActions: [],
    createdBy: showingAgent.id,
    createdAt: '2027-06-14T20:12:00Z',
    ...overrides,
  };
}
