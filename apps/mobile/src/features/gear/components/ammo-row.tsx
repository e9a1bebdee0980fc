import type { Ammo } from '@shooting/domain/gear/gear-book';
import { roundsHeld } from '@shooting/domain/gear/lots';
import { ListRow } from '@/components/ui/list-row';
import { BadgeRow } from '@/features/gear/components/badge-row';
import { RowFigure } from '@/features/gear/components/row-figure';
import { VelocityBadge } from '@/features/gear/components/velocity-badge';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function AmmoRow({ ammo }: { ammo: Ammo }) {
  const { t, book, format, perRound } = useGearText();
  const navigation = useAppNavigation();
  const lots = book.purchasesByAmmo.get(ammo.id);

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
            value={format.number(roundsHeld(book, lots))}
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
