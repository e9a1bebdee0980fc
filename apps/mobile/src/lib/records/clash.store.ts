import type { Side } from '@shooting/domain/changes/merger';
import { ClashError, type Clash } from '@shooting/sync/store/record-editor';
import { create } from 'zustand';

interface ClashQuestion {
  clashes: readonly Clash[];
  answer: (winner?: Side) => void;
}

/** The user closed a question, so the work stops and nothing needs saying. */
export class UnansweredError extends Error {}

export const useClashQuestion = create<ClashQuestion | null>(() => null);

export function withdrawClashQuestion(): void {
  useClashQuestion.getState()?.answer();
}

function ask(clashes: readonly Clash[]): Promise<Side | undefined> {
  withdrawClashQuestion();

  return new Promise(resolve => {
    const question: ClashQuestion = {
      clashes,
      answer(winner) {
        useClashQuestion.setState(
          open => (open === question ? null : open),
          true
        );
        resolve(winner);
      }
    };

    useClashQuestion.setState(question, true);
  });
}

/** Finishes a write of the store's, asking the user about what was changed elsewhere meanwhile. */
export async function askOnClash<T>(write: T | Promise<T>): Promise<T> {
  try {
    return await write;
  } catch (error) {
    if (!(error instanceof ClashError)) {
      throw error;
    }

    const winner = await ask(error.clashes);

    if (!winner) {
      throw new UnansweredError();
    }

    return askOnClash(error.settle(winner) as Promise<T>);
  }
}
