import { randomUUID } from 'node:crypto';

import type { CalendarLink, User } from '@/lib/api/schema';

import { createRecords, findRecord } from '../records';
import { defineRoute } from '../router';

/** The agents that an operator can act for. */
export const agentUsers = createRecords<User>();
/** At most one: the link of the signed-in agent. */
export const calendarLinks = createRecords<CalendarLink>();

defineRoute('get', '/me', ({ user, headers }) => {
  const agentId = headers['x-on-behalf-of'];
  return agentId ? findRecord(agentUsers, ({ id }) => id === agentId) : user;
});

defineRoute('patch', '/me', ({ user, body }) => Object.assign(user, body));

defineRoute('put', '/me/password', ({ user }) => {
  user.hasPassword = true;
});

defineRoute('put', '/me/push-token', () => {});

defineRoute('get', '/me/calendar-link', () => calendarLinks[0] ?? {});

defineRoute('post', '/me/calendar-link', () => {
  calendarLinks[0] = { url: `https://keyhour.example.com/calendar/${randomUUID()}` };
  return calendarLinks[0];
});

defineRoute('delete', '/me/calendar-link', () => {
  calendarLinks.length = 0;
});
