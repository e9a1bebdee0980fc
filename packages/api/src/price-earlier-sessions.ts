import { listAmmoUses, type Firing } from '@shooting/domain/gear/gear-usage';
import type { Data } from '@shooting/domain/schemas/kinds';
import type { AmmoChoice } from '@shooting/domain/schemas/session-ammo.schema';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import type { RecordAddress } from '@shooting/sync/protocol/messages';
import type {
  RecordReader,
  RecordWriter
} from '@shooting/sync/service/record-table';
import { getAmmoId, readProfilePrice } from './stamp-prices';

const ROWS_AT_ONCE = 500;

async function listUnpricedLotIds(reader: RecordReader, profileId: string) {
  const ids: string[] = [];

  for (let after = 0, hasMore = true; hasMore;) {
    const { rows, remaining } = await reader.page({
      kind: 'purchases',
      after,
      upTo: reader.counter.lastRev,
      limit: ROWS_AT_ONCE
    });

    for (const { id, rev, data } of rows) {
      const lot = JSON.parse(data ?? '{}') as Partial<Data<'purchases'>>;

      if (
        lot.ammoProfileId === profileId &&
        lot.totalPriceCents === undefined
      ) {
        ids.push(id);
      }

      after = rev;
    }

    hasMore = remaining > 0;
  }

  return ids;
}

/**
 * Gives new ammunition's price to the sessions that were sent before it. That raises their `rev`
 * but not their `editRev`, so the `baseRev` that a program holds still works.
 */
export async function priceEarlierSessions(
  { kind, id }: RecordAddress,
  writer: RecordWriter,
  readFirings: () => Promise<readonly Firing[]>
): Promise<void> {
  const pricePerRound = await readProfilePrice(writer, {
    ammoLotId: kind === 'purchases' ? id : undefined,
    ammoProfileId: kind === 'ammo' ? id : undefined
  });

  if (pricePerRound === undefined) {
    return;
  }

  const lotIds = kind === 'ammo' ? await listUnpricedLotIds(writer, id) : [];
  const ammoIds = new Set<unknown>([id, ...lotIds]);
  const isWaiting = (use: AmmoChoice) =>
    use.pricePerRound === undefined && ammoIds.has(getAmmoId(use));
  const price = <Use extends AmmoChoice>(use: Use) =>
    isWaiting(use) ? { ...use, pricePerRound } : use;
  const waiting = (await readFirings())
    .filter(session => listAmmoUses(session).some(isWaiting))
    .map(session => ({ kind: 'sessions' as const, id: session.id }));

  while (waiting.length > 0) {
    const stored = await writer.rows(waiting.splice(0, ROWS_AT_ONCE));
    let { lastRev } = writer.counter;
    const rows = stored.map(row => {
      const session = row.data as SessionGear;
      const otherLots = session.otherLots?.map(price);

      return {
        ...row,
        rev: ++lastRev,
        data: { ...price(session), ...(otherLots && { otherLots }) }
      };
    });

    await writer.save({ ...writer.counter, lastRev }, rows, []);
  }
}
