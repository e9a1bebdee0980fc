import type { SessionGear } from '../schemas/session.schema';
import type { SessionSummary } from '../sessions/session-summary';

export type GearUse = SessionGear &
  Pick<SessionSummary, 'disciplineCode' | 'day' | 'shotAt'>;

function latest(uses: readonly GearUse[]): GearUse | undefined {
  return uses.reduce<GearUse | undefined>(
    (best, use) => (best && best.shotAt >= use.shotAt ? best : use),
    undefined
  );
}

/**
 * The firearm and ammunition last used for a discipline on or before a day, so
 * that old history is never charged to today's lot. The sessions may come in
 * any order. Ammunition that was fired from another firearm is not carried over.
 */
export function lastUsedGear(
  sessions: readonly GearUse[],
  { disciplineCode, day }: Pick<GearUse, 'disciplineCode' | 'day'>
): SessionGear {
  const earlier = sessions.filter(
    use =>
      disciplineCode !== null &&
      use.disciplineCode === disciplineCode &&
      use.day <= day
  );
  const firearmId = latest(earlier.filter(use => use.firearmId))?.firearmId;
  const { ammoLotId, ammoProfileId, pricePerRound } =
    latest(
      earlier.filter(
        use =>
          (use.ammoLotId ?? use.ammoProfileId) &&
          (use.firearmId ?? firearmId) === firearmId
      )
    ) ?? {};

  return {
    ...(firearmId && { firearmId }),
    ...(ammoLotId && { ammoLotId }),
    ...(ammoProfileId && { ammoProfileId }),
    ...(pricePerRound !== undefined && { pricePerRound })
  };
}
