import { localDayAt } from '@shooting/domain/dates/time-zone';
import { buildGearUsage, type Firing } from '@shooting/domain/gear/gear-usage';
import {
  needsPinning,
  stampPurchase,
  stampService,
  stampSight
} from '@shooting/domain/public-api/entry-moments';
import type { Fields } from '@shooting/domain/public-api/public-shape';
import type { Data, Kind } from '@shooting/domain/schemas/kinds';
import type { RecordReader } from '@shooting/sync/service/record-table';
import { stampPrices } from './stamp-prices';

interface Arrival {
  kind: Kind;
  nowMs: number;
  timeZone: string;
  reader: RecordReader;
  readFirings: () => Promise<readonly Firing[]>;
}

/** Gives a gear log's entry its place within its day, and a session its prices. Other records pass unchanged. */
export async function stampEntry(
  data: Fields,
  stored: Fields | undefined,
  { kind, nowMs, timeZone, reader, readFirings }: Arrival
): Promise<Fields> {
  const readClock = () => ({
    now: new Date(nowMs).toISOString(),
    today: localDayAt(nowMs, timeZone)
  });
  const service = data as Data<'maintenance'>;

  if (kind === 'sessions') {
    return stampPrices(data, stored, reader);
  }

  if (kind === 'purchases') {
    return stampPurchase(
      data as Data<'purchases'>,
      stored as Data<'purchases'> | undefined,
      readClock()
    );
  }

  if (kind === 'sights' && !stored) {
    return stampSight(data as Data<'sights'>, readClock());
  }

  if (
    kind === 'maintenance' &&
    needsPinning(service, stored as typeof service | undefined)
  ) {
    const [firearm] = await reader.rows([
      { kind: 'firearms', id: service.firearmId }
    ]);

    return stampService(
      service,
      (firearm?.data ?? undefined) as Data<'firearms'> | undefined,
      buildGearUsage(await readFirings()),
      readClock()
    );
  }

  return data;
}
