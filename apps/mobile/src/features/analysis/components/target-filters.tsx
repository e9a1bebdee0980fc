import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/chip';
import { Segments } from '@/components/ui/segments';
import type { TargetSelection } from '@/features/analysis/hooks/use-target-selection';
import { useDisciplineNames } from '@/lib/discipline-names';

interface Props {
  selection: TargetSelection;
  discipline: Discipline | null;
}

export function TargetFilters({ selection, discipline }: Props) {
  const { t } = useTranslation('analysis');
  const names = useDisciplineNames();
  const { stages, hasOneFace, seriesInStage, seriesNumbers } = selection;
  const all = { value: null, label: t('target.allSeries') };

  return (
    <>
      {stages.length > 1 && (
        <Segments
          label={t('target.stage')}
          options={[
            ...(hasOneFace ? [all] : []),
            ...stages.map(value => ({
              value,
              label: names.stage(discipline?.stages[value])
            }))
          ]}
          value={selection.stage}
          onChange={selection.chooseStage}
        />
      )}
      {seriesInStage.length > 1 && (
        <ChipRow
          label={t('target.series')}
          options={[
            all,
            ...seriesInStage.map(value => ({
              value,
              label: String(seriesNumbers[value])
            }))
          ]}
          value={selection.seriesAt}
          onChange={selection.chooseSeries}
        />
      )}
    </>
  );
}
