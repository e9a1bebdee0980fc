import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Shot } from '@shooting/domain/sessions/shot';
import { seededRandom } from '@shooting/testing/sample/seeded-random';
import {
  getPublishedTotal,
  listScored,
  StandInRange,
  toLaneJson,
  type StandInCard
} from '../support/stand-in/megalink-range';
import { LaneRig, summariseCard } from './lane-rig';

const EVENINGS = Number(process.env.CLUB_EVENINGS ?? 12);
const LANES = [1, 2, 3];
const RELAYS = [1, 2, 3];
const TICK_MS = 30_000;

interface Fired {
  card: StandInCard;
  shooter: string;
  startedAt: number;
  endedAt: number;
}

const toSpot = ({ xMm = 0, yMm = 0 }: Shot) => `${xMm + 0} ${yMm + 0}`;

/** Three relays on three lanes. Some shooters have no name, leave early or are corrected, and the line drops. */
function playEvening(seed: number) {
  const random = seededRandom(seed);
  const pick = <T>(...options: T[]) =>
    options[random.int(0, options.length - 1)] as T;
  const rig = new LaneRig();
  const hall = new StandInRange('club', 'range', undefined, seed * 1000);
  const display = {
    shotWindow: pick(Infinity, 10, 5),
    seriesWindow: pick(Infinity, 2, 1)
  };
  const followers = new Map<string, ReturnType<LaneRig['follow']>>();
  const fired: Fired[] = [];
  const shown: Record<number, ReturnType<typeof toLaneJson>> = {};
  let downFor = 0;

  /** The total reaches the provider with its shots, before them or after them. */
  function send(card: StandInCard): void {
    const [before, after] = [shown[card.lane], toLaneJson(card)];
    const between =
      before &&
      pick(
        undefined,
        { ...after, cardTotals: before.cardTotals },
        { ...before, cardTotals: after.cardTotals }
      );

    for (const lane of between ? [between, after] : [after]) {
      shown[card.lane] = lane;

      if (downFor === 0) {
        rig.see({ data: { fp: shown } });
      }
    }
  }

  function* playLane(lane: number) {
    for (const relay of RELAYS) {
      const shooter = `Shooter ${relay}${lane}`;
      const name = pick(shooter, '');
      const heading = { lane, name, relay: name ? relay : 1 };

      if (name && random.chance(0.6)) {
        followers.set(shooter, rig.follow({ name }));
      }

      for (let cards = random.int(1, 2); cards > 0; cards--) {
        const last = hall.cards.get(lane);

        if (last && random.chance(0.4)) {
          yield send(hall.publish(last, heading));
        }

        const card = hall.start({
          ...heading,
          ...display,
          size: 20,
          sighters: pick(0, 3, 8),
          disciplineCode: pick('10m-air-pistol', '10m-air-rifle', '25m-pistol')
        });
        const startedAt = rig.now;
        const end = card.sighters + pick(20, 20, 20, 12);

        send(card);
        followers.set(
          shooter,
          followers.get(shooter) ??
            rig.follow({ lane, until: rig.now + 3 * 3_600_000 })
        );
        yield;

        while (card.fired < end) {
          yield send(hall.fire(card));

          const latest = card.shots[card.fired - 1];

          if (latest && random.chance(0.03)) {
            Object.assign(latest, { value: 5.5, isX: false });
            send(card);
          }
        }

        fired.push({ card, shooter, startedAt, endedAt: rig.now });
      }
    }
  }

  for (
    let lanes = LANES.map(playLane);
    lanes.length > 0 || downFor > 0;
    rig.now += TICK_MS
  ) {
    if (downFor === 0 && random.chance(0.02)) {
      downFor = pick(1, 1, 4, 12, 40);
      rig.drop();
    } else if (downFor > 0 && --downFor === 0) {
      rig.see({ data: { fp: shown } });
    }

    lanes = lanes.filter(lane => random.chance(0.2) || !lane.next().done);
  }

  return { followers, fired };
}

test('a club evening doubles and misassigns no card, and loses none without saying so', t => {
  const tally = { whole: 0, asked: 0, flagged: 0, inGap: 0 };

  for (let seed = 1; seed <= EVENINGS; seed++) {
    const { followers, fired } = playEvening(seed);

    for (const [shooter, { follow, cards }] of followers) {
      const where = `evening ${seed}, ${shooter}`;
      const kept = cards
        .filter(({ claim }) => claim !== 'declined')
        .map(summariseCard)
        .map(card => ({
          ...card,
          source: fired.find(each =>
            card.shots.every(shot =>
              each.card.shots.map(toSpot).includes(toSpot(shot))
            )
          )
        }));
      const spots = kept.flatMap(({ shots, source }) =>
        shots.map(shot => `${source?.endedAt} ${toSpot(shot)} ${shot.value}`)
      );
      const repeats = fired.flatMap(({ card }) =>
        card.shots.map(toSpot).filter((spot, at, all) => all.indexOf(spot) < at)
      );

      assert.ok(
        spots.length - new Set(spots).size <= repeats.length,
        `${where}: a shot is doubled`
      );

      for (const { claim, source } of kept) {
        assert.ok(source, `${where}: two cards are mixed`);
        assert.ok(
          claim !== 'own' || source.shooter === shooter,
          `${where}: has another's card`
        );
      }

      for (const own of fired.filter(each => each.shooter === shooter)) {
        const parts = kept.filter(({ source }) => source === own);
        const [first] = parts;

        assert.ok(
          parts.filter(({ claim }) => claim === 'own').length <= 1,
          `${where}: a card is doubled`
        );

        if (
          parts.length === 1 &&
          first?.total === getPublishedTotal(own.card) &&
          first.shotCount === listScored(own.card).length
        ) {
          tally[first.claim === 'own' ? 'whole' : 'asked'] += 1;
        } else if (
          parts.some(
            ({ status }) => status.mayBeCutOff ?? status.publishedTotal
          )
        ) {
          tally.flagged += 1;
        } else {
          assert.ok(
            follow.gaps.some(
              ({ from, to }) =>
                Date.parse(from) <= own.endedAt &&
                own.startedAt <= Date.parse(to)
            ),
            `${where}: a card is lost in silence`
          );
          tally.inGap += 1;
        }
      }
    }
  }

  t.diagnostic(JSON.stringify(tally));
  assert.ok(
    Object.values(tally).every(count => count > 0) &&
      tally.whole > 3 * tally.flagged,
    JSON.stringify(tally)
  );
});
