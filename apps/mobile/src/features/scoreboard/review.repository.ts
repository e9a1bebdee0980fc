import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { lastUsedGear } from '@shooting/domain/gear/last-used-gear';
import { currentGear } from '@shooting/domain/gear/lots';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { settingsFrom } from '@shooting/domain/schemas/settings.schema';
import {
  mergeSessions,
  type Duplicate
} from '@shooting/domain/scoreboard/duplicates';
import { ReviewDays } from '@shooting/domain/scoreboard/review-days';
import {
  withDiscipline,
  withLaterShots,
  withSightersScored
} from '@shooting/domain/scoreboard/shot-edits';
import { disciplineOf } from '@shooting/domain/sessions/counted-shots';
import type {
  RecordStore,
  RecordWrite,
  Undo
} from '@shooting/sync/store/record-store';
import { readGearIndex } from '@/features/gear/gear.repository';

/** The user's layer, with the shots that it was made on. */
export type SessionEdits = Pick<Session, 'edits' | 'unscoredRounds' | 'shots'>;

const keptDays = new WeakMap<RecordStore, ReviewDays>();

export function readReviewDays(store: RecordStore): ReviewDays {
  const kept = keptDays.get(store);

  if (kept) {
    return kept;
  }

  const days = new ReviewDays(store.summaries.all());

  store.summaries.subscribe(({ changes }) => days.follow(changes));
  keptDays.set(store, days);

  return days;
}

export function withLayer(
  session: Session,
  { edits, unscoredRounds, shots }: SessionEdits
): Session {
  const edited = { ...session, edits, unscoredRounds, shots };

  return shots === session.shots
    ? edited
    : withLaterShots(edited, session.shots);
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

  const { day, origin } = session;
  const gear = lastUsedGear(store.summaries.all(), { disciplineCode, day });

  return {
    ...session,
    ...(origin?.isBackfill ? gear : currentGear(readGearIndex(store), gear))
  };
}

/** With an exercise name, the answer is also kept for later sessions. */
export function answerDiscipline(
  store: RecordStore,
  question: {
    exerciseName?: string;
    sessions: readonly { id: string }[];
  },
  code: DisciplineCode
): Promise<Undo> {
  return store.saveMany([
    ...remember(store, question.exerciseName, code),
    ...question.sessions.flatMap(({ id }) =>
      change(store, id, session =>
        withUsualGear(store, withDiscipline(session, code), code)
      )
    )
  ]);
}

/** With `rememberFor`, later sessions of that exercise name get this one's discipline. */
export function saveEdits(
  store: RecordStore,
  id: string,
  layer: SessionEdits,
  rememberFor?: string
): Promise<Undo> {
  const code =
    layer.edits?.disciplineCode ?? store.get('sessions', id)?.disciplineCode;

  return store.saveMany([
    ...(code ? remember(store, rememberFor, code) : []),
    ...change(store, id, session => {
      const edited = withLayer(session, layer);

      return code && !disciplineOf(session)
        ? withUsualGear(store, edited, code)
        : edited;
    })
  ]);
}

export function scoreSighters(store: RecordStore, id: string): Promise<Undo> {
  return store.saveMany(change(store, id, withSightersScored));
}

export function keepSighters(store: RecordStore, id: string): Promise<Undo> {
  return store.saveMany(
    change(store, id, session => ({
      ...session,
      declined: { ...session.declined, scoringSighters: true }
    }))
  );
}

export function mergeDuplicate(
  store: RecordStore,
  { kept, extra }: Duplicate
): Promise<Undo> {
  const extraSession = store.get('sessions', extra.id);
  const merged = extraSession
    ? change(store, kept.id, session => mergeSessions(session, extraSession))
    : [];

  if (merged.length === 0) {
    return Promise.reject(new Error('One of the two sessions is gone.'));
  }

  return store.saveMany([
    ...merged,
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
  return store.saveMany(
    change(store, kept.id, session => ({
      ...session,
      declined: {
        ...session.declined,
        mergeWith: [...(session.declined?.mergeWith ?? []), extra.id]
      }
    }))
  );
}
