import type { DraftProblem } from '@shooting/domain/entry/draft-problems';
import {
  nextEmptyCell,
  shotAt,
  withShot,
  type Cell
} from '@shooting/domain/entry/shot-entry';
import {
  onCourse,
  seriesInUse,
  type Course,
  type DraftScores,
  type EnteredShot,
  type SessionDraft
} from '@shooting/domain/entry/session-draft';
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

/** Entry goes on after the last shot, not in a gap that was left before it. */
function resumingCell({ series }: DraftScores): Cell | null {
  return nextEmptyCell(series, {
    series: Math.max(0, seriesInUse(series) - 1),
    shot: 0
  });
}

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
      isRestored: false,
      firstProblem: undefined,
      draft: { ...get().draft, ...fields }
    });
  }

  function changeScores(fields: Partial<DraftScores>) {
    change({ scores: { ...get().draft.scores, ...fields } });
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
    const { draft, history } = get();
    const last = history[history.length - 1];

    if (last) {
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

  function setCourse(course: Course) {
    const scores = onCourse(get().draft.scores, course);

    change({ scores }, { cursor: resumingCell(scores), history: [] });
  }

  function setTotal(at: number, total: string) {
    changeScores({
      series: get().draft.scores.series.map((each, place) =>
        place === at ? { ...each, total } : each
      )
    });
  }

  return { store, change, changeScores, put, undo, setCourse, setTotal };
}

export type EntryStore = ReturnType<typeof createEntryStore>;
