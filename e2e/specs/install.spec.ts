import { chromium, type Page } from '@playwright/test';
import { scratchFolder } from '@shooting/server/server-process';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ClubServer } from '../support/club-server';
import { test as base, expect } from '../support/fixtures';
import { waitForOfflineCopy, waitForScreens } from '../support/offline';
import { tapKeys } from '../support/session-form';
import type { Shooter } from '../support/shooter';

const test = base.extend<object, { club: ClubServer }>({
  club: [
    async ({ serverEnv }, use) => {
      const club = new ClubServer(serverEnv);

      await club.start();
      await use(club);
      await club.stop();
    },
    { scope: 'worker', timeout: 180_000 }
  ],
  server: [({ club }, use) => use(club), { scope: 'worker' }]
});

test.use({ serviceWorkers: 'allow' });

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function saveSession(page: Page, shots: number[]): Promise<void> {
  await press(page, 'New session');
  await tapKeys(page, shots);
  await press(page, 'Save');
  await expect(page.getByTestId('session-total')).toBeVisible();
  await press(page, 'Back');
}

async function listTotals(shooter: Shooter): Promise<number[]> {
  const { items } = await shooter.call<{ items: { total: number }[] }>(
    'GET',
    '/sessions'
  );

  return items.map(({ total }) => total).sort();
}

async function countOrangePixels(picture: Buffer): Promise<number> {
  const rgb = await sharp(picture).removeAlpha().raw().toBuffer();

  return rgb.filter(
    (red, at) => at % 3 === 0 && red > 240 && rgb.readUInt8(at + 2) < 30
  ).length;
}

const waitForRelease = (page: Page, release: string) =>
  page.waitForFunction(
    name => Reflect.get(window, 'release') === name,
    release
  );

/** Headless Chromium never hides a page by itself. */
function setHidden(page: Page, isHidden: boolean): Promise<void> {
  return page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);
}

test('after one visit the app is installable, and works in a restarted browser with the server killed', async ({
  club,
  shooter,
  guard
}) => {
  const profile = scratchFolder();

  async function startBrowser(): Promise<Page> {
    const context = await chromium.launchPersistentContext(profile);

    guard(context);

    return context.newPage();
  }

  for (const value of [8, 9]) {
    await shooter.call('POST', '/sessions', {
      id: randomUUID(),
      disciplineCode: '10m-air-pistol',
      date: new Date(Date.now() - value * 86_400_000).toISOString(),
      source: 'manual',
      shots: Array.from({ length: 60 }, (_, at) => ({
        seriesNo: Math.floor(at / 10) + 1,
        index: (at % 10) + 1,
        value
      }))
    });
  }

  let page = await startBrowser();
  const devTools = await page.context().newCDPSession(page);

  await shooter.open(page);
  await expect(page.getByTestId('session-row')).toBeVisible();
  await waitForOfflineCopy(page);
  await press(page, 'Do not install');
  await expect(page.getByText('Do not install')).toHaveCount(0);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: []
  });
  await devTools.send('Network.clearBrowserCache');
  await page.context().close();
  await club.stop();

  page = await startBrowser();
  await page.goto('/app/rules');
  await expect(page.getByLabel('Search the rules')).toBeVisible();
  await page.goto('/app/progress');

  const chart = page.getByTestId('chart-total');

  await expect
    .poll(async () => countOrangePixels(await chart.screenshot()))
    .toBeGreaterThan(150);
  await page.getByRole('tab', { name: 'Home' }).click();
  await saveSession(page, [10, 9]);
  await expect(
    page.getByText('This browser may erase unsent work')
  ).toBeVisible();
  await expect(page.getByText('Do not install')).toHaveCount(0);

  await club.start();
  await expect
    .poll(() => listTotals(shooter), { timeout: 90_000 })
    .toEqual([19, 480, 540]);
  await expect(page.getByText('This browser may erase')).toHaveCount(0);

  const cached = await page.evaluate(async () => {
    const [name = '', ...others] = await caches.keys();
    const requests = await (await caches.open(name)).keys();

    return [...others, ...requests.map(({ url }) => new URL(url).pathname)];
  });

  expect(cached.filter(path => !/^\/app\/.+\.\w+$/.test(path))).toEqual([]);
  await page.context().close();
});

test('a new release waits for a form in any tab and for the timer, and loses no work', async ({
  page,
  context,
  club,
  shooter
}) => {
  const readRelease = (tab: Page) => tab.evaluate('window.release');

  await shooter.open(page);
  await waitForOfflineCopy(page);
  await context.route(`${club.url}/sync`, route => route.abort());
  await saveSession(page, [10, 9]);
  await press(page, 'New session');
  await tapKeys(page, [8, 7]);
  club.publish('next');

  await test.step('a release with a file of another is not taken', async () => {
    const published = club.read('index.html');

    club.write('index.html', 'another release');
    expect(
      await page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;

        await registration.update();

        const worker = registration.installing;

        await new Promise(done =>
          worker?.addEventListener('statechange', done)
        );

        return worker?.state;
      })
    ).toBe('redundant');
    club.write('index.html', published);
  });

  await test.step('the open form holds it back', async () => {
    await setHidden(page, false);
    await expect(page.getByText('A new version of the app')).toBeAttached();
    await setHidden(page, true);
    await setHidden(page, false);
    await tapKeys(page, [6]);
    await expect(page.getByTestId('running-total')).toHaveText('21');

    const otherTab = await context.newPage();

    await otherTab.goto('/app/timer');
    await press(otherTab, 'Start');
    expect(await readRelease(page)).toBeUndefined();
    expect(await readRelease(otherTab)).toBeUndefined();
    await page.close();
    page = otherTab;
  });

  await test.step('the running timer holds it back', async () => {
    await press(page, 'Back');
    await press(page, 'Update');
    await expect(page.getByText(/still in use/)).toBeVisible();
    await page
      .getByRole('button', { name: /^Timer/ })
      .first()
      .click();
    await press(page, 'Stop');
    await press(page, 'Dismiss');
    await press(page, 'Back');
    await expect(page.getByTestId('level')).toBeVisible();
  });

  await setHidden(page, true);
  await waitForRelease(page, 'next');
  expect(await listTotals(shooter)).toEqual([]);
  await context.unrouteAll();
  await press(page, 'New session');
  await expect(page.getByTestId('running-total')).toHaveText('21');
  await press(page, 'Save');
  await expect.poll(() => listTotals(shooter)).toEqual([19, 21]);
  await press(page, 'Back');

  for (const [release, takeOver] of [
    ['on request', () => press(page, 'Update')],
    ['at a start', () => page.reload({ waitUntil: 'commit' })]
  ] as const) {
    await test.step(`it takes over ${release}`, async () => {
      await expect(page.getByTestId('level')).toBeVisible();
      club.publish(release);
      await setHidden(page, false);
      await expect(page.getByText('A new version of the app')).toBeVisible();
      await takeOver();
      await waitForRelease(page, release);
    });
  }
});

test('with no offline copy, a screen that an upgrade took away opens in the new release', async ({
  club,
  shooter,
  newDevice
}) => {
  const page = await newDevice({ serviceWorkers: 'block' });

  await page.route('**/timer-screen-*', route =>
    route.fulfill({ status: 404 })
  );
  await shooter.open(page);
  await waitForScreens(page);
  club.publish('without a copy');
  await press(page, 'Timer');
  await waitForRelease(page, 'without a copy');
  await expect(page).toHaveURL(/\/app\/timer$/);
});
