import type { Ammo } from '@shooting/domain/gear/gear-records';
import { countRoundsHeld } from '@shooting/domain/gear/stock';
import { BadgeRow } from '@/components/ui/badge-row';
import { ListRow } from '@/components/ui/list-row';
import { RowFigure } from '@/components/ui/row-figure';
import { VelocityBadge } from '@/features/gear/components/velocity-badge';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function AmmoRow({ ammo }: { ammo: Ammo }) {
  const { t, index, today, format, perRound } = useGearText();
  const navigation = useAppNavigation();
  const lots = index.purchasesByAmmo.get(ammo.id);

  return (
    <ListRow
      title={ammo.name}
      detail={[
        ammo.calibre,
        ammo.velocityMs !== undefined && format.speed(ammo.velocityMs),
        perRound(ammo.pricePerRound)
      ]}
      trailing={
        lots && (
          <RowFigure
            value={format.number(countRoundsHeld(index, lots, today))}
            caption={t('lot.stockCaption')}
          />
        )
      }
      onPress={() => navigation.navigate('AmmoDetail', { id: ammo.id })}
    >
      <VelocityBadge velocityMs={ammo.velocityMs} />
      <BadgeRow isArchived={ammo.isArchived} />
    </ListRow>
  );
}
