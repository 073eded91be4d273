import type { z } from 'zod';
import { RATE_LIMITS, type RateLimitName } from './limits';
import type { ErrorBody } from './schemas/error';

/** An error response of the API: services throw it, and the app's client rebuilds it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly body: ErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, body: ErrorBody, retryAfterSeconds?: number) {
    super(body.message);
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createUnauthorizedError(message = 'Sign in to continue'): ApiError {
  return new ApiError(401, { code: 'unauthorized', message });
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

export function createNotFoundError(subject: 'area' | 'comment' | 'entrance' | 'member'): ApiError {
  return new ApiError(404, {
    code: 'not_found',
    message: `This ${subject} is no longer available`,
  });
}

export function createConflictError(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

/** For a client-generated id that is already stored for another member. */
export function createIdConflictError(): ApiError {
  return createConflictError('id_taken', 'This id is already in use');
}

export function createRuleError(field: string, message: string, code = 'invalid'): ApiError {
  return new ApiError(422, { code, message, field });
}

export function createRateLimitError(name: RateLimitName, retryAfterSeconds: number): ApiError {
  const body = { code: 'rate_limited', message: RATE_LIMITS[name].message };
  return new ApiError(429, body, retryAfterSeconds);
}

// Zod's own messages do not name the field; the schemas' custom messages do.
const DEFAULT_ZOD_MESSAGE_PATTERN = /^(Invalid|Too (big|small)|Unrecognized)/;

/** Converts the first issue of a failed parse into a 422 that names the field. */
export function createValidationError(error: z.core.$ZodError): ApiError {
  const [issue] = error.issues;
  // A trailing index is dropped, so that a bad item of `types` or `centre` names the parameter.
  const field = issue?.path.join('.').replace(/(\.\d+)+$/, '') || 'body';
  const message = issue?.message ?? 'Invalid input';
  const isDefaultMessage = DEFAULT_ZOD_MESSAGE_PATTERN.test(message);
  return createRuleError(field, isDefaultMessage ? `${field}: ${message}` : message);
}
