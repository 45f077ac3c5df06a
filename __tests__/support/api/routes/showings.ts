import type { Showing, ShowingAction, ShowingTimeInput, ShowingView } from '@/lib/api/schema';
import { getToday, toLocalTime } from '@/lib/format/zone';

import { buildListingReference, buildShowing } from '../../builders';
import { addMinutes } from '../../clock';
import { ErrorResponse } from '../errors';
import { createRecords, findRecord, getPage } from '../records';
import { defineRoute } from '../router';

export const ACCESS_NOTES = 'Lockbox on the side door, code 4821.';

export const showings = createRecords<Showing>();

const VIEW_FILTERS: Record<ShowingView, (showing: Showing) => boolean> = {
  upcoming: (showing) => getDate(showing) >= getToday(showing.listing.timeZone),
  past: (showing) => getDate(showing) < getToday(showing.listing.timeZone),
  needsAnswer: ({ allowedActions }) =>
    allowedActions.includes('approve') || allowedActions.includes('acceptProposal'),
  feedbackDue: ({ allowedActions }) => allowedActions.includes('giveFeedback'),
};

function getDate({ start, listing }: Showing) {
  return toLocalTime(start, listing.timeZone).date;
}

function toTimeRange({ start, durationMin }: ShowingTimeInput) {
  return { start, end: addMinutes(start, durationMin) };
}

function findShowing(id: string) {
  return findRecord(showings, (showing) => showing.id === id);
}

/** Applies `changes` and uses up `action`, or answers with 409 if the showing does not allow it. */
function applyAction(id: string, action: ShowingAction, changes: Partial<Showing>) {
  const showing = findShowing(id);
  if (!showing.allowedActions.includes(action)) {
    throw new ErrorResponse('invalid_status', { message: `This showing is ${showing.status}.` });
  }
  const allowedActions = showing.allowedActions.filter((allowed) => allowed !== action);
  return Object.assign(showing, { allowedActions }, changes);
}

defineRoute('get', '/showings', ({ query }) => {
  const view = (query.view ?? 'upcoming') as ShowingView;
  const matches = showings
    .filter((showing) =>
      query.date ? getDate(showing) === query.date : VIEW_FILTERS[view](showing),
    )
    .filter(({ mlsNumber }) => !query.mlsNumber || mlsNumber === query.mlsNumber)
    .filter(({ isShowingAgent }) => query.role !== 'showingAgent' || isShowingAgent)
    .filter(({ isListingAgent }) => query.role !== 'listingAgent' || isListingAgent)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  return getPage(view === 'past' || view === 'feedbackDue' ? matches.reverse() : matches, query);
});

defineRoute('post', '/showings', ({ body: { mlsNumber, start, durationMin, buyerClientId } }) => {
  const listing = buildListingReference({ mlsNumber });
  const showing = buildShowing({ listing, start, durationMin, buyerClientId });
  showings.push(showing);
  return showing;
});

defineRoute('get', '/showings/{id}', ({ path }) => findShowing(path.id));

defineRoute('get', '/showings/{id}/access-notes', ({ path }) => {
  const { allowedActions, end } = findShowing(path.id);
  if (!allowedActions.includes('viewAccessNotes')) throw new ErrorResponse('forbidden');
  return { text: ACCESS_NOTES, expiresAt: addMinutes(end, 60) };
});

defineRoute('post', '/showings/{id}/decision', ({ path, body }) =>
  body.decision === 'yes'
    ? applyAction(path.id, 'approve', { status: 'confirmed', allowedActions: ['cancel'] })
    : applyAction(path.id, 'decline', {
        status: 'declined',
        declineReason: body.reason,
        allowedActions: [],
      }),
);

defineRoute('post', '/showings/{id}/reschedule', ({ path, body }) =>
  applyAction(path.id, 'reschedule', { ...body, ...toTimeRange(body), status: 'requested' }),
);

defineRoute('post', '/showings/{id}/cancel', ({ path, body }) =>
  applyAction(path.id, 'cancel', {
    status: 'cancelled',
    cancelReason: 'agent',
    cancelNote: body?.reason,
    allowedActions: [],
  }),
);

defineRoute('post', '/showings/{id}/proposal', ({ path, body, user }) =>
  applyAction(path.id, 'propose', {
    proposal: { ...toTimeRange(body), proposerName: user.name, isOwn: true },
    allowedActions: ['withdrawProposal'],
  }),
);

defineRoute('post', '/showings/{id}/proposal/decision', ({ path, body }) => {
  const { proposal } = findShowing(path.id);
  if (!proposal) throw new ErrorResponse('invalid_status');
  const { start, end, isOwn } = proposal;
  const changes = { proposal: undefined, allowedActions: [] };
  return body.decision === 'yes'
    ? applyAction(path.id, 'acceptProposal', { ...changes, start, end })
    : applyAction(path.id, isOwn ? 'withdrawProposal' : 'declineProposal', changes);
});

defineRoute('post', '/showings/{id}/late', ({ path, body }) =>
  applyAction(path.id, 'reportLate', body),
);

defineRoute('post', '/showings/{id}/finish', ({ path }) =>
  applyAction(path.id, 'finish', { finishedAt: new Date(Date.now()).toISOString() }),
);

defineRoute('post', '/showings/{id}/no-show', ({ path }) =>
  applyAction(path.id, 'markNoShow', { isNoShow: true, allowedActions: [] }),
);
