import { apiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type {
  CodeRequestInput,
  CodeVerificationInput,
  LoginInput,
  Session,
} from '@/lib/api/schema';
import { endSession, startSession } from '@/lib/stores/session';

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

/** Revokes the session, then erases it and the account's data from the phone. */
export function useSignOutMutation(): ApiMutation<void> {
  return useApiMutation({ mutationFn: revokeSession, onSuccess: endSession });
}

async function revokeSession(): Promise<void> {
  try {
    await apiClient.post('/auth/logout');
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
}
