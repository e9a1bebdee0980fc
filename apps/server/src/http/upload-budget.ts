import { LIMITS } from '@shooting/domain/limits';
import { ApiError } from '@shooting/sync/service/api-error';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const MAX_BYTES_UNDER_WAY = 12 * LIMITS.requestBytes;

function getBodySize({ headers }: FastifyRequest): number {
  return headers['transfer-encoding']
    ? LIMITS.requestBytes
    : Math.min(Number(headers['content-length'] ?? 0), LIMITS.requestBytes);
}

/** A body waits for its turn in memory, so one user may have only so much under way. */
export function limitUploadsUnderWay(app: FastifyInstance): void {
  const bytesByUser = new Map<string, number>();

  function charge(userId: string, bytes: number): number {
    const total = (bytesByUser.get(userId) ?? 0) + bytes;

    if (total > 0) {
      bytesByUser.set(userId, total);
    } else {
      bytesByUser.delete(userId);
    }

    return total;
  }

  app.addHook('preParsing', async (request, reply) => {
    const { user } = request;
    const size = getBodySize(request);

    if (
      !user ||
      size <= LIMITS.publicRequestBytes ||
      request.socket.destroyed
    ) {
      return;
    }

    reply.raw.once('close', () => charge(user.id, -size));

    if (charge(user.id, size) > MAX_BYTES_UNDER_WAY) {
      reply.header('retry-after', 5);
      throw new ApiError(
        429,
        'rate_limited',
        'An account is limited to 60 MB of requests at once.'
      );
    }
  });
}
