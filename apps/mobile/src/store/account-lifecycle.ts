import { derivedId } from '@shooting/domain/schemas/derived-ids';
import { ApiClient } from '@shooting/sync/client/api-client';
import { endSignIn } from '@shooting/sync/client/sign-out';
import type { Grant } from '@shooting/sync/protocol/accounts';
import { Listeners } from '@shooting/sync/store/listeners';
import { RecordStore } from '@shooting/sync/store/record-store';
import { secrets } from '@/platform/secrets';
import {
  useAccountStore,
  type AccountState,
  type LeaveReason
} from '@/store/account.store';
import { queryClient } from '@/store/query-client';
import { server } from '@/store/server';
import { updateOwner } from '@/store/store-owners';
import { startSyncRunner } from '@/store/sync-runner';
import {
  adoptStore,
  isFromEarlierInstall,
  lockStore,
  openUserDevice,
  removeFirstStore
} from '@/store/user-devices';

/** A user is leaving this device, so whatever shows on their behalf must go. */
export const departures = new Listeners<{ userId: string }>();

/** The local value that holds when the user last left this device. */
export const LEFT_AT = 'account.left-at';

/** Named after the server, so that tokens never go to another one. */
const signInSecret = () => `sign-in.${derivedId(server.url)}`;

function switchTo(next: AccountState): void {
  const { account } = useAccountStore.getState();

  useAccountStore.setState(next, true);

  if (account) {
    account.sync.stop();
    account.device.close();
    queryClient.clear();
  }
}

/** The user's store goes with `deleted` and `uploaded`, and stays otherwise. */
export async function leaveAccount(reason?: LeaveReason): Promise<void> {
  const { account } = useAccountStore.getState();

  await account?.store.local.set(LEFT_AT, Date.now()).catch(console.warn);

  if (!account || account !== useAccountStore.getState().account) {
    return;
  }

  switchTo({ status: 'opening' });
  departures.emit({ userId: account.user.id });
  // Also when the server refused the token, since a copy of it may have taken its place.
  void endSignIn(server, account.api.refreshToken);

  let outcome: LeaveReason | undefined =
    reason === 'uploaded' ? 'kept' : reason;

  try {
    if (reason === 'deleted') {
      // The tokens go after it: following a kill in between, the server says again that the account is gone.
      await account.device.destroy();
      await secrets.remove(signInSecret());
      await updateOwner(account.user.id, () => undefined);
      await removeFirstStore(account.user.email);
    } else {
      // The tokens go first, so that a store which cannot be removed does not open at the next start.
      await secrets.remove(signInSecret());
      await updateOwner(
        account.user.id,
        owner => owner && { ...owner, hasLeft: true }
      );
    }

    if (reason === 'uploaded') {
      await account.device.destroy();
      outcome = reason;
      await updateOwner(account.user.id, () => undefined);
    }
  } finally {
    switchTo({
      status: 'signed-out',
      ended: outcome && { reason: outcome, email: account.user.email }
    });
  }
}

function keepSignIn(grant: Grant): Promise<void> {
  return secrets.write(signInSecret(), JSON.stringify(grant));
}

async function openAccount({ user, ...tokens }: Grant): Promise<void> {
  // A slow answer may arrive after this user has left and another has signed in.
  const isCurrent = () => useAccountStore.getState().account?.user === user;
  const device = await openUserDevice(user.id, () =>
    switchTo({ status: 'displaced' })
  );
  const store = await RecordStore.open(device, () => Date.now(), {
    defersBulk: true
  });
  const api = new ApiClient({
    server,
    tokens,
    keepTokens: async renewed =>
      isCurrent() ? keepSignIn({ ...renewed, user }) : undefined,
    onSignInEnded: reason => void (isCurrent() && leaveAccount(reason))
  });

  switchTo({
    status: 'signed-in',
    account: {
      user,
      device,
      store,
      api,
      sync: startSyncRunner(device, store, api)
    }
  });
  store.database.bulk.loaded.catch(
    (error: unknown) => isCurrent() && switchTo({ status: 'failed', error })
  );
}

/** Opens the account that was signed in last, with no network. */
export async function resumeAccount(): Promise<void> {
  switchTo({ status: 'opening' });

  try {
    const kept = await secrets.read(signInSecret());
    const grant = kept && (JSON.parse(kept) as Grant);

    if (grant && !isFromEarlierInstall(grant)) {
      await adoptStore(grant).catch(console.warn);
      await openAccount(grant);
    } else {
      await secrets.remove(signInSecret());
      switchTo({ status: 'signed-out' });
    }
  } catch (error) {
    switchTo({ status: 'failed', error });
  }
}

export async function enterAccount(grant: Grant): Promise<void> {
  // The keychain takes about 2 KB a value, so the one setting that can grow stays out.
  const signIn = {
    ...grant,
    user: { ...grant.user, exerciseDisciplines: undefined }
  };

  await lockStore(signIn);
  await keepSignIn(signIn);
  await openAccount(signIn).catch((error: unknown) =>
    switchTo({ status: 'failed', error })
  );
}
