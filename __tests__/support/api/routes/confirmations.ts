import type { ConfirmationLink } from '@/lib/api/schema';

import { ErrorResponse } from '../errors';
import { createRecords, findRecord } from '../records';
import { defineRoute } from '../router';

export const confirmationLinks = createRecords<{ token: string; link: ConfirmationLink }>();

/** Answers the request with 410 unless the link is pending. */
function findPendingLink(token: string) {
  const { link } = findRecord(confirmationLinks, (record) => record.token === token);
  if (link.state === 'pending') return link;
  if (link.state === 'passed') throw new ErrorResponse('token_expired', { link });
  throw new ErrorResponse(link.decision === 'pending' ? 'token_voided' : 'token_used', { link });
}

defineRoute('get', '/confirm/{token}', ({ path }) => findPendingLink(path.token));

defineRoute('post', '/confirm/{token}', ({ path, body: { decision } }) =>
  Object.assign(findPendingLink(path.token), {
    decision,
    state: decision === 'yes' ? 'confirmed' : 'declined',
  }),
);
