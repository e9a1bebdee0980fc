import type { FastifyInstance } from 'fastify';
import { availableParallelism } from 'node:os';
import { createFairQueue } from '../queues';

declare module 'fastify' {
  interface FastifyContextConfig {
    hashesPassword?: boolean;
  }
}

/** Leaves a core, and half of Node's four worker threads, to everyone who is already signed in. */
const MAX_HASHES_AT_ONCE = availableParallelism() > 2 ? 2 : 1;

/** Makes the routes that hash a password take turns. */
export function queuePasswordRoutes(app: FastifyInstance): void {
  const enqueue = createFairQueue(MAX_HASHES_AT_ONCE);

  app.addHook('onRoute', route => {
    const { handler, config } = route;

    if (config?.hashesPassword) {
      route.handler = (request, reply) =>
        enqueue(request.ip, async () => handler.call(app, request, reply));
    }
  });
}
