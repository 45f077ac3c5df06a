import type { Invite, User } from '@/lib/api/schema';

import { ErrorResponse } from '../errors';
import { createRecords, findRecord } from '../records';
import { defineRoute } from '../router';
import { createSession } from '../sessions';

export interface InviteRecord {
  token: string;
  invite: Invite;
  user: User;
  failureCode?: 'token_used' | 'token_expired' | 'token_voided';
}

export const invites = createRecords<InviteRecord>();

function findUsableInvite(token: string) {
  const record = findRecord(invites, (candidate) => candidate.token === token);
  if (record.failureCode) throw new ErrorResponse(record.failureCode);
  return record;
}

defineRoute('get', '/invite/{token}', ({ path }) => findUsableInvite(path.token).invite);

defineRoute('post', '/auth/invite/accept', ({ body }) => {
  const record = findUsableInvite(body.token);
  record.failureCode = 'token_used';
  return createSession(record.user);
});
