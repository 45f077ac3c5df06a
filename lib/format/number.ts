const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** 2340 → "2,340" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** 1249000 → "$1,249,000" */
export function formatDollars(amount: number): string {
  return `$${formatNumber(Math.round(amount))}`;
}
