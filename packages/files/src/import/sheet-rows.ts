import type { Steps } from '@shooting/domain/steps';
import type { SheetPurchase, SheetSession } from '../sheet/sheet.types';
import { addSheetPurchases, type Charge } from './add-purchases';
import { addSheetSessions } from './add-sheet';
import {
  applyCorrections,
  findCorrections,
  type Correction
} from './corrections/find-corrections';
import { createPurchaseCorrector } from './corrections/purchase-corrector';
import { createSessionCorrector } from './corrections/session-corrector';
import type { ImportDraft } from './import-draft';
import { SHEET, type KnownRow } from './known-row';

export type SheetRow = KnownRow<SheetSession | SheetPurchase>;

export interface SheetRows {
  sessions: KnownRow<SheetSession>[];
  purchases: KnownRow<SheetPurchase>[];
}

/** What the user chose for each row of each sheet. */
interface RowChoices {
  isAdded: (sheet: number, row: SheetRow) => boolean;
  findCorrection: (sheet: number, row: SheetRow) => Correction | undefined;
  findCharge: (purchase: SheetPurchase) => Charge;
}

/** The draft is only tried on, and must not be saved. */
export function* findSheetCorrections(
  trial: ImportDraft,
  sheets: readonly SheetRows[]
): Steps<Map<SheetRow, Correction>> {
  const sessions = yield* findCorrections(
    createSessionCorrector(trial),
    sheets
      .flatMap(sheet => sheet.sessions)
      // The app's own table replaces nothing, and a new sum is no session.
      .filter(
        row => row.source === SHEET && (row.holderId ?? !row.item.sumOfRows)
      )
  );
  const purchases = yield* findCorrections(
    createPurchaseCorrector(trial),
    sheets.flatMap(sheet => sheet.purchases)
  );

  return new Map<SheetRow, Correction>([...sessions, ...purchases]);
}

export function* addSheetRows(
  draft: ImportDraft,
  sheets: readonly SheetRows[],
  { isAdded, findCorrection, findCharge }: RowChoices
): Steps<void> {
  const choose = <Row extends SheetRow>(list: (sheet: SheetRows) => Row[]) => ({
    added: sheets.flatMap((sheet, at) =>
      list(sheet).filter(row => isAdded(at, row))
    ),
    corrected: sheets.flatMap((sheet, at) =>
      list(sheet).flatMap(row => {
        const correction = findCorrection(at, row);

        return correction ? [[row, correction] as const] : [];
      })
    )
  });
  const purchases = choose(sheet => sheet.purchases);
  const sessions = choose(sheet => sheet.sessions);

  yield* addSheetPurchases(draft, purchases.added, findCharge);
  yield* addSheetSessions(draft, sessions.added);
  yield* applyCorrections(createPurchaseCorrector(draft), purchases.corrected);
  yield* applyCorrections(createSessionCorrector(draft), sessions.corrected);
}
