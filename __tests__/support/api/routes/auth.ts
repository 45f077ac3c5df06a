import type { User } from '@/lib/api/schema';

import { ErrorResponse } from '../errors';
import { createRecords } from '../records';
import { defineRoute } from '../router';
import { createSession, findSession, sessions } from '../sessions';

export const accounts = createRecords<{ user: User; password?: string; code?: string }>();

defineRoute('post', '/auth/login', ({ body }) => {
  const account = accounts.find(
    ({ user, password }) => user.email === body.email && password === body.password,
  );
  if (!account) throw new ErrorResponse('invalid_credentials');
  return createSession(account.user);
});

defineRoute('post', '/auth/code/request', () => {});

defineRoute('post', '/auth/code/verify', ({ body }) => {
  const account = accounts.find(
    ({ user, code }) => user.email === body.email && code === body.code,
  );
  if (!account) throw new ErrorResponse('invalid_code');
  return createSession(account.user);
});

defineRoute('post', '/auth/logout', ({ headers }) => {
  sessions.splice(sessions.indexOf(findSession(headers.authorization)), 1);
});
