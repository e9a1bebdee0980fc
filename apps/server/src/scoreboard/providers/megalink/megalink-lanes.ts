import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { z } from 'zod';
import { ProviderError } from '../../provider';
import {
  listShots,
  type LaneCard,
  type LaneShot,
  type PublishedTotal
} from '../../ranges/lane-card';
import { looseNumber, looseText, toPosition } from '../loose-fields';

const STYLE = /Style:\s*\{.*$/s;
const VALUE = /^(\*)?\s*(10|\d)(?:[.,](\d))?\s*([x*])?$/i;
const TOTAL =
  /^(\d{1,5})(?:[.,](\d))?\s*(?:-\s*\d+\s*[x*]?|\(\s*\*?\s*\d+\s*[x*]?\s*\))?$/i;
/** A turned target, a frame hit, a double, out of sequence, invalid, and no shot. */
const MARKS = /[\ue005-\ue00a]/g;
const MAX_LANES = 500;
const MAX_SERIES = 200;

const FACES: [RegExp, FaceCode][] = [
  [/^ISSF10R/, '10m-air-rifle'],
  [/^ISSF10P/, '10m-air-pistol'],
  [/^ISSF25P.*PREC$/, '25m-precision'],
  [/^ISSF25P.*RF$/, '25m-rapid']
];

const text = looseText(400).transform(value =>
  value.replace(STYLE, '').trim().slice(0, 200)
);
const size = looseNumber
  .pipe(z.int().min(1).max(9999).optional())
  .catch(undefined);

/** The database gives a list with nulls or a map, whichever is shorter. */
function numbered<T>(item: z.ZodType<T>) {
  return z
    .union([z.array(z.unknown()), z.record(z.string(), z.unknown())])
    .nullish()
    .transform(list =>
      Object.entries(list ?? {}).flatMap(([key, value]) => {
        const read = item.safeParse(value);

        return read.success && /^\d{1,4}$/.test(key)
          ? [{ ...read.data, no: Number(key) }]
          : [];
      })
    );
}

const shotSchema = z.object({
  v: text,
  x: looseNumber,
  y: looseNumber,
  t: looseNumber.pipe(z.number().min(0).max(1e8).optional()).catch(undefined)
});

const seriesSchema = z.object({
  type: text,
  name: text,
  shotNr: text,
  decimal: z.boolean().catch(false),
  targetId: text,
  gaugeR: looseNumber,
  shots: numbered(shotSchema)
});

const laneSchema = z.object({
  lane: size,
  relay: text,
  shooter: z.object({ name: text }).catch({ name: '' }),
  displayTitle: text,
  cardSize: size,
  maxSeriesSize: size,
  cardTotals: z.object({ total: text }).catch({ total: '' }),
  series: numbered(seriesSchema)
});

const rangeSchema = z
  .object({ data: z.object({ fp: numbered(laneSchema) }).nullish() })
  .nullable();

function readShot({ v, x, y, t }: z.infer<typeof shotSchema>): LaneShot[] {
  const plain = v.replace(MARKS, '').trim();
  const isMarked = plain !== v;
  const [, star, ring, tenth, cross] = VALUE.exec(plain) ?? [];
  const value = (Number(ring ?? 0) * 10 + Number(tenth ?? 0)) / 10;

  // One that cannot be read is left out, which the published total then shows.
  return ring || isMarked
    ? [
        {
          value,
          hasDecimal: tenth !== undefined,
          isX: value >= 10 && Boolean(star ?? cross),
          ...toPosition(value, x, y),
          ...(t !== undefined && { time: t }),
          ...(isMarked && { isMarked })
        }
      ]
    : [];
}

function readTotal(total: string, isDecimal: boolean): PublishedTotal | null {
  const [, whole, tenth] = TOTAL.exec(total) ?? [];

  return whole
    ? {
        value: Number(`${whole}.${tenth ?? 0}`),
        scoring: tenth || (isDecimal && whole === total) ? 'decimal' : 'whole'
      }
    : null;
}

function readLane(lane: z.infer<typeof laneSchema> & { no: number }): LaneCard {
  const shown = lane.series.slice(-MAX_SERIES);
  // An overfull display is read as a window on its latest shots.
  const room =
    listShots(shown).length > LIMITS.shotsPerSession
      ? Math.floor(LIMITS.shotsPerSession / shown.length)
      : Infinity;
  const series = shown.map(each => ({
    ...each,
    isScored: !/^(sight|shootoff)/i.test(each.type),
    shots: each.shots.slice(-room).flatMap(readShot)
  }));

  return {
    lane: lane.lane ?? lane.no,
    relay: lane.relay,
    name: lane.shooter.name,
    title: lane.displayTitle,
    plannedShots: lane.cardSize ?? null,
    seriesLength: lane.maxSeriesSize ?? 10,
    total: readTotal(
      lane.cardTotals.total,
      series.some(({ isScored, decimal }) => isScored && decimal)
    ),
    series: series.map(
      ({ no, name, shotNr, isScored, targetId, gaugeR, shots }) => ({
        no,
        label: `${name} ${shotNr}`.trim(),
        firstShotNo: Number(/^\d{1,3}\b/.exec(shotNr)?.[0] ?? 0),
        isScored,
        face: FACES.find(([pattern]) => pattern.test(targetId))?.[1] ?? null,
        gaugeMm: gaugeR ? 2 * gaugeR : null,
        shots
      })
    )
  };
}

export function parseLanes(json: unknown): LaneCard[] {
  const range = rangeSchema.safeParse(json);
  const lanes = range.data?.data?.fp ?? [];

  if (!range.success || lanes.length > MAX_LANES) {
    throw new ProviderError('unreadable', 'The reply holds no list of lanes.');
  }

  return lanes.map(readLane);
}
