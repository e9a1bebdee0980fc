import type { Session } from '../schemas/session.schema';
import { unpackShots } from './packed-shots';
import { listOwnCards } from './session-source';
import { hasPosition, type Shot } from './shot';

type Captured = Pick<Session, 'capture' | 'cards'>;

/**
 * A shot is known by its time, else by its position, else by its turn on its card. None of these
 * changes when shots are added or a value is corrected, and every device finds the same keys.
 */
function deriveKeys(session: Captured, shots: readonly Shot[]): string[] {
  const cardIds = listOwnCards(session).flatMap(card =>
    new Array<string>(card.shots).fill(card.id)
  );
  const turns = new Map<string, number>();

  return shots.map((shot, place) => {
    const name =
      shot.firedAt?.toString(36) ??
      (hasPosition(shot) ? `${shot.xMm},${shot.yMm}` : (cardIds[place] ?? ''));
    const turn = turns.get(name) ?? 0;

    turns.set(name, turn + 1);

    return `${name}#${turn}`;
  });
}

/** In the order of the stored shots. */
export function listShotKeys(
  session: Captured,
  shots: readonly Shot[] = unpackShots(session.capture.shots)
): string[] {
  const { keptKeys } = session.capture;

  return deriveKeys(session, shots).map(key => keptKeys?.[key] ?? key);
}

/** A new shot in the place of one that is gone is that shot, corrected, and keeps its key. */
export function findKeptKeys(
  before: Captured,
  after: Captured
): Session['capture']['keptKeys'] {
  const was = deriveKeys(before, unpackShots(before.capture.shots));
  const now = deriveKeys(after, unpackShots(after.capture.shots));
  const [known, present] = [new Set(was), new Set(now)];
  const kept = now.flatMap((key, place) => {
    const replaced = was[place];
    const earlier =
      !known.has(key) && replaced && !present.has(replaced) ? replaced : key;
    const first = before.capture.keptKeys?.[earlier] ?? earlier;

    return first === key ? [] : [[key, first] as const];
  });

  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}
