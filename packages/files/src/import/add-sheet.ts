import { DAY_MS, dayNumber } from '@shooting/domain/dates/plain-date';
import { instantAtWallClock } from '@shooting/domain/dates/time-zone';
import { nameKey } from '@shooting/domain/gear/names';
import type { Card, CardAddress } from '@shooting/domain/import/card';
import { createSession } from '@shooting/domain/import/card-session';
import type { ImportHistory } from '@shooting/domain/import/import-history';
import { findHolder, planImport } from '@shooting/domain/import/plan-import';
import { toJson } from '@shooting/domain/json';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { unpackShots } from '@shooting/domain/sessions/packed-shots';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { NOON_MS, toShots } from '../cards/to-cards';
import type { SheetPurchase, SheetSession } from '../sheet/sheet.types';
import type { ImportDraft, ImportTarget } from './import-draft';
import { createPresenceFinder, type Presence } from './import-journal';
import { createGearFinder } from './named-gear';

/** The source of a row that one of the app's own tables holds. Its card's id is its session's. */
export const OWN_TABLE = 'own-table';

/** Such a card's version says which of the two tables it has been read from. */
const OWN_TABLES = { details: 1, shots: 2, both: 3 };

/** A row with what identifies it in this sheet and in every later copy of it. */
export interface KnownRow<Item> extends CardAddress {
  item: Item;
  presence: Presence;
}

/** Rows that say the same are told apart by their turn, so they can be sorted, and others put between them. */
function createTurnCounter() {
  const turns = new Map<string, number>();

  return (...facts: unknown[]) => {
    const key = facts.join(' ');
    const turn = (turns.get(key) ?? 0) + 1;

    turns.set(key, turn);

    return `${key} #${turn}`;
  };
}

function keepOwnIds(history: ImportHistory): ImportHistory {
  return {
    ...history,
    getSessionId: card =>
      card.source === OWN_TABLE ? card.id : history.getSessionId(card)
  };
}

export function identifySessions(
  items: readonly SheetSession[],
  stored: ImportHistory
): Steps<KnownRow<SheetSession>[]> {
  const history = keepOwnIds(stored);
  const takeTurn = createTurnCounter();

  return mapInSteps(items, [1, 1], item => {
    const address = item.sessionId
      ? { source: OWN_TABLE, id: item.sessionId }
      : {
          source: 'sheet',
          id: takeTurn(item.day, item.discipline.code, item.total)
        };
    const holder = findHolder(address, history);

    return {
      ...address,
      item,
      presence: holder ? (holder.isDeleted ? 'deleted' : 'known') : 'new'
    };
  });
}

export function identifyPurchases(
  items: readonly SheetPurchase[],
  { store }: Pick<ImportTarget, 'store'>
): Steps<KnownRow<SheetPurchase>[]> {
  const findPresence = createPresenceFinder(store);
  const [takeTurn, takeStoredTurn] = [createTurnCounter(), createTurnCounter()];
  // One that the user has typed in already would count twice against a quota.
  const stored = new Set(
    store
      .list('purchases')
      .map(({ date, ammoProfileId, quantity }) =>
        takeStoredTurn(
          date,
          nameKey(store.get('ammo', ammoProfileId)?.name ?? ''),
          quantity
        )
      )
  );

  return mapInSteps(items, [1, 1], item => {
    const key = takeTurn(item.day, nameKey(item.ammunition), item.quantity);
    const id = derivedId('sheet-purchase', key);

    return {
      source: 'sheet',
      id,
      item,
      presence: stored.has(key) ? 'known' : findPresence('purchases', id)
    };
  });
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
    const { discipline, totals, totalsBy, scoring, firearm, ammunition } = item;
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
      totals,
      totalsBy,
      innerTens: totals?.some(part => part.innerTens === undefined)
        ? (item.innerTens ?? undefined)
        : undefined,
      scoring: scoring === discipline.scoring ? undefined : scoring,
      annotations: {
        ...item.annotations,
        firearmId: firearm && findGear('firearms', firearm),
        ammoProfileId: ammunition && findGear('ammo', ammunition)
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

export function* addSheetPurchases(
  draft: ImportDraft,
  rows: readonly KnownRow<SheetPurchase>[],
  findLicenceId: (purchase: SheetPurchase) => string | undefined
): Steps<void> {
  const findGear = createGearFinder(draft);

  yield* mapInSteps(rows, [0, 1], ({ id, item, presence }) => {
    const { day, quantity, totalPriceCents, lotNumber, firearm, calibre } =
      item;

    if (
      presence === 'known' ||
      draft.has('purchases', id) ||
      draft.target.store.get('purchases', id)
    ) {
      draft.skipped.known += 1;
    } else {
      draft.put('purchases', id, {
        date: day,
        quantity,
        totalPriceCents,
        lotNumber,
        ammoProfileId: findGear('ammo', item.ammunition, calibre),
        firearmId: firearm && findGear('firearms', firearm, calibre),
        licenceId: findLicenceId(item)
      });
    }
  });
}
