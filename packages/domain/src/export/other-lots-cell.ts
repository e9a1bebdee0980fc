import {
  MAX_OTHER_LOTS,
  otherLotSchema,
  type OtherLot
} from '../schemas/session-ammo.schema';

export interface NamedLot extends Pick<OtherLot, 'rounds' | 'series'> {
  name: string | undefined;
}

const NEXT_LOT = / \| (?=[S\d+]+ ×)/;
const LOT = /^(?:(\d+)|(S\d+(?:\+S\d+)*)) × ?([^]*)$/;

/** `20 × Eley Club | S5+S6 × SK Match`: a number of rounds, or some series. */
export function formatOtherLots(lots: readonly NamedLot[]): string {
  return lots
    .map(
      ({ rounds, series = [], name = '' }) =>
        `${rounds ?? series.map(number => `S${number}`).join('+')} × ${name}`
    )
    .join(' | ');
}

/** Undefined if the text is anything else. */
export function parseOtherLots(text: string): NamedLot[] | undefined {
  const lots = text.split(NEXT_LOT).map(part => {
    const [, rounds, series, name] = LOT.exec(part) ?? [];

    return {
      rounds: rounds ? Number(rounds) : undefined,
      series: series?.match(/\d+/g)?.map(Number),
      name: name || undefined
    };
  });

  return lots.length <= MAX_OTHER_LOTS &&
    lots.every(lot => otherLotSchema.safeParse(lot).success)
    ? lots
    : undefined;
}
