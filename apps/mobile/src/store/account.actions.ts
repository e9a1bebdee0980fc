import { SignInEndedError } from '@shooting/sync/client/errors';
import { send } from '@shooting/sync/client/http';
import { grantSchema } from '@shooting/sync/protocol/accounts';
import { enterAccount, leaveAccount } from '@/store/account-lifecycle';
import type { OpenAccount } from '@/store/account.store';
import { server } from '@/store/server';

// Each rejects with a RefusedError, whose `code` names the cause, or an UnreachableError.

async function enterThrough(path: string, body: object): Promise<void> {
  await enterAccount(
    await send(server, { method: 'POST', path, body, answer: grantSchema })
  );
}

export function signUp(credentials: {
  email: string;
  password: string;
}): Promise<void> {
  return enterThrough('/auth/signup', credentials);
}

export function signIn(credentials: {
  email: string;
  password: string;
}): Promise<void> {
  return enterThrough('/auth/login', credentials);
}

export function resetPassword(reset: {
  email: string;
  recoveryCode: string;
  newPassword: string;
}): Promise<void> {
  return enterThrough('/auth/reset', reset);
}

export function changePassword(
  { api }: OpenAccount,
  passwords: { currentPassword: string; newPassword: string }
): Promise<void> {
  return api.callForNewTokens({
    method: 'POST',
    path: '/account/password',
    body: passwords
  });
}

/** Works offline: the server's copy of the token then lapses by itself. */
export function signOut({ api }: OpenAccount): Promise<void> {
  send(server, {
    method: 'POST',
    path: '/auth/logout',
    body: { refreshToken: api.refreshToken }
  }).catch(() => undefined);

  return leaveAccount();
}

export async function deleteAccount({ api }: OpenAccount): Promise<void> {
  try {
    await api.call({ method: 'DELETE', path: '/account' });
    await leaveAccount('deleted');
  } catch (error) {
    // Already deleted from another device, and this one is being wiped.
    if (!(error instanceof SignInEndedError && error.reason === 'deleted')) {
      throw error;
    }
  }
}
