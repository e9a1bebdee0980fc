import {
  ApiError,
  invalidInput,
  refusal
} from '@shooting/sync/service/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { RateLimitError } from '../auth/rate-limits';
import { isDatabaseOutage } from '../database/outage';
import { refuseLargeBody } from './request-body';

export const errorSchema = z.object({ code: z.string(), message: z.string() });

function toRefusal(
  error: FastifyError,
  request: FastifyRequest
): ApiError | undefined {
  const { statusCode = 500 } = error;

  if (error instanceof ApiError) {
    return error;
  }

  if (isDatabaseOutage(error) && statusCode >= 500) {
    return refusal('unavailable');
  }

  switch (statusCode) {
    case 403:
    case 404:
      return refusal('not_found');
    case 413:
      return refuseLargeBody(request);
    case 415:
      return refusal('unsupported_type');
    default:
      return statusCode < 500 ? invalidInput(error.message) : undefined;
  }
}

/** Every failure leaves as `{code, message}`, and an unexpected one tells the caller nothing. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const known = toRefusal(error, request);
  const { status, body } = known ?? refusal('server_error');

  // An app of another release asks again every minute, through no fault of the server's.
  if (status >= 500 && !known?.code.endsWith('_outdated')) {
    request.log.error({ err: error, req: request }, 'request failed');
  }

  if (known instanceof RateLimitError) {
    reply.header('retry-after', known.retryAfterSeconds);
  }

  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }

  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(body));
}
