import { RefusedError } from './errors';
import { send, type Server } from './http';

/** Never rejects: a sign-in that the server does not hear the end of lapses by itself. */
export function endSignIn(server: Server, refreshToken: string): Promise<void> {
  return send(server, {
    method: 'POST',
    path: '/auth/logout',
    body: { refreshToken }
  }).catch(() => undefined);
}

/** Rejects when the server cannot be reached. */
export async function isAccountDeleted(
  server: Server,
  tokenStub: string
): Promise<boolean> {
  try {
    await send(server, {
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken: tokenStub }
    });

    return false;
  } catch (error) {
    if (error instanceof RefusedError) {
      return error.code === 'account_deleted';
    }

    throw error;
  }
}
