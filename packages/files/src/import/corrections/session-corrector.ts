import { daysBetween } from '@shooting/domain/dates/calendar';
import { DAY_MS, dayNumber } from '@shooting/domain/dates/plain-date';
import {
  instantAtWallClock,
  wallClockAt
} from '@shooting/domain/dates/time-zone';
import { referToDiscipline } from '@shooting/domain/disciplines/catalogue';
import { isSameJson, toJson } from '@shooting/domain/json';
import type { Session } from '@shooting/domain/schemas/session.schema';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { mapInSteps } from '@shooting/domain/steps';
import type { SheetSession } from '../../sheet/sheet.types';
import { getRowScore } from '../add-sheet';
import type { ImportDraft } from '../import-draft';
import { parseRowKey, SHEET } from '../known-row';
import { createGearFinder } from '../named-gear';
import type { Corrector } from './find-corrections';

/** A session may have more detail than its row, and still agree with it. */
function hasScore(summary: SessionSummary | undefined, item: SheetSession) {
  const parts = item.totals?.map(({ total }) => total) ?? [];

  return (
    summary?.disciplineCode === item.discipline.code &&
    summary.total === item.total &&
    summary.shotCount === item.shotCount &&
    (item.innerTens ?? summary.innerTens) === summary.innerTens &&
    (parts.length < 2 ||
      [summary.series.map(({ total }) => total), summary.stageTotals].some(
        stored => isSameJson(stored, parts)
      ))
  );
}

function correctDate(stored: Session, item: SheetSession, accountZone: string) {
  const zone = stored.timeZone ?? accountZone;
  const storedMs = wallClockAt(Date.parse(stored.date), zone);
  const clockMs =
    item.timeMs === undefined
      ? storedMs + daysBetween(stored.day, item.day) * DAY_MS
      : dayNumber(item.day) * DAY_MS + item.timeMs;

  return (
    clockMs !== storedMs && {
      day: item.day,
      date: new Date(instantAtWallClock(clockMs, zone)).toISOString()
    }
  );
}

export function createSessionCorrector(
  draft: ImportDraft
): Corrector<'sessions', SheetSession> {
  const { store, timeZone } = draft.target;
  const findGear = createGearFinder(draft);

  /** A lot of the ammunition that the row names stays. */
  function correctAmmo(stored: Session, name: string) {
    const ammoProfileId = findGear('ammo', name);
    const used = store.get('purchases', stored.ammoLotId ?? '') ?? stored;

    return (
      used.ammoProfileId !== ammoProfileId && {
        ammoProfileId,
        ammoLotId: undefined,
        pricePerRound: undefined
      }
    );
  }

  return {
    kind: 'sessions',
    draft,
    listKeyFields: ({ capture }) => [
      'day',
      'date',
      'disciplineCode',
      'ownDiscipline',
      'cards',
      ...(capture.shots === NO_SHOTS ? (['capture'] as const) : [])
    ],
    *listImported() {
      const rows = yield* mapInSteps(
        store.summaries.all().filter(({ via }) => via === 'manual'),
        [1, 1],
        summary => {
          const card = getFirstCard(summary);

          return card?.source === SHEET
            ? [
                {
                  id: summary.id,
                  facts: parseRowKey(card.id),
                  importedAt: card.importedAt
                }
              ]
            : [];
        }
      );

      return rows.flat();
    },
    getFacts(id) {
      const summary = store.summaries.get(id);

      // A row that was merged has given way to a better source.
      return summary && getFirstCard(summary)?.source === SHEET
        ? {
            day: summary.day,
            name: summary.disciplineCode ?? '',
            amount: summary.total
          }
        : undefined;
    },
    correct: (stored, { id: key, item }, id) => ({
      ...stored,
      ...toJson(item.annotations),
      ...correctDate(stored, item, timeZone),
      ...(item.firearm && { firearmId: findGear('firearms', item.firearm) }),
      ...(item.ammunition && correctAmmo(stored, item.ammunition)),
      ...(!hasScore(store.summaries.get(id), item) && {
        ...referToDiscipline(item.discipline),
        capture: { via: 'manual', shots: NO_SHOTS, ...getRowScore(item) },
        unscoredRounds: item.annotations.unscoredRounds,
        shotRoles: undefined
      }),
      cards: stored.cards?.map(card =>
        card.mergedFrom ? card : { ...card, id: key }
      )
    })
  };
}
