import { ApiError, type ApiErrorCode, getErrorMessage } from '@/lib/api/errors';

const GENERIC_MESSAGE = 'Something went wrong on our side. Try again.';

it("uses the app's text for a code with one cause", () => {
  expect(getErrorMessage(new ApiError('minimum_notice', 'Too soon.'))).toContain('minimum notice');
});

it("uses the server's message for a code with many causes", () => {
  expect(getErrorMessage(new ApiError('invalid_status', 'This showing was cancelled.'))).toBe(
    'This showing was cancelled.',
  );
});

it('uses the generic text for an unknown code', () => {
  expect(getErrorMessage(new ApiError('new_code' as ApiErrorCode, 'New.'))).toBe(GENERIC_MESSAGE);
});

it('never shows the message of a programming error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(GENERIC_MESSAGE);
});
