import type { DraftProblem } from '@shooting/domain/entry/draft-problems';
import type { SaveQuestion } from '@shooting/domain/entry/save-questions';
import type { DraftScores } from '@shooting/domain/entry/session-draft';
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

export function wordQuestion(question: SaveQuestion, { method }: DraftScores) {
  const t = i18n.getFixedT(null, 'sessions');
  const { code } = question;
  const { series = 0, shot = 0 } = 'cell' in question ? question.cell : {};

  return {
    title: t(`question.${code}.title`),
    message: t(`question.${code}.message`, {
      count: 'count' in question ? question.count : 1,
      series: series + 1,
      shot: shot + 1,
      method: t(`form.methods.${method}`)
    }),
    confirmLabel: t('action.save'),
    cancelLabel: t('discard.cancel')
  };
}
