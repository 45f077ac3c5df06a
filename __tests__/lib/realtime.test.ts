import { getReconnectDelayMs } from '@/lib/realtime/connection';

it.each([
  [0, 500, 1_000],
  [3, 4_000, 8_000],
  [2_000, 15_000, 30_000],
])('after %d failures, reconnects in %d to %d ms', (failureCount, minDelayMs, maxDelayMs) => {
  const delayMs = getReconnectDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
