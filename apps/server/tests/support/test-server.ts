import { randomUUID } from 'node:crypto';
import pg from 'pg';
import {
  startServer,
  type RunningServer,
  type ServerOptions
} from '../../src/server';

export type Engine = 'embedded' | 'postgres';

const ADMIN_URL = process.env.TEST_DATABASE_URL;

export const NEEDS_POSTGRES = {
  skip: ADMIN_URL ? false : 'TEST_DATABASE_URL is not set'
};

/** Each engine with the options of its `describe`. */
export const ENGINES = [
  ['embedded', {}],
  ['postgres', NEEDS_POSTGRES]
] as const;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(ADMIN_URL);

  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(ADMIN_URL ?? '');

  url.pathname = name;
  await administer(`create database ${name}`);

  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`)
  };
}

/** A server on a free loopback port, with an empty database that goes when it closes. */
export async function startTestServer(
  engine: Engine = 'embedded',
  options: ServerOptions = {}
): Promise<RunningServer> {
  const database =
    engine === 'postgres' ? await createTestDatabase() : undefined;
  const server = await startServer({
    port: 0,
    dataDir: null,
    databaseUrl: database?.url,
    // A busy test machine is no outage.
    databaseTimeoutSeconds: 60,
    ...options
  });

  return {
    ...server,
    async close() {
      await server.close();
      await database?.drop();
    }
  };
}
