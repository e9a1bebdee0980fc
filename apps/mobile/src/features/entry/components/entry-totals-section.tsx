import {
  isTotalComplete,
  listTotalRows,
  readTotal
} from '@shooting/domain/entry/typed-totals';
import type { TypedTotal } from '@shooting/domain/entry/session-draft';
import { sumOfTotals } from '@shooting/domain/scoring/totals';
import { useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getInnerTenSign, formatTotal } from '@/features/analysis';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/entry/hooks/use-entry';
import { useEntrySeries } from '@/features/entry/hooks/use-entry-series';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';
import { useCrowded } from '@/theme/use-crowded';

interface RowProps {
  row: TypedTotal;
  at: number;
  inputRef: Ref<TextInput>;
  onComplete: () => void;
}

function TotalRow({ row, at, inputRef, onComplete }: RowProps) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const names = useDisciplineNames();
  const isCrowded = useCrowded();
  const { setTotal } = useEntryActions();
  const method = useEntry(state => state.draft.scores.method);
  const { title, ...rules } = useEntrySeries(at);
  const { error, attention } = useFieldProblem(
    found => found.field === 'total' && found.row === at
  );
  const { fault } = readTotal(row, rules);
  const label =
    {
      stage: names.stage(rules.discipline.stages[at]),
      session: t('form.total')
    }[method as string] ?? title;
  const faulty =
    fault === 'bad-shots'
      ? 'shots'
      : fault === 'bad-inner-tens'
        ? 'innerTens'
        : 'total';

  function changeTotal(total: string) {
    setTotal(at, { total });

    if (
      total.length > row.total.length &&
      isTotalComplete({ ...row, total }, rules)
    ) {
      onComplete();
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <TextField
        {...{ label, ...(faulty === 'total' && { error, attention }) }}
        ref={inputRef}
        unit={`/ ${format.editable(readTotal({ ...row, innerTens: '' }, rules).best)}`}
        inputMode={rules.scoring === 'decimal' ? 'decimal' : 'numeric'}
        className={isCrowded ? 'w-full' : 'flex-[5]'}
        value={row.total}
        onChange={changeTotal}
        onSubmitEditing={onComplete}
      />
      {(['innerTens', 'shots'] as const).map(name => (
        <TextField
          key={name}
          {...(faulty === name && { error, attention })}
          label={
            name === 'shots'
              ? t('form.shots')
              : getInnerTenSign(rules.discipline.maxRing)
          }
          aria-label={t(`form.${name}Of`, { number: at + 1 })}
          inputMode="numeric"
          selectTextOnFocus
          className="flex-[2]"
          value={row[name]}
          onChange={text => setTotal(at, { [name]: text })}
        />
      ))}
    </View>
  );
}

/** The totals of the series, the stages or the whole session. A finished one moves on to the next. */
export function EntryTotalsSection() {
  const inputs = useRef<(TextInput | null)[]>([]);
  const rows = listTotalRows(useEntry(state => state.draft.scores));

  return rows.map((row, at) => (
    <TotalRow
      key={at}
      {...{ row, at }}
      inputRef={input => {
        inputs.current[at] = input;
      }}
      onComplete={() =>
        rows[at + 1]?.total === '' && inputs.current[at + 1]?.focus()
      }
    />
  ));
}

export function SumOfTotals() {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const scores = useEntry(state => state.draft.scores);
  const total = sumOfTotals(
    listTotalRows(scores).map(row => ({
      total: readTotal(row, scores).total ?? 0
    }))
  );

  return (
    <View accessible className="flex-row items-baseline justify-between">
      <Text tone="muted">{t('series.total')}</Text>
      <Text variant="heading" numeric testID="running-total">
        {formatTotal(format, total, scores.scoring)}
      </Text>
    </View>
  );
}
