import {
  ApiError,
  invalidInput,
  refusal
} from '@shooting/sync/service/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { RateLimitError } from '../auth/rate-limits';

export const errorSchema = z.object({ code: z.string(), message: z.string() });

function refusalFor(error: FastifyError): ApiError | undefined {
  const { statusCode = 500 } = error;

  if (error instanceof ApiError) {
    return error;
  }

  if (statusCode === 400 && /^Z_|INVALID_CONTENT$/.test(error.code)) {
    return invalidInput('The body is not valid gzip.');
  }

  switch (statusCode) {
    case 403:
    case 404:
      return refusal('not_found');
    case 413:
      return refusal('too_large');
    case 415:
      return new ApiError(
        415,
        'unsupported_type',
        'Send application/json, plain or with gzip.'
      );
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
  const known = refusalFor(error);
  const { status, body } = known ?? refusal('server_error');

  if (!known) {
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
