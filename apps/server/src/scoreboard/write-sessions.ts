import { readSettings } from '@shooting/api/account-settings';
import { getSessionDiscipline } from '@shooting/domain/disciplines/catalogue';
import type { GearUse } from '@shooting/domain/gear/last-used-gear';
import type { Card } from '@shooting/domain/import/card';
import {
  createImportHistory,
  listSessionIds
} from '@shooting/domain/import/import-history';
import { planImport } from '@shooting/domain/import/plan-import';
import { isSameJson, toJson } from '@shooting/domain/json';
import { importedSessionId } from '@shooting/domain/schemas/derived-ids';
import type { OwnDiscipline } from '@shooting/domain/schemas/discipline.schema';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { Settings } from '@shooting/domain/schemas/settings.schema';
import {
  findRememberedDiscipline,
  suitsScoreboard
} from '@shooting/domain/scoreboard/exercise-names';
import { isSightersOnly } from '@shooting/domain/scoreboard/review';
import { summariseSession } from '@shooting/domain/sessions/session-summary';
import type { Row } from '@shooting/sync/protocol/apply-operations';
import type {
  RecordReader,
  RecordWriter
} from '@shooting/sync/service/record-table';
import { findDefaultGear } from './default-gear';
import type { LinkKey } from './scoreboard.table';

function needsReview(session: Session): boolean {
  return (
    session.disciplineCode === null ||
    isSightersOnly(summariseSession('', session))
  );
}

/** A card that has only left the display is no news to the user. */
function hasOnlyEnded(before: Session, after: Session): boolean {
  const markEnded = (session: Session) => ({
    ...session,
    cards: session.cards?.map(card => ({
      ...card,
      status: { ...card.status, isEnded: true }
    }))
  });

  return isSameJson(markEnded(before), markEnded(after));
}

async function findChosenDiscipline(
  reader: RecordReader,
  card: Card,
  { exerciseDisciplines }: Settings
) {
  const id =
    !card.disciplineHint &&
    findRememberedDiscipline(exerciseDisciplines, card.exerciseName);

  if (!id) {
    return undefined;
  }

  const [own] = await reader.rows([{ kind: 'disciplines', id }]);
  const discipline = getSessionDiscipline({
    disciplineCode: id,
    ownDiscipline: (own?.data ?? undefined) as OwnDiscipline | undefined
  });

  return discipline && suitsScoreboard(discipline) ? discipline : undefined;
}

/** Raises each row's `rev` but never its `editRev`, so no edit of the user's can conflict with it. */
export async function writeSessions(
  writer: RecordWriter,
  userId: string,
  cards: readonly Card[],
  readGearUses: () => Promise<readonly GearUse[]> = async () => []
) {
  const kind = 'sessions';
  const stored = new Map<string, Row>();
  const settings = await readSettings(writer);
  const owner = { userId, formerUserIds: settings.formerUserIds };
  // A provider's card is always found under its own id.
  const history = createImportHistory({
    ...owner,
    summaries: [],
    deleted: [],
    read(id) {
      const row = stored.get(id);

      return (
        row && {
          id,
          session: (row.data ?? undefined) as Session | undefined,
          isDeleted: Boolean(row.deletedAt)
        }
      );
    }
  });

  for (const row of await writer.rows(
    cards.flatMap(card => listSessionIds(owner, card).map(id => ({ kind, id })))
  )) {
    stored.set(row.id, row);
  }

  const counts = { added: 0, updated: 0, toReview: 0 };
  const rows: Row[] = [];
  let { lastRev } = writer.counter;

  for (const card of cards) {
    const { outcome, writes } = planImport([card], history, {
      timeZone: settings.timeZone,
      discipline: await findChosenDiscipline(writer, card, settings)
    });

    for (const { id, session } of writes) {
      const row = stored.get(id);

      if (!row) {
        const data = {
          ...(await findDefaultGear(writer, await readGearUses(), session)),
          ...session
        };

        rows.push({ kind, id, rev: ++lastRev, editRev: 0, forkRev: 0, data });
        counts.added += 1;
        counts.toReview += Number(needsReview(session));
      } else if (row.data && !isSameJson(row.data, session)) {
        // A deleted session stays deleted, but is current if the user restores it.
        rows.push({ ...row, rev: ++lastRev, data: session });
        counts.updated += Number(
          outcome === 'updated' && !hasOnlyEnded(row.data as Session, session)
        );
      }
    }
  }

  await writer.save({ ...writer.counter, lastRev }, rows, []);

  return counts;
}

/** The sessions stay, and the app asks the user about them. Gives how many live ones were marked. */
export async function markSessionsRemoved(
  writer: RecordWriter,
  { userId, provider }: LinkKey,
  cardIds: readonly string[]
): Promise<number> {
  const stored = await writer.rows(
    cardIds.map(id => ({
      kind: 'sessions',
      id: importedSessionId(userId, provider, id)
    }))
  );
  let { lastRev } = writer.counter;
  const rows = stored.flatMap(row => {
    const cards = (row.data as Session | null)?.cards?.map(card =>
      card.mergedFrom
        ? card
        : { ...card, status: { ...card.status, isRemoved: true } }
    );

    return cards
      ? { ...row, rev: ++lastRev, data: toJson({ ...row.data, cards }) }
      : [];
  });

  await writer.save({ ...writer.counter, lastRev }, rows, []);

  return rows.filter(({ deletedAt }) => !deletedAt).length;
}
