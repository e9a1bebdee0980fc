import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from './database/database';
import type { ServerSettings } from './settings';

/** What every feature of the server is given. */
export interface ServerContext {
  settings: ServerSettings;
  db: Database;
  /** Milliseconds since 1970. */
  now: () => number;
  /** 32 bytes kept outside the database, for what is stored encrypted. */
  secretKey: Buffer;
}

/** A feature's routes. Each needs a signed-in user unless its config says `isPublic`. */
export type Routes = FastifyPluginAsyncZod<ServerContext>;
