import { parsePrice, parsePriceRange } from '@/lib/listing/price';

it.each([
  ['750000', 750_000],
  ['$750,000', 750_000],
  [' 750 000 ', 750_000],
  ['750,000.00', 750_000],
  ['750k', 750_000],
  ['$750 K', 750_000],
  ['1,200k', 1_200_000],
  ['1.1M', 1_100_000],
  ['.9m', 900_000],
  ['1.25 million', 1_250_000],
  ['0', 0],
])('parses %j as %d', (text, expectedAmount) => {
  expect(parsePrice(text)).toEqual({ amount: expectedAmount });
});

it.each(['', '  ', '$'])('parses %j as no price', (text) => {
  expect(parsePrice(text)).toEqual({});
});

it.each([
  ['cheap', 'malformed'],
  ['-500k', 'malformed'],
  ['1,2m', 'malformed'],
  ['500k-700k', 'malformed'],
  ['1e6', 'malformed'],
  ['5 beds', 'malformed'],
  ['750', 'ambiguous'],
  ['1.2', 'ambiguous'],
  ['750.000', 'ambiguous'],
  ['750000m', 'tooHigh'],
])('rejects %j as %s', (text, expectedError) => {
  expect(parsePrice(text)).toEqual({ error: expectedError });
});

it('rejects a maximum below the minimum', () => {
  expect(parsePriceRange('1m', '900k').max).toEqual({ error: 'belowMinimum' });
});

it('accepts a maximum equal to the minimum', () => {
  expect(parsePriceRange('1m', '1,000,000').max).toEqual({ amount: 1_000_000 });
});
