import type { ErrorCode } from '@/lib/api/schema';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_input: 400,
  invalid_credentials: 401,
  invalid_code: 401,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  listing_not_bookable: 409,
  minimum_notice: 409,
  outside_hours: 409,
  slot_blocked: 409,
  slot_full: 409,
  invalid_status: 409,
  idempotency_conflict: 409,
  token_used: 410,
  token_voided: 410,
  token_expired: 410,
  body_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** Thrown by a route handler to send an error response. */
export class ErrorResponse extends Error {
  readonly status: number;
  readonly body: object;

  /** `details` are added to the body: `message`, `fields`, or an operation's own properties. */
  constructor(code: ErrorCode, details: object = {}) {
    super(code);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message: `The request failed with ${code}.`, ...details };
  }
}
