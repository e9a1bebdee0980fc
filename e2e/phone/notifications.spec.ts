import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { en } from '../support/app-texts';
import type { Shooter } from '../support/shooter';
import type { SystemNotification } from './device';
import { joinClub, test } from './fixtures';
import type { Phone } from './phone';

const LICENCE_NUMBER = 'F-20417';
const ALARM_USAGE = 4;

const addLicence = (shooter: Shooter) =>
  shooter.call('POST', '/licences', {
    id: randomUUID(),
    class: 'F',
    number: LICENCE_NUMBER,
    issueDate: '2024-01-15',
    expiryDate: `${new Date().getFullYear() + 2}-01-15`
  });

async function startTimer(phone: Phone): Promise<void> {
  await phone.open('timer');
  await phone.press(en.timer.preset.matchClock.title);
  await phone.press(en.timer.start);
  await phone.see(en.timer.phase.prepare);
}

async function waitForScheduled(phone: Phone) {
  await expect.poll(() => phone.scheduled.size).toBeGreaterThan(0);

  return [...phone.scheduled.values()] as [
    SystemNotification,
    ...SystemNotification[]
  ];
}

test('one refusal is not followed by a second question', async ({
  phone,
  shooter
}) => {
  phone.allowsNotifications = false;
  await addLicence(shooter);
  await joinClub(phone, shooter);
  await expect.poll(() => phone.notificationQuestions).toBe(1);

  phone.start({ link: 'shootingsport://app/timer' });
  await phone.press(en.timer.background.notifications.action);
  await startTimer(phone);

  expect(phone.openedSettings).toEqual(['app']);
  expect(phone.notificationQuestions).toBe(1);
});

test('a tapped reminder opens its licence, also when it launches the app', async ({
  phone,
  shooter
}) => {
  await addLicence(shooter);
  await joinClub(phone, shooter);

  const [reminder] = await waitForScheduled(phone);

  expect(phone.text).not.toContain(LICENCE_NUMBER);
  await phone.tap(reminder);
  await phone.see(LICENCE_NUMBER);
  phone.start({ tapped: reminder });
  await phone.see(LICENCE_NUMBER);
});

test('the timer is felt and spoken, and leaves the background a sound for each cue, on time', async ({
  phone,
  shooter
}) => {
  await joinClub(phone, shooter);
  await startTimer(phone);

  if (phone.os === 'ios') {
    await phone.moveTo('inactive');
    expect(phone.scheduled.size).toBe(0);
  }

  await phone.moveTo('background');

  const cues = await waitForScheduled(phone);
  const sounds = ['stop.wav', 'start.wav', 'stop.wav'];
  const stored = [...phone.storeFiles.values()].flatMap(file => [
    ...file.values.values()
  ]);
  const startedAt = Number(/"startedAt":(\d+)/.exec(stored.join())?.[1]);

  expect(cues.map(cue => cue.content.sound)).toEqual(sounds);
  // The sighters end after 15 minutes, and not a moment sooner.
  expect(cues[0]?.firesAt).toBeGreaterThanOrEqual(startedAt + 900_000);

  await phone.moveTo('active');
  await phone.press(en.timer.pause);
  expect(phone.scheduled.size).toBe(0);

  if (phone.os === 'ios') {
    expect(phone.announcements).toEqual([en.timer.status.paused]);
  } else {
    expect(
      cues.map(cue => phone.channels.get(cue.channelId ?? ''))
    ).toMatchObject(
      sounds.map(sound => ({ sound, audioAttributes: { usage: ALARM_USAGE } }))
    );
    expect(
      phone.views.find(view => view.props.testID === 'timer-phase')?.props
    ).toMatchObject({ accessibilityLiveRegion: 'assertive' });

    await phone.press(en.timer.resume);
    // A cue that a busy machine makes late is dropped, so it may take a second try.
    await expect(async () => {
      await phone.press(en.timer.repeat);
      expect(phone.vibrationsMs).toContain(400);
    }).toPass({ timeout: 20_000 });
  }
});

test('Android 14 is led to the exact alarms setting until it is on', async ({
  phone,
  shooter
}) => {
  test.skip(phone.os !== 'android');

  const { action, message } = en.timer.background.exactAlarms;

  await joinClub(phone, shooter);
  await phone.open('timer');
  await phone.press(action);
  expect(phone.openedSettings).toEqual([
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM package:app.shootingsport.training'
  ]);
  expect(phone.text).toContain(message);

  phone.allowsExactAlarms = true;
  await phone.press(action);
  await expect.poll(() => phone.text).not.toContain(message);
});
