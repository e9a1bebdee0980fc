import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUILT_IN } from '../../src/disciplines/built-in';
import { BUILT_IN_CATALOGUE } from '../../src/disciplines/catalogue';
import {
  recommend,
  type Recommendation
} from '../../src/recommendations/recommend';
import { parseRecord } from '../../src/schemas/kinds';
import { sumOfTotals } from '../../src/scoring/totals';
import type { SessionSummary } from '../../src/sessions/session-summary';
import { buildHistory, openFor, rulesOf } from './shooters';

const shooter = { bias: { x: 1.5, y: 0 } };
const history = buildHistory({ shooter });
const later = (sessions: number) => [
  ...buildHistory({ shooter, sessions, firstDay: 12 }),
  ...history
];
const closedAs = (status: Recommendation['status']) =>
  openFor(history).map(each => ({ ...each, status }));

test('there is nothing before the first session, and a drill from then on, in every discipline', () => {
  assert.deepEqual(openFor([]), []);

  for (const disciplineCode of Object.keys(BUILT_IN)) {
    const open = openFor(
      buildHistory({ disciplineCode, sessions: 1, isTyped: true })
    );

    assert.deepEqual(rulesOf(open), ['training']);
  }
});

test('a session of an unknown exercise brings a drill for the main discipline', () => {
  const { open } = recommend({
    catalogue: BUILT_IN_CATALOGUE,
    sessions: buildHistory({ sessions: 1 }).map(session => ({
      ...session,
      disciplineCode: null,
      countsForScore: false
    })),
    stored: [],
    mainDiscipline: '10m-air-rifle',
    today: '2026-01-01'
  });

  assert.deepEqual(open[0]?.finding, {
    rule: 'training',
    disciplineCode: '10m-air-rifle',
    sessions: 0,
    drill: 'rebuild-position'
  });
});

test('an archived discipline gets no advice, and lends no fault to the main one', () => {
  const { open } = recommend({
    catalogue: {
      ...BUILT_IN_CATALOGUE,
      all: [BUILT_IN['10m-air-pistol-final']]
    },
    sessions: history,
    stored: [],
    mainDiscipline: '10m-air-pistol-final',
    today: history[0]!.day
  });

  assert.deepEqual(open, []);
});

test('every recommendation can be stored as it is', () => {
  const open = openFor(history, [], '2026-06-01');

  assert.deepEqual(rulesOf(open), ['long-break', 'off-centre', 'training']);

  for (const { id, ...data } of open) {
    assert.deepEqual(parseRecord('recommendations', id, data), data);
  }
});

test('two devices give one recommendation one id, even when one has a session more', () => {
  assert.deepEqual(openFor(history, [], '2026-01-15'), openFor(history));
  assert.deepEqual(
    openFor(later(1)).map(({ id }) => id),
    openFor(history).map(({ id }) => id)
  );
});

test('a done fault returns only on the evidence of three new sessions, as a new record', () => {
  const done = closedAs('done');
  const [again] = openFor(later(3), done);

  assert.deepEqual(openFor(history, done), []);
  assert.deepEqual(rulesOf(openFor(later(2), done)), ['training']);
  assert.ok(again?.finding?.rule === 'off-centre');
  assert.equal(again.finding.sessions, 3);
  assert.notEqual(again.id, done[0]?.id);
});

test('a dismissed fault stays away for ten sessions', () => {
  const dismissed = closedAs('dismissed');

  assert.deepEqual(rulesOf(openFor(later(9), dismissed)), ['training']);
  assert.equal(rulesOf(openFor(later(10), dismissed))[0], 'off-centre');
});

test('a reopened one is listed once', () => {
  assert.deepEqual(rulesOf(openFor(later(12), closedAs('open'))).sort(), [
    'off-centre',
    'training'
  ]);
});

test('each done drill is followed by another after the next session', () => {
  const sessions = buildHistory({ sessions: 6, isTyped: true });
  const stored: Recommendation[] = [];

  for (let shot = 1; shot <= sessions.length; shot++) {
    for (const each of openFor(sessions.slice(-shot), stored)) {
      stored.push({ ...each, status: 'done' });
    }
  }

  assert.deepEqual(
    stored.map(({ finding }) => finding?.rule === 'training' && finding.drill),
    [
      'dry-fire',
      'blank-card',
      'call-the-shot',
      'holding',
      'match-rehearsal',
      'dry-fire'
    ]
  );
  assert.equal(new Set(stored.map(({ id }) => id)).size, 6);
});

test('a break is raised from its 21st day, and once', () => {
  const [longBreak] = openFor(history, [], '2026-02-02');

  assert.ok(
    !rulesOf(openFor(history, [], '2026-02-01')).includes('long-break')
  );
  assert.ok(longBreak?.finding?.rule === 'long-break');
  assert.deepEqual(
    rulesOf(
      openFor(history, [{ ...longBreak, status: 'dismissed' }], '2026-12-01')
    ),
    ['off-centre', 'training']
  );
});

test('a session dated in the future is not evidence', () => {
  const mistyped = buildHistory({ sessions: 1, firstDay: 3650 });

  assert.deepEqual(
    openFor([...mistyped, ...history], [], '2026-01-12'),
    openFor(history)
  );
});

test('one written by another program comes first, with or without sessions', () => {
  const written: Recommendation = {
    id: 'written',
    category: 'Suggested training',
    text: 'Twenty dry shots',
    status: 'open'
  };

  assert.deepEqual(openFor([], [written]), [written]);
  assert.equal(openFor(history, [written])[0], written);
});

test('only the latest hundred sessions are read', () => {
  const read = new Set<string | symbol>();
  const sessions = new Proxy(
    Array.from({ length: 800 }, () => history).flat(),
    {
      get(target, key) {
        read.add(key);

        return Reflect.get(target, key) as unknown;
      }
    }
  );

  openFor(sessions);

  assert.ok(read.has('99') && !read.has('100'));
});

test('the zero check carries the offset and the points that it costs', () => {
  const shot = buildHistory({ shooter, sessions: 1 });
  const [fault, drill] = openFor(shot).map(({ finding }) => finding);
  const lost = (shot[0]?.potential ?? 0) - (shot[0]?.total ?? 0);

  assert.ok(fault?.rule === 'off-centre' && drill?.rule === 'training');
  assert.ok(lost > 20);
  assert.equal(fault.pointsLost, lost);
  assert.deepEqual([drill.drill, drill.fault], ['zero-check', fault]);
});

test('an offset costs only the points of its own face, and none with no potential', () => {
  const [shot] = buildHistory({
    shooter,
    disciplineCode: '25m-pistol',
    sessions: 1
  });
  const lostIn = (session: SessionSummary) => {
    const fault = openFor([session])[0]?.finding;

    assert.ok(fault?.rule === 'off-centre');

    return fault.pointsLost;
  };

  assert.ok(shot);
  assert.equal(
    lostIn(shot),
    (shot.faces[0]?.potential ?? 0) - sumOfTotals(shot.series.slice(0, 6))
  );
  assert.equal(
    lostIn({
      ...shot,
      faces: shot.faces.map(face => ({ ...face, potential: null }))
    }),
    undefined
  );
});

test("a drill's percentage is worked out as the level's is", () => {
  const percentOf = (scores: [total: number, maxTotal: number][]) => {
    const sessions = buildHistory({
      sessions: scores.length,
      isTyped: true
    }).map((session, at) => {
      const [total = 0, maxTotal = 0] = scores[at] ?? [];

      return { ...session, total, maxTotal };
    });
    const finding = openFor(sessions).at(-1)?.finding;

    return finding?.rule === 'training' && finding.percent;
  };

  // 93.97% is not yet the 94% of Elite.
  assert.equal(percentOf([[563.8, 600]]), 93.9);
  // Each session weighs the same, whatever its length.
  assert.equal(
    percentOf([
      [540, 600],
      [190, 200]
    ]),
    92.5
  );
});

test('reopened advice gives today’s correction, or none', () => {
  const shootAt = (x: number) =>
    buildHistory({ shooter: { bias: { x, y: 0 } }, firstDay: 40 });
  const findOffCentre = (items: Recommendation[]) =>
    items.find(({ finding }) => finding?.rule === 'off-centre');
  const reopened = findOffCentre(openFor(shootAt(1.5)))!;
  const today = findOffCentre(openFor(shootAt(-1.5), [reopened]));

  assert.equal(today?.id, reopened.id);
  assert.ok(today.finding?.rule === 'off-centre' && today.finding.xMm < 0);
  assert.equal(findOffCentre(openFor(shootAt(0), [reopened])), undefined);
});
