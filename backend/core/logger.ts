import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type Level,
  type Logger,
} from 'pino';

export type { Logger };

// A write for each request costs about a twentieth of a search. Pino also flushes on exit.
const STDOUT_OPTIONS = { sync: false, minLength: 8192, periodicFlush: 250 };

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  stack?: string[];
  cause?: LoggedError;
}

/**
 * Omits the message: Drizzle's quotes query parameters, and PostgreSQL's and an SMTP server's quote
 * values, any of which can be a token, an address or a position.
 */
function serialiseError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = error.stack?.replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: stackLines?.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Log an error under the key `error`, so that it passes through the redacting serialiser. */
export function createLogger(
  level: Level | 'silent' = 'info',
  destination: DestinationStream = createDestination(STDOUT_OPTIONS)
): Logger {
  return pino({ level, serializers: { error: serialiseError } }, destination);
}
