import { invalidInput } from '@shooting/sync/service/api-error';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createFairQueue } from '../queues';

const MAX_LARGE_BODIES_AT_ONCE = 4;

interface Turn {
  end(): void;
  fail(error: unknown): void;
}

/**
 * A parsed body takes several times its size, so only a few large ones are worked on at once, and
 * one for each user. The returned function waits for a turn, which lasts until the answer is ready.
 */
export function createLargeBodyQueue(app: FastifyInstance) {
  const enqueue = createFairQueue(MAX_LARGE_BODIES_AT_ONCE);
  const turns = new WeakMap<FastifyRequest, Turn>();

  app.addHook('onError', async (request, _reply, error) => {
    turns.get(request)?.fail(error);
  });
  // These keep only a few fields of the body, and then wait for a scoreboard or another queue.
  app.addHook('preHandler', async request => {
    const { url, config } = request.routeOptions;

    if (config.hashesPassword ?? url?.startsWith('/scoreboard/')) {
      turns.get(request)?.end();
    }
  });
  app.addHook('onSend', async request => {
    turns.get(request)?.end();
  });

  async function holdTurn(request: FastifyRequest, start: () => void) {
    const { socket } = request;
    const endTurn = () => turns.get(request)?.end();

    if (socket.destroyed) {
      throw invalidInput('The caller has hung up.');
    }

    await new Promise<void>((end, fail) => {
      turns.set(request, { end, fail });
      socket.once('close', endTurn);
      start();
    }).finally(() => socket.off('close', endTurn));
  }

  return (request: FastifyRequest) =>
    new Promise<void>((start, refuse) => {
      enqueue(request.user.id, () => holdTurn(request, start)).catch(refuse);
    });
}
