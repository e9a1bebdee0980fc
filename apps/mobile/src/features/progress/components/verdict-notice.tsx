import type { Pair, Verdict } from '@shooting/domain/progress/comparisons';
import { Notice } from '@/components/ui/notice';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';

export function VerdictNotice({
  verdict,
  names
}: {
  verdict: Verdict;
  names: Pair<string>;
}) {
  const { t, format, words } = useProgressWords();

  if (!('metric' in verdict)) {
    return (
      <Notice
        testID="verdict"
        tone="neutral"
        title={t('verdict.none')}
        message={t(`verdict.${verdict.outcome}`)}
      />
    );
  }

  const { outcome, metric, difference, isBeyondTrend } = verdict;
  const isRadius = metric === 'meanRadius';
  const size = Math.abs(difference);

  return (
    <Notice
      testID="verdict"
      tone={outcome === 'clear' ? 'accent' : 'neutral'}
      title={t(`verdict.${outcome}`)}
      message={t(isBeyondTrend ? 'verdict.leadBeyondTrend' : 'verdict.lead', {
        name: names[difference > 0 === isRadius ? 0 : 1],
        amount: t(`verdict.amount.${metric}`, {
          size: isRadius ? words.radius(size) : format.number(size, 1)
        })
      })}
    />
  );
}
