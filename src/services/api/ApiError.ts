import { UserError } from '../../domain/UserError';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends UserError {
  constructor(
    message: string,
    readonly code: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createNetworkError(): ApiError {
  return new ApiError("Can't reach Ninepocket. Check your connection and try again.", 'network');
}

export function createTimeoutError(): ApiError {
  return new ApiError('Ninepocket took too long to answer. Try again.', 'timeout');
}

export function createAbortError(): ApiError {
  return new ApiError('The request was cancelled.', 'aborted');
}

function isErrorBody(body: unknown): body is { code: string; message: string } {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body &&
    typeof body.message === 'string'
  );
}

/** `body` need not come from our server: a proxy or a captive portal can answer too. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (!isErrorBody(body)) {
    return new ApiError('Ninepocket is unavailable. Try again in a moment.', 'unexpected', status);
  }
  const message =
    body.code === 'invalid_request'
      ? "Some of these details aren't valid. Check them and try again."
      : body.message;
  return new ApiError(message, body.code, status);
}
