import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { Steps } from '@shooting/domain/steps';
import type { PdfPage } from '../pdf/pdf-page';

export interface GivenFile {
  name: string;
  /** In bytes, so that a file can be refused before it is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

/** Lets the app draw between steps. It rejects when the user cancels. */
export type RunSteps = <Result>(steps: Steps<Result>) => Promise<Result>;

export type Row = readonly string[];

export interface Table {
  /** Of a workbook's tab. */
  name?: string;
  rows: Row[];
}

export interface RowBatch {
  rows: Row[];
  /** How much of the file has been read. */
  share: number;
  hasQuotes: boolean;
}

export interface Decoding {
  /** Refuses bytes that are not UTF-8. For a file whose words are stored. */
  fatal: boolean;
}

/** A file as text, as rows and as pages. A view that does not apply is empty. */
export interface OpenFile {
  name: string;
  size: number;
  /** For a format that leaves the year out. */
  today: PlainDate;
  /** Enough of the text, and of the rows, to recognise a format by. */
  head: string;
  firstRows: Row[];
  readText(decoding?: Decoding): Iterable<string>;
  readRows(decoding?: Decoding): Iterable<RowBatch>;
  tabs: Table[];
  pages: PdfPage[];
}
