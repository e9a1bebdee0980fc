import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import type { DraftProblem } from '@shooting/domain/entry/draft-problems';
import {
  type EntryCourse,
  withCourse,
  withEntryDiscipline
} from '@shooting/domain/entry/entry-course';
import {
  nextEmptyCell,
  shotAt,
  withShot,
  type Cell,
  type Key
} from '@shooting/domain/entry/shot-entry';
import {
  countSeriesInUse,
  hasContent,
  type TypedTotal,
  type DraftScores,
  type EnteredShot,
  type SessionDraft
} from '@shooting/domain/entry/session-draft';
import { withTotal } from '@shooting/domain/entry/typed-totals';
import { createStore } from 'zustand';

const UNDO_DEPTH = 100;

/** What is kept on the device while a form is unsaved. */
export interface KeptEntry {
  draft: SessionDraft;
  /** The draft as an edit began; a new session has none. */
  opened?: SessionDraft;
  cursor: Cell | null;
  history: { cell: Cell; before: EnteredShot | null }[];
  /** Until then, the gear follows the discipline and the day. */
  isGearChosen: boolean;
}

export interface EntryState extends KeptEntry {
  part: 'scores' | 'details';
  input: 'keys' | 'target';
  /** A decimal shot's ring, while its tenth is awaited. */
  ringKey: Key | null;
  /** Until then, the method and the warm-up follow the discipline. */
  isHabitChosen: boolean;
  /** The series to scroll to. A tap on a cell does not move the page. */
  followedSeries: number | null;
  /** Errors show once this is above zero, and each attempt scrolls to the first. */
  saveAttempts: number;
  /** Of the last attempt to save, until the next change. */
  firstProblem?: DraftProblem;
  /** The draft came from the device and has not been touched since. */
  isRestored: boolean;
  isKeepingFailed: boolean;
}

/** Entry goes on after the last shot. Only a full sheet leads back to its first gap. */
function resumingCell(scores: DraftScores): Cell | null {
  const series = Math.max(0, countSeriesInUse(scores) - 1);

  return (
    nextEmptyCell(scores.series, { series, shot: 0 }) ??
    nextEmptyCell(scores.series)
  );
}

/** How the user last entered a discipline. */
export type EntryHabit = Pick<DraftScores, 'method' | 'warmupShots'>;

export function freshEntry(draft: SessionDraft, isEdit: boolean): KeptEntry {
  return {
    draft,
    opened: isEdit ? draft : undefined,
    cursor: resumingCell(draft.scores),
    history: [],
    isGearChosen: isEdit
  };
}

/** One store for each open form. Views select narrowly, so a tap draws one series again. */
export function createEntryStore(
  entry: KeptEntry,
  isRestored: boolean,
  part: EntryState['part']
) {
  const store = createStore<EntryState>(() => ({
    ...entry,
    part,
    input: 'keys',
    ringKey: null,
    isHabitChosen: false,
    // The first series is in sight already, under the discipline and the day.
    followedSeries: (isRestored && entry.cursor?.series) || null,
    saveAttempts: 0,
    isRestored,
    isKeepingFailed: false
  }));
  const { getState: get, setState: set } = store;

  function change(fields: Partial<SessionDraft>, state?: Partial<EntryState>) {
    set({
      ...state,
      ringKey: null,
      isRestored: false,
      firstProblem: undefined,
      draft: { ...get().draft, ...fields }
    });
  }

  function changeScores(fields: Partial<DraftScores>) {
    change(
      { scores: { ...get().draft.scores, ...fields } },
      { isHabitChosen: true }
    );
  }

  /** Null erases the shot under the cursor. */
  function put(shot: EnteredShot | null) {
    const { cursor: cell, draft, history } = get();

    if (!cell) {
      return;
    }

    const scores = withShot(draft.scores, cell, shot);
    const cursor = nextEmptyCell(scores.series, cell);
    const before = shotAt(draft.scores.series, cell);

    change(
      { scores },
      {
        cursor,
        followedSeries: (cursor ?? cell).series,
        history: [...history.slice(1 - UNDO_DEPTH), { cell, before }]
      }
    );
  }

  function undo() {
    const { draft, history, ringKey } = get();
    const last = history[history.length - 1];

    if (ringKey) {
      set({ ringKey: null });
    } else if (last) {
      change(
        { scores: withShot(draft.scores, last.cell, last.before) },
        {
          cursor: last.cell,
          followedSeries: last.cell.series,
          history: history.slice(0, -1)
        }
      );
    }
  }

  function layOut(scores: DraftScores) {
    change({ scores }, { cursor: resumingCell(scores), history: [] });
  }

  /** An untouched form also takes the discipline's habit. */
  function setDiscipline(discipline: Discipline, habit: EntryHabit) {
    const { draft, opened, isHabitChosen } = get();
    const isUntouched = !opened && !isHabitChosen && !hasContent(draft);

    layOut({
      ...withEntryDiscipline(draft.scores, discipline),
      ...(isUntouched && habit)
    });
  }

  return {
    store,
    change,
    changeScores,
    put,
    undo,
    setDiscipline,
    setCourse: (course: EntryCourse) =>
      layOut(withCourse(get().draft.scores, course)),
    setTotal: (at: number, typed: Partial<TypedTotal>) =>
      changeScores(withTotal(get().draft.scores, at, typed))
  };
}

export type EntryStore = ReturnType<typeof createEntryStore>;
