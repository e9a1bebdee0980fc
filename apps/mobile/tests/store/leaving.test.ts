import { createFakeServer } from '@shooting/testing/fake/fake-server';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { waitFor } from '@testing-library/react-native';
import { leaveAccount, resumeAccount } from '@/store/account-lifecycle';
import { signIn, signOut, signUp } from '@/store/account.actions';
import { useAccountStore } from '@/store/account.store';
import {
  claimEarlierStore,
  findEarlierOwner,
  tidyLeftStores
} from '@/store/left-stores';
import { newId } from '@/store/new-id';
import { listOwners, updateOwner } from '@/store/store-owners';
import { countUnsavedWork } from '@/store/unsaved-work';
import { waitForPasswordHashes } from '@/store/user-devices';

const mockStores = new Map<string, Map<string, string>>();
const mockCompact = jest.fn();

// Unlike MMKV's double, these stores last from one opening to the next.
jest.mock('@/platform/storage', () => ({
  wasRemovedWithApp: () => false,
  async openDeviceStore(name: string) {
    const values = mockStores.get(name) ?? new Map();

    mockStores.set(name, values);

    return {
      ...jest
        .requireActual('@shooting/sync/store/key-value-store')
        .createMemoryStore(values),
      compact: mockCompact,
      close: () => undefined,
      destroy: async () => mockStores.delete(name)
    };
  }
}));

const OWNER = { email: 'shooter@example.com', password: 'ten point nine' };
const STRANGER = { ...OWNER, password: 'another password' };
const AMMO = { name: 'Pistol Match', calibre: '.22 LR' };

let server: ReturnType<typeof createFakeServer>;

const getAccount = () => useAccountStore.getState().account!;
const getServerUser = () => server.accounts.users.get(OWNER.email)!;
const holdsRecords = () =>
  [...mockStores.values()].some(values =>
    [...values.values()].join().includes(AMMO.name)
  );

async function startAsOwner() {
  const ammoId = newId();

  await signUp(OWNER);
  await waitForPasswordHashes();
  await getAccount().store.save('ammo', ammoId, AMMO);
  await getAccount().sync.syncRecords();

  return { ammoId, userId: getAccount().user.id };
}

async function signOutOffline() {
  server.fail('offline');
  await signOut(getAccount());
  server.fail(undefined);
}

/** As after a restore from a backup that is older than the account. */
async function loseAccount() {
  server.accounts.users.clear();
  server.accounts.signEveryoneOut();
  await useAccountStore.getState().account?.sync.syncRecords();
  await waitFor(() =>
    expect(useAccountStore.getState().status).toBe('signed-out')
  );
}

/** The device as release 0.2 left it: signed in, and nothing noted of the store's owner. */
async function upgradeWhileSignedIn(userId: string) {
  await updateOwner(userId, () => undefined);
  await resumeAccount();
}

beforeEach(async () => {
  server = createFakeServer(Date.now);
  globalThis.fetch = server.fetch as unknown as typeof fetch;
  mockStores.clear();
  await resumeAccount();
});
afterEach(() => leaveAccount().then(waitForPasswordHashes));

test('signing out removes what the server holds, and all trace of the user', async () => {
  await startAsOwner();
  await signOut(getAccount());

  expect(holdsRecords()).toBe(false);
  expect(await listOwners()).toEqual([]);
});

test('signing out first uploads what a restored server has lost', async () => {
  await signUp(OWNER);

  const restore = server.backUp();

  await getAccount().store.save('ammo', newId(), AMMO);
  await getAccount().sync.syncRecords();
  restore();
  await signOut(getAccount());
  expect(holdsRecords()).toBe(false);
  await signIn(OWNER);
  await getAccount().sync.syncRecords();

  expect(getAccount().store.list('ammo')).toMatchObject([AMMO]);
});

test('a draft keeps the store on the device', async () => {
  await startAsOwner();
  await getAccount().store.local.set('session-draft.new', {
    draft: { id: newId() }
  });
  await signOut(getAccount());

  expect(holdsRecords()).toBe(true);
});

test('a draft that was dropped or saved, or whose session is deleted, does not', async () => {
  await startAsOwner();

  const account = getAccount();
  const { store } = account;
  const id = newId();

  await store.local.set('scan-draft', {});
  await store.local.set('session-draft.new', { draft: { id } });
  await store.save('sessions', id, makeSession({}));
  await store.local.set(`session-draft.${id}`, {
    draft: { id },
    opened: { id }
  });
  expect(countUnsavedWork(account).drafts).toBe(2);
  await store.local.set('scan-draft', undefined);
  await store.remove('sessions', id);
  await account.sync.syncRecords();
  await signOut(account);

  expect(holdsRecords()).toBe(false);
});

test('an unfinished edit goes when its session is deleted for good', async () => {
  await startAsOwner();

  const { store } = getAccount();
  const [restorable, gone] = [newId(), newId()];

  for (const id of [restorable, gone]) {
    await store.save('sessions', id, makeSession({}));
    await store.local.set(`session-draft.${id}`, { draft: { id } });
    await store.remove('sessions', id);
  }

  await store.deleteForGood('sessions', [gone]);
  await waitFor(
    () => expect(store.local.get(`session-draft.${gone}`)).toBeUndefined(),
    { timeout: 10_000 }
  );
  expect(store.local.get(`session-draft.${restorable}`)).toBeDefined();
});

test('the file is rewritten once a deletion is uploaded, also after a restart', async () => {
  const { ammoId } = await startAsOwner();
  const { store } = getAccount();
  const pack = jest.spyOn(store.summaries, 'pack');

  mockCompact.mockClear();
  server.fail('offline');
  await store.remove('ammo', ammoId);
  await waitFor(() => expect(pack).toHaveBeenCalled(), { timeout: 10_000 });
  await resumeAccount();
  expect(mockCompact).not.toHaveBeenCalled();

  server.fail(undefined);
  await getAccount().sync.syncRecords();
  await waitFor(() => expect(mockCompact).toHaveBeenCalledTimes(1), {
    timeout: 10_000
  });
  expect(holdsRecords()).toBe(false);
});

test('a store that cannot be removed stays shut, and is not called removed', async () => {
  await startAsOwner();
  getAccount().device.destroy = () => Promise.reject(new Error('Disk error'));
  await expect(signOut(getAccount())).rejects.toThrow('Disk error');
  expect(useAccountStore.getState()).toMatchObject({
    ended: { reason: 'kept' }
  });
  await resumeAccount();

  expect(useAccountStore.getState().status).toBe('signed-out');
});

test('a conflict that the last sync finds keeps the store on the device', async () => {
  const { ammoId } = await startAsOwner();
  const account = getAccount();

  await account.api.call({
    method: 'PATCH',
    path: `/ammo/${ammoId}?baseRev=1`,
    body: { velocityMs: 320 }
  });
  await account.store.save('ammo', ammoId, { ...AMMO, velocityMs: 330 });
  await account.sync.syncRecords();
  expect(countUnsavedWork(account)).toEqual({
    unsent: 0,
    conflicts: 1,
    drafts: 0
  });
  await signOut(account);

  expect(holdsRecords()).toBe(true);
});

test('a sign-out made offline reaches the server later', async () => {
  await startAsOwner();

  const { refreshToken } = getAccount().api;

  await signOutOffline();
  await tidyLeftStores();

  expect(() => server.accounts.refresh(refreshToken)).toThrow(
    /no longer valid/
  );
  expect(holdsRecords()).toBe(true);
});

test('a stranger who takes the e-mail of a deleted account gets nothing of it', async () => {
  await startAsOwner();
  await signOutOffline();
  server.accounts.delete(getServerUser());
  await signUp(STRANGER);

  expect(await findEarlierOwner(getAccount())).toBeNull();
  expect(holdsRecords()).toBe(false);
});

test('the store of an account that the server lost opens only with its password', async () => {
  const { userId } = await startAsOwner();

  await loseAccount();
  await signUp(STRANGER);

  expect(await findEarlierOwner(getAccount())).toMatchObject({ userId });
  expect(await claimEarlierStore(getAccount(), userId, STRANGER.password)).toBe(
    false
  );
  expect(getAccount().store.list('ammo')).toEqual([]);
  expect(await claimEarlierStore(getAccount(), userId, OWNER.password)).toBe(
    true
  );
  expect(getAccount().store.list('ammo')).toMatchObject([AMMO]);
  expect(await findEarlierOwner(getAccount())).toBeNull();
});

test.each([
  ['opens if its user never signed out', false],
  ['stays shut once its user has signed out', true]
])('a lost store without a hash %s', async (_, signsOut) => {
  const { userId } = await startAsOwner();

  await upgradeWhileSignedIn(userId);

  if (signsOut) {
    await signOutOffline();
  }

  await loseAccount();
  await signUp(STRANGER);

  expect((await findEarlierOwner(getAccount())) === null).toBe(signsOut);
  expect(await claimEarlierStore(getAccount(), userId, '')).toBe(!signsOut);
});
