import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { Grant } from '@shooting/sync/protocol/accounts';
import { secrets } from '@/platform/secrets';
import { openDeviceStore, wasRemovedWithApp } from '@/platform/storage';
import { server } from '@/store/server';

type User = Grant['user'];

const getStoreName = (userId: string) =>
  `user.${derivedId(server.url, userId)}`;

/** Whether a kept sign-in is left over from before the app was reinstalled. */
export const isFromEarlierInstall = ({ user }: Grant) =>
  wasRemovedWithApp(getStoreName(user.id));

export function openUserDevice(userId: string, onDisplaced: () => void) {
  return openDeviceStore(getStoreName(userId), onDisplaced);
}

/** Which account this device first knew under an e-mail. A server restored from backup can lose it. */
const firstUserSecret = ({ email }: User) =>
  `first-user.${derivedId(server.url, email)}`;

export async function noteUser(user: User): Promise<void> {
  if (!(await secrets.read(firstUserSecret(user)))) {
    await secrets.write(firstUserSecret(user), user.id);
  }
}

export async function findEarlierUserId(user: User): Promise<string | null> {
  const firstId = await secrets.read(firstUserSecret(user));

  return firstId === user.id ? null : firstId;
}

/** Also removes the store of an earlier account with the same e-mail. */
export async function forgetUser(user: User): Promise<void> {
  const earlierId = await findEarlierUserId(user);

  if (earlierId) {
    await (await openUserDevice(earlierId, () => undefined)).destroy();
  }

  await secrets.remove(firstUserSecret(user));
}
