import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays } from '@shooting/domain/dates/calendar';
import { localDayAt } from '@shooting/domain/dates/time-zone';
import type { Shooter } from './shooter';

export const inDays = (days: number) =>
  addDays(localDayAt(Date.now(), 'Europe/Madrid'), days);

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Through the public API, with none but its documented fields. */
export async function create(shooter: Shooter, kind: string, fields: object) {
  const id = randomUUID();

  await shooter.call('POST', `/${kind}`, { id, ...fields });

  return id;
}
