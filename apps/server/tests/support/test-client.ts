import type { Grant } from '@shooting/sync/protocol/accounts';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Server } from '@shooting/sync/client/http';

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

  return { ...body, email, call: clientOf(target, body.accessToken) };
}

export type Shooter = Awaited<ReturnType<typeof signUp>>;
