import { guessDisciplineByName } from '@shooting/files/cards/discipline-names';
import { nameKey } from '@shooting/domain/gear/names';
import type { Steps } from '@shooting/domain/steps';
import { identifyPurchases } from '@shooting/files/import/add-purchases';
import { identifySessions } from '@shooting/files/import/add-sheet';
import type { Correction } from '@shooting/files/import/corrections/find-corrections';
import { readImportHistory } from '@shooting/files/import/import-draft';
import {
  findSheetCorrections,
  type SheetRow,
  type SheetRows
} from '@shooting/files/import/sheet-rows';
import { readPurchases } from '@shooting/files/sheet/read-purchases';
import { readSessions } from '@shooting/files/sheet/read-sessions';
import type {
  SheetLayout,
  SheetReading
} from '@shooting/files/sheet/sheet.types';
import { uniqBy, xor } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { startDraft } from '@/features/import/import.repository';
import type { ListedSheet } from '@/features/import/import.types';
import { attempt } from '@/lib/actions';
import { runInSlices } from '@/lib/run-in-slices';
import { deviceToday } from '@/lib/use-today';
import type { OpenAccount } from '@/store/account.store';
import { readCatalogue } from '@/store/catalogue';
import { readSettings } from '@/store/settings';
import { useAccount } from '@/store/use-account';

/** More than this is a wrong column, not a shooter's disciplines. */
const MAX_QUESTIONS = 30;

/** A discipline's code for each name, or null to leave its rows out. */
type Answers = ReadonlyMap<string, string | null>;

export interface DisciplineQuestion {
  key: string;
  /** Empty for the rows of one sheet that name none. */
  name: string;
  sheetTitle: string;
  /** Undefined while it is open. */
  code: string | null | undefined;
  wasGuessed: boolean;
}

export interface SheetPreview extends SheetRows {
  problems: SheetReading<unknown>['problems'];
  questions: DisciplineQuestion[];
}

export type SheetPreviews = ReturnType<typeof useSheetPreviews>;
export type { SheetRow };

/** A sum of other rows, and what the user has deleted, stay out unless ticked. */
export function startsTicked({ presence, item }: SheetRow): boolean {
  return presence !== 'deleted' && !('sumOfRows' in item);
}

function* previewSheet(
  account: OpenAccount,
  { title, table, layout }: ListedSheet,
  answers: Answers
): Steps<SheetPreview> {
  const { store, user } = account;
  const catalogue = readCatalogue(store);
  const today = deviceToday();

  function toQuestion(name: string): DisciplineQuestion {
    const key = name ? nameKey(name) : `\n${title}`;
    const guess =
      store.list('disciplines').find(own => nameKey(own.name) === key)?.id ??
      catalogue.find(name && readSettings(account).exerciseDisciplines[name])
        ?.code ??
      guessDisciplineByName(name) ??
      undefined;

    return {
      key,
      name,
      sheetTitle: title,
      code: answers.has(key) ? answers.get(key) : guess,
      wasGuessed: guess !== undefined
    };
  }

  if (layout.kind === 'purchases') {
    const { items, problems } = yield* readPurchases(table, layout, today);

    return {
      sessions: [],
      purchases: yield* identifyPurchases(items, { store }),
      problems,
      questions: []
    };
  }

  const { items, problems, disciplineNames } = yield* readSessions(
    table,
    layout,
    {
      today,
      findDiscipline: name => catalogue.find(toQuestion(name).code)
    }
  );

  return {
    sessions: yield* identifySessions(items, readImportHistory(store, user.id)),
    purchases: [],
    problems,
    questions: disciplineNames.slice(0, MAX_QUESTIONS).map(toQuestion)
  };
}

function* previewSheets(
  account: OpenAccount,
  sheets: readonly ListedSheet[],
  answers: Answers
) {
  const previews: SheetPreview[] = [];

  for (const sheet of sheets) {
    previews.push(yield* previewSheet(account, sheet, answers));
  }

  const corrections = yield* findSheetCorrections(
    startDraft(account),
    previews
  );

  return { sheets, answers, previews, corrections };
}

/** Each sheet as it would be imported, read again in slices whenever the user corrects something. */
export function useSheetPreviews(listed: readonly ListedSheet[]) {
  const account = useAccount();
  const [sheets, setSheets] = useState(listed);
  const [answers, setAnswers] = useState<Answers>(new Map());
  const [read, setRead] = useState<{
    sheets: unknown;
    answers: Answers;
    previews: SheetPreview[];
    corrections: Map<SheetRow, Correction>;
  }>();
  const [flipped, setFlipped] = useState<string[]>([]);
  const [overruled, setOverruled] = useState<string[]>([]);
  const previews = read?.previews ?? [];
  const toRowKey = (sheet: number, { item }: SheetRow) =>
    `${sheet} ${item.row} ${'total' in item ? item.total : ''}`;
  const findCorrection = (row: SheetRow) => read?.corrections.get(row);

  useEffect(() => {
    const reading = new AbortController();

    void attempt(async () => {
      const result = await runInSlices(
        previewSheets(account, sheets, answers),
        { signal: reading.signal }
      );

      setRead(last => result ?? last);
    });

    return () => reading.abort();
  }, [account, sheets, answers]);

  return {
    sheets,
    previews,
    isReading:
      sheets.length > 0 &&
      (read?.sheets !== sheets || read.answers !== answers),
    questions: uniqBy(
      previews.flatMap(({ questions }) => questions),
      ({ key }) => key
    ).map(question =>
      answers.has(question.key)
        ? { ...question, code: answers.get(question.key) }
        : question
    ),
    isAnswered: ({ key }: DisciplineQuestion) => answers.has(key),
    answer: ({ key }: DisciplineQuestion, code: string | null) =>
      setAnswers(new Map(answers).set(key, code)),
    setLayout: (at: number, layout: SheetLayout) =>
      setSheets(
        sheets.map((sheet, place) =>
          place === at ? { ...sheet, layout } : sheet
        )
      ),
    isTicked: (sheet: number, row: SheetRow) =>
      startsTicked(row) !==
      (flipped.length > 0 && flipped.includes(toRowKey(sheet, row))),
    findCorrection,
    isCorrecting(sheet: number, row: SheetRow) {
      const correction = findCorrection(row);

      return (
        correction !== undefined &&
        correction.isSafe !== overruled.includes(toRowKey(sheet, row))
      );
    },
    toggleCorrection: (sheet: number, row: SheetRow) =>
      setOverruled(xor(overruled, [toRowKey(sheet, row)])),
    toggle: (sheet: number, row: SheetRow) =>
      setFlipped(xor(flipped, [toRowKey(sheet, row)]))
  };
}
