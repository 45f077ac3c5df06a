import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { buildShowing } from '@/__tests__/support/builders';
import { useShowingTimeRefetch } from '@/hooks/useShowingTimeRefetch';
import { MINUTE_MS } from '@/lib/format/zone';

it.each([
  { moment: 'before the start', elapsedMin: 9, expectedCount: 0 },
  { moment: 'after the start', elapsedMin: 11, expectedCount: 1 },
  { moment: 'after the end', elapsedMin: 41, expectedCount: 2 },
])('has refetched $expectedCount times $moment', ({ elapsedMin, expectedCount }) => {
  jest.useFakeTimers({ now: Date.parse('2027-06-16T13:50:00Z') });
  const showings = [buildShowing({ start: '2027-06-16T14:00:00Z', durationMin: 30 })];
  const queryClient = new QueryClient();
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  renderHook(() => useShowingTimeRefetch(showings), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });

  jest.advanceTimersByTime(elapsedMin * MINUTE_MS);

  expect(invalidateQueries).toHaveBeenCalledTimes(expectedCount);
});
