import { fitEllipse } from '@shooting/domain/analysis/group';
import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { TargetSelection } from '@/features/analysis/hooks/use-target-selection';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

const ROW = 'min-h-12';

/** The figures of the hits that the target shows. */
export function GroupSection({
  selection,
  discipline
}: {
  selection: TargetSelection;
  discipline: Discipline | null;
}) {
  const { t } = useTranslation('analysis');
  const names = useDisciplineNames();
  const format = useFormat();
  const { group, extremeSpreadMm, seriesAt, unplacedShots, stage, rhythm } =
    selection;
  const isPart = seriesAt !== null || stage !== null;

  if (!group && !(isPart && rhythm)) {
    return null;
  }

  const { xMm = 0, yMm = 0 } = group?.centre ?? {};
  const ellipse = group && fitEllipse(group);
  const part =
    seriesAt === null
      ? names.stage(discipline?.stages[stage ?? 0])
      : t('target.seriesNumber', { number: selection.seriesNumbers[seriesAt] });
  const offset = (side: 'left' | 'right' | 'up' | 'down', mm: number) => {
    const length = format.length(Math.abs(mm));

    return length === format.length(0) ? [] : [t(`offset.${side}`, { length })];
  };
  const offsets = [
    ...offset(xMm < 0 ? 'left' : 'right', xMm),
    ...offset(yMm < 0 ? 'down' : 'up', yMm)
  ];

  return (
    <Section
      testID="group-figures"
      title={[t('figure.group'), ...(isPart ? [part] : [])].join(' · ')}
    >
      <RowGroup>
        {group && (
          <ListRow
            className={ROW}
            title={t('figure.centre')}
            value={offsets.join('\n') || t('offset.none')}
          />
        )}
        {isPart && group && (
          <ListRow
            className={ROW}
            title={t('figure.meanRadius')}
            value={format.length(group.meanRadiusMm)}
          />
        )}
        {extremeSpreadMm !== null && (
          <ListRow
            className={ROW}
            title={t('figure.extremeSpread')}
            value={format.length(extremeSpreadMm)}
          />
        )}
        {ellipse && (
          <ListRow
            className={ROW}
            title={t('figure.ellipse')}
            value={`${format.length(2 * ellipse.semiMajorMm)} × ${format.length(2 * ellipse.semiMinorMm)}`}
          />
        )}
        {isPart && rhythm && (
          <ListRow
            className={ROW}
            title={t('figure.rhythm')}
            value={t('figure.seconds', {
              seconds: format.number(rhythm.meanSec, 1)
            })}
          />
        )}
      </RowGroup>
      {group && unplacedShots > 0 && (
        <Text variant="small" tone="muted">
          {t('target.unplaced', { count: unplacedShots })}
        </Text>
      )}
    </Section>
  );
}
