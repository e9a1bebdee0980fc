import {
  gearBookOf,
  type GearBook,
  type GearRecords
} from '@shooting/domain/gear/gear-book';
import { gearUsageOf } from '@shooting/domain/gear/gear-usage';
import {
  excessByPurchase,
  type Excess
} from '@shooting/domain/licences/excess';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import { readGearRecords } from '@/features/gear/gear.repository';
import { useGearBook } from '@/features/gear/hooks/use-gear-book';
import { useIsDownloading } from '@/features/gear/hooks/use-gear-record';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useUserStore } from '@/store/use-account';

const excessesOfBooks = new WeakMap<GearBook, Map<string, Excess>>();

function excessesOf(book: GearBook): ReadonlyMap<string, Excess> {
  const excesses = excessesOfBooks.get(book) ?? excessByPurchase(book);

  excessesOfBooks.set(book, excesses);

  return excesses;
}

/** By how many rounds each purchase went past a limit; the others are absent. */
export function useExcesses(): ReadonlyMap<string, Excess> {
  return excessesOf(useGearBook());
}

/** Quotas do not depend on sessions. */
function excessesIn(records: GearRecords) {
  return excessByPurchase(gearBookOf(records, gearUsageOf([])));
}

/** Says so when a sync puts a purchase over a limit. A new device's first download is history, and stays quiet. */
export function useExcessAlert(): void {
  const { t } = useTranslation('licences');
  const store = useUserStore();
  const navigation = useAppNavigation();
  const isDownloading = useIsDownloading();

  const announce = useEffectEvent((id: string) =>
    showSnack({
      tone: 'warning',
      message: t('allowance.afterSync'),
      action: {
        label: t('allowance.view'),
        onPress: () => navigation.navigate('PurchaseDetail', { id })
      }
    })
  );

  useEffect(() => {
    if (isDownloading) {
      return;
    }

    let known = readGearRecords(store);

    return store.subscribe(({ cause }) => {
      const before = known;

      known = readGearRecords(store);

      if (
        cause === 'pull' &&
        (known.purchases !== before.purchases ||
          known.licences !== before.licences)
      ) {
        const earlier = excessesIn(before);
        const grown = [...excessesIn(known)].find(
          ([id, { rounds }]) => rounds > (earlier.get(id)?.rounds ?? 0)
        );

        if (grown) {
          announce(grown[0]);
        }
      }
    });
  }, [store, isDownloading]);
}
