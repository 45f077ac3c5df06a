import { apiClient } from '@/lib/api/client';
import type {
  CodeRequestInput,
  CodeVerificationInput,
  LoginInput,
  Session,
} from '@/lib/api/schema';
import { startSession } from '@/lib/stores/session';

import { type ApiMutation, useApiMutation } from './useApiMutation';

export function usePasswordSignInMutation(): ApiMutation<Session, LoginInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/auth/login', { body }),
    onSuccess: startSession,
    reporting: 'inline',
  });
}

export function useCodeRequestMutation(): ApiMutation<void, CodeRequestInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/auth/code/request', { body }),
    reporting: 'inline',
  });
}

export function useCodeSignInMutation(): ApiMutation<Session, CodeVerificationInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/auth/code/verify', { body }),
    onSuccess: startSession,
    reporting: 'inline',
  });
}
