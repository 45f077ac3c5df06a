import { formatFullAddress } from '@/lib/format/address';

it.each([
  [{ city: 'Cambridge', state: 'MA', postalCode: '02138' }, '9 Larch Rd, Cambridge, MA 02138'],
  [{ city: 'Cambridge' }, '9 Larch Rd, Cambridge'],
  [{ postalCode: '02138' }, '9 Larch Rd, 02138'],
  [{}, '9 Larch Rd'],
])('formats an address with %j', (locality, expected) => {
  expect(formatFullAddress({ address: '9 Larch Rd', ...locality })).toBe(expected);
});
