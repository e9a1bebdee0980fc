import { readFile } from 'node:fs/promises';
import { addDays } from '@shooting/domain/dates/calendar';
import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import { deviceTotal } from '@shooting/server/stand-in/exercises';
import { expect } from '../support/fixtures';
import { goOffline } from '../support/offline';
import { test } from '../support/scoreboard-fixtures';
import { cardPhoto, rangeFile } from '../support/season-files';
import { tapKeys } from '../support/session-form';
import { es } from '../support/app-texts';
import { SpanishApp, worded } from '../support/spanish-app';

const {
  auth,
  common,
  costs,
  gear,
  imports,
  licences,
  scan,
  scoreboard,
  sessions
} = es;
const { action, route } = common;

const SIGN_IN = {
  [auth.email]: 'temporada@example.com',
  [auth.password]: 'diez con nueve'
};
const PISTOL = 'Mi pistola del 22';
const AMMO = 'Cartucho de competición';

const inDays = (days: number) =>
  addDays(localDayAt(Date.now(), 'Europe/Madrid'), days);

async function buy(app: SpanishApp, rounds: string, euros: string) {
  await app.openFromMore(route.licences);
  await app.byId('licence-card').click();
  await app.press(licences.addPurchase);
  await app.fill({
    [gear.purchase.quantity]: rounds,
    [gear.purchase.total]: euros
  });
}

async function openPistol(app: SpanishApp) {
  await app.tab(route.gear);
  await app.segment(gear.tab.firearms);
  await app.row(PISTOL).click();
}

/** Two synced matches of 65 rounds, a file of 35, a typed match of 65 and a scan of 5: 235 in all. */
async function expectSeasonFigures(app: SpanishApp) {
  await app.tab(route.sessions);
  await expect(app.byId('session-list').getByTestId('session-row')).toHaveCount(
    5
  );

  await app.tab(route.progress);
  await expect(app.byId('record-total')).toHaveText('590');

  await openPistol(app);
  await expect(app.byId('round-count')).toHaveText(/^1\.?235$/);

  await app.tab(route.gear);
  await app.segment(gear.tab.purchases);
  await app.row(AMMO).click();
  await expect(app.byId('lot-stock')).toHaveText('265');

  await app.openFromMore(route.licences);
  await expect(app.byId('licence-card')).toContainText(
    worded(licences.allowance.remain_other, { amount: 300 })
  );
  await expect(app.byId('licence-card')).toContainText(
    inDays(3 * 365).slice(0, 4)
  );

  // 235 rounds at 0.18, and the whole service.
  await app.openFromMore(route.costs);
  await expect(app.text(/^42,30\s€$/)).toBeVisible();
  await expect(app.text(/^56,30\s€$/)).toBeVisible();
  await expect(app.text(costs.unspread)).toBeHidden();
}

test.use({ locale: 'es-ES' });

test('a season in Spanish, from signing up to deleting the account', async ({
  page,
  context,
  account,
  newDevice
}) => {
  const app = new SpanishApp(page);
  const shootDaysAgo = (days: number, spread: number) =>
    account.shoot({
      disciplineCode: '25m-pistol',
      startAt: Date.now() - days * DAY_MS,
      spread
    });

  shootDaysAgo(20, 1.6);

  const best = deviceTotal(shootDaysAgo(10, 1.1));

  await test.step('sign up and link the scoreboard', async () => {
    await page.goto('/');
    await app.press(auth.signUp.title);
    await app.fill(SIGN_IN);
    await app.press(auth.signUp.submit);
    await page
      .getByRole('radio', { name: common.discipline['25m-pistol'] })
      .click();
    await app.press(auth.onboarding.link);
    await page.getByRole('button', { name: /^SIUS/ }).click();
    await app.fill({
      [worded(scoreboard.form.email, { provider: 'SIUS' })]: account.email,
      [worded(scoreboard.form.password, { provider: 'SIUS' })]: account.password
    });
    await app.press(scoreboard.form.submit);
    await expect(
      app.text(worded(scoreboard.changes.added_other, { count: 2 }))
    ).toBeVisible();
    await app.tab(route.home);
    await app.tab(route.progress);
    await expect(app.byId('record-total')).toHaveText(String(best));
    await expect(app.byId('celebration')).toBeHidden();
  });

  await test.step('enter a licence, a pistol and a lot', async () => {
    await app.openFromMore(route.licences);
    await app.press(licences.add);
    await app.fill({
      [licences.number]: 'F-20417',
      [licences.limit.purchaseLimit]: '1.000',
      [licences.limit.period]: '365'
    });
    await app.chooseDay(licences.issueDate, inDays(20 - 3 * 365));
    await app.chooseDay(licences.expiryDate, inDays(20));
    await app.save();
    await app.byId('licence-state').waitFor();

    await app.tab(route.gear);
    await app.press(gear.firearm.add);
    await app.fill({
      [gear.name]: PISTOL,
      [gear.calibre]: '.22 LR',
      [gear.firearm.type]: gear.firearm.types.pistol,
      [gear.firearm.opening]: '1000'
    });
    await app.save();
    await app.byId('round-count').waitFor();

    await app.tab(route.gear);
    await app.segment(gear.tab.ammo);
    await app.press(gear.ammo.add);
    await app.fill({
      [gear.name]: AMMO,
      [gear.calibre]: '.22 LR',
      [gear.ammo.velocity]: '320'
    });
    await app.save();
    await app.text(gear.ammo.lots).waitFor();

    await buy(app, '500', '90,00');
    await app.chooseDay(common.word.date, inDays(-25));
    await app.save();
    await expect(app.byId('lot-stock')).toHaveText('500');
  });

  await test.step('give the synced history its gear', async () => {
    await app.openFromMore(route.costs);
    await app.press(gear.assign.title);
    await app.choose(gear.firearm.one, PISTOL);
    await app.choose(gear.ammo.one, worded(gear.lot.left, { amount: 500 }));
    await app.press(gear.assign.selectAll);
    await app.press(worded(gear.assign.submit_other, { amount: 2 }));
    await expect(app.text(/^23,40\s€$/)).toBeVisible();
  });

  await goOffline(page);

  await test.step('offline: import a range file, with the gear last used', async () => {
    await app.tab(route.sessions);
    await app.row(sessions.import.short).click();
    await app.chooseFile(imports.start.choose, rangeFile(inDays(-5)));
    await app.text(worded(imports.card.startNumber, { number: 7 })).click();
    await app.press(action.continue);
    await app.press(imports.review.confirm);
    await app.byId('session-row').click();
    await expect(app.byId('session-total')).toHaveText('270');
    await expect(app.byId('session-cost')).toContainText(/6,30\s€/);
  });

  await test.step('offline: service the pistol and buy more', async () => {
    await openPistol(app);
    await expect(app.byId('round-count')).toHaveText(/^1\.?165$/);
    await app.press(gear.service.addShort);
    await app.fill({
      [gear.service.kind]: gear.service.kinds.springs,
      [gear.service.cost]: '14'
    });
    await app.save();
    await app.byId('round-count').waitFor();

    await buy(app, '200', '40');
    await expect(app.byId('allowance')).toContainText(
      worded(licences.allowance.stillAllowed, { amount: 500 })
    );
    await app.save();
    await expect(app.byId('lot-stock')).toHaveText('200');
  });

  await test.step('offline: type a match that beats the record', async () => {
    await app.tab(route.home);
    await app.press(route.newSession);
    await tapKeys(
      page,
      Array.from({ length: 60 }, (_, at) => (at % 6 ? 10 : 9))
    );
    await app.segment(sessions.form.details);
    await app.fill({ [sessions.form.warmupShots]: '5' });
    await app.save();
    await expect(app.byId('celebration')).toContainText(`+${590 - best}`);
    await app.byId('celebration').getByRole('button').click();
    // 65 rounds at 0.18, and for now the whole service.
    await expect(app.byId('session-cost')).toContainText(/25,70\s€/);
  });

  await context.setOffline(false);

  await test.step('renew the licence', async () => {
    await app.tab(route.home);
    await expect(app.byId('home-licences')).toContainText(
      worded(licences.expiry.in_other, { count: 20 })
    );
    await app.row(worded(licences.name, { class: 'F' })).click();
    await app.press(licences.renew);
    await app.chooseDay(licences.expiryDate, inDays(3 * 365));
    await app.save();
    await expect(app.byId('licence-state')).toContainText(
      licences.expiry.valid
    );
    await app.tab(route.home);
    await expect(app.byId('home-licences')).toBeHidden();
  });

  await test.step('scan a paper target', async () => {
    await app.press(route.scan);
    await app.chooseFile(scan.capture.pick, await cardPhoto());
    await expect(app.byId('scan-total')).toHaveText('46');
    await app.press(scan.card.save);
    await expect(app.byId('session-total')).toHaveText('46');
    await app.tab(route.home);
    await app.press(es.home.sync);
    await expect(app.text(scoreboard.result.nothing)).toBeVisible();
  });

  await test.step('the figures agree', () => expectSeasonFigures(app));

  const newPhone = new SpanishApp(await newDevice());

  await test.step('a new phone has everything, and celebrates nothing', async () => {
    await newPhone.page.goto('/');
    await newPhone.fill(SIGN_IN);

    const celebrated = newPhone
      .byId('celebration')
      .waitFor({ timeout: 0 })
      .then(() => 'celebrated');

    await newPhone.press(auth.signIn.submit);
    await expect(newPhone.text(es.progress.records.recent)).toBeVisible();
    expect(
      await Promise.race([celebrated, expectSeasonFigures(newPhone)])
    ).toBeUndefined();
    await newPhone.openFromMore(route.scoreboard);
    await expect(newPhone.byId('scoreboard-status')).toHaveText(
      scoreboard.status.linked
    );
  });

  await test.step('export, and delete the account from both phones', async () => {
    await newPhone.openFromMore(route.settings);
    await newPhone.row(es.settings.export.title).click();

    const download = newPhone.page.waitForEvent('download');

    await newPhone.press(es.settings.export.everything.button);
    expect(
      JSON.parse(await readFile(await (await download).path(), 'utf8'))
    ).toMatchObject({
      sessions: { length: 5 },
      purchases: { length: 2 },
      maintenance: { length: 1 },
      licences: [{ expiryDate: inDays(3 * 365) }]
    });

    await newPhone.press(action.back);
    await newPhone.press(es.settings.erase.action);
    await newPhone.press(es.settings.erase.confirm);
    await expect(newPhone.text(auth.signIn.deleted)).toBeVisible();

    await page.reload();
    await expect(app.text(auth.signIn.deleted)).toBeVisible();
  });
});
