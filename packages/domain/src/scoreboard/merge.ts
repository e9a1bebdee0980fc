import { pick, pickBy } from 'es-toolkit/object';
import { isSameJson } from '../json';
import { LIMITS } from '../limits';
import {
  annotationsSchema,
  sessionGearSchema,
  type Annotations,
  type Session
} from '../schemas/session.schema';
import { countShots } from '../sessions/counted-shots';
import { summariseSession } from '../sessions/session-summary';
import { withShotRoles } from '../sessions/shot-roles';

type Stored = Session & { id: string };

const ANNOTATIONS = annotationsSchema.keyof().options;
const AMMUNITION = sessionGearSchema
  .keyof()
  .options.filter(name => name !== 'firearmId');

/** The scoreboard's shots, with all that only the user could know. */
function joinAnnotations(kept: Session, extra: Session): Session {
  const has = summariseSession('', kept);
  const typed = summariseSession('', extra);
  const raise = (own: number, missing: number) =>
    Math.min(LIMITS.shotsPerSession, own + Math.max(0, missing));
  // The scoreboard's gear is mostly a default, so what the user picked outranks it.
  const ammo = AMMUNITION.some(name => extra[name] !== undefined)
    ? extra
    : kept;
  const notes = [...new Set([kept.notes, extra.notes])].filter(Boolean);

  return withShotRoles(
    {
      ...kept,
      ...pickBy(
        pick(extra, ANNOTATIONS),
        (_, name) => kept[name] === undefined
      ),
      ...Object.fromEntries(AMMUNITION.map(name => [name, ammo[name]])),
      firearmId: extra.firearmId ?? kept.firearmId,
      isMatch: extra.isMatch || kept.isMatch,
      notes: notes.join('\n\n') || undefined,
      extraWarmupRounds:
        raise(
          kept.extraWarmupRounds ?? 0,
          typed.warmupShots - has.warmupShots
        ) || undefined
    },
    {
      unscoredRounds: raise(
        countShots(kept).unscoredRounds,
        typed.shotCount - has.shotCount
      )
    }
  );
}

/** The caller saves both, then deletes the extra one, which keeps what undoing the merge needs. */
export function mergeSessions(
  kept: Stored,
  extra: Stored
): { kept: Session; extra: Session } {
  const brought = extra.cards ?? [{ source: extra.capture.via, id: extra.id }];

  return {
    kept: {
      ...joinAnnotations(kept, extra),
      cards: [
        ...(kept.cards ?? []),
        ...brought.map(({ source, id }) => ({
          source,
          id,
          shots: 0,
          mergedFrom: extra.id
        }))
      ]
    },
    extra: {
      ...extra,
      removal: {
        reason: 'merged',
        intoId: kept.id,
        replaced: pick(kept, ANNOTATIONS)
      }
    }
  };
}

/** Takes back what the merge brought. What the user has changed since stays. */
export function unmergeSessions(
  kept: Session,
  { removal, ...extra }: Stored
): { kept: Session; extra: Session } {
  const replaced: Annotations =
    removal?.reason === 'merged' ? removal.replaced : kept;
  const before: Session = {
    ...kept,
    ...Object.fromEntries(ANNOTATIONS.map(name => [name, replaced[name]]))
  };
  const merged = joinAnnotations(before, extra);
  const untouched = ANNOTATIONS.filter(name =>
    isSameJson(kept[name], merged[name])
  );
  const cards = kept.cards?.filter(card => card.mergedFrom !== extra.id);

  return {
    kept: {
      ...kept,
      ...pick(before, untouched),
      cards: cards?.length ? cards : undefined
    },
    extra
  };
}
