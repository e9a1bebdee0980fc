import { getNextEntryTime } from '@shooting/domain/gear/gear-records';
import type { Position } from '@shooting/domain/scoring/score-position';
import { findSightCorrection } from '@shooting/domain/sights/correction';
import { useAttempt } from '@/lib/actions';
import { useToday } from '@/lib/use-today';
import { newId } from '@/store/new-id';
import { useUserStore } from '@/store/use-account';
import { useRecord, useRecords } from '@/store/use-records';

export function useSightEntries(firearmId: string | undefined) {
  return useRecords('sights').filter(entry => entry.firearmId === firearmId);
}

export function useSightCorrection(
  centre: Position,
  distanceM: number,
  firearmId: string | undefined
) {
  const store = useUserStore();
  const today = useToday();
  const { run, busy } = useAttempt();
  const firearm = useRecord('firearms', firearmId);
  const clicks =
    firearm?.clickValue &&
    findSightCorrection(centre, firearm.clickValue, distanceM);

  return {
    firearm,
    clicks,
    busy,
    log: (entryId = newId(), onLogged?: () => void) =>
      run(async () => {
        if (clicks) {
          await store.save('sights', entryId, {
            ...clicks,
            firearmId: firearm.id,
            date: today,
            enteredAt: getNextEntryTime(store.list('sights'), Date.now())
          });
          onLogged?.();
        }
      })
  };
}
