import type { Schemas } from './types';

type ErrorBody = Partial<Schemas['ErrorResponse']>;

// Without the API's error body, these come from a proxy that cannot reach the server.
const PROXY_STATUSES = [502, 503, 504];

/** A refused or failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Schemas['FieldError'][];
  readonly details: Schemas['ErrorResponse']['details'];
  readonly correlationId: string | null;

  constructor(status: number | null, body: ErrorBody = {}) {
    super(body.message ?? `request failed with status=${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code =
      body.code ?? (status === null || PROXY_STATUSES.includes(status) ? 'network_error' : 'internal_error');
    this.fieldErrors = body.fieldErrors ?? [];
    this.details = body.details ?? {};
    this.correlationId = body.correlationId ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status === null || error.status >= 500;
}

export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error');
}
