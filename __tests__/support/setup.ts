import { timeoutManager } from '@tanstack/react-query';
import { performance as nodePerformance } from 'node:perf_hooks';
import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';
import { Linking } from 'react-native';

import { setCurrentTime, TEST_START_TIME } from './clock';

// React's development build captures a stack trace per element. Jest raises V8's limit to 100.
Error.stackTraceLimit = 10;

// The preset's mock function records every call, and React calls it for each component it renders.
performance.now = () => nodePerformance.now();

// The cache's garbage collection timers must not keep Jest running after the last test.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  jest.clearAllMocks();
  // The preset's mock returns undefined where the real function returns a promise.
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  setCurrentTime(TEST_START_TIME);
});
