import { DAY_MS } from '@shooting/domain/dates/plain-date';
import type { StandInRange } from '@shooting/server/stand-in/megalink-range';
import { startStandInDisag } from '@shooting/server/stand-in/stand-in-disag';
import { startStandInMegalink } from '@shooting/server/stand-in/stand-in-megalink';
import { startStandInScoreboard } from '@shooting/server/stand-in/stand-in-scoreboard';

const SHOT_EVERY_MS = 6000;
const NAME = 'Sample Shooter';
const LANES = [
  { lane: 3, name: 'Guest' },
  { lane: 4, name: NAME },
  { lane: 5, name: '' }
];

/** One shot on every lane, or a new card where the last is full. */
function shootRound(hall: StandInRange): void {
  for (const lane of LANES) {
    const card = hall.cards.get(lane.lane);

    if (card && card.fired < card.sighters + card.size) {
      hall.fire(card);
    } else {
      const next = hall.start({ ...lane, spread: 0.8 });

      next.shots.forEach(
        (shot, at) => (shot.firedAt = (at + Math.random() / 3) * SHOT_EVERY_MS)
      );
      hall.publish(next, { fired: card ? 0 : 15 });
    }
  }
}

/** Stand-ins for all three providers, with the requests that link them. */
export async function startDemoScoreboards() {
  const standIn = await startStandInScoreboard();
  const disag = await startStandInDisag();
  const megalink = await startStandInMegalink();
  const { email, password } = standIn.account;
  const account = disag.addAccount(email);
  const hall = megalink.addRange();
  const timer = setInterval(() => shootRound(hall), SHOT_EVERY_MS);

  shootRound(hall);

  for (const daysAgo of [4, 9]) {
    account.shoot({
      name: '300_4',
      shots: 40,
      startAt: Date.now() - daysAgo * DAY_MS
    });
  }

  return {
    standIn,
    env: {
      ...standIn.env,
      SCOREBOARD_PROVIDERS: 'disag,megalink',
      DISAG_URL: disag.url,
      MEGALINK_URL: megalink.url
    },
    links: [
      { provider: 'sius', email, password },
      { provider: 'disag', email, password },
      { provider: 'megalink', club: hall.club, range: hall.range, name: NAME }
    ],
    async close() {
      clearInterval(timer);
      await Promise.all([standIn, disag, megalink].map(each => each.close()));
    }
  };
}
