import { getPricePerRound } from '@shooting/domain/gear/lots';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSessionCost } from '@/features/costs/hooks/use-session-cost';
import { useGearText } from '@/features/gear';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function SessionCostSection({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('costs');
  const gear = useGearText();
  const navigation = useAppNavigation();
  const found = useSessionCost(sessionId);

  if (!found) {
    return null;
  }

  const { index, format } = gear;
  const { firearmId, ammoLotId, ammoProfileId } = found.session;
  const { rounds, ammoCents, upkeepCents } = found.cost;
  const lot = index.purchases.get(ammoLotId ?? '');
  const totalCents = (ammoCents ?? 0) + upkeepCents;
  const isPriced = ammoCents !== null;
  const unpricedTotal =
    upkeepCents > 0
      ? t('atLeast', { amount: format.money(upkeepCents) })
      : t('word.unknown');
  const chooseGear = () =>
    navigation.navigate('SessionEdit', { id: sessionId, part: 'details' });

  if (!isPriced && !firearmId && !ammoLotId && !ammoProfileId) {
    return (
      <Section title={t('session')} testID="session-cost">
        <RowGroup>
          <ListRow
            title={gear.t('assign.needsGear')}
            detail={t('noPrice')}
            onPress={chooseGear}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section title={t('session')} testID="session-cost">
      <RowGroup>
        <ListRow
          title={t('ammo')}
          detail={[
            lot
              ? gear.lotName(lot)
              : ammoProfileId && gear.ammoName(ammoProfileId),
            gear.perRound(getPricePerRound(index, found.session)) ??
              t('noPrice')
          ]}
          value={isPriced ? format.money(ammoCents) : t('word.unknown')}
          onPress={isPriced ? undefined : chooseGear}
        >
          {index.drawsBySession.get(sessionId)?.map((draw, at) => (
            <Text key={at} variant="small" tone="info">
              {t('drawn', {
                ...gear.counted(draw.rounds),
                lot: gear.lotName(draw.lot)
              })}
            </Text>
          ))}
        </ListRow>
        <ListRow
          title={t('upkeep')}
          detail={
            firearmId ? gear.firearmName(firearmId) : gear.t('assign.needsGear')
          }
          value={firearmId ? format.money(upkeepCents) : t('word.unknown')}
          onPress={firearmId ? undefined : chooseGear}
        />
        <ListRow
          title={t('total')}
          detail={[
            t('rounds', { rounds: gear.t('shots', gear.counted(rounds)) }),
            isPriced &&
              rounds > 0 &&
              t('perShotNote', {
                amount: gear.price(totalCents / rounds / 100)
              })
          ]}
          value={isPriced ? format.money(totalCents) : unpricedTotal}
        />
      </RowGroup>
    </Section>
  );
}
