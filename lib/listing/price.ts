const MAX_PRICE = 1_000_000_000;
/** A smaller amount without a suffix, such as "750" or "1.2", can mean thousands or millions. */
const MIN_UNAMBIGUOUS_PRICE = 1000;

const MULTIPLIERS = new Map([
  ['', 1],
  ['k', 1000],
  ['thousand', 1000],
  ['m', 1_000_000],
  ['mm', 1_000_000],
  ['mil', 1_000_000],
  ['million', 1_000_000],
]);

/** Captures a decimal number, whose commas must separate thousands, and its suffix. */
const PRICE_PATTERN = /^((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)([a-z]*)$/;

/** Blank text has neither an amount nor an error. */
export interface ParsedPrice {
  amount?: number;
  error?: 'malformed' | 'ambiguous' | 'tooHigh' | 'belowMinimum';
}

/** Parses dollars as people type them: "750000", "$750,000", "750k" or "1.2 million". */
export function parsePrice(text: string): ParsedPrice {
  const compactText = text.toLowerCase().replace(/[\s$]/g, '');
  if (compactText === '') return {};

  const [, digits, suffix = ''] = PRICE_PATTERN.exec(compactText) ?? [];
  const multiplier = MULTIPLIERS.get(suffix);
  if (digits === undefined || multiplier === undefined) return { error: 'malformed' };

  const amount = Number(digits.replace(/,/g, '')) * multiplier;
  if (amount > 0 && amount < MIN_UNAMBIGUOUS_PRICE) return { error: 'ambiguous' };
  if (amount > MAX_PRICE) return { error: 'tooHigh' };
  return { amount: Math.round(amount) };
}

export function parsePriceRange(
  minText: string,
  maxText: string,
): { min: ParsedPrice; max: ParsedPrice } {
  const min = parsePrice(minText);
  const max = parsePrice(maxText);
  const isReversed = (max.amount ?? Infinity) < (min.amount ?? 0);
  return { min, max: isReversed ? { error: 'belowMinimum' } : max };
}
