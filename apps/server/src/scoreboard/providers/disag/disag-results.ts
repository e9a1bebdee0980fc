import { createHash } from 'node:crypto';
import { getFace } from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { hasPosition, type Shot } from '@shooting/domain/sessions/shot';
import { z } from 'zod';
import { ProviderError, type Exercise } from '../../provider';
import { looseNumber, looseText, toPosition } from '../loose-fields';
import { parseInstant } from '../provider-times';

const SERIES_LENGTH = 10;
const PELLET_MM = 4.5;

const RIFLE = { name: 'LG', code: '10m-air-rifle' } as const;
const PISTOL = { name: 'LP', code: '10m-air-pistol' } as const;

/** By `discipline_id`. The user is asked about any other. */
const PROGRAMMES = new Map<
  string,
  (typeof RIFLE | typeof PISTOL) & { shots: number }
>([
  ['100_2', { ...RIFLE, shots: 20 }],
  ['100_3', { ...RIFLE, shots: 30 }],
  ['100_4', { ...RIFLE, shots: 40 }],
  ['50_1', { ...RIFLE, shots: 20 }],
  ['50_2', { ...RIFLE, shots: 40 }],
  ['300_2', { ...PISTOL, shots: 20 }],
  ['300_3', { ...PISTOL, shots: 30 }],
  ['300_4', { ...PISTOL, shots: 40 }],
  ['50_5', { ...PISTOL, shots: 20 }],
  ['50_6', { ...PISTOL, shots: 40 }]
]);

const pageSchema = z.object({
  data: z.array(z.unknown()),
  links: z.object({ next: looseText(2000) }).catch({ next: '' })
});

const itemSchema = z.object({
  id: looseText(),
  discipline_id: looseText(),
  created_at: looseText(),
  data: z
    .object({ results: z.array(z.unknown()) })
    .nullable()
    .catch(null)
});

const shotsSchema = z
  .array(
    z.object({
      x: looseNumber,
      y: looseNumber,
      value: looseNumber.pipe(z.int().min(0).max(109))
    })
  )
  .max(LIMITS.shotsPerSession);

export interface DisagResult {
  exercise: Exercise;
  /** Put off until they are wanted, so that a broken result fails alone. */
  readShots: () => Shot[];
}

function readShots(results: unknown, disciplineId: string): Shot[] {
  const shots = shotsSchema.safeParse(results).data;
  const programme = PROGRAMMES.get(disciplineId);

  if (!shots) {
    throw new ProviderError('unreadable', 'A result has no readable shots.');
  }

  // Nothing marks a sighter: they are what comes before the programme's own shots.
  const sighters = Math.max(0, shots.length - (programme?.shots ?? Infinity));

  return shots.map(({ x = NaN, y = NaN, value: tenths }, at) => {
    const value = tenths / 10;
    const position = toPosition(value, x / 100, y / 100);
    const place = at - sighters;

    return {
      seriesNo: place < 0 ? 1 : Math.floor(place / SERIES_LENGTH) + 1,
      index: (place < 0 ? at : place % SERIES_LENGTH) + 1,
      value,
      hasDecimal: true,
      isX:
        value >= 10 &&
        programme !== undefined &&
        hasPosition(position) &&
        scorePosition(getFace(programme.code), PELLET_MM, position).isX,
      isWarmup: place < 0,
      ...position
    };
  });
}

function readResult(line: unknown, timeZone: string): DisagResult {
  const item = itemSchema.safeParse(line).data ?? itemSchema.parse({});
  const programme = PROGRAMMES.get(item.discipline_id);
  const results = item.data?.results;
  const version = createHash('sha256')
    .update(JSON.stringify(item))
    .digest('base64url');

  return {
    exercise: {
      externalId: item.id || `no-id:${version}`,
      name: programme
        ? `${programme.name} ${programme.shots}`
        : `DISAG ${item.discipline_id}`.trim(),
      disciplineCode: programme?.code ?? null,
      startedAt: parseInstant(item.created_at, timeZone) ?? null,
      scoredShots: null,
      comment: '',
      isEnded: (results?.length ?? 0) >= (programme?.shots ?? 0),
      version
    },
    readShots: () => readShots(item.id && results, item.discipline_id)
  };
}

export function parseResultPage(json: unknown, timeZone: string) {
  const page = pageSchema.safeParse(json).data;

  if (!page) {
    throw new ProviderError('unreadable', 'The reply holds no list.');
  }

  return {
    results: page.data.map(line => readResult(line, timeZone)),
    next: page.links.next
  };
}
