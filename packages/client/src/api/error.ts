import type { Reason, Values } from '@receipt-splitting/words';

interface Details {
  code: string;
  message?: string;
  reason?: Reason;
  values?: Values;
  field?: string;
  claimedBy?: string;
}

/** A refused or failed call. A screen words it by its reason; the message is the server's. */
export class ApiError extends Error {
  /** The HTTP status, or 0 when the server did not answer. */
  readonly status: number;
  readonly code: string;
  readonly reason: Reason | undefined;
  readonly values: Values | undefined;
  readonly field: string | undefined;
  readonly claimedBy: string | undefined;

  constructor(status: number, details: Details) {
    super(details.message ?? details.reason);
    this.name = 'ApiError';
    this.status = status;
    this.code = details.code;
    this.reason = details.reason;
    this.values = details.values;
    this.field = details.field;
    this.claimedBy = details.claimedBy;
  }
}

const ownError = (status: number, code: string, reason: Reason): ApiError =>
  new ApiError(status, { code, reason });

export const unreachable = (): ApiError => ownError(0, 'unreachable', 'unreachable');

export const unexpected = (status: number): ApiError =>
  ownError(status, 'unexpected', 'unexpected');

/** A kept tap that it would be wrong to send now. */
export const staleTap = (reason: 'tapOvertaken' | 'tapExpired'): ApiError =>
  ownError(409, 'stale_tap', reason);

export function toApiError(thrown: unknown): ApiError {
  return thrown instanceof ApiError ? thrown : unexpected(500);
}
