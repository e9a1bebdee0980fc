import type { Follow } from '../../src/scoreboard/ranges/follow-lanes';
import { StandInRange } from '../support/stand-in/megalink-range';
import { LaneRig, summariseCard } from './lane-rig';

export const name = 'Shooter A';

/** A stand-in range with one follower, who sees each change as it is made. */
export function setUp(whom: Partial<Follow> = { name }) {
  const rig = new LaneRig();
  const hall = new StandInRange('club', 'range');
  const follower = rig.follow(whom);
  const listener = (event: string) => event === 'put' && rig.see(hall);

  hall.listeners.add(listener);

  return {
    rig,
    hall,
    follower,
    /** Oldest first. */
    cards: () => follower.cards.map(summariseCard).reverse(),
    unseen(action: () => void) {
      hall.listeners.delete(listener);
      rig.drop();
      action();
      rig.now += 600_000;
      hall.listeners.add(listener);
      rig.see(hall);
    }
  };
}
