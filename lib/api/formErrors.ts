import { hashKey } from '@tanstack/react-query';

import { getFieldErrors } from './errors';

interface Submission<Values> {
  error: Error | null;
  variables: Values | undefined;
}

/**
 * Returns `error`, unless it names fields and `currentValues` differ from the refused ones. A rule
 * such as "end after start" is satisfied by editing either of its fields.
 */
export function getCurrentError<Values>(
  { error, variables }: Submission<Values>,
  currentValues: Values,
): Error | null {
  const hasFieldErrors = Object.keys(getFieldErrors(error)).length > 0;
  const isEdited = hashKey([variables]) !== hashKey([currentValues]);
  return hasFieldErrors && isEdited ? null : error;
}
