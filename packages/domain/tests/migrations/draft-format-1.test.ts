import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeRecord } from '../../src/changes/merge-record';
import { listEditVersions } from '../../src/entry/draft-session';
import type { SessionDraft } from '../../src/entry/session-draft';
import {
  upgradeKeptEntry,
  type KeptEntryFormat1
} from '../../src/migrations/draft-format-1';
import {
  upgradeSession,
  type SessionFormat1
} from '../../src/migrations/session-format-1';
import { NO_SHOTS, packShots } from '../../src/sessions/packed-shots';
import { summariseSession } from '../../src/sessions/session-summary';
import { CLOCK } from '../entry/drafts';
import { times } from '../support/build-session';
import { SENT_ID as id } from '../support/sent-records';

type Rows = KeptEntryFormat1['draft']['scores']['series'];

const DAY = '2026-05-01';
const disciplineCode = '25m-pistol';

function createDraft(series: Rows): KeptEntryFormat1['draft'] {
  return {
    id,
    day: DAY,
    gear: {},
    isMatch: false,
    notes: '',
    scores: {
      disciplineCode,
      scoring: 'whole',
      method: series[0]?.total ? 'totals' : 'shots',
      stage: null,
      series,
      storedWarmups: [],
      warmupShots: '',
      unscoredRounds: ''
    }
  };
}

/** Upgrades a session and its edit, and saves that. */
function saveEdit(scores: Partial<SessionFormat1>, before: Rows, after: Rows) {
  const stored = upgradeSession({
    source: 'manual',
    disciplineCode,
    date: `${DAY}T10:00:00Z`,
    day: DAY,
    shots: NO_SHOTS,
    ...scores
  });
  const { draft, opened } = upgradeKeptEntry(
    { draft: createDraft(after), opened: createDraft(before) },
    () => stored
  ) as Record<'draft' | 'opened', SessionDraft>;
  const { merged, clashes } = mergeRecord(
    { kind: 'sessions', id },
    listEditVersions(stored, draft, opened, CLOCK)
  );

  return { ...summariseSession(id, merged), clashes: clashes.length };
}

test('an edit of a lone total clashes only when that total was changed elsewhere', () => {
  const type = (total: string) => [
    { stage: 0, shots: Array<null>(60).fill(null), total }
  ];
  const save = (total: number) =>
    saveEdit(
      { seriesTotals: [{ shots: 60, total, stage: 0 }] },
      type('550'),
      type('555')
    );
  const { total, stageShots, clashes } = save(550);

  assert.deepEqual([total, stageShots, clashes], [555, [30, 30], 0]);
  assert.equal(save(552).clashes, 1);
});

test('an edit of a session with a skipped series keeps the gap, with no clash', () => {
  const toShot = (value: number) => ({ value, hasDecimal: false, isX: false });
  const type = (...rows: number[][]) =>
    rows.map(values => ({ stage: 0, shots: values.map(toShot), total: '' }));
  const nines = times(5, 9);
  const shots = packShots(
    [1, 3].flatMap(seriesNo =>
      nines.map((value, at) => ({
        ...toShot(value),
        seriesNo,
        index: at + 1,
        isWarmup: false
      }))
    )
  );
  const { series, clashes } = saveEdit(
    { shots },
    type(nines, nines),
    type(nines, [10, 9, 9, 9, 9])
  );

  assert.equal(clashes, 0);
  assert.deepEqual(series, [
    { stage: 0, shots: 5, total: 45 },
    { stage: 0, shots: 5, total: 46, seriesNo: 3 }
  ]);
});
