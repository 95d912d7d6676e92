/**
 * A failed request. `code` is the server's error code, or one of the client's own:
 * `network`, `timeout`, `cancelled` or `invalid_response`.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** The server's error body, for fields such as `resetsAt`. */
    readonly details: Readonly<Record<string, unknown>> = {},
  ) {
    super(`API request failed with code "${code}"`);
    this.name = 'ApiError';
  }
}

/** Returns whether `error` is an `ApiError` with the given `code`. */
export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
