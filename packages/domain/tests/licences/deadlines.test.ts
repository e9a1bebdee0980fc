import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeCalendarFile } from '../../src/licences/calendar-file';
import {
  findLastMatchDay,
  getDiscreetName,
  listDeadlines
} from '../../src/licences/deadlines';
import { RULES_DOCUMENTS } from '../../src/rules/documents';
import { LINKED_RULE_IDS } from '../../src/rules/rules-document';
import { licence } from '../gear/fixtures';

const permit = (year: number, calibre: string) =>
  ({
    basis: 'permit',
    quantity: 5000,
    from: `${year}-01-01`,
    to: `${year}-12-31`,
    calibre
  }) as const;

test('licences, unrenewed permits, documents and the next match each have a deadline', () => {
  const held = licence({
    activityMonths: 12,
    extraLimits: [
      permit(2026, '.22'),
      permit(2027, '22 lr'),
      permit(2025, '9 mm'),
      { ...permit(2024, '.38'), isArchived: true }
    ]
  });
  const documents = [
    { id: 'a', name: 'Card', expiryDate: '2027-01-31' },
    { id: 'b', name: 'Old card', expiryDate: '2020-01-31', isArchived: true },
    { id: 'c', name: 'Card B' }
  ];

  assert.deepEqual(
    listDeadlines([held], documents, '2028-02-29').map(each => [
      each.kind,
      each.expiryDate
    ]),
    [
      ['permit', '2025-12-31'],
      ['document', '2027-01-31'],
      ['permit', '2027-12-31'],
      ['activity', '2029-02-28'],
      ['licence', '2030-01-01']
    ]
  );
});

test('neither practice nor a future match is the last match', () => {
  const sessions = [
    { day: '2026-09-01', isMatch: true },
    { day: '2026-05-01', isMatch: false },
    { day: '2026-02-01', isMatch: true }
  ];

  assert.equal(findLastMatchDay(sessions, '2026-06-01'), '2026-02-01');
});

test("a number typed into a document's name stays off the lock screen", () => {
  assert.equal(
    getDiscreetName({
      id: 'a',
      name: 'Card 2027 M-12 28/123456',
      number: 'M-12'
    }),
    'Card 2027 … …'
  );

  for (const typed of ['12.345.678-Z', '1234-5678', '12 345 678']) {
    assert.equal(getDiscreetName({ id: 'a', name: `DNI ${typed}` }), 'DNI …');
  }
});

test('a calendar file has an alarm at 10:00 on each lead day, and text stays text', () => {
  const title = `Card; A, B\r\nEND:VEVENT ${'ñ'.repeat(90)}${'x'.repeat(200)}`;
  const lines = writeCalendarFile(
    [{ id: 'a', date: '2027-03-31', title }],
    [30, 0],
    Date.UTC(2027, 0, 6)
  ).split('\r\n');
  const find = (name: string) => lines.filter(line => line.startsWith(name));

  assert.deepEqual(find('DTSTA'), [
    'DTSTAMP:20270106T000000Z',
    'DTSTART;VALUE=DATE:20270331'
  ]);
  assert.deepEqual(find('TRIGGER'), ['TRIGGER:-P29DT14H', 'TRIGGER:PT10H']);
  assert.deepEqual(find('END:VEVENT'), ['END:VEVENT']);
  assert.match(find('SUMMARY')[0] ?? '', /^SUMMARY:Card\\; A\\, B END/);
  assert.ok(lines.every(line => Buffer.byteLength(line) <= 75));
});

test('each rule that a form links to is one entry', () => {
  const ids = RULES_DOCUMENTS[1].chapters.flatMap(({ entries }) =>
    entries.flatMap(({ id }) => id ?? [])
  );

  assert.deepEqual(ids.sort(), [...LINKED_RULE_IDS].sort());
});
