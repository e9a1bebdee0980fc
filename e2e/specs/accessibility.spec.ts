import type { Page } from '@playwright/test';
import {
  listSampleRecords,
  sampleHistory
} from '@shooting/testing/sample/sample-history';
import { en, es } from '../support/app-texts';
import { expect } from '../support/fixtures';
import { enlargeText } from '../support/large-text';
import { test } from '../support/scoreboard-fixtures';
import { expectAccessible, expectTextToFit } from '../support/screen-checks';
import { rangeFile, resultsSheet } from '../support/season-files';
import type { Shooter } from '../support/shooter';
import { tour, type Inspect } from '../support/tour';
import {
  emptyStops,
  importAndLinkStops,
  revealedStops,
  routeStops,
  SIGNED_OUT_STOPS
} from '../support/tour-stops';

const PASSES = [
  { texts: en, locale: 'en-GB', colorScheme: 'light', textScale: 1 },
  { texts: es, locale: 'es-ES', colorScheme: 'dark', textScale: 1.5 }
] as const;

const history = sampleHistory({
  sessions: 60,
  today: new Date().toISOString().slice(0, 10)
});

const inspect: Inspect = async (page, screen) => {
  await expectAccessible(page, screen);
  await expectTextToFit(page, screen);
};

async function openWithHistory(page: Page, shooter: Shooter): Promise<void> {
  await shooter.seed(listSampleRecords({ ...history, settings: [] }));
  await shooter.open(page);
  await expect(page.getByTestId('session-row')).toBeVisible();
}

test.describe.configure({ mode: 'parallel' });

for (const { texts, locale, colorScheme, textScale } of PASSES) {
  test.describe(`${locale}, ${colorScheme}, text at ${textScale}×: WCAG A and AA hold and no text is cut off`, () => {
    test.use({ locale, colorScheme, reducedMotion: 'reduce' });
    test.slow();
    test.beforeEach(({ page }) => enlargeText(page, textScale));

    test('from sign-in to an empty account', async ({ page, shooter }) => {
      await page.goto('/app/sign-in');
      await tour(page, SIGNED_OUT_STOPS, texts, inspect);
      await shooter.call('PATCH', '/account', { mainDiscipline: null });
      await shooter.open(page, 'onboarding');
      await tour(page, [['onboarding']], texts, inspect);
      await page
        .getByRole('button', { name: texts.common.action.continue })
        .click();
      await expect(page.getByTestId('level')).toBeVisible();
      await tour(page, emptyStops(), texts, inspect);
    });

    test('in the steps of importing and linking', async ({
      page,
      shooter,
      megalink
    }) => {
      const files = [resultsSheet(), rangeFile('2026-03-10')];

      megalink.addRange().start({ lane: 4, name: 'Shooter A', fired: 15 });
      page.on('filechooser', chooser => chooser.setFiles(files.splice(0, 1)));
      await shooter.open(page);
      await tour(page, importAndLinkStops(texts), texts, inspect);
    });

    test('on every route', async ({ page, shooter }) => {
      await openWithHistory(page, shooter);
      await tour(page, routeStops(history), texts, inspect);
    });

    test('in sheets and dialogs', async ({ page, shooter }) => {
      await openWithHistory(page, shooter);
      await tour(page, revealedStops(history, texts), texts, inspect);
    });
  });
}
