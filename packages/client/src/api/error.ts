import type { Refusal } from '@receipt-splitting/core';

type Details = Pick<Refusal, 'message' | 'field' | 'claimedBy'> & { code: string };

/** A refused or failed call. Its message is fit to show. */
export class ApiError extends Error {
  /** The HTTP status, or 0 when the server did not answer. */
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;
  readonly claimedBy: string | undefined;

  constructor(status: number, details: Details) {
    super(details.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = details.code;
    this.field = details.field;
    this.claimedBy = details.claimedBy;
  }
}

export function unreachable(): ApiError {
  return new ApiError(0, {
    code: 'unreachable',
    message: 'No connection. Try again when you’re back online.',
  });
}

export function unexpected(status: number): ApiError {
  return new ApiError(status, { code: 'unexpected', message: 'Something went wrong. Try again.' });
}

export function toApiError(thrown: unknown): ApiError {
  return thrown instanceof ApiError ? thrown : unexpected(500);
}
