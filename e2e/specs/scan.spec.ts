import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { FACES } from '@shooting/domain/disciplines/faces';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { drawCard } from '@shooting/testing/target-photo/draw-card';
import type { Picture } from '@shooting/scan/picture';
import { test as base, expect } from '../support/fixtures';

/** Two tens, two nines and an eight, centred 6 mm right of the middle and 4 mm below it. */
const HOLES = [
  { xMm: 2, yMm: -2 },
  { xMm: 11, yMm: 5 },
  { xMm: -4, yMm: -11 },
  { xMm: 14, yMm: -14 },
  { xMm: 7, yMm: 2 }
];

/** Far below any photo, and above a session with every saved state of its draft. */
const MAX_BYTES = 20_000;
/** The address of one of the app's own scripts, without any query. */
const APP_FILE = /^[^?]+\/app\/_expo\/[^?]+\.js/;

/** One grey frame in the format that Chromium's fake camera plays. */
function toVideo({ width, height, data }: Picture): Buffer {
  const frame = Buffer.alloc(width * height * 1.5, 128);
  frame.set(data.filter((_, at) => at % 4 === 1));

  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`
    ),
    frame
  ]);
}

const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'fake-camera-'));
      const video = join(folder, 'card.y4m');
      const scene = {
        face: FACES['10m-air-pistol'],
        holes: HOLES,
        holeDiameterMm: 4.5,
        tiltDegrees: 15,
        shadow: 0.3,
        backing: 'light'
      } as const;

      await writeFile(video, toVideo(drawCard(scene, seededRandom(1).next)));
      await use({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${video}`
        ]
      });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' }
  ]
});

test.use({ permissions: ['camera'] });

/** The size of everything that the page keeps, in characters or bytes. */
function storedSize(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const answer = <T>(request: IDBRequest<T>) =>
      new Promise<T>(resolve =>
        request.addEventListener('success', () => resolve(request.result))
      );
    const values: unknown[] = [{ ...localStorage }, { ...sessionStorage }];

    for (const { name = '' } of await indexedDB.databases()) {
      const database = await answer(indexedDB.open(name));

      for (const table of Array.from(database.objectStoreNames)) {
        values.push(
          ...(await answer(
            database.transaction(table).objectStore(table).getAll()
          ))
        );
      }

      database.close();
    }

    return values.reduce<number>(
      (sum, value) =>
        sum +
        (value instanceof Blob
          ? value.size
          : value instanceof ArrayBuffer
            ? value.byteLength
            : JSON.stringify(value).length),
      0
    );
  });
}

test('a card is scanned, corrected and saved, and its photo is neither sent nor stored', async ({
  page,
  shooter
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const total = page.getByTestId('scan-total');
  const firearmId = randomUUID();
  let sentBytes = 0;

  await shooter.seed([
    {
      kind: 'firearms',
      id: firearmId,
      data: {
        name: 'Match pistol',
        calibre: '4.5 mm',
        type: 'Air pistol',
        clickValue: { unit: 'mm', horizontal: 5, vertical: 5, atDistanceM: 25 }
      }
    }
  ]);
  await shooter.open(page, 'scan');
  page.on('request', request => {
    sentBytes += request.url().startsWith('http')
      ? request.url().replace(APP_FILE, '').length +
        (request.postDataBuffer()?.length ?? 0)
      : 0;
  });
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === 4
  );
  await button('Take photo').click();

  await expect(total).toHaveText('46');
  await button('I fired 5').click();
  await button(/^Firearm/).click();
  await page.getByRole('radio', { name: 'Match pistol' }).click();
  await expect(page.getByTestId('sight-correction')).toHaveText('3 left, 2 up');
  await button('Write to the sight log').click();
  await expect(page.getByText('Written to the sight log')).toBeVisible();

  await test.step('the eight is dragged to the centre, and a hit is added and removed', async () => {
    const board = page.getByTestId('hit-board');

    await page.getByRole('checkbox', { name: 'Hit 5: 8' }).click();
    await page.getByTestId('hit-handle').hover();
    const { x, y, width } = (await board.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + width / 2, { steps: 12 });
    await page.mouse.up();
    await expect(total).toHaveText('48');

    await board.click({ position: { x: width * 0.25, y: width * 0.5 } });
    await expect(total).toHaveText('53');
    await button('Remove the hit').click();
    await expect(total).toHaveText('48');
  });

  expect(await storedSize(page)).toBeLessThan(MAX_BYTES);
  await page.reload();
  await expect(total).toHaveText('48');
  await button('Save session').click();

  await expect(page).toHaveURL(/\/app\/sessions\/[\w-]{36}$/);
  await expect
    .poll(() => shooter.call('GET', '/sessions'))
    .toMatchObject({
      items: [{ source: 'scan', total: 48, shotCount: 5, firearmId }]
    });
  expect(await shooter.call('GET', '/sights')).toMatchObject({
    items: [{ firearmId, clicksH: -3, clicksV: 2 }]
  });
  expect(sentBytes).toBeLessThan(MAX_BYTES);
  expect(await storedSize(page)).toBeLessThan(MAX_BYTES);
});
