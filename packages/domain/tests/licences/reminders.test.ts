import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Licence } from '../../src/gear/gear-records';
import { listDeadlines } from '../../src/licences/deadlines';
import { getExpiry } from '../../src/licences/expiry';
import {
  MAX_SCHEDULED_REMINDERS,
  planReminders,
  listUnseenReminders,
  type ReminderRules
} from '../../src/licences/reminders';
import { licence } from '../gear/fixtures';

const toDeadlines = (licences: Licence[]) =>
  listDeadlines(licences, [], undefined);

function rules(
  expiryDate: string,
  now: string,
  rest: Partial<ReminderRules> = {}
): ReminderRules {
  return {
    deadlines: toDeadlines([licence({ expiryDate })]),
    leadDays: [60, 30, 7],
    marks: {},
    now: Date.parse(now),
    timeZone: 'Europe/Madrid',
    ...rest
  };
}

function times(given: ReminderRules): string[] {
  return planReminders(given).scheduled.map(({ fireAt }) =>
    new Date(fireAt).toISOString().slice(0, 16)
  );
}

test('a licence is valid through its expiry date, and expiring from 30 days before', () => {
  const states = ['2028-02-13', '2028-02-14', '2028-03-15', '2028-03-16'].map(
    date => getExpiry({ expiryDate: '2028-03-15' }, date)
  );

  assert.deepEqual(states, [
    { daysLeft: 31, state: 'valid' },
    { daysLeft: 30, state: 'expiring' },
    { daysLeft: 0, state: 'expiring' },
    { daysLeft: -1, state: 'expired' }
  ]);
});

test('reminders keep their hour across a leap day and a clock change', () => {
  assert.deepEqual(times(rules('2028-04-10', '2028-01-01T00:00Z')), [
    '2028-02-10T09:00',
    '2028-03-11T09:00',
    '2028-04-03T08:00'
  ]);
});

test("acceptance check 8: today's reminder fires in a minute, and earlier ones are skipped", () => {
  assert.deepEqual(times(rules('2027-02-05', '2027-01-06T15:00Z')), [
    '2027-01-06T15:01',
    '2027-01-29T09:00'
  ]);
});

test('a rebuild neither delays nor repeats a reminder', () => {
  const first = planReminders(rules('2027-02-05', '2027-01-06T15:00Z'));
  const waiting = rules('2027-02-05', '2027-01-06T15:00:40Z', {
    marks: first.marks
  });
  const sent = rules('2027-02-05', '2027-01-06T15:02Z', { marks: first.marks });
  const deleted = planReminders({ ...sent, licences: [] });

  assert.equal(
    planReminders(waiting).scheduled[0]?.fireAt,
    first.scheduled[0]?.fireAt
  );
  assert.deepEqual(times(sent), ['2027-01-29T09:00']);
  assert.deepEqual(times({ ...sent, marks: deleted.marks }), [
    '2027-01-29T09:00'
  ]);
});

test('a change of time zone moves waiting reminders and repeats none', () => {
  const { marks } = planReminders(rules('2027-02-05', '2027-01-05T12:00Z'));

  assert.deepEqual(
    times(
      rules('2027-02-05', '2027-01-06T12:00Z', {
        marks,
        timeZone: 'America/New_York'
      })
    ),
    ['2027-01-29T15:00']
  );
});

test('a renewal starts the reminders afresh, and archiving ends them', () => {
  const { marks } = planReminders(rules('2027-02-05', '2027-01-06T15:00Z'));
  const renewed = rules('2030-02-05', '2027-01-07T15:00Z', { marks });

  assert.equal(times(renewed).length, 3);
  assert.deepEqual(
    times({
      ...renewed,
      deadlines: toDeadlines([licence({ isArchived: true })])
    }),
    []
  );
});

test('only the soonest reminders are handed to the system', () => {
  const licences = Array.from({ length: 40 }, (_, at) =>
    licence({ id: `licence-${at}`, expiryDate: `${2070 - at}-06-01` })
  );
  const planned = times(
    rules('', '2027-01-01T00:00Z', { deadlines: toDeadlines(licences) })
  );

  assert.equal(planned.length, MAX_SCHEDULED_REMINDERS);
  assert.equal(planned[0], '2031-04-02T08:00');
});

test('without notifications the latest reminder waits in the app until it is seen', () => {
  const unseen = (today: string, seen: string[] = []) =>
    listUnseenReminders(
      toDeadlines([licence({ expiryDate: '2027-02-20' })]),
      [60, 30, 7],
      seen,
      today
    );
  const [reminder] = unseen('2027-01-06');

  assert.equal(reminder?.leadDays, 60);
  assert.deepEqual(unseen('2027-01-06', [reminder.key]), []);
  assert.equal(unseen('2027-01-21', [reminder.key])[0]?.leadDays, 30);
  assert.deepEqual(unseen('2027-02-21'), []);
});
