import { countUnscored } from '@shooting/domain/entry/draft-rounds';
import { TextField } from '@/components/ui/text-field';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/entry/hooks/use-entry';

interface Props {
  name:
    | 'warmupShots'
    | 'roundsFired'
    | 'unscoredRounds'
    | 'dryFireMin'
    | 'innerTens';
  hint?: string;
  label: string;
  className?: string;
}

export function EntryCountField({ name, ...field }: Props) {
  const { changeScores } = useEntryActions();
  const value = useEntry(({ draft: { scores } }) =>
    name === 'unscoredRounds' && scores.roundsFired
      ? String(countUnscored(scores) || '')
      : (scores[name] ?? '')
  );
  const problem = useFieldProblem(({ field }) => field === name);

  return (
    <TextField
      {...field}
      {...problem}
      value={value}
      inputMode="numeric"
      placeholder="0"
      onChange={text =>
        changeScores({
          ...(name === 'unscoredRounds' && { roundsFired: '' }),
          [name]: text
        })
      }
    />
  );
}
