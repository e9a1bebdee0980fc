import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** A failed query's own message lists its parameters, and the driver's details quote the row. */
function describeError(error: Error) {
  const { name, message, stack } =
    error instanceof DrizzleQueryError
      ? (error.cause ?? new Error('A query failed.'))
      : error;

  return { type: name, message, stack: stack ?? '' };
}

/** Only what is named here reaches the log: no header, query, body or caller's address. */
export function getLoggerOptions(
  level: string,
  stream: LogStream | undefined
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: request => ({
        method: request.method,
        url: request.routeOptions.url
      }),
      err: describeError
    }
  };
}
