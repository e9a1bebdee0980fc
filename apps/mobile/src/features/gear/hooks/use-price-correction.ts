import type { Ammo } from '@shooting/domain/gear/gear-records';
import {
  correctPrice,
  listSessionsAtPrice
} from '@shooting/domain/gear/price-correction';
import { askToConfirm } from '@/components/ui/confirm.store';
import { changeSessions } from '@/features/gear/gear.repository';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { offerUndo } from '@/lib/actions';
import { useUserStore } from '@/store/use-account';

/** Asks whether a profile's new price corrects the sessions that kept its old one. */
export function usePriceCorrection() {
  const { t, index, counted, price } = useGearText();
  const store = useUserStore();

  return async (before: Ammo, newPrice: number | undefined) => {
    const oldPrice = before.pricePerRound;

    if (newPrice === undefined || newPrice === oldPrice) {
      return;
    }

    const ids = listSessionsAtPrice(index, before);
    const words = {
      ...counted(ids.length),
      old: price(oldPrice ?? 0),
      price: price(newPrice)
    };

    if (
      ids.length > 0 &&
      (await askToConfirm({
        title: t('price.title', words),
        message: t(
          oldPrice === undefined ? 'price.wasUnknown' : 'price.was',
          words
        ),
        confirmLabel: t('price.correct'),
        cancelLabel: t('price.keep')
      }))
    ) {
      offerUndo(
        t('price.done', words),
        await changeSessions(store, ids, session =>
          correctPrice(index, session, before, newPrice)
        )
      );
    }
  };
}
