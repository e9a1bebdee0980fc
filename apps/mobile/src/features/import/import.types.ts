import type { FileCard, RefusedCard } from '@shooting/files/cards/file-card';
import type { FileProblem } from '@shooting/files/file-error';
import type { KnownRecord } from '@shooting/files/import/add-account';
import type { Presence } from '@shooting/files/import/import-journal';
import type { Table } from '@shooting/files/open/open-file.types';
import type { SheetLayout } from '@shooting/files/sheet/sheet.types';

export interface ListedCard {
  key: string;
  card: FileCard;
  source: string;
  fileName: string;
  fileCards: readonly FileCard[];
  presence: Presence;
  /** Of the session that has the card already. */
  stored?: { disciplineCode: string | null; day: string };
  /** It has the name or the start number that the user picked before. */
  isYours: boolean;
}

export interface ListedSheet {
  title: string;
  table: Table;
  layout: SheetLayout;
}

export interface ListedExport {
  fileName: string;
  exportedAt?: string;
  records: KnownRecord[];
  invalidCount: number;
}

/** A whole file, or one card of it. Without a problem, the file could not be opened. */
export interface Refusal {
  fileName: string;
  problem?: FileProblem;
  card?: RefusedCard;
}

/** All that the chosen files hold. */
export interface ImportBatch {
  cards: ListedCard[];
  sheets: ListedSheet[];
  exports: ListedExport[];
  refusals: Refusal[];
}
