import type { DraftProblem } from '@shooting/domain/entry/draft-problems';
import { currentFormat } from '@/lib/format/use-format';
import { i18n } from '@/locales/i18n';

export function problemText(problem: DraftProblem): string {
  const cell = 'cell' in problem ? problem.cell : { series: 0, shot: 0 };

  return i18n.t(`problem.${problem.code}`, {
    ns: 'sessions',
    series: cell.series + 1,
    shot: cell.shot + 1,
    best: 'best' in problem ? currentFormat().editable(problem.best) : ''
  });
}
