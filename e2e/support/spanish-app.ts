import type { Locator, Page } from '@playwright/test';
import { es } from './app-texts';

const { common } = es;

type Name = string | RegExp;

/** A text from a locale file with its values put in. */
export function worded(
  text: string,
  values: Record<string, string | number>
): string {
  return text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}

function startingWith(text: string): RegExp {
  return new RegExp(`^${text.replace(/[$()*+.?[\]]/g, '\\$&')}`);
}

/** The app in Spanish, worked as a person would: by what is on the screen, never by address. */
export class SpanishApp {
  constructor(readonly page: Page) {}

  /** Screens under a pushed one stay in the page, hidden. */
  byId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** A row or picker, whose name goes on with its details. */
  row(title: string): Locator {
    return this.button(startingWith(title));
  }

  press(name: Name): Promise<void> {
    return this.button(name).click();
  }

  save(): Promise<void> {
    return this.press(common.action.save);
  }

  segment(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).last().click();
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) {
      await this.page
        .getByRole('textbox', { name: startingWith(label) })
        .first()
        .fill(text);
    }
  }

  async choose(label: string, option: string): Promise<void> {
    await this.row(`${label}:`).click();
    await this.page.getByRole('radio', { name: option }).first().click();
  }

  /** Turns the calendar from the month that it opens on to the day. */
  async chooseDay(label: string, day: string): Promise<void> {
    await this.row(`${label}:`).click();

    const shown = await this.page
      .getByTestId(/^day-/)
      .first()
      .getAttribute('data-testid');
    const [, year = 0, month = 0] = (shown ?? '').split('-').map(Number);
    const [toYear = 0, toMonth = 0] = day.split('-').map(Number);
    const { previousYear, nextYear, previousMonth, nextMonth } =
      common.calendar;

    for (const [steps, back, forward] of [
      [toYear - year, previousYear, nextYear],
      [toMonth - month, previousMonth, nextMonth]
    ] as const) {
      for (let left = Math.abs(steps); left > 0; left--) {
        await this.press(steps < 0 ? back : forward);
      }
    }

    await this.byId(`day-${day}`).click();
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  async chooseFile(
    button: string,
    file: { name: string; mimeType: string; buffer: Buffer }
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');

    await this.press(button);
    await (await chooser).setFiles(file);
  }

  /** Goes back until the tab bar shows, and then to the tab. */
  async tab(name: string): Promise<void> {
    const tab = this.page.getByRole('tab', { name }).last();
    const back = this.button(common.action.back);

    while (
      await tab
        .or(back)
        .first()
        .waitFor()
        .then(() => back.isVisible())
    ) {
      await back.click();
    }

    await tab.click();
  }

  async openFromMore(title: string): Promise<void> {
    await this.tab(common.route.more);
    await this.row(title).click();
  }
}
