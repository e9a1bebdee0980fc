import { test as base, expect } from '@playwright/test';
import { en } from '../support/app-texts';
import { spawnServer, type ServerProcess } from '../support/server-process';
import { Shooter } from '../support/shooter';
import type { Os } from './device';
import { Phone } from './phone';

export const CLUB = 'club.example.com';

export const test = base.extend<
  { phone: Phone; shooter: Shooter },
  { server: ServerProcess }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await spawnServer();

      await use(server);
      await server.stop();
    },
    { scope: 'worker' }
  ],
  shooter: async ({ server }, use) => use(await Shooter.signUp(server.url)),
  async phone({ server }, use, { project }) {
    const phone = new Phone(project.name as Os);

    phone.hosts.set(`https://${CLUB}`, server.url);
    await use(phone);
    phone.kill();
    expect(phone.faults).toEqual([]);
  }
});

export async function signIn(phone: Phone, shooter: Shooter): Promise<void> {
  await phone.type(en.auth.email, shooter.email);
  await phone.type(en.auth.password, shooter.password);
  await phone.press(en.auth.signIn.submit);
  await phone.see(en.common.route.newSession);
}

/** From a first launch to Home. */
export async function joinClub(phone: Phone, shooter: Shooter): Promise<void> {
  phone.start();
  await phone.type(en.auth.server.address, CLUB);
  await phone.press(en.auth.server.submit);
  await phone.press(en.auth.server.confirm.action);
  await signIn(phone, shooter);
}

export async function signOut(phone: Phone): Promise<void> {
  await phone.open('settings');
  await phone.press(en.settings.signOut.action);
  await phone.see(en.settings.signOut.title);
  await phone.press(en.settings.signOut.action);
  await phone.see(en.auth.signIn.forgotten);
}
