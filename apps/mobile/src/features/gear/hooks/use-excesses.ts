import {
  buildGearIndex,
  type GearIndex
} from '@shooting/domain/gear/gear-index';
import type { GearRecords } from '@shooting/domain/gear/gear-records';
import { buildGearUsage } from '@shooting/domain/gear/gear-usage';
import {
  findExcesses,
  type Excess
} from '@shooting/domain/licences/quota-ledger';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnack } from '@/components/ui/snackbar.store';
import { readGearRecords } from '@/features/gear/gear.repository';
import { useGearIndex } from '@/features/gear/hooks/use-gear-index';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useUserStore } from '@/store/use-account';

const excessesByIndex = new WeakMap<GearIndex, Map<string, Excess>>();

function getExcesses(index: GearIndex): ReadonlyMap<string, Excess> {
  const excesses = excessesByIndex.get(index) ?? findExcesses(index);

  excessesByIndex.set(index, excesses);

  return excesses;
}

/** By how many rounds each purchase went past a limit; the others are absent. */
export function useExcesses(): ReadonlyMap<string, Excess> {
  return getExcesses(useGearIndex());
}

/** Quotas do not depend on sessions. */
function excessesIn(records: GearRecords) {
  return findExcesses(buildGearIndex(records, buildGearUsage([])));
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
