import { ellipseOf } from '@shooting/domain/analysis/group';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { TargetSelection } from '@/features/analysis/hooks/use-target-selection';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';

const ROW = 'min-h-12';

/** The figures of the hits that the target shows. */
export function GroupSection({ selection }: { selection: TargetSelection }) {
  const { t } = useTranslation('analysis');
  const names = useDisciplineNames();
  const format = useFormat();
  const { group, extremeSpreadMm, seriesAt, unplacedShots, face } = selection;

  if (!group) {
    return null;
  }

  const { xMm, yMm } = group.centre;
  const ellipse = ellipseOf(group);
  const isPart = seriesAt !== null || selection.faces.length > 1;
  const part =
    seriesAt === null
      ? face && names.face(face)
      : t('target.seriesNumber', { number: seriesAt + 1 });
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
        <ListRow
          className={ROW}
          title={t('figure.centre')}
          value={offsets.join('\n') || t('offset.none')}
        />
        {isPart && (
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
        {isPart && selection.rhythm && (
          <ListRow
            className={ROW}
            title={t('figure.rhythm')}
            value={t('figure.seconds', {
              seconds: format.number(selection.rhythm.meanSec, 1)
            })}
          />
        )}
      </RowGroup>
      {unplacedShots > 0 && (
        <Text variant="small" tone="muted">
          {t('target.unplaced', { count: unplacedShots })}
        </Text>
      )}
    </Section>
  );
}
