import { ApiError } from '@ferngate/domain/errors';
import { HTTPException } from 'hono/http-exception';

const RETRY_AFTER_SECONDS = 2;

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, timeout),
// and the socket errors of Node.
const UNAVAILABLE_CODE_PATTERN =
  /^((08|40|53|57)...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// `pg` gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    // PostgreSQL refused or ended the session, for whatever reason.
    ('severity' in error && error.severity === 'FATAL') ||
    ('code' in error && UNAVAILABLE_CODE_PATTERN.test(String(error.code))) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

export function createUnavailableError(): ApiError {
  const body = { code: 'unavailable', message: 'Ferngate is busy just now. Try again in a moment' };
  return new ApiError(503, body, RETRY_AFTER_SECONDS);
}

/** Maps anything that a route throws to the error that the client receives. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validators throw these for a malformed body and for another media type.
  if (error instanceof HTTPException && [400, 415].includes(error.status)) {
    return new ApiError(400, { code: 'not_json', message: 'The request body must be JSON' });
  }
  if (isDatabaseUnavailable(error)) return createUnavailableError();
  return new ApiError(500, { code: 'internal', message: 'Something went wrong on our side' });
}
