import {
  BUILT_IN,
  type BuiltInCode
} from '@shooting/domain/disciplines/built-in';
import { sumShots } from '@shooting/domain/scoring/totals';
import type { Shot } from '@shooting/domain/sessions/shot';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import { simulateShots } from '@shooting/testing/sample/simulated-shooter';
import { chunk } from 'es-toolkit/array';

const TARGET_IDS: Record<string, string> = {
  '10m-air-pistol': 'ISSF10P',
  '10m-air-rifle': 'ISSF10R',
  '25m-precision': 'ISSF25P_BIG_PREC',
  '25m-rapid': 'ISSF25P_SMALL_RF'
};

/** The card on one lane. Change it, then publish it. */
export interface StandInCard {
  lane: number;
  relay: number;
  name: string;
  disciplineCode: BuiltInCode;
  size: number;
  sighters: number;
  /** How many of `shots` have been fired, sighters included. */
  fired: number;
  shots: Shot[];
  /** The display holds only the last so many shots of a series, and the last so many series. */
  shotWindow: number;
  seriesWindow: number;
  /** Taken off the published total. */
  penalty: number;
}

export function listScored({ shots, fired, sighters }: StandInCard): Shot[] {
  return shots.slice(sighters, fired);
}

export function getPublishedTotal(card: StandInCard): number {
  return (
    sumShots(
      listScored(card).slice(0, card.size),
      BUILT_IN[card.disciplineCode].scoring
    ) - card.penalty
  );
}

function toSeries(card: StandInCard, shots: Shot[], firstNo?: number) {
  const { stages, scoring, gaugeMm } = BUILT_IN[card.disciplineCode];
  const face = stages[(firstNo ?? 0) > 30 ? stages.length - 1 : 0]?.face;
  const clockStart = (shots[0]?.firedAt ?? 0) - 5000;

  return {
    type: firstNo ? 'MATCH' : 'SIGHT',
    name: firstNo ? ' Match' : ' Sight',
    shotNr:
      firstNo && `${firstNo}-${stages.length > 1 ? firstNo + 4 : card.size}`,
    decimal: scoring === 'decimal',
    targetId: TARGET_IDS[face ?? ''],
    gaugeR: gaugeMm / 2,
    shots:
      shots.length === 0
        ? undefined
        : [
            null,
            ...shots
              .slice(-card.shotWindow)
              .map(({ value, isX, xMm, yMm, firedAt = 0 }) => ({
                v: `${value.toFixed(1)}${isX ? 'x' : ' '}`,
                x: xMm,
                y: yMm,
                t: Math.round((firedAt - clockStart) / 10) / 100
              }))
          ]
  };
}

export function toLaneJson(card: StandInCard) {
  const { stages, shotsPerSeries, scoring } = BUILT_IN[card.disciplineCode];
  const scored = listScored(card);
  const length = stages.length > 1 ? shotsPerSeries : 1000;
  const series = [
    toSeries(card, card.shots.slice(0, Math.min(card.fired, card.sighters))),
    ...chunk(scored, length).map((shots, at) =>
      toSeries(card, shots, at * length + 1)
    )
  ];
  const total = getPublishedTotal(card);

  return {
    lane: card.lane,
    relay: card.relay,
    shooter: { name: card.name },
    displayTitle: 'Training',
    cardSize: card.size,
    maxSeriesSize: shotsPerSeries,
    cardTotals: {
      total:
        scoring === 'decimal'
          ? total.toFixed(1)
          : `${total}-${scored.filter(({ isX }) => isX).length}x`
    },
    series: [null, ...series.slice(-card.seriesWindow)]
  };
}

export class StandInRange {
  isSending = true;
  readonly cards = new Map<number, StandInCard>();
  readonly listeners = new Set<(event: string, data: unknown) => void>();

  constructor(
    readonly club: string,
    readonly range: string,
    readonly names = {
      hostName: 'Riverside Shooting Club',
      rangeName: '10 m hall',
      eventName: 'Club evening'
    },
    private seed = 0
  ) {}

  /** Clears a lane for a new card: by default an Air Pistol match with five sighters, none fired. */
  start(
    options: Partial<StandInCard> & { lane: number; spread?: number }
  ): StandInCard {
    const {
      disciplineCode = '10m-air-pistol',
      size = 60,
      sighters = 5,
      spread = 1
    } = options;
    const card = {
      relay: 1,
      name: '',
      disciplineCode,
      size,
      sighters,
      fired: 0,
      shots: simulateShots(
        seededRandom(++this.seed),
        { spread },
        { disciplineCode, startAt: 0, shots: size + 10, warmupShots: sighters }
      ),
      shotWindow: Infinity,
      seriesWindow: Infinity,
      penalty: 0,
      ...options
    };

    return this.publish(card);
  }

  fire(card: StandInCard, shots = 1): StandInCard {
    for (let left = shots; left > 0; left--) {
      this.publish(card, { fired: card.fired + 1 });
    }

    return card;
  }

  publish(card: StandInCard, changes?: Partial<StandInCard>): StandInCard {
    Object.assign(card, changes);
    this.cards.set(card.lane, card);

    for (const send of this.listeners) {
      const { cardTotals, ...rest } = toLaneJson(card);
      const path = `/data/fp/${card.lane}`;

      // The total follows its shot in an event of its own.
      send('patch', { path, data: rest });
      send('put', { path: `${path}/cardTotals/total`, data: cardTotals.total });
    }

    return card;
  }

  toJSON() {
    return {
      data: {
        fp: Object.fromEntries(
          [...this.cards].map(([lane, card]) => [lane, toLaneJson(card)])
        )
      }
    };
  }
}
