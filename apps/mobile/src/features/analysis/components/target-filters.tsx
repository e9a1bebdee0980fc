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
  const { faces, seriesOnFace } = selection;

  return (
    <>
      {faces.length > 1 && (
        <Segments
          label={t('target.faces')}
          options={faces.map((face, value) => ({
            value,
            label: names.stage(
              discipline?.stages.find(stage => stage.face === face)
            )
          }))}
          value={selection.faceAt}
          onChange={selection.chooseFace}
        />
      )}
      {seriesOnFace.length > 1 && (
        <ChipRow
          label={t('target.series')}
          options={[
            { value: null, label: t('target.allSeries') },
            ...seriesOnFace.map(value => ({ value, label: String(value + 1) }))
          ]}
          value={selection.seriesAt}
          onChange={selection.chooseSeries}
        />
      )}
    </>
  );
}
