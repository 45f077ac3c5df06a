/** Returns the dev server's URL. It runs on `hostname`, the machine that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8080'}`;
}
