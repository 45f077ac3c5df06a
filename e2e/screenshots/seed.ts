import type { Session } from '@/lib/api/schema';

/** A Saturday morning. The dev server seeds its week relative to this instant. */
export const SEED_TIME = '2027-06-12T09:41:00-04:00';

/** Seeded accounts: a busy agent, an agent without data, an operator and a buyer who also sells. */
export const USERNAMES = ['dana', 'priya', 'noah', 'sam', 'jordan'] as const;

export type Username = (typeof USERNAMES)[number];

export interface Seed {
  serverUrl: string;
  sessions: Record<string, Session>;
  /** The ids and tokens that replace the `{placeholders}` in a scene's path. */
  pathParameters: Record<string, string>;
}

/** Workers inherit the environment of the global setup. */
export function saveSeed(seed: Seed): void {
  process.env.SCREENSHOT_SEED = JSON.stringify(seed);
}

export function loadSeed(): Seed {
  return JSON.parse(String(process.env.SCREENSHOT_SEED));
}

export function expandPath(template: string, { pathParameters }: Seed): string {
  return template.replace(/\{(.+?)\}/g, (_, name: string) => {
    const value = pathParameters[name];
    if (value) return value;
    const knownNames = Object.keys(pathParameters).join('; ');
    throw new Error(`The seed has no path parameter "${name}". It has: ${knownNames}.`);
  });
}
