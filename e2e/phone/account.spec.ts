import { expect } from '@playwright/test';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { en } from '../support/app-texts';
import { routeStops, SIGNED_OUT_STOPS, type Stop } from '../support/tour-stops';
import { CLUB, joinClub, signIn, signOut, test } from './fixtures';
import type { Phone } from './phone';

const USER_SECRET = /^(key|sign-in|store-owner)\./;

const history = sampleHistory({
  sessions: 60,
  today: new Date().toISOString().slice(0, 10)
});

async function visit(phone: Phone, stops: Stop[], base: string): Promise<void> {
  for (const [address] of stops.filter(([address]) => address !== base)) {
    await test.step(address, async () => {
      await phone.open(address);
      await expect.poll(() => phone.address).toBe(address.split('?')[0]);
      expect(phone.text).not.toMatch(/\b(undefined|NaN)\b|{{/);
      expect(phone.text).not.toContain(en.common.failure.screenTitle);
      await phone.open(base);
    });
  }
}

test('signs in, syncs both ways, opens every address and deletes the account', async ({
  phone,
  shooter
}) => {
  await shooter.seed(listSampleRecords({ ...history, settings: [] }));
  await joinClub(phone, shooter);
  await phone.open('gear');
  await phone.see(history.firearms[0]?.name ?? 'a firearm');
  await visit(phone, routeStops(history), 'home');

  await phone.open('sessions/new');
  await phone.press('9');
  await phone.press('8');
  await phone.press(en.common.action.save);
  await expect
    .poll(async () => (await shooter.call('GET', '/sessions')).items)
    .toContainEqual(expect.objectContaining({ shotCount: 2, total: 17 }));

  await phone.open('settings');
  await phone.press(en.settings.erase.action);
  await phone.press(en.settings.erase.confirm);
  await phone.see(en.auth.signIn.deleted);
  // MMKV's listener calls every instance on a return, and a freed one crashes.
  await phone.moveTo('background');
  await phone.moveTo('active');

  expect(
    [...phone.keychain.keys()].filter(name => USER_SECRET.test(name))
  ).toEqual([]);
  expect([...phone.scheduled.keys()]).toEqual([]);
  expect(
    [...phone.storeFiles]
      .filter(([, file]) => file.values.size > 0)
      .map(([id]) => id)
  ).toEqual(['device']);
  await visit(phone, SIGNED_OUT_STOPS, 'sign-in');
});

test('a sign-in outlives a sign-out and an offline restart, but not a reinstall', async ({
  phone,
  shooter,
  server
}) => {
  await joinClub(phone, shooter);
  await signOut(phone);
  await signIn(phone, shooter);

  phone.hosts.clear();
  phone.start();
  await phone.see(en.common.route.newSession);

  phone.hosts.set(`https://${CLUB}`, server.url);
  phone.uninstall();
  // It fails if no password is asked for.
  await joinClub(phone, shooter);
});
