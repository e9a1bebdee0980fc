import { isAccountDeleted, endSignIn } from '@shooting/sync/client/sign-out';
import { carryOver } from '@shooting/sync/store/carry-over';
import { RecordStore } from '@shooting/sync/store/record-store';
import type { OpenAccount } from '@/store/account.store';
import { server } from '@/store/server';
import { listOwners, toEmailId, type StoreOwner } from '@/store/store-owners';
import {
  canOpenStore,
  openUserDevice,
  removeStore,
  waitForPasswordHashes
} from '@/store/user-devices';

/** True when the store is gone. Rejects when the server cannot say. */
async function removeIfDeleted(owner: StoreOwner): Promise<boolean> {
  const isDeleted = await isAccountDeleted(server, owner.tokenStub);

  if (isDeleted) {
    await removeStore(owner.userId);
  }

  return isDeleted;
}

/** For users who have left: finishes a sign-out made offline, and removes the stores of deleted accounts. */
export async function tidyLeftStores(): Promise<void> {
  const { url } = server;

  for (const owner of await listOwners()) {
    if (owner.hasLeft && server.url === url) {
      void endSignIn(server, owner.tokenStub);
      await removeIfDeleted(owner);
    }
  }
}

/** An account with this user's e-mail that the server has lost, and whose store could be opened. */
export async function findEarlierOwner({
  user
}: OpenAccount): Promise<StoreOwner | null> {
  const listEarlier = async () =>
    (await listOwners()).filter(
      ({ userId, emailId }) =>
        userId !== user.id && emailId === toEmailId(user.email)
    );

  if ((await listEarlier()).some(owner => !owner.passwordHash)) {
    await waitForPasswordHashes();
  }

  for (const owner of await listEarlier()) {
    const canBeOpened = owner.passwordHash ?? owner.opensWithoutPassword;

    if (!(await removeIfDeleted(owner)) && canBeOpened) {
      return owner;
    }
  }

  return null;
}

/** Moves the earlier account's records into this one. False for a wrong password. */
export async function claimEarlierStore(
  { store, user }: OpenAccount,
  earlierUserId: string,
  password: string
): Promise<boolean> {
  if (!(await canOpenStore(earlierUserId, password))) {
    return false;
  }

  const device = await openUserDevice(earlierUserId);

  try {
    await carryOver(
      {
        store: await RecordStore.open(device, Date.now),
        userId: earlierUserId
      },
      { store, userId: user.id }
    );
  } finally {
    device.close();
  }

  await removeStore(earlierUserId);

  return true;
}
