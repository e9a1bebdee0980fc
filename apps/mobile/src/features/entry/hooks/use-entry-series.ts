import { useTranslation } from 'react-i18next';
import { useEntry } from '@/features/entry/hooks/use-entry';
import { useDisciplineNames } from '@/lib/discipline-names';

/** One series and its rules. A change to another series leaves the caller alone. */
export function useEntrySeries(at: number) {
  const { t } = useTranslation('sessions');
  const names = useDisciplineNames();
  const series = useEntry(state => state.draft.scores.series[at]);
  const scoring = useEntry(state => state.draft.scores.scoring);
  const discipline = useEntry(state => state.draft.scores.discipline);
  const { stages } = discipline;
  const stage = stages.length > 1 ? stages[series?.stage ?? 0] : undefined;
  const number = t(discipline.isByCard ? 'form.card' : 'form.series', {
    number: at + 1
  });
  const title = stage ? `${number} · ${names.stage(stage)}` : number;

  return { series, scoring, discipline, title };
}
