import { i18n } from '@/lib/i18n';

import type { ErrorCode, FieldErrors } from './schema';

/** The server's codes, and two for a request that got no response. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

const RETRYABLE_CODES: ApiErrorCode[] = ['offline', 'timeout', 'unavailable', 'internal'];

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The whole response body, for the operations whose errors have extra properties. */
    readonly body?: { fields?: FieldErrors },
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isNotFound(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}

/** True if the same request can succeed when it is sent again. */
export function isRetryable(error: unknown): boolean {
  return hasErrorCode(error, ...RETRYABLE_CODES);
}

/** Returns the server's message for each invalid field, by the field's name in the request. */
export function getFieldErrors(error: unknown): FieldErrors {
  return (error instanceof ApiError && error.body?.fields) || {};
}

/** Drops the error of each field whose value in `currentValues` is no longer the refused one. */
export function omitEditedFields<Values extends object>(
  fieldErrors: FieldErrors,
  refusedValues: Values | undefined,
  currentValues: Values,
): FieldErrors {
  return Object.fromEntries(
    Object.entries(fieldErrors).filter(
      ([name]) => refusedValues?.[name as keyof Values] === currentValues[name as keyof Values],
    ),
  );
}

/** Returns the text to display for any error. */
export function getErrorMessage(error: unknown): string {
  const genericMessage = i18n.t('errors:codes.internal');
  if (!(error instanceof ApiError)) return genericMessage;
  switch (error.code) {
    // Each of these codes has many causes, and the server's message names the one that applies.
    case 'invalid_input':
    case 'invalid_status':
    case 'forbidden':
    case 'listing_not_bookable':
      return error.message;
    default:
      // A newer server can send a code that this version of the app does not know.
      return i18n.t(`errors:codes.${error.code}`, { defaultValue: genericMessage });
  }
}
