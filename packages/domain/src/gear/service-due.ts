import { addDays, daysBetween } from '../dates/calendar';
import type { PlainDate } from '../dates/plain-date';
import type { ServiceInterval } from '../schemas/firearm.schema';
import type { GearIndex } from './gear-index';
import type { Firearm, Maintenance } from './gear-records';
import { getFiringHistory } from './gear-usage';
import { countRoundsSinceService } from './round-count';
import { serviceKindKey } from './service-kinds';

/** From this share of an interval on, the service is announced. */
const SOON_FROM = 0.9;

export interface ServiceStanding {
  firearm: Firearm;
  interval: ServiceInterval;
  roundsSince: number;
  daysSince: number;
  dueDate: PlainDate | null;
  /** The larger share of the two intervals that has passed; 1 is due. */
  progress: number;
  state: 'ok' | 'soon' | 'due';
}

export function listServiceStandings(
  index: GearIndex,
  firearm: Firearm,
  today: PlainDate
): ServiceStanding[] {
  const history = getFiringHistory(index.usage, firearm.id);
  const log = index.maintenanceByFirearm.get(firearm.id) ?? [];

  return (firearm.serviceIntervals ?? []).map(interval => {
    const { everyRounds, everyDays } = interval;
    const kind = serviceKindKey(interval.kind);
    let last: Maintenance[] = [];

    for (let at = log.length - 1; at >= 0; at--) {
      const entry = log[at] as Maintenance;

      if (last[0] && entry.date < last[0].date) {
        break;
      }

      if (entry.date <= today && serviceKindKey(entry.kind) === kind) {
        last = [...last, entry];
      }
    }

    const date = last[0]?.date ?? interval.since;
    const roundsSince = Math.min(
      ...(last.length > 0 ? last : [{ date }]).map(service =>
        countRoundsSinceService(service, firearm, history)
      )
    );
    const daysSince = Math.max(0, daysBetween(date, today));
    const progress = Math.max(
      everyRounds ? roundsSince / everyRounds : 0,
      everyDays ? daysSince / everyDays : 0
    );

    return {
      firearm,
      interval,
      roundsSince,
      daysSince,
      dueDate: everyDays ? addDays(date, everyDays) : null,
      progress,
      state: progress >= 1 ? 'due' : progress >= SOON_FROM ? 'soon' : 'ok'
    };
  });
}

/** The services that are due or nearly so, the most overdue first. */
export function listPendingServices(
  index: GearIndex,
  today: PlainDate
): ServiceStanding[] {
  return [...index.firearms.values()]
    .filter(firearm => !firearm.isArchived)
    .flatMap(firearm => listServiceStandings(index, firearm, today))
    .filter(({ state }) => state !== 'ok')
    .sort((a, b) => b.progress - a.progress);
}
