import { randomUUID } from 'node:crypto';

import type { ListingContact } from '@/lib/api/schema';

import { createRecords, findRecord, removeRecord } from '../records';
import { defineRoute } from '../router';

export const contacts = createRecords<ListingContact>();

export function buildContact(overrides: Partial<ListingContact> = {}): ListingContact {
  return {
    id: randomUUID(),
    mlsNumber: '73210458',
    kind: 'owner',
    name: 'Helen Brooks',
    phone: '+16175550123',
    notifySms: true,
    notifyEmail: false,
    mustConfirm: false,
    isUnreachable: false,
    ...overrides,
  };
}

defineRoute('get', '/listings/{mls}/contacts', ({ path }) => ({
  items: contacts.filter((contact) => contact.mlsNumber === path.mls),
}));

defineRoute('post', '/listings/{mls}/contacts', ({ path, body }) => {
  const contact = buildContact({ ...body, mlsNumber: path.mls });
  contacts.push(contact);
  return contact;
});

defineRoute('put', '/listings/{mls}/contacts/{id}', ({ path, body }) => {
  const contact = findRecord(contacts, ({ id }) => id === path.id);
  return Object.assign(contact, body);
});

defineRoute('delete', '/listings/{mls}/contacts/{id}', ({ path }) => {
  removeRecord(contacts, ({ id }) => id === path.id);
});
