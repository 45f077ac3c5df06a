import {
  hashKey,
  type MutateOptions,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { getErrorMessage, getFieldErrors, hasErrorCode, isRetryable } from '@/lib/api/errors';
import type { FieldErrors } from '@/lib/api/schema';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { invalidateRoots, type QueryRoot } from '@/lib/query/roots';
import { showToast } from '@/lib/toast';

interface ApiMutationOptions<Data, Variables> {
  /** `idempotencyKey` is reused when equal variables are sent again after an unknown outcome. */
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Data>;
  /** Refetched after a failure too, because a conflict means that the screen was out of date. */
  invalidates?: QueryRoot[];
  onSuccess?: (data: Data, variables: Variables) => void;
  /** Shown as a toast. */
  successMessage?: string;
  /**
   * `toast`, the default, reports a failure by itself. With `inline` the form renders `formError`
   * and `fieldErrors`. `silent` is for background writes, and plays no haptic either.
   */
  reporting?: 'toast' | 'inline' | 'silent';
}

export interface ApiMutation<Data, Variables = void> extends Pick<
  UseMutationResult<Data, Error, Variables>,
  'data' | 'error' | 'variables' | 'isPending' | 'isSuccess' | 'reset'
> {
  /** Does nothing while a call with equal variables is in flight: a double tap submits once. */
  mutate: (variables: Variables, callbacks?: MutateOptions<Data, Error, Variables>) => void;
  fieldErrors: FieldErrors;
  /** `error`, unless `fieldErrors` explains it. */
  formError: Error | null;
}

/** The base of every mutation hook. */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  invalidates = [],
  onSuccess,
  successMessage,
  reporting = 'toast',
}: ApiMutationOptions<Data, Variables>): ApiMutation<Data, Variables> {
  const queryClient = useQueryClient();
  const sendIdempotently = useIdempotentSender(mutationFn);
  const inFlightHashes = useRef(new Set<string>());

  const { mutateAsync, data, error, variables, isPending, isSuccess, reset } = useMutation({
    mutationFn: sendIdempotently,
    onSuccess: (result, sentVariables) => {
      if (reporting !== 'silent') playSuccessHaptic();
      if (successMessage) showToast('success', successMessage);
      onSuccess?.(result, sentVariables);
    },
    onError: (failure) => {
      // Sign in explains an ended session.
      if (reporting === 'silent' || hasErrorCode(failure, 'unauthenticated')) return;
      playErrorHaptic();
      if (reporting === 'toast') showToast('error', getErrorMessage(failure));
    },
    onSettled: () => invalidateRoots(queryClient, invalidates),
  });

  function mutate(
    nextVariables: Variables,
    callbacks?: MutateOptions<Data, Error, Variables>,
  ): void {
    const hash = hashVariables(nextVariables);
    if (inFlightHashes.current.has(hash)) return;
    inFlightHashes.current.add(hash);
    void Promise.allSettled([mutateAsync(nextVariables, callbacks)]).then(() =>
      inFlightHashes.current.delete(hash),
    );
  }

  const fieldErrors = getFieldErrors(error);
  const formError = Object.keys(fieldErrors).length > 0 ? null : error;
  return { mutate, data, error, variables, isPending, isSuccess, reset, fieldErrors, formError };
}

function useIdempotentSender<Data, Variables>(
  send: ApiMutationOptions<Data, Variables>['mutationFn'],
): (variables: Variables) => Promise<Data> {
  const unresolvedKeys = useRef(new Map<string, string>());
  return async (variables) => {
    const hash = hashVariables(variables);
    const idempotencyKey = unresolvedKeys.current.get(hash) ?? randomUUID();
    unresolvedKeys.current.delete(hash);
    try {
      return await send(variables, idempotencyKey);
    } catch (error) {
      // The server can have applied a request whose response never arrived.
      if (isRetryable(error)) unresolvedKeys.current.set(hash, idempotencyKey);
      throw error;
    }
  };
}

function hashVariables(variables: unknown): string {
  return hashKey([variables]);
}
