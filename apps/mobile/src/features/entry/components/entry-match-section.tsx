import { openMatch, type MatchDraft } from '@shooting/domain/entry/match-draft';
import { MATCH_LEVELS } from '@shooting/domain/schemas/session.schema';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { SuggestField } from '@/components/ui/suggest-field';
import { TextField } from '@/components/ui/text-field';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/entry/hooks/use-entry';
import { useMatchSuggestions } from '@/features/entry/hooks/use-match-suggestions';

function useMatchField<Name extends keyof MatchDraft>(name: Name) {
  const { t } = useTranslation('sessions');
  const { change } = useEntryActions();
  const match = useEntry(state => state.draft.match) ?? openMatch();
  const problem = useFieldProblem(
    each => each.field === 'match' && each.name === name
  );

  return {
    ...problem,
    optional: true,
    label: t(`match.${name as keyof MatchDraft}`),
    value: match[name],
    onChange: (value: MatchDraft[Name]) =>
      change({ match: { ...match, [name]: value } })
  };
}

function SuggestedMatchField({ name }: { name: 'matchName' | 'venue' }) {
  const field = useMatchField(name);
  const suggestions = useMatchSuggestions(name, field.value);

  return <SuggestField {...field} suggestions={suggestions} />;
}

export function EntryMatchSection() {
  const { t } = useTranslation('sessions');
  const level = useMatchField('matchLevel');
  const rank = useMatchField('rank');
  const fieldSize = useMatchField('fieldSize');

  return (
    <>
      <SuggestedMatchField name="matchName" />
      <SuggestedMatchField name="venue" />
      <SelectField
        {...level}
        options={[
          { value: undefined, label: t('word.none') },
          ...MATCH_LEVELS.map(value => ({
            value,
            label: t(`match.levels.${value}`)
          }))
        ]}
      />
      <SideBySide stacks>
        <TextField {...rank} inputMode="numeric" />
        <TextField {...fieldSize} inputMode="numeric" />
      </SideBySide>
    </>
  );
}
