import assert from 'node:assert/strict';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { createSession } from '@shooting/domain/import/card-session';
import { finish } from '@shooting/domain/steps';
import { createMemoryStore } from '@shooting/sync/store/key-value-store';
import { RecordStore } from '@shooting/sync/store/record-store';
import { guessDisciplineByName } from '../../src/cards/discipline-names';
import type { FileCard } from '../../src/cards/file-card';
import { getCardDay, toCards } from '../../src/cards/to-cards';
import { addAccount, identifyRecords } from '../../src/import/add-account';
import { addCards, type CardPick } from '../../src/import/add-cards';
import { identifyPurchases } from '../../src/import/add-purchases';
import { identifySessions } from '../../src/import/add-sheet';
import { ImportDraft, readImportHistory } from '../../src/import/import-draft';
import { findNamedPermitId } from '../../src/import/named-licence';
import { saveImport } from '../../src/import/save-import';
import {
  addSheetRows,
  findSheetCorrections,
  type SheetRow,
  type SheetRows
} from '../../src/import/sheet-rows';
import { guessLayout } from '../../src/sheet/guess-layout';
import { readPurchases } from '../../src/sheet/read-purchases';
import { readSessions } from '../../src/sheet/read-sessions';
import { read, TODAY } from './read';

const ZONE = 'Europe/Madrid';

export const findDiscipline = (name: string) =>
  BUILT_IN_CATALOGUE.find(guessDisciplineByName(name));

function choose(card: FileCard, source: string) {
  const discipline = BUILT_IN_CATALOGUE.find(
    card.disciplineCode ?? '25m-pistol'
  );

  assert(discipline);

  return { card, source, discipline, day: getCardDay(card) ?? TODAY };
}

export function toSession(card: FileCard) {
  const chosen = choose(card, 'range-file');

  return createSession(toCards(chosen, ZONE), { ...chosen, timeZone: ZONE });
}

interface Choices extends Partial<
  Pick<CardPick, 'day' | 'joinsOtherHalf' | 'discipline'>
> {
  /** The place of the one card that is picked. */
  only?: number;
  /** The answer for every changed row. */
  corrects?: boolean;
}

/** A store, and the import as the app runs it when the user accepts every default. */
export async function openDevice(
  userId = 'user',
  entries?: Map<string, string>
) {
  let now = Date.parse(TODAY);
  const store = await RecordStore.open(createMemoryStore(entries), () => now);

  async function plan(
    contents: (string | Uint8Array)[],
    { only, corrects, ...choices }: Choices = {}
  ) {
    const draft = new ImportDraft({
      store,
      userId,
      timeZone: ZONE,
      now: ++now
    });
    const history = readImportHistory(store, userId);
    const picks: CardPick[] = [];
    const sheets: SheetRows[] = [];

    for (const content of contents) {
      const file = await read(content);

      if (file.kind === 'account') {
        finish(
          addAccount(
            draft,
            finish(identifyRecords(file.records, store, history)),
            false
          )
        );
      } else if (file.kind === 'cards') {
        const picked = file.cards.filter((_, at) => at === (only ?? at));

        picks.push(
          ...picked.map(card => ({
            ...choose(card, file.source),
            fileCards: file.cards,
            ...choices
          }))
        );
      }

      for (const table of file.kind === 'sheets' ? file.tables : []) {
        const layout = guessLayout(table.rows, 'day-first');

        if (layout.kind === 'purchases') {
          const { items } = finish(readPurchases(table, layout, TODAY));

          sheets.push({
            sessions: [],
            purchases: finish(identifyPurchases(items, draft.target))
          });
        } else {
          const { items } = finish(
            readSessions(table, layout, { today: TODAY, findDiscipline })
          );

          sheets.push({
            sessions: finish(identifySessions(items, history)),
            purchases: []
          });
        }
      }
    }

    const corrections = finish(
      findSheetCorrections(new ImportDraft(draft.target), sheets)
    );
    const [licence] = store.list('licences');
    const findCorrection = (_: number, row: SheetRow) => {
      const correction = corrections.get(row);

      return (corrects ?? correction?.isSafe) ? correction : undefined;
    };

    finish(addCards(draft, picks));
    finish(
      addSheetRows(draft, sheets, {
        isAdded: (at, row) =>
          row.presence !== 'deleted' && !findCorrection(at, row),
        findCorrection,
        findCharge: item => ({
          licenceId: licence?.id,
          chargedTo: findNamedPermitId(item, licence)
        })
      })
    );

    return Object.assign(draft, { offers: [...corrections.values()] });
  }

  return {
    store,
    plan,
    importFile: async (content: string | Uint8Array, choices?: Choices) =>
      saveImport(await plan([content], choices)),
    /** Oldest first. */
    listSummaries: () => [...store.summaries.all()].reverse(),
    listTotals: () =>
      store.summaries
        .all()
        .map(({ total }) => total)
        .reverse()
  };
}
