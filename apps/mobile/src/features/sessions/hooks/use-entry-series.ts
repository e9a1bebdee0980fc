import { DISCIPLINES } from '@shooting/domain/disciplines/disciplines';
import { useTranslation } from 'react-i18next';
import { useEntry } from '@/features/sessions/hooks/use-entry';

/** One series and its rules. A change to another series leaves the caller alone. */
export function useEntrySeries(at: number) {
  const { t } = useTranslation('sessions');
  const series = useEntry(state => state.draft.scores.series[at]);
  const scoring = useEntry(state => state.draft.scores.scoring);
  const disciplineCode = useEntry(state => state.draft.scores.disciplineCode);
  const { stages } = DISCIPLINES[disciplineCode];
  const stage = stages.length > 1 ? stages[series?.stage ?? 0] : undefined;
  const number = t('form.series', { number: at + 1 });
  const title = stage ? `${number} · ${t(`stage.${stage.code}`)}` : number;

  return { series, scoring, disciplineCode, title };
}
