import { randomUUID } from 'node:crypto';

import type { Session, User } from '@/lib/api/schema';

import { ErrorResponse } from './errors';
import { createRecords } from './records';

export const sessions = createRecords<Session>();

export function createSession(user: User): Session {
  const session = { token: `token-${randomUUID()}`, user };
  sessions.push(session);
  return session;
}

export function findSession(authorization: string | undefined): Session {
  const session = sessions.find(({ token }) => authorization === `Bearer ${token}`);
  if (!session) throw new ErrorResponse('unauthenticated');
  return session;
}

/** Makes every later authenticated request fail with 401. */
export function revokeSessions() {
  sessions.length = 0;
}
