import { addDays } from '@shooting/domain/dates/calendar';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import { packShots } from '@shooting/domain/sessions/packed-shots';
import { makeSession } from '@shooting/testing/sample/session-fields';
import { fireEvent, screen } from '@testing-library/react-native';
import { deviceToday } from '@/lib/use-today';
import { newId } from '@/store/new-id';

export const inDays = (days: number) => addDays(deviceToday(), days);

export function record<K extends Kind>(kind: K, data: Data<K>) {
  return { kind, id: newId(), data };
}

export const pistol = (fields: Partial<Data<'firearms'>> = {}) =>
  record('firearms', {
    name: 'Club pistol',
    calibre: '.22 LR',
    type: 'Pistol',
    ...fields
  });

export const rimfire = () =>
  record('ammo', { name: 'Standard', calibre: '.22 LR' });

export const licence = (fields: Partial<Data<'licences'>> = {}) =>
  record('licences', {
    class: 'F',
    number: 'F-20417',
    issueDate: inDays(-400),
    expiryDate: inDays(400),
    ...fields
  });

export const session = (day: string, fields: Partial<Data<'sessions'>> = {}) =>
  record(
    'sessions',
    makeSession({
      disciplineCode: '25m-pistol',
      date: `${day}T10:00:00Z`,
      day,
      via: 'manual',
      shots: packShots([]),
      unscoredRounds: 50,
      ...fields
    })
  );

export function type(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function choose(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
