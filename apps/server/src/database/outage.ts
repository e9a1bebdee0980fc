import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATE: connection, resources, shutdown, disk, a transaction left idle, a lock not given in time. */
const OUTAGE_STATE = /^(08|53|57|58|25P03|55P03)/;

/** node-postgres gives these failures no code. */
const OUTAGE_MESSAGE =
  /^(Query read timeout|Connection terminated|timeout exceeded when trying to connect|timeout expired)|is not queryable$/;

/** The database is away, silent or out of space, so the same request may work later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) {
    return isDatabaseOutage(error.cause);
  }

  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseOutage);
  }

  if (!(error instanceof Error)) {
    return false;
  }

  const { code = '', syscall = '' } = error as NodeJS.ErrnoException;

  return (
    ['connect', 'getaddrinfo', 'read', 'write'].includes(syscall) ||
    OUTAGE_STATE.test(code) ||
    OUTAGE_MESSAGE.test(error.message)
  );
}
