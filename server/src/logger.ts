import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Log an error as `{ err }`, so that it passes through `serializeError`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Omits query parameters and row details, which contain user data. */
export function serializeError(error: unknown): object {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) {
    return { message: String(cause) };
  }
  const code = 'code' in cause ? cause.code : undefined;
  return { type: cause.name, code, message: cause.message, stack: cause.stack };
}
