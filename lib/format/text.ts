/** Counts code points, as the server does. `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** "Mary Ann O'Brien" → "MO" */
export function getInitials(name: string): string {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [first, others.at(-1)].join('').toUpperCase();
}

/** Joins the known values of a detail line: "30 min · Dana Ortiz". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
