import { groupByKey } from '@shooting/domain/group-by';
import type { ImportPart } from '@shooting/domain/schemas/import.schema';
import type { Kind } from '@shooting/domain/schemas/kinds';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { countBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { joinParts, type Journal } from './import-journal';

export interface PastImport {
  importedAt: number;
  added: Partial<Record<Kind, number>>;
  updatedSessions: number;
  updatedPurchases: number;
}

export function countImport(
  importedAt: number,
  { added, updated, restored }: Journal
): PastImport {
  const { sessions = 0, purchases = 0 }: Partial<Record<Kind, number>> =
    countBy(updated, ({ kind }) => kind);

  return {
    importedAt,
    added: {
      ...mapValues(added, ids => ids?.length),
      sessions: (added.sessions?.length ?? 0) + restored.length
    },
    updatedSessions: sessions,
    updatedPurchases: purchases
  };
}

/** The import that made the session, if one did by itself. */
export function getImportTime({
  cards
}: Pick<Session, 'cards'>): number | undefined {
  const own = cards?.filter(card => !card.mergedFrom);
  const importedAt = own?.[0]?.importedAt;

  return own?.every(card => card.importedAt === importedAt)
    ? importedAt
    : undefined;
}

/** Newest first. An export holds no journals, so the imports in a restored one show only on their sessions. */
export function listPastImports(
  parts: readonly ImportPart[],
  summaries: readonly SessionSummary[]
): PastImport[] {
  const journals = parts.filter(({ undone }) => !undone);
  const times = new Set(journals.map(({ importedAt }) => importedAt));
  const marks = summaries.flatMap(summary => {
    const importedAt = getImportTime(summary);

    return importedAt === undefined || times.has(importedAt)
      ? []
      : { importedAt, added: { sessions: [summary.id] } };
  });

  return [...groupByKey([...journals, ...marks], part => part.importedAt)]
    .map(([importedAt, own]) => countImport(importedAt, joinParts(own)))
    .sort((a, b) => b.importedAt - a.importedAt);
}
