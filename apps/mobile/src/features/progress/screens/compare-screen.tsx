import { useState } from 'react';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import {
  ChangeComparison,
  FirearmsComparison,
  LotsComparison
} from '@/features/progress/components/gear-comparisons';
import {
  PeriodsComparison,
  SessionsComparison
} from '@/features/progress/components/time-comparisons';
import { useChangeDiscipline } from '@/features/progress/hooks/use-change-discipline';
import { useProgressView } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';

const COMPARISONS = {
  sessions: SessionsComparison,
  periods: PeriodsComparison,
  change: ChangeComparison,
  firearms: FirearmsComparison,
  lots: LotsComparison
};

const SUBJECTS = Object.keys(COMPARISONS) as (keyof typeof COMPARISONS)[];

/** These come from an address, so they may be anything. */
export interface CompareProps {
  discipline?: string;
  by?: string;
  /** A session, a service or a sight change. */
  id?: string;
}

export function CompareScreen({ discipline, by, id }: CompareProps) {
  const { t, words } = useProgressWords();
  const changeDiscipline = useChangeDiscipline(id);
  const view = useProgressView(discipline ?? changeDiscipline);
  const [chosen, setChosen] = useState<string>();
  const subject = SUBJECTS.find(each => each === (chosen ?? by)) ?? 'sessions';
  const Comparison = COMPARISONS[subject];

  return (
    <Screen className="gap-4">
      <Section title={words.discipline(view.course)}>
        <Segments
          label={t('compare.title')}
          value={subject}
          onChange={setChosen}
          options={SUBJECTS.map(value => ({
            value,
            label: t(`compare.by.${value}`)
          }))}
        />
      </Section>
      <Comparison key={id} view={view} id={id} />
    </Screen>
  );
}
