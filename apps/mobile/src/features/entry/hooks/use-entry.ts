import type { DraftProblem } from '@shooting/domain/entry/draft-problems';
import { listDraftProblems } from '@shooting/domain/entry/draft-problems';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { problemText } from '@/features/entry/entry-words.utils';
import type {
  EntryState,
  EntryStore
} from '@/features/entry/session-entry.store';

export const EntryContext = createContext<EntryStore | undefined>(undefined);

export function useEntryActions(): EntryStore {
  const entry = use(EntryContext);

  if (!entry) {
    throw new Error('This view belongs inside the session form.');
  }

  return entry;
}

export function useEntry<T>(select: (state: EntryState) => T): T {
  return useStore(useEntryActions().store, select);
}

/** A field's `error` and `attention`, once saving was tried. */
export function useFieldProblem(isOwn: (problem: DraftProblem) => boolean) {
  const problemsIn = ({ saveAttempts, draft, opened }: EntryState) =>
    saveAttempts > 0 ? listDraftProblems(draft, opened) : [];
  const attempts = useEntry(state => state.saveAttempts);
  const error = useEntry(state => {
    const problem = problemsIn(state).find(isOwn);

    return problem && problemText(problem);
  });
  // Judged at the attempt, so that mending one field does not scroll to the next.
  const isFirst = useEntry(({ firstProblem }) =>
    Boolean(firstProblem && isOwn(firstProblem))
  );

  return { error, attention: isFirst ? attempts : undefined };
}
