import { addDays, daysBetween } from '@shooting/domain/dates/calendar';
import { getSessionDiscipline } from '@shooting/domain/disciplines/catalogue';
import type { Card } from '@shooting/domain/import/card';
import { withOnlyCards } from '@shooting/domain/import/card-session';
import type { ImportHistory } from '@shooting/domain/import/import-history';
import { findHolder, planImport } from '@shooting/domain/import/plan-import';
import {
  annotationsSchema,
  type Annotations,
  type Session
} from '@shooting/domain/schemas/session.schema';
import { listOwnCards } from '@shooting/domain/sessions/session-source';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import { readShots, withShotRoles } from '@shooting/domain/sessions/shot-roles';
import type { Steps } from '@shooting/domain/steps';
import { omit, pick } from 'es-toolkit/object';
import type { FileCard, FileShot } from '../cards/file-card';
import {
  getCardDay,
  listParts,
  toCards,
  type ChosenCard
} from '../cards/to-cards';
import type { ImportDraft } from './import-draft';
import { findOtherHalf, joinsByDefault } from './other-half';

export interface CardPick extends ChosenCard {
  /** All the cards of its file. */
  fileCards: readonly FileCard[];
  annotations?: Annotations;
  joinsOtherHalf?: boolean;
}

/** The session that already has some of the card, live or deleted. */
export function findCardHolder(
  card: FileCard,
  source: string,
  history: ImportHistory
) {
  const holders = listParts(card).flatMap(
    ({ id }) => findHolder({ source, id }, history) ?? []
  );

  return holders.find(({ isDeleted }) => !isDeleted) ?? holders[0];
}

function addCard(draft: ImportDraft, picked: CardPick, joinToId?: string) {
  const { timeZone } = draft.target;
  const cards = toCards(picked, timeZone).map(card =>
    draft.stamp({ ...card, annotations: picked.annotations })
  );
  const plan = planImport(cards as [Card, ...Card[]], draft.history, {
    discipline: picked.discipline,
    timeZone,
    joinToId
  });

  plan.writes.forEach(({ id, session }) => draft.put('sessions', id, session));

  return plan;
}

/** The warm-up and set-aside marks that the user gave these same shots in another session. */
function withRolesFrom(session: Session, earlier: Session): Session {
  const describe = ({ value, xMm, yMm }: FileShot) => `${value} ${xMm} ${yMm}`;
  const marked = readShots(earlier);
  const given = new Map(
    marked.shots.map((shot, at) => [describe(shot), marked.roles[at]])
  );
  const { shots, roles } = readShots(session);

  return withShotRoles(session, {
    roles: roles.map((role, at) => {
      const shot = shots[at];

      return (shot?.xMm !== undefined && given.get(describe(shot))) || role;
    })
  });
}

/** Release 0.2 made one session of a whole stay on a lane. It keeps the first exercise, and the others take its notes and gear. */
function splitMergedVisit(draft: ImportDraft, picked: CardPick): boolean {
  const { source, card, fileCards } = picked;
  const [first, ...later] = card.visitId
    ? fileCards.filter(({ visitId }) => visitId === card.visitId)
    : [];
  const holder = first && findCardHolder(first, source, draft.history);
  const merged = holder?.session;

  if (!first || !merged || (holder.isDeleted && card !== first)) {
    return false;
  }

  const laterIds = later.flatMap(listParts).map(({ id }) => id);
  const holdsLater = listOwnCards(merged).some(
    ({ id, shots, importedAt }) =>
      importedAt === undefined &&
      (laterIds.includes(id) ||
        listParts(first).some(part => part.id === id && part.shotCount < shots))
  );
  // An older, shorter copy of the file lacks some of the session's shots.
  const isOutdated = [first, ...later]
    .flatMap(listParts)
    .some(part =>
      listOwnCards(merged).some(
        ({ id, version = 0 }) => id === part.id && version > part.version
      )
    );

  if (!holdsLater || isOutdated) {
    return holdsLater;
  }

  const annotations = omit(pick(merged, annotationsSchema.keyof().options), [
    'unscoredRounds',
    'extraWarmupRounds',
    'dryFireMin',
    'otherLots'
  ]);

  draft.put(
    'sessions',
    holder.id,
    withOnlyCards(merged, ({ id }) => !laterIds.includes(id))
  );

  for (const exercise of [first, ...later]) {
    const { id } = addCard(draft, {
      ...picked,
      card: exercise,
      annotations,
      discipline: getSessionDiscipline(merged) ?? picked.discipline,
      day: addDays(
        merged.day,
        daysBetween(getCardDay(first) ?? '', getCardDay(exercise) ?? '')
      )
    });
    const session = draft.history.read(id)?.session;

    if (session && merged.shotRoles) {
      draft.put('sessions', id, withRolesFrom(session, merged));
    }
  }

  return true;
}

/** Picking the card of a deleted session restores it. */
export function* addCards(
  draft: ImportDraft,
  picks: readonly CardPick[]
): Steps<void> {
  const { store, timeZone } = draft.target;
  const halves = new Map(
    store.summaries
      .all()
      .filter(({ via }) => via === 'file')
      .map(each => [each.id, each])
  );

  for (const [at, picked] of picks.entries()) {
    if (!splitMergedVisit(draft, picked)) {
      const joins = picked.joinsOtherHalf ?? joinsByDefault(picked);
      const half = joins
        ? findOtherHalf(picked, timeZone, [...halves.values()])
        : undefined;
      const { id, outcome, writes } = addCard(draft, picked, half?.id);

      draft.skipped.known += Number(
        outcome === 'unchanged' && !draft.has('sessions', id)
      );

      if (picked.discipline.stages.length === 2) {
        writes.forEach(each =>
          halves.set(each.id, summariseSession(each.id, each.session))
        );
      }
    }

    yield at / picks.length;
  }
}
