import { DAY_MS, dayNumber } from '@shooting/domain/dates/plain-date';
import { instantAtWallClock } from '@shooting/domain/dates/time-zone';
import type { Card } from '@shooting/domain/import/card';
import { createSession } from '@shooting/domain/import/card-session';
import type { ImportHistory } from '@shooting/domain/import/import-history';
import { findHolder, planImport } from '@shooting/domain/import/plan-import';
import { toJson } from '@shooting/domain/json';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { unpackShots } from '@shooting/domain/sessions/packed-shots';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { NOON_MS, toShots } from '../cards/to-cards';
import type { SheetSession } from '../sheet/sheet.types';
import type { ImportDraft } from './import-draft';
import { createTurnCounter, SHEET, type KnownRow } from './known-row';
import { createGearFinder } from './named-gear';

/** The source of a row that one of the app's own tables holds. Its card's id is its session's. */
export const OWN_TABLE = 'own-table';

/** Such a card's version says which of the two tables it has been read from. */
const OWN_TABLES = { details: 1, shots: 2, both: 3 };

function keepOwnIds(history: ImportHistory): ImportHistory {
  return {
    ...history,
    getSessionId: card =>
      card.source === OWN_TABLE ? card.id : history.getSessionId(card)
  };
}

export function* identifySessions(
  items: readonly SheetSession[],
  stored: ImportHistory
): Steps<KnownRow<SheetSession>[]> {
  const history = keepOwnIds(stored);
  const takeTurn = createTurnCounter();

  function identify(item: SheetSession): KnownRow<SheetSession> {
    const facts = {
      day: item.day,
      name: item.discipline.code,
      amount: item.total
    };
    const address = item.sessionId
      ? { source: OWN_TABLE, id: item.sessionId }
      : { source: SHEET, id: takeTurn(facts) };
    const holder = findHolder(address, history);

    return {
      ...address,
      item,
      facts,
      presence: holder ? (holder.isDeleted ? 'deleted' : 'known') : 'new',
      holderId: holder?.id
    };
  }

  const rows = yield* mapInSteps(items, [1, 1], identify);
  const claimed = new Set(
    yield* mapInSteps(rows, [1, 1], history.findHolderId)
  );

  // A corrected session keeps the id that its old row gave it. Beside the corrected row, that old one is another session.
  function settle(row: KnownRow<SheetSession>): KnownRow<SheetSession> {
    return row.source === SHEET &&
      claimed.has(row.holderId ?? '') &&
      !history.findHolderId(row)
      ? settle(identify(row.item))
      : row;
  }

  return rows.map(settle);
}

export function getRowScore({
  totals,
  totalsBy,
  innerTens,
  scoring,
  discipline
}: SheetSession) {
  return {
    totals,
    totalsBy,
    innerTens: totals?.some(part => part.innerTens === undefined)
      ? (innerTens ?? undefined)
      : undefined,
    scoring: scoring === discipline.scoring ? undefined : scoring
  };
}

/** The app writes a session's details to one table and its shots to another. Either completes the other, once. */
function completeOwnSession(stored: Session, read: Session): Session {
  const [entry, ...merged] = stored.cards ?? [];
  const [withShots, withDetails] =
    entry?.version === OWN_TABLES.shots ? [stored, read] : [read, stored];
  const shots = unpackShots(withShots.capture.shots);
  const warmups = shots.filter(shot => shot.isWarmup).length;

  return {
    ...read,
    ...stored,
    date: withDetails.date,
    day: withDetails.day,
    extraWarmupRounds:
      Math.max(0, (withDetails.extraWarmupRounds ?? 0) - warmups) || undefined,
    capture: {
      ...(warmups === shots.length && withDetails.capture),
      ...withShots.capture,
      scoring: withDetails.capture.scoring
    },
    cards: entry && [
      { ...entry, shots: shots.length, version: OWN_TABLES.both },
      ...merged
    ]
  };
}

export function* addSheetSessions(
  draft: ImportDraft,
  rows: readonly KnownRow<SheetSession>[]
): Steps<void> {
  const { timeZone } = draft.target;
  const history = keepOwnIds(draft.history);
  const findGear = createGearFinder(draft);

  yield* mapInSteps(rows, [0, 1], ({ source, id, item }) => {
    const { discipline, firearm, ammunition, otherLots } = item;
    const holder = findHolder({ source, id }, history);
    const stored = holder?.isDeleted ? undefined : holder?.session;
    const version =
      source === OWN_TABLE
        ? OWN_TABLES[item.shots ? 'shots' : 'details']
        : undefined;
    const entry = stored && getFirstCard(stored);
    const isHalfRead =
      entry?.source === OWN_TABLE &&
      (entry.version ?? 0) + (version ?? 0) === OWN_TABLES.both;

    if (stored && !isHalfRead) {
      draft.skipped.known += 1;

      return;
    }

    const clockMs = dayNumber(item.day) * DAY_MS + (item.timeMs ?? NOON_MS);
    const startedAt = instantAtWallClock(clockMs, timeZone);
    const card: Card = draft.stamp({
      via: 'manual',
      source,
      id,
      startedAt,
      version,
      shots: toShots(item.shots ?? [], startedAt - clockMs),
      ...getRowScore(item),
      annotations: {
        ...item.annotations,
        firearmId: firearm && findGear('firearms', firearm),
        ammoProfileId: ammunition && findGear('ammo', ammunition),
        otherLots: otherLots?.map(({ name, ...share }) => ({
          ...share,
          ammoProfileId: name && findGear('ammo', name)
        }))
      }
    });

    if (holder && stored) {
      draft.put(
        'sessions',
        holder.id,
        completeOwnSession(
          stored,
          toJson(createSession([card], { discipline, timeZone }))
        )
      );
    } else {
      planImport([card], history, { discipline, timeZone }).writes.forEach(
        write => draft.put('sessions', write.id, write.session)
      );
    }
  });
}
