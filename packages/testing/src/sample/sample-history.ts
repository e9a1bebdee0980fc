import {
  DAY_MS,
  dateOfDayNumber,
  dayNumber,
  type PlainDate
} from '@shooting/domain/dates/plain-date';
import { BUILT_IN } from '@shooting/domain/disciplines/built-in';
import { fullMatchShots } from '@shooting/domain/disciplines/disciplines';
import type { Data, Entity, Kind } from '@shooting/domain/schemas/kinds';
import { SAMPLE_DISCIPLINE } from './sample-discipline';
import { SAMPLE_KITS, type SampleKit } from './sample-kit';
import { seededRandom, type SeededRandom } from './seeded-random';
import { simulateSession, type Shooter } from './simulated-shooter';

export interface HistoryOptions {
  sessions: number;
  seed?: number;
  /** The newest session is on the day before. */
  today?: PlainDate;
  /** By default a session every three days, up to ten years. */
  days?: number;
}

/** Every kind of record, oldest first. */
export type SampleHistory = { [K in Kind]: Entity<K>[] };

export type SampleRecord = {
  [K in Kind]: { kind: K; id: string; data: Data<K> };
}[Kind];

interface Sampler {
  random: SeededRandom;
  history: SampleHistory;
  licenceId: string;
}

const SAMPLE_GOAL_ID = '90a10000-0000-4000-8000-000000000001';
const HOUR_MS = 3_600_000;
const ROUNDS_BETWEEN_CLEANINGS = 1500;
const CLEANINGS_PER_SERVICE = 4;

/** Keeps one firearm supplied and serviced while it is fired. */
function armoury({ random, history, licenceId }: Sampler, kit: SampleKit) {
  const firearmId = random.id();
  const ammoProfileId = random.id();
  const licence = kit.needsLicence ? { licenceId } : {};
  let ammoLotId = '';
  let stock = 0;
  let fired = 0;
  let cleanings = 0;

  history.firearms.push({ id: firearmId, ...kit.firearm, ...licence });
  history.ammo.push({ id: ammoProfileId, ...kit.ammo });

  return (rounds: number, date: PlainDate) => {
    if (stock < rounds) {
      ammoLotId = random.id();
      stock = kit.lotSize;
      history.purchases.push({
        id: ammoLotId,
        ammoProfileId,
        ...licence,
        quantity: kit.lotSize,
        date,
        totalPriceCents: Math.round(
          kit.lotSize * kit.ammo.pricePerRound * random.int(92, 106)
        )
      });
    }

    if (fired >= (cleanings + 1) * ROUNDS_BETWEEN_CLEANINGS) {
      cleanings += 1;
      history.maintenance.push({
        id: random.id(),
        firearmId,
        date,
        atRoundCount: (kit.firearm.openingRoundCount ?? 0) + fired,
        ...(cleanings % CLEANINGS_PER_SERVICE === 0
          ? { kind: 'Service', costCents: kit.serviceCents }
          : { kind: 'Cleaning' })
      });
    }

    if (random.chance(0.04)) {
      history.sights.push({
        id: random.id(),
        firearmId,
        date,
        clicksH: random.int(-2, 2),
        clicksV: random.int(1, 3)
      });
    }

    stock -= rounds;
    fired += rounds;

    return { firearmId, ammoLotId };
  };
}

/** Improves quickly at first, has good and bad spells, and tires late in a match. */
function shooterAt(random: SeededRandom, career: number): Shooter {
  const form = 1 + 0.04 * Math.sin(career * 17) + 0.04 * random.normal();

  return {
    spread: (0.74 + 0.7 * Math.exp(-2.2 * career)) * form,
    stretch: { x: 0.92, y: 1.08 },
    bias: {
      x: -0.2 + 0.15 * random.normal(),
      y: -0.15 + 0.15 * random.normal()
    },
    seriesSpread: [1.06, 0.96, 0.94, 0.98, 1.04, 1.14],
    flyers: { share: 0.015, x: -1.4, y: -1.4 }
  };
}

function describeMatch(at: number) {
  const events = [
    { matchName: 'Liga del club', venue: 'Logroño', matchLevel: 'club' },
    { matchName: 'Trofeo de Otoño', venue: 'Zaragoza', matchLevel: 'regional' },
    { matchName: 'Copa Federación', venue: 'Granada', matchLevel: 'national' }
  ] as const;

  return {
    isMatch: true,
    ...events[at % events.length],
    rank: 1 + (at % 11),
    fieldSize: 12 * (1 + (at % events.length))
  };
}

function sampleLicence(id: string, firstDay: number, today: number) {
  return {
    id,
    class: 'F' as const,
    number: 'F-000000',
    issueDate: dateOfDayNumber(Math.min(firstDay, today - 1050)),
    expiryDate: dateOfDayNumber(today + 25),
    purchaseLimit: 5000,
    limitPeriodDays: 365
  };
}

/** A pistol shooter's believable history. The same options always give the same records. */
export function sampleHistory({
  sessions,
  seed = 1,
  today = '2026-10-01',
  days = Math.min(3650, sessions * 3)
}: HistoryOptions): SampleHistory {
  const random = seededRandom(seed);
  const firstDay = dayNumber(today) - days;
  const licenceId = random.id();
  const history: SampleHistory = {
    settings: [{ id: 'mainDiscipline', value: '10m-air-pistol' }],
    licences: [sampleLicence(licenceId, firstDay, dayNumber(today))],
    firearms: [],
    ammo: [],
    purchases: [],
    maintenance: [],
    sights: [],
    documents: [],
    goals: [
      {
        id: SAMPLE_GOAL_ID,
        disciplineCode: '10m-air-pistol',
        total: 570,
        byDate: dateOfDayNumber(dayNumber(today) + 120),
        isMatchOnly: true
      }
    ],
    sessions: [],
    disciplines: [SAMPLE_DISCIPLINE],
    dismissals: [],
    imports: [],
    recommendations: []
  };
  const events = SAMPLE_KITS.flatMap(kit => {
    const fire = armoury({ random, history, licenceId }, kit);

    return kit.disciplines.map(discipline => ({ ...discipline, fire }));
  });

  for (let at = 0; at < sessions; at++) {
    let draw = at === sessions - 1 ? 0 : random.next();
    const event = events.find(({ share }) => (draw -= share) < 0) ?? events[0];

    if (!event) {
      break;
    }

    const career = (at + 1) / sessions;
    const moment = Math.max(0, days * career - 0.001);
    const id = random.id();
    const isMatch = random.chance(0.12);
    const isTyped = random.chance(0.12);
    const shots =
      isMatch || random.chance(0.75)
        ? fullMatchShots(BUILT_IN[event.code])
        : 10 * random.int(3, 4);
    const warmupShots = 5 * random.int(1, 2);
    const session = simulateSession(
      random,
      { ...shooterAt(random, career), stageSpread: event.stageSpread },
      {
        disciplineCode: event.code,
        // Between 08:00 and 18:00 UTC, so the day is the same across Europe.
        startAt:
          (firstDay + Math.floor(moment)) * DAY_MS +
          Math.floor((8 + 10 * (moment % 1)) * 60) * (HOUR_MS / 60),
        shots,
        warmupShots,
        isTyped
      }
    );

    history.sessions.push({
      id,
      ...session,
      ...event.fire(shots + warmupShots, session.day),
      ...(isMatch && describeMatch(at)),
      ...(!isTyped && {
        capture: { ...session.capture, via: 'file' },
        cards: [{ source: 'range-file', id, shots: shots + warmupShots }]
      })
    });
  }

  return history;
}

/** The history as one list, in the shape that is saved. */
export function listSampleRecords(history: SampleHistory): SampleRecord[] {
  return Object.entries(history).flatMap(([kind, entities]) =>
    entities.map(({ id, ...data }) => ({ kind, id, data }) as SampleRecord)
  );
}
