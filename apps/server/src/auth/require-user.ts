import type { FastifyInstance } from 'fastify';
import type { User } from '../account/users.table';
import type { ServerContext } from '../context';
import { authenticate } from './grants';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: User;
    device: {
      id: string;
      name: string | null;
      /** Null for a sign-in from before release 0.3. */
      signedInAt: Date | null;
    };
  }

  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

/** Runs before the body is read, so a stranger cannot make the server parse one. */
export function requireUser(app: FastifyInstance, context: ServerContext) {
  app.decorateRequest('user');
  app.decorateRequest('device');
  app.addHook('onRequest', async request => {
    if (!request.routeOptions.config.isPublic) {
      const [, token = ''] =
        /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];

      Object.assign(request, await authenticate(context, token));
    }
  });
}
