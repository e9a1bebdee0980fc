import { z } from 'zod';
import {
  buildGearUsage,
  getFiringHistory,
  type Firing
} from '../gear/gear-usage';
import { getRoundCount } from '../gear/round-count';
import { KIND_SCHEMAS, type Data, type Kind } from '../schemas/kinds';
import { getSource } from '../sessions/session-source';
import { GOAL_SHAPE } from './public-goal';
import { SESSION_SHAPE } from './public-session';
import {
  plainShape,
  shapeWithMoney,
  type Fields,
  type PublicShape
} from './public-shape';

/** Settings are part of the account instead, and dismissals and imports are the app's own. */
export type PublicKind = Exclude<Kind, 'settings' | 'dismissals' | 'imports'>;

export const PUBLIC_SHAPES: Record<PublicKind, PublicShape<Fields>> = {
  sessions: SESSION_SHAPE,
  firearms: plainShape(KIND_SCHEMAS.firearms, { roundCount: z.int() }),
  ammo: plainShape(KIND_SCHEMAS.ammo),
  purchases: shapeWithMoney(KIND_SCHEMAS.purchases, 'totalPrice'),
  maintenance: shapeWithMoney(KIND_SCHEMAS.maintenance, 'cost'),
  sights: plainShape(KIND_SCHEMAS.sights),
  documents: plainShape(KIND_SCHEMAS.documents),
  licences: plainShape(KIND_SCHEMAS.licences),
  disciplines: plainShape(KIND_SCHEMAS.disciplines),
  goals: GOAL_SHAPE,
  recommendations: plainShape(KIND_SCHEMAS.recommendations)
};

export const PUBLIC_KINDS = Object.keys(PUBLIC_SHAPES) as PublicKind[];

/** In the API only a scoreboard's session outlives its deletion. The app restores the others. */
export function isPublicWhenDeleted(kind: PublicKind, stored: Fields): boolean {
  return (
    kind === 'sessions' &&
    getSource(stored as Data<'sessions'>) === 'scoreboard'
  );
}

/** Gives records as the API and the export show them. Round counts come from the sessions, newest first. */
export function createPublicView(sessions: readonly Firing[]) {
  const usage = buildGearUsage(sessions);

  return (kind: PublicKind, id: string, stored: Fields): Fields => ({
    id,
    ...PUBLIC_SHAPES[kind].toPublic(id, stored),
    ...(kind === 'firearms' && {
      roundCount: getRoundCount(
        stored as Data<'firearms'>,
        getFiringHistory(usage, id)
      )
    })
  });
}
