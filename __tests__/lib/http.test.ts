import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { http } from '@/lib/api/http';

afterEach(() => jest.restoreAllMocks());

it.each([
  [14_999, 'offline'],
  [15_000, 'timeout'],
])('reports a network error after %i ms as %s', async (elapsedMs, expectedCode) => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  async function failRequest(config: InternalAxiosRequestConfig): Promise<never> {
    clock.mockReturnValue(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const request = http.get('/healthz', { adapter: failRequest });

  await expect(request).rejects.toMatchObject({ code: expectedCode });
});
