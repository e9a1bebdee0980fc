import {
  lastUsedGear,
  type GearUse
} from '@shooting/domain/gear/last-used-gear';
import { currentGear, withStockedLot } from '@shooting/domain/gear/lots';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { readGearIndex } from '@/features/gear/gear.repository';
import { useUserStore } from '@/store/use-account';

/** Gives a new session's gear: what was last used, less anything archived or spent, at today's price. */
export function useSuggestedGear() {
  const store = useUserStore();

  return (session: Pick<GearUse, 'disciplineCode' | 'day'>): SessionGear => {
    const index = readGearIndex(store);
    const last = lastUsedGear(store.summaries.all(), session);

    return withStockedLot(index, currentGear(index, last), session.day);
  };
}
