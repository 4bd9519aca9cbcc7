import { z } from 'zod';

import type { ErrorCode } from './types';

// Codes are plain strings here: a newer server may send one that this build does not know.
export const fieldErrorSchema = z.object({ field: z.string(), code: z.string() });
const problemSchema = z.object({ code: z.string(), errors: z.array(fieldErrorSchema).nullish() });

export type FieldError = z.infer<typeof fieldErrorSchema>;

/** A response with an error status. `code` is null if its body is not a problem document. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string | null;
  readonly fieldErrors: FieldError[];

  constructor(status: number, code: string | null, fieldErrors: FieldError[] = []) {
    super(`request failed with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** A request without a complete response. The server may still have applied it. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

export function parseApiError(status: number, responseBody: string): ApiError {
  try {
    const problem = problemSchema.parse(JSON.parse(responseBody));
    return new ApiError(status, problem.code, problem.errors ?? []);
  } catch {
    return new ApiError(status, null);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

const RECOVERABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server refused the request's content, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RECOVERABLE_CLIENT_STATUSES.includes(error.status)
  );
}
