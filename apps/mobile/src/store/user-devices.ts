import { derivedId } from '@shooting/domain/schemas/derived-ids';
import { toTokenStub, type Grant } from '@shooting/sync/protocol/accounts';
import { secrets } from '@/platform/secrets';
import { openDeviceStore, wasRemovedWithApp } from '@/platform/storage';
import { newId } from '@/store/new-id';
import { server } from '@/store/server';
import { readOwner, toEmailId, updateOwner } from '@/store/store-owners';

type SignIn = Pick<Grant, 'user' | 'refreshToken'>;

const loadHashing = () => import('@/store/password-hash');

let hashing: Promise<unknown> = Promise.resolve();

const getStoreName = (userId: string) =>
  `user.${derivedId(server.url, userId)}`;

/** Whether a kept sign-in is left over from before the app was reinstalled. */
export const isFromEarlierInstall = ({ user }: Grant) =>
  wasRemovedWithApp(getStoreName(user.id));

export function openUserDevice(
  userId: string,
  onDisplaced: () => void = () => undefined
) {
  return openDeviceStore(getStoreName(userId), onDisplaced);
}

function describeOwner({ user, refreshToken }: SignIn) {
  return {
    userId: user.id,
    emailId: toEmailId(user.email),
    tokenStub: toTokenStub(refreshToken)
  };
}

/** From now on only the password opens this user's store for another account. */
export function lockStore(grant: SignIn): Promise<void> {
  return updateOwner(grant.user.id, owner => ({
    ...describeOwner(grant),
    passwordHash: owner?.passwordHash
  }));
}

/** A user who was signed in before this device kept hashes has typed no password since. */
export async function adoptStore(grant: SignIn): Promise<void> {
  if (!(await readOwner(grant.user.id))) {
    await updateOwner(grant.user.id, () => ({
      ...describeOwner(grant),
      opensWithoutPassword: true
    }));
  }
}

/** Runs in the background, since a phone needs seconds for it. */
export function keepPasswordHash(userId: string, password: string): void {
  hashing = hashing
    .then(async () => {
      const { hashPassword } = await loadHashing();
      const passwordHash = await hashPassword(password, newId());

      await updateOwner(
        userId,
        owner =>
          owner && { ...owner, passwordHash, opensWithoutPassword: undefined }
      );
    })
    .catch(console.warn);
}

export const waitForPasswordHashes = () => hashing;

export async function canOpenStore(
  userId: string,
  password: string
): Promise<boolean> {
  const owner = await readOwner(userId);

  return owner?.passwordHash
    ? (await loadHashing()).isPassword(password, owner.passwordHash)
    : owner?.opensWithoutPassword === true;
}

export async function removeStore(userId: string): Promise<void> {
  await (await openUserDevice(userId)).destroy();
  await updateOwner(userId, () => undefined);
}

/** Release 0.2 noted only the first account under each e-mail. Its store goes when a later one is deleted. */
export async function removeFirstStore(email: string): Promise<void> {
  const name = `first-user.${toEmailId(email)}`;
  const userId = await secrets.read(name);

  if (userId && !(await readOwner(userId))) {
    await removeStore(userId);
  }

  await secrets.remove(name);
}
