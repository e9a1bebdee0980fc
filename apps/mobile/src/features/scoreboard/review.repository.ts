import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { lastUsedGear } from '@shooting/domain/gear/last-used-gear';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { settingsFrom } from '@shooting/domain/schemas/settings.schema';
import {
  mergeSessions,
  type Duplicate
} from '@shooting/domain/scoreboard/duplicates';
import {
  withDiscipline,
  withSightersScored
} from '@shooting/domain/scoreboard/shot-edits';
import type {
  RecordStore,
  RecordWrite,
  Undo
} from '@shooting/sync/store/record-store';

export type SessionEdits = Pick<Session, 'edits' | 'unscoredRounds'>;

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

/** A session with no discipline could not be given its usual gear until now. */
function withUsualGear(
  store: RecordStore,
  session: Session,
  disciplineCode: DisciplineCode
): Session {
  return (session.firearmId ?? session.ammoLotId ?? session.ammoProfileId)
    ? session
    : {
        ...session,
        ...lastUsedGear(store.summaries.all(), {
          disciplineCode,
          day: session.day
        })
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
  { edits, unscoredRounds }: SessionEdits,
  rememberFor?: string
): Promise<Undo> {
  const code =
    edits?.disciplineCode ?? store.get('sessions', id)?.disciplineCode;

  return store.saveMany([
    ...(code ? remember(store, rememberFor, code) : []),
    ...change(store, id, session => ({ ...session, edits, unscoredRounds }))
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
