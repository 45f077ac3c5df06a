/** Parses stored or received JSON, and returns undefined if `text` is missing or malformed. */
export function parseJson<Value>(text: string | null): Value | undefined {
  try {
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}
