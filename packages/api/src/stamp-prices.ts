import type { Data } from '@shooting/domain/schemas/kinds';
import type { AmmoChoice } from '@shooting/domain/schemas/session-ammo.schema';
import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import type { RecordReader } from '@shooting/sync/service/record-table';

export const getAmmoId = (use?: AmmoChoice) =>
  use?.ammoLotId ?? use?.ammoProfileId;

async function readData<K extends 'purchases' | 'ammo'>(
  reader: RecordReader,
  kind: K,
  id: string | undefined
) {
  const [row] = id ? await reader.rows([{ kind, id }]) : [];

  return (row?.data ?? undefined) as Data<K> | undefined;
}

/** Undefined for a lot that has a price of its own. */
export async function readProfilePrice(reader: RecordReader, use: AmmoChoice) {
  const lot = await readData(reader, 'purchases', use.ammoLotId);

  return lot?.totalPriceCents === undefined
    ? (await readData(reader, 'ammo', (lot ?? use).ammoProfileId))
        ?.pricePerRound
    : undefined;
}

/** Copies the profile's price to each ammunition that a session newly names, as the app's form does. */
export async function stampPrices<Gear extends SessionGear>(
  session: Gear,
  stored: SessionGear | undefined,
  reader: RecordReader
): Promise<Gear> {
  const otherLots = [];
  let { pricePerRound } = session;

  if (getAmmoId(session) !== getAmmoId(stored)) {
    const isStale =
      getAmmoId(stored) && pricePerRound === stored?.pricePerRound;

    if (isStale || pricePerRound === undefined) {
      pricePerRound = await readProfilePrice(reader, session);
    }
  }

  for (const use of session.otherLots ?? []) {
    const known = stored?.otherLots?.find(
      each => getAmmoId(use) && getAmmoId(each) === getAmmoId(use)
    );

    otherLots.push({
      ...use,
      pricePerRound:
        use.pricePerRound ??
        (known ? known.pricePerRound : await readProfilePrice(reader, use))
    });
  }

  return { ...session, pricePerRound, ...(session.otherLots && { otherLots }) };
}
