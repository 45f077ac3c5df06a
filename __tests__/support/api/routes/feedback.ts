import { randomUUID } from 'node:crypto';

import type { Feedback } from '@/lib/api/schema';

import { buildAgent } from '../../builders';
import { ErrorResponse } from '../errors';
import { createRecords, findRecord, getPage } from '../records';
import { defineRoute } from '../router';
import { findListing } from './listings';
import { showings } from './showings';

export const feedbackItems = createRecords<Feedback>();

export function buildFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    id: randomUUID(),
    showingId: randomUUID(),
    showingStart: '2027-06-14T20:00:00Z',
    showingAgent: buildAgent({ name: 'Tom Becker' }),
    interest: 4,
    price: 3,
    condition: 5,
    comments: 'Loved the kitchen.',
    shared: false,
    createdAt: '2027-06-14T21:00:00Z',
    ...overrides,
  };
}

defineRoute('post', '/feedback', ({ body }) => {
  const showing = findRecord(showings, ({ id }) => id === body.showingId);
  if (!showing.allowedActions.includes('giveFeedback')) {
    throw new ErrorResponse('invalid_status', { message: 'This showing already has feedback.' });
  }
  showing.allowedActions = ['viewFeedback'];
  const feedback = buildFeedback({ comments: '', ...body });
  feedbackItems.push(feedback);
  return feedback;
});

defineRoute('patch', '/feedback/{id}', ({ path, body }) =>
  Object.assign(
    findRecord(feedbackItems, ({ id }) => id === path.id),
    body,
  ),
);

defineRoute('get', '/showings/{id}/feedback', ({ path }) =>
  findRecord(feedbackItems, ({ showingId }) => showingId === path.id),
);

defineRoute('get', '/listings/{mls}/feedback', ({ path, query }) => {
  findListing(path.mls);
  return getPage(feedbackItems, query);
});
