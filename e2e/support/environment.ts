import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..', '..');
/** Apart from the binary of `npm run dev`, which can be running. */
export const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'server', 'bin', 'e2e');

/** The servers take the ports after this one, two for each worker. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT || 8090);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The zone of the browser, the server process and the listings, unless a test sets another. */
export const TIME_ZONE = 'America/New_York';
/** A Tuesday. The clocks of the server and the browser start here in every test, and tick. */
export const START_TIME = '2027-06-15T09:00:00-04:00';

/** Returns the instant of `clockTime` ("14:30") on the day of `START_TIME`. */
export function getTodayAt(clockTime: string): string {
  return `2027-06-15T${clockTime}:00-04:00`;
}

export function getTomorrowAt(clockTime: string): string {
  return `2027-06-16T${clockTime}:00-04:00`;
}

/** Returns the first of the two ports of the worker with `parallelIndex`. */
export function getServerPort(parallelIndex: number): number {
  return PREVIEW_PORT + 1 + 2 * parallelIndex;
}

/** Returns the URL of a database for the server on `port`, beside the one that DATABASE_URL names. */
export function getDatabaseUrl(port: number): string {
  const serverUrl = process.env.DATABASE_URL || 'postgres://localhost';
  if (!URL.canParse(serverUrl)) throw new Error('DATABASE_URL must be a postgres:// URL.');
  const url = new URL(serverUrl);
  url.pathname = `/keyhour_e2e_${port}`;
  // This parameter would take precedence over the path.
  url.searchParams.delete('dbname');
  return url.href;
}
