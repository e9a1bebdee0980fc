import { Notice } from '@/components/ui/notice';
import { problemText } from '@/features/entry/entry-words.utils';
import { useEntry } from '@/features/entry/hooks/use-entry';

/** Why Save refused, when no field can say it. It stays clear of the keys that mend it. */
export function EntryProblemNotice() {
  const problem = useEntry(state => state.firstProblem);

  return (
    (problem?.field === 'shot' || problem?.field === 'session') && (
      <Notice tone="danger" message={problemText(problem)} />
    )
  );
}
