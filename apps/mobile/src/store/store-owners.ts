import { derivedId } from '@shooting/domain/schemas/derived-ids';
import { secrets } from '@/platform/secrets';
import type { PasswordHash } from '@/store/password-hash';
import { server } from '@/store/server';

/** What this device knows of a user whose store it holds. */
export interface StoreOwner {
  userId: string;
  /** Stands for the e-mail, which is not kept. */
  emailId: string;
  /** With it the device can ask whether the account was deleted. */
  tokenStub: string;
  hasLeft?: boolean;
  /** Missing while it is being made, and for a store from before there were any. */
  passwordHash?: PasswordHash;
  /** Signed in since before there were hashes, and never signed out. */
  opensWithoutPassword?: boolean;
}

// The keychain lists nothing and takes about 2 KB a value, hence a list of ids and a value for each.
const getListName = () => `store-owners.${derivedId(server.url)}`;
const getOwnerName = (userId: string) =>
  `store-owner.${derivedId(server.url, userId)}`;

export const toEmailId = (email: string) => derivedId(server.url, email);

async function readJson<T>(name: string): Promise<T | undefined> {
  const text = await secrets.read(name);

  return text ? (JSON.parse(text) as T) : undefined;
}

export function readOwner(userId: string): Promise<StoreOwner | undefined> {
  return readJson(getOwnerName(userId));
}

export async function listOwners(): Promise<StoreOwner[]> {
  const ids = (await readJson<string[]>(getListName())) ?? [];
  const owners = await Promise.all(ids.map(readOwner));

  return owners.filter(owner => owner !== undefined);
}

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates take turns. One that gives undefined forgets the owner. */
export function updateOwner(
  userId: string,
  change: (owner: StoreOwner | undefined) => StoreOwner | undefined
): Promise<void> {
  const listName = getListName();
  const ownerName = getOwnerName(userId);
  const update = lastUpdate.then(async () => {
    const owner = change(await readJson(ownerName));
    const ids = new Set(await readJson<string[]>(listName));

    if (owner) {
      ids.add(userId);
      await secrets.write(ownerName, JSON.stringify(owner));
    } else {
      ids.delete(userId);
      await secrets.remove(ownerName);
    }

    await secrets.write(listName, JSON.stringify([...ids]));
  });

  lastUpdate = update.catch(() => undefined);

  return update;
}
