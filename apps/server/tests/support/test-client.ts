import { RECORD_FORMAT } from '@shooting/domain/migrations/record-format';
import type { Server } from '@shooting/sync/client/http';
import type { Grant } from '@shooting/sync/protocol/accounts';
import {
  syncResponseSchema,
  type SyncRequest
} from '@shooting/sync/protocol/messages';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'ten point nine';

/** A running server, or the fake with its own `fetch`. */
export type Target = Pick<Server, 'url'> & Partial<Server>;

export interface Answer<T> {
  status: number;
  headers: { get(name: string): string | null };
  body: T;
}

export type Json = Record<string, unknown>;

/** Calls such as `call('POST /sync', body)`, with a token when given one. */
export function clientOf(target: Target, accessToken?: string) {
  return async <T = Json>(
    route: string,
    body?: unknown,
    headers?: Record<string, string>
  ): Promise<Answer<T>> => {
    const [method = '', path] = route.split(' ');
    const response = await (target.fetch ?? fetch)(target.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(120_000)
    });
    const text = await response.text();

    return {
      status: response.status,
      headers: response.headers,
      body: (text ? JSON.parse(text) : undefined) as T
    };
  };
}

export async function signUp(target: Target) {
  const email = `shooter-${randomUUID()}@example.com`;
  const { status, body } = await clientOf(target)<Grant>('POST /auth/signup', {
    email,
    password: PASSWORD
  });

  assert.equal(status, 201);

  const call = clientOf(target, body.accessToken);
  const sync = async (request: Partial<SyncRequest> = {}) =>
    syncResponseSchema.parse(
      (
        await call('POST /sync', {
          format: RECORD_FORMAT,
          epoch: null,
          cursor: 0,
          operations: [],
          ...request
        })
      ).body
    );

  return { ...body, email, call, sync };
}

export type Shooter = Awaited<ReturnType<typeof signUp>>;

export function assertRefused(
  answer: Answer<Json>,
  status: number,
  code: string,
  message = /./
): void {
  assert.deepEqual([answer.status, answer.body.code], [status, code]);
  assert.match(String(answer.body.message), message);
}

export function assertHolds(actual: unknown, expected: Json): void {
  const held = Object.keys(expected).map(name => [
    name,
    (actual as Json)[name]
  ]);

  assert.deepEqual(Object.fromEntries(held), expected);
}
