import type { ExportedRecord } from '@shooting/domain/export/account-json';
import type { Steps } from '@shooting/domain/steps';
import type { CardReading } from './cards/file-card';
import type { OpenFile, Table } from './open/open-file.types';

export type FileContents =
  | ({ kind: 'cards' } & CardReading)
  | { kind: 'sheets'; tables: Table[] }
  | {
      kind: 'account';
      exportedAt?: string;
      records: ExportedRecord[];
      invalidCount: number;
    };

export interface Format {
  name: string;
  /** What its cards are stored under, which must never change. By default, the name. */
  source?: string;
  recognises(file: OpenFile): boolean;
  /** Throws FileError. */
  read(file: OpenFile): Steps<FileContents>;
}
