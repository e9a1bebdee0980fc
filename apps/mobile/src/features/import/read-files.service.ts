import { toCardKey } from '@shooting/domain/import/card';
import { mapInSteps } from '@shooting/domain/steps';
import { getLocaleOrder } from '@shooting/domain/dates/typed-date';
import { FileError } from '@shooting/files/file-error';
import { identifyRecords } from '@shooting/files/import/add-account';
import { findCardHolder } from '@shooting/files/import/add-cards';
import { readImportHistory } from '@shooting/files/import/import-draft';
import type { GivenFile } from '@shooting/files/open/open-file.types';
import { readFile } from '@shooting/files/read-file';
import { guessLayout } from '@shooting/files/sheet/guess-layout';
import { partition } from 'es-toolkit/array';
import { createOwnerTest } from '@/features/import/import.repository';
import type { ImportBatch, ListedCard } from '@/features/import/import.types';
import {
  CancelledError,
  createStage,
  type Slicing
} from '@/features/import/sliced-work.utils';
import { joinFacts } from '@/lib/format/join-facts';
import { deviceToday } from '@/lib/use-today';
import { deviceLocale } from '@/platform/device-locale';
import type { OpenAccount } from '@/store/account.store';

export function getDeviceDateOrder() {
  return getLocaleOrder(deviceLocale().tag);
}

/** Reads the files one after another, and sets what they hold against the account. A bad file blocks no other. */
export async function readFiles(
  account: OpenAccount,
  files: readonly GivenFile[],
  slicing: Slicing
): Promise<ImportBatch> {
  const { store, user } = account;
  const history = readImportHistory(store, user.id);
  const isYours = createOwnerTest(account);
  const cards = new Map<string, ListedCard>();
  const batch: ImportBatch = {
    cards: [],
    sheets: [],
    exports: [],
    refusals: []
  };

  async function addFile(given: GivenFile, at: number) {
    const { run, pause } = createStage(
      slicing,
      at / files.length,
      (at + 1) / files.length
    );
    const fileName = given.name;

    await pause(0);

    const file = await readFile(given, deviceToday(), run);

    if (file.kind === 'cards') {
      const { source } = file;

      file.refused.forEach(card =>
        batch.refusals.push({ fileName, card, problem: card.problem })
      );
      await run(
        mapInSteps(file.cards, [1, 1], card => {
          const key = `${card.startNumber} ${toCardKey({ source, id: card.id })}`;
          const holder = findCardHolder(card, source, history);

          // Some ranges write a new file after every shot.
          if (card.shots.length > (cards.get(key)?.card.shots.length ?? 0)) {
            cards.set(key, {
              key,
              card,
              source,
              fileName,
              fileCards: file.cards,
              presence: holder
                ? holder.isDeleted
                  ? 'deleted'
                  : 'known'
                : 'new',
              stored: holder?.session,
              isYours: isYours(card)
            });
          }
        })
      );
    } else if (file.kind === 'sheets') {
      await run(
        mapInSteps(file.tables, [1, 1], table =>
          batch.sheets.push({
            title: joinFacts(fileName, file.tables.length > 1 && table.name),
            table,
            layout: guessLayout(table.rows, getDeviceDateOrder())
          })
        )
      );
    } else {
      batch.exports.push({
        ...file,
        fileName,
        records: await run(identifyRecords(file.records, store, history))
      });
    }
  }

  for (const [at, given] of files.entries()) {
    try {
      await addFile(given, at);
    } catch (error) {
      if (error instanceof CancelledError) {
        throw error;
      }

      if (!(error instanceof FileError)) {
        console.warn(error);
      }

      batch.refusals.push({
        fileName: given.name,
        problem: error instanceof FileError ? error.problem : undefined
      });
    }
  }

  return {
    ...batch,
    cards: partition([...cards.values()], card => card.isYours).flat()
  };
}
