import { listAmmoUses } from '@shooting/domain/gear/gear-usage';
import { getDrawPrice, listDraws } from '@shooting/domain/gear/lots';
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

  if (!found || found.cost.rounds === 0) {
    return null;
  }

  const { session } = found;
  const { index, format } = gear;
  const { firearmId, ammoLotId, ammoProfileId } = session;
  const { rounds, ammoCents, upkeepCents } = found.cost;
  const uses = listAmmoUses(session);
  const totalCents = (ammoCents ?? 0) + upkeepCents;
  const isPriced = ammoCents !== null;
  const unpricedTotal =
    upkeepCents > 0
      ? t('atLeast', { amount: format.money(upkeepCents) })
      : t('word.unknown');
  const chooseGear = () =>
    navigation.navigate('SessionEdit', { id: sessionId, part: 'details' });

  if (!isPriced && !firearmId && !ammoLotId && !ammoProfileId) {
    // Someone who keeps no gear is not asked for it.
    return index.firearms.size + index.ammo.size === 0 ? null : (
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
        {listDraws(index, session).map((draw, at) => {
          const named = uses[draw.use] ?? session;
          const price = getDrawPrice(session, draw);

          return (
            <ListRow
              key={at}
              title={t('ammo')}
              detail={[
                draw.lot
                  ? gear.lotName(draw.lot)
                  : named.ammoProfileId && gear.ammoName(named.ammoProfileId),
                draw.rounds < rounds &&
                  gear.t('rounds', gear.counted(draw.rounds)),
                gear.perRound(price) ?? t('noPrice')
              ]}
              value={
                price === undefined
                  ? t('word.unknown')
                  : format.money(price * draw.rounds * 100)
              }
              onPress={price === undefined ? chooseGear : undefined}
            >
              {draw.lot &&
                named.ammoLotId &&
                named.ammoLotId !== draw.lot.id && (
                  <Text variant="small" tone="info">
                    {t('drawn', { lot: gear.choiceName(named) })}
                  </Text>
                )}
            </ListRow>
          );
        })}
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
