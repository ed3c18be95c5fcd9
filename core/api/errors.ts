import type { ErrorResponse } from './generated';

/** The server answered with a `{code, message}` error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/** No answer came from the server: the request failed or timed out, or a proxy answered instead. */
export class NetworkError extends Error {
  constructor() {
    super('Could not reach Quizfern. Check your connection.');
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  return isErrorResponse(body) ? new ApiError(status, body) : new NetworkError();
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

/** Returns whether the same request could succeed later. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true;
  return error.status === 429 || error.status >= 500 || error.code === 'conflict';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
