import { SignInEndedError } from '@shooting/sync/client/errors';
import { send } from '@shooting/sync/client/http';
import { grantSchema } from '@shooting/sync/protocol/accounts';
import { getDeviceName } from '@/platform/device-name';
import { enterAccount, leaveAccount } from '@/store/account-lifecycle';
import { useAccountStore, type OpenAccount } from '@/store/account.store';
import { server } from '@/store/server';
import { confirmWithServer, hasUnsavedWork } from '@/store/unsaved-work';
import { keepPasswordHash, lockStore } from '@/store/user-devices';

// Each rejects with a RefusedError, whose `code` names the cause, or an UnreachableError.

async function enterThrough(
  path: string,
  fields: object,
  password: string
): Promise<void> {
  const body = { ...fields, deviceName: getDeviceName() };
  const grant = await send(server, {
    method: 'POST',
    path,
    body,
    answer: grantSchema
  });

  await enterAccount(grant);
  keepPasswordHash(grant.user.id, password);
}

export function signUp(credentials: {
  email: string;
  password: string;
}): Promise<void> {
  return enterThrough('/auth/signup', credentials, credentials.password);
}

export function signIn(credentials: {
  email: string;
  password: string;
}): Promise<void> {
  return enterThrough('/auth/login', credentials, credentials.password);
}

export function resetPassword(reset: {
  email: string;
  recoveryCode: string;
  newPassword: string;
}): Promise<void> {
  return enterThrough('/auth/reset', reset, reset.newPassword);
}

export async function changePassword(
  { api, user }: OpenAccount,
  passwords: { currentPassword: string; newPassword: string }
): Promise<void> {
  await api.callForNewTokens({
    method: 'POST',
    path: '/account/password',
    body: passwords
  });
  keepPasswordHash(user.id, passwords.newPassword);
}

/** Works offline. The store goes only when the server has just confirmed that it holds all of it. */
export async function signOut(account: OpenAccount): Promise<void> {
  const { user, api } = account;

  await lockStore({ user, refreshToken: api.refreshToken });

  const isUploaded =
    !hasUnsavedWork(account) &&
    (await confirmWithServer(account)) &&
    !hasUnsavedWork(account);

  // The sync may have ended this sign-in already.
  if (useAccountStore.getState().account === account) {
    await leaveAccount(isUploaded ? 'uploaded' : 'kept');
  }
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
