import type { PlainDate } from '@shooting/domain/dates/plain-date';
import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import type { NamedLot } from '@shooting/domain/export/other-lots-cell';
import type { Purchase } from '@shooting/domain/gear/gear-records';
import type { Card } from '@shooting/domain/import/card';
import type { Annotations } from '@shooting/domain/schemas/session.schema';
import type { PlacedShot } from '../cards/file-card';
import type { DateOrder } from '@shooting/domain/dates/typed-date';
import type { RowProblem } from './row-error';

/** What a column can hold, in each kind of sheet. `shots` is the app's own table of shots. */
export const COLUMN_ROLES = {
  sessions: [
    'date',
    'time',
    'discipline',
    'shots',
    'total',
    'innerTens',
    'series',
    'stage',
    'maxTotal',
    'warmupShots',
    'dryFire',
    'match',
    'matchName',
    'matchLevel',
    'venue',
    'rank',
    'fieldSize',
    'firearm',
    'ammunition',
    'otherLots',
    'notes',
    'sessionId'
  ],
  purchases: [
    'date',
    'ammunition',
    'calibre',
    'quantity',
    'totalPrice',
    'pricePerRound',
    'licence',
    'firearm',
    'lot',
    'shop',
    'permit',
    'atRange'
  ],
  shots: [
    'date',
    'discipline',
    'shotRole',
    'seriesNo',
    'shotNo',
    'value',
    'isX',
    'x',
    'y',
    'time',
    'sessionId'
  ]
} as const;

export type SheetKind = keyof typeof COLUMN_ROLES;
export type ColumnRole<Kind extends SheetKind = SheetKind> =
  (typeof COLUMN_ROLES)[Kind][number];

/** How a table is read. It starts as a guess, which the user corrects. */
export interface SheetLayout {
  kind: SheetKind;
  /** Empty where the sheet has none. */
  headings: readonly string[];
  /** The first row under the headings, from 0. */
  firstRow: number;
  roles: (ColumnRole | null)[];
  dateOrder: DateOrder;
  /** `dates` where the column settles it, `locale` where it could be either, and null where it plays no part. */
  dateOrderSource: 'dates' | 'locale' | null;
}

export interface SheetContext {
  today: PlainDate;
  /** The name is empty where the row gives none. */
  findDiscipline(name: string): Discipline | undefined;
}

interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  day: PlainDate;
  firearm?: string;
}

export interface SheetSession
  extends SheetRow, Pick<Card, 'totals' | 'totalsBy' | 'scoring'> {
  timeMs?: number;
  discipline: Discipline;
  shotCount: number;
  total: number | null;
  innerTens: number | null;
  shots?: PlacedShot[];
  annotations: Annotations;
  ammunition?: string;
  otherLots?: NamedLot[];
  /** From one of the app's own tables. */
  sessionId?: string;
  /** The rows of its day that add up to it. */
  sumOfRows?: number[];
}

export interface SheetPurchase
  extends
    SheetRow,
    Pick<
      Purchase,
      | 'quantity'
      | 'totalPriceCents'
      | 'lotNumber'
      | 'shop'
      | 'chargedTo'
      | 'isUsedAtRange'
      | 'isReload'
    > {
  ammunition: string;
  calibre?: string;
  licence?: string;
  permit?: string;
}

export interface SheetReading<Item> {
  items: Item[];
  problems: ({ row: number } & RowProblem)[];
}
