import { act, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import type { createMMKV } from 'react-native-mmkv';
import { SENT_MARKS } from '@/features/licences/reminders.service';
import { openWhenSignedIn } from '@/lib/awaited-address';
import { enterAccount, leaveAccount } from '@/store/account-lifecycle';
import { saveSetting } from '@/store/settings';
import { device } from '../../support/fake-device';
import { press } from '../../support/press';
import { renderApp } from '../../support/render-app';
import { inDays, licence } from '../gear/gear-records';

// MMKV's own stand-in forgets a store when it is closed.
jest.mock('react-native-mmkv', () => {
  const mmkv = jest.requireActual<{ createMMKV: typeof createMMKV }>(
    'react-native-mmkv'
  );
  const stores = new Map<string, unknown>();

  return {
    ...mmkv,
    createMMKV: ({ id }: { id: string }) =>
      stores.get(id) ?? stores.set(id, mmkv.createMMKV({ id })).get(id)
  };
});

/** The lead of each scheduled reminder, and the day on which it fires. */
function scheduled() {
  return [...device.scheduled].map(([id, { trigger }]) => [
    Number(id?.split(':').at(-1)),
    trigger && 'date' in trigger
      ? moment(trigger.date).subtract(1, 'minute').format('YYYY-MM-DD')
      : null
  ]);
}

const expectScheduled = (reminders: [number, string][]) =>
  waitFor(() => expect(scheduled()).toEqual(reminders));

test('acceptance check 8: a licence that expires in 30 days is on Home, with its reminders scheduled', async () => {
  await renderApp({ records: [licence({ expiryDate: inDays(30) })] });

  expect(await screen.findByText('Expires in 30 days')).toBeTruthy();
  await expectScheduled([
    [30, inDays(0)],
    [7, inDays(23)]
  ]);

  for (const { content } of device.scheduled.values()) {
    expect(content.body).toMatch(/^Licence F expires on /);
    expect(JSON.stringify(content)).not.toContain('20417');
  }
});

test('reminders follow a renewal, the lead days, a deletion, its undo and a sign-out', async () => {
  const held = licence({ expiryDate: inDays(10) });
  const { store } = await renderApp({ records: [held] });

  await expectScheduled([[7, inDays(3)]]);
  await act(() =>
    store.save('licences', held.id, { ...held.data, expiryDate: inDays(100) })
  );
  await expectScheduled([
    [60, inDays(40)],
    [30, inDays(70)],
    [7, inDays(93)]
  ]);
  await act(() => saveSetting(store, 'reminderLeadDays', [14]));
  await expectScheduled([[14, inDays(86)]]);

  const undo = await act(() => store.remove('licences', held.id));

  await expectScheduled([]);
  await act(undo);
  await expectScheduled([[14, inDays(86)]]);
  await act(() => leaveAccount());
  await expectScheduled([]);
});

test('with notifications denied, the reminder shows in the app until it is dismissed', async () => {
  device.notificationsAllowed = false;
  await renderApp({ records: [licence({ expiryDate: inDays(45) })] });

  expect(await screen.findByText('Time to renew your licence')).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText('Time to renew your licence')).toBeNull();
  expect(scheduled()).toEqual([]);
});

test('a reminder that a sign-out cancelled was not sent', async () => {
  const held = licence({ expiryDate: inDays(10) });
  const { userId } = await renderApp({ records: [held] });
  const later = Date.now() + 5 * 24 * 3_600_000;

  await expectScheduled([[7, inDays(3)]]);
  await act(() => leaveAccount());

  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);

  openWhenSignedIn(`/app/licences/${held.id}`);
  await act(() =>
    enterAccount({
      accessToken: 'access',
      refreshToken: 'refresh',
      user: {
        id: userId,
        email: 'shooter@example.com',
        mainDiscipline: '10m-air-pistol'
      }
    })
  );
  await waitFor(() => expect(screen.getAllByText('Passed')).toHaveLength(3));
  clock.mockRestore();
});

test('a reminder reads as sent on the day that it fires', async () => {
  const held = licence({ expiryDate: inDays(30) });
  const { store } = await renderApp({ records: [held] });

  await press(/Licence F/);
  await waitFor(() => expect(screen.getAllByText('Scheduled')).toHaveLength(2));
  await act(() =>
    store.local.set(SENT_MARKS, {
      [`${held.id}:${inDays(30)}:30`]: Date.now() - 1000
    })
  );
  expect(screen.getAllByText('Sent')).toHaveLength(1);
  expect(screen.getAllByText('Scheduled')).toHaveLength(1);
});
