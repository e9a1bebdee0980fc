import type { Purchase } from '@shooting/domain/gear/gear-records';
import { getStock } from '@shooting/domain/gear/stock';
import { BadgeRow } from '@/components/ui/badge-row';
import { ListRow } from '@/components/ui/list-row';
import { RowFigure } from '@/components/ui/row-figure';
import { useExcesses } from '@/features/gear/hooks/use-excesses';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function PurchaseRow({ purchase }: { purchase: Purchase }) {
  const { t, index, today, format, counted, ammoName, lotName } = useGearText();
  const navigation = useAppNavigation();
  const excess = useExcesses().get(purchase.id);
  const stock = getStock(index, purchase, today);
  const { id, date, quantity, totalPriceCents } = purchase;

  return (
    <ListRow
      title={
        purchase.lotNumber
          ? lotName(purchase)
          : ammoName(purchase.ammoProfileId)
      }
      detail={[
        format.day(date),
        purchase.shop,
        totalPriceCents !== undefined && format.money(totalPriceCents)
      ]}
      trailing={
        <RowFigure
          value={format.number(quantity)}
          caption={
            date > today
              ? t('lot.future')
              : t('lot.left', counted(Math.max(0, stock)))
          }
        />
      }
      onPress={() => navigation.navigate('PurchaseDetail', { id })}
    >
      <BadgeRow
        isArchived={purchase.isArchived}
        badges={[
          excess !== undefined && {
            label: t('purchase.over', counted(excess.rounds)),
            tone: 'danger'
          },
          stock < 0 && {
            label: t('lot.overdrawn', counted(stock)),
            tone: 'warning'
          },
          purchase.isReload && { label: t('reload.one') },
          purchase.isUsedAtRange && { label: t('purchase.atRange') }
        ]}
      />
    </ListRow>
  );
}
