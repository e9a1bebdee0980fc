import { listSaveQuestions } from '@shooting/domain/entry/save-questions';
import { askToConfirm } from '@/components/ui/confirm.store';
import { wordQuestion } from '@/features/entry/entry-words.utils';
import type { EntryStore } from '@/features/entry/session-entry.store';

/** Asks about what a save would drop or leave empty. A gap that is refused gets the cursor. */
export async function confirmSave({ store }: EntryStore): Promise<boolean> {
  const { draft, opened } = store.getState();

  for (const question of listSaveQuestions(draft.scores, opened?.scores)) {
    if (await askToConfirm(wordQuestion(question, draft.scores))) {
      continue;
    }

    if (question.code === 'gap') {
      store.setState({
        part: 'scores',
        cursor: question.cell,
        followedSeries: question.cell.series
      });
    }

    return false;
  }

  return true;
}
