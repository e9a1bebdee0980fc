import { TextField } from '@/components/ui/text-field';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/sessions/hooks/use-entry';

interface Props {
  name: 'warmupShots' | 'unscoredRounds';
  label: string;
}

export function EntryCountField({ name, label }: Props) {
  const { changeScores } = useEntryActions();
  const value = useEntry(state => state.draft.scores[name]);
  const problem = useFieldProblem(({ field }) => field === name);

  return (
    <TextField
      {...{ label, value, ...problem }}
      inputMode="numeric"
      placeholder="0"
      className="flex-1"
      onChange={text => changeScores({ [name]: text })}
    />
  );
}
