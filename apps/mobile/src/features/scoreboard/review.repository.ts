import type {
  Discipline,
  DisciplineCode
} from '@shooting/domain/disciplines/disciplines';
import { lastUsedGear } from '@shooting/domain/gear/last-used-gear';
import { currentGear } from '@shooting/domain/gear/lots';
import {
  createDismissal,
  getDismissalId
} from '@shooting/domain/schemas/dismissal.schema';
import type { Entity } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { settingsFrom } from '@shooting/domain/schemas/settings.schema';
import type { Duplicate } from '@shooting/domain/scoreboard/duplicates';
import {
  mergeSessions,
  unmergeSessions
} from '@shooting/domain/scoreboard/merge';
import { ReviewDays } from '@shooting/domain/scoreboard/review-days';
import {
  withDiscipline,
  withSightersScored
} from '@shooting/domain/scoreboard/shot-edits';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type {
  RecordStore,
  RecordWrite,
  Undo
} from '@shooting/sync/store/record-store';
import { readGearIndex } from '@/features/gear';

const EDITS = [
  'disciplineCode',
  'ownDiscipline',
  'shotRoles',
  'unscoredRounds',
  'unscoredAfter',
  'extraWarmupRounds'
] as const;

/** What the user can overrule of a scoreboard's session. */
export type SessionEdits = Pick<Session, (typeof EDITS)[number]>;

const keptDays = new WeakMap<RecordStore, ReviewDays>();

export function readReviewDays(store: RecordStore): ReviewDays {
  const kept = keptDays.get(store);

  if (kept) {
    return kept;
  }

  const days = new ReviewDays(store.summaries.all);

  store.summaries.subscribe(({ changes }) => days.follow(changes));
  keptDays.set(store, days);

  return days;
}

/** With every field, so that one that was cleared is cleared where this is laid over. */
export function pickEdits(session: SessionEdits): SessionEdits {
  return Object.fromEntries(
    EDITS.map(name => [name, session[name]])
  ) as SessionEdits;
}

/** The write that changes the latest copy of a session; none if it is gone. */
function change(
  store: RecordStore,
  id: string,
  edit: (session: Session) => Session
): RecordWrite[] {
  const session = store.get('sessions', id);

  return session ? [{ kind: 'sessions', id, data: edit(session) }] : [];
}

function remember(
  store: RecordStore,
  exerciseName: string | undefined,
  code: DisciplineCode
): RecordWrite[] {
  const { exerciseDisciplines } = settingsFrom(store.list('settings'));

  return exerciseName
    ? [
        {
          kind: 'settings',
          id: 'exerciseDisciplines',
          data: { value: { ...exerciseDisciplines, [exerciseName]: code } }
        }
      ]
    : [];
}

/**
 * A session with no discipline could not be given its usual gear until now. As on the server,
 * history keeps the gear and price of its time, and a new session gets today's.
 */
function withUsualGear(
  store: RecordStore,
  session: Session,
  disciplineCode: DisciplineCode
): Session {
  if (session.firearmId ?? session.ammoLotId ?? session.ammoProfileId) {
    return session;
  }

  const { day } = session;
  const gear = lastUsedGear(store.summaries.all(), { disciplineCode, day });

  return {
    ...session,
    ...(getFirstCard(session)?.isBackfill
      ? gear
      : currentGear(readGearIndex(store), gear))
  };
}

/** With an exercise name, the answer is also kept for later sessions. */
export function answerDiscipline(
  store: RecordStore,
  question: {
    exerciseName?: string;
    sessions: readonly { id: string }[];
  },
  discipline: Discipline
): Promise<Undo> {
  const { code } = discipline;

  return store.saveMany([
    ...remember(store, question.exerciseName, code),
    ...question.sessions.flatMap(({ id }) =>
      change(store, id, session =>
        withUsualGear(store, withDiscipline(session, discipline), code)
      )
    )
  ]);
}

/** With `rememberFor`, later sessions of that exercise name get this one's discipline. */
export function saveEdits(
  store: RecordStore,
  opened: Entity<'sessions'>,
  layer: SessionEdits,
  rememberFor?: string
): Promise<Undo> {
  const code = layer.disciplineCode;
  const { id } = opened;
  const base = {
    ...(store.get('sessions', id) ?? opened),
    ...pickEdits(opened)
  };
  const edited = { ...base, ...pickEdits(layer) };
  const data =
    code && !base.disciplineCode ? withUsualGear(store, edited, code) : edited;

  return store.saveMany([
    ...(code ? remember(store, rememberFor, code) : []),
    { kind: 'sessions', id, base, data }
  ]);
}

function dismiss(
  store: RecordStore,
  offer: string,
  ...sessionIds: string[]
): Promise<Undo> {
  const data = createDismissal(offer, ...sessionIds);

  return store.saveMany([
    { kind: 'dismissals', id: getDismissalId(data), data }
  ]);
}

export function scoreSighters(store: RecordStore, id: string): Promise<Undo> {
  return store.saveMany(change(store, id, withSightersScored));
}

export function keepSighters(store: RecordStore, id: string): Promise<Undo> {
  return dismiss(store, 'score-sighters', id);
}

export function mergeDuplicate(
  store: RecordStore,
  { kept, extra }: Duplicate
): Promise<Undo> {
  const extraSession = store.get('sessions', extra.id);
  const keptSession = store.get('sessions', kept.id);

  if (!keptSession || !extraSession) {
    return Promise.reject(new Error('One of the two sessions is gone.'));
  }

  const merged = mergeSessions(keptSession, extraSession);

  return store.saveMany([
    { kind: 'sessions', id: kept.id, data: merged.kept },
    { kind: 'sessions', id: extra.id, data: merged.extra },
    ...store
      .list('recommendations')
      .filter(({ linkedSessionId }) => linkedSessionId === extra.id)
      .map((item): RecordWrite => ({
        kind: 'recommendations',
        id: item.id,
        data: { ...item, linkedSessionId: kept.id }
      })),
    { kind: 'sessions', id: extra.id, data: null }
  ]);
}

export function keepBoth(
  store: RecordStore,
  { kept, extra }: Duplicate
): Promise<Undo> {
  return dismiss(store, 'merge', kept.id, extra.id);
}

export function undoMerge(
  store: RecordStore,
  keptId: string,
  extraId: string
): Promise<Undo> {
  const kept = store.get('sessions', keptId);
  const extra = store.listDeleted('sessions').find(({ id }) => id === extraId);

  if (!kept || !extra) {
    return Promise.reject(new Error('One of the two sessions is gone.'));
  }

  const parted = unmergeSessions(kept, extra);

  return store.saveMany(
    [
      { kind: 'sessions', id: keptId, data: parted.kept },
      { kind: 'sessions', id: extraId, data: parted.extra }
    ],
    'undo'
  );
}

export function keepRemoved(store: RecordStore, id: string): Promise<Undo> {
  return dismiss(store, 'delete-removed', id);
}

export function markMatches(
  store: RecordStore,
  marks: Record<string, boolean>
): Promise<Undo> {
  return store.saveMany(
    Object.entries(marks).flatMap(([id, isMatch]) =>
      change(store, id, session => ({
        ...session,
        isMatch: isMatch || undefined
      }))
    )
  );
}
