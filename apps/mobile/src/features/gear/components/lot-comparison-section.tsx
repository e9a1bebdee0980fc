import type { Purchase } from '@shooting/domain/gear/gear-records';
import type { LotComparison } from '@shooting/domain/gear/lot-comparison';
import { getLotPrice } from '@shooting/domain/gear/lots';
import { View } from 'react-native';
import { BadgeRow } from '@/components/ui/badge-row';
import { EmptyHint } from '@/components/ui/empty-hint';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { RowFigure } from '@/components/ui/row-figure';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useLotComparisons } from '@/features/gear/hooks/use-lot-comparisons';
import { useDisciplineNames } from '@/lib/discipline-names';
import { joinFacts } from '@/lib/format/join-facts';

interface Props {
  firearmId?: string;
  /** Keeps the comparisons that one of these lots is part of. */
  includesLot?: (lot: Purchase) => boolean;
  /** Leaves their rivals out. */
  isAlone?: boolean;
}

function Comparison({
  comparison,
  namesFirearm,
  shows
}: {
  comparison: LotComparison;
  namesFirearm: boolean;
  shows: (lotId: string) => boolean;
}) {
  const {
    t,
    index,
    format,
    counted,
    firearmName,
    lotName,
    choiceName,
    perRound
  } = useGearText();
  const names = useDisciplineNames();
  const { firearmId, disciplineCode, bestLotId, rivalIds } = comparison;
  const lots = comparison.lots.filter(({ lotId }) => shows(lotId));
  const verdict = bestLotId
    ? 'leader'
    : rivalIds.length > 0
      ? 'noLeader'
      : 'noRivals';

  return (
    <View className="gap-2">
      <Text variant="small" weight="medium" tone="soft">
        {joinFacts(
          names.discipline(disciplineCode),
          namesFirearm && firearmId && firearmName(firearmId)
        )}
      </Text>
      <FoldedRows items={lots}>
        {({ lotId, shots, meanRadiusMm, hasEnoughShots }) => {
          const lot = index.purchases.get(lotId);

          return (
            <ListRow
              key={lotId}
              title={lot ? lotName(lot) : t('ammo.unknown')}
              detail={[
                t('shots', counted(shots)),
                lot && perRound(getLotPrice(lot))
              ]}
              trailing={
                <RowFigure
                  value={format.length(meanRadiusMm)}
                  caption={t('compare.meanRadius')}
                />
              }
            >
              <BadgeRow
                badges={[
                  lotId === bestLotId && {
                    label: t('compare.best'),
                    tone: 'success'
                  },
                  !hasEnoughShots && { label: t('compare.tooFew') }
                ]}
              />
            </ListRow>
          );
        }}
      </FoldedRows>
      {lots.length > 1 && (
        <Text variant="small" tone="muted">
          {t(`compare.${verdict}`, {
            lots: rivalIds
              .filter(id => id !== bestLotId)
              .map(ammoLotId => choiceName({ ammoLotId }))
              .join('; ')
          })}
        </Text>
      )}
    </View>
  );
}

export function LotComparisonSection({
  firearmId,
  includesLot,
  isAlone = false
}: Props) {
  const { t, index } = useGearText();

  function isOwn(lotId: string) {
    const lot = index.purchases.get(lotId);

    return !includesLot || (lot !== undefined && includesLot(lot));
  }

  const comparisons = useLotComparisons().filter(
    each =>
      (!firearmId || each.firearmId === firearmId) &&
      each.lots.some(({ lotId }) => isOwn(lotId))
  );

  return (
    <Section title={t('compare.title')}>
      {comparisons.length === 0 && <EmptyHint message={t('compare.empty')} />}
      {comparisons.map(each => (
        <Comparison
          key={`${each.firearmId} ${each.disciplineCode}`}
          comparison={each}
          namesFirearm={!firearmId}
          shows={lotId => !isAlone || isOwn(lotId)}
        />
      ))}
    </Section>
  );
}
