import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { nameKey } from '@shooting/domain/gear/names';
import { ORDINARY_QUOTA } from '@shooting/domain/licences/quota-ledger';
import {
  parseDecimal,
  parseWholeNumber,
  withoutCurrency
} from '@shooting/domain/numbers/typed-number';
import type { Steps } from '@shooting/domain/steps';
import type { Table } from '../open/open-file.types';
import { NO, YES } from './read-annotations';
import { readEachRow, type RowCells } from './read-rows';
import { refuseRow } from './row-error';
import type { SheetLayout, SheetPurchase, SheetReading } from './sheet.types';

const MAX_QUANTITY = 1_000_000;
const MAX_PRICE = 1_000_000;
const MAX_PRICE_PER_ROUND = 100;
const AT_RANGE = /\b(?:range|campo|galeria)\b/;
const RELOAD = /^(?:reload|recarga)/;
const QUOTA = /^(?:quota|cupo(?: anual)?)$|\bordinar/;

function readPrice(text: string, max: number): number | undefined {
  const { value = NaN } = parseDecimal(withoutCurrency(text), max);

  if (text && !(value >= 0 && value <= max)) {
    refuseRow('bad-price', text);
  }

  return text ? value : undefined;
}

/** A permit column may also say that a purchase used none. */
function readCharge(cells: RowCells): Partial<SheetPurchase> {
  const permit = cells.getText('permit');
  const key = nameKey(permit ?? '');

  if (YES.test(nameKey(cells.get('atRange'))) || AT_RANGE.test(key)) {
    return { isUsedAtRange: true };
  }

  if (RELOAD.test(key)) {
    return { isReload: true };
  }

  return NO.test(key) || QUOTA.test(key)
    ? { chargedTo: ORDINARY_QUOTA }
    : { permit };
}

function readPurchase(cells: RowCells): SheetPurchase {
  const calibre = cells.getText('calibre');
  const quantityText = cells.get('quantity');
  const { value: quantity = 0 } = parseWholeNumber(
    quantityText.replace(/\s*(?:uds?|unidades|cartuchos|rounds|rds)\.?$/i, '')
  );

  if (quantity < 1 || quantity > MAX_QUANTITY) {
    refuseRow('bad-quantity', quantityText);
  }

  const paid =
    readPrice(cells.get('totalPrice'), MAX_PRICE) ??
    quantity *
      (readPrice(cells.get('pricePerRound'), MAX_PRICE_PER_ROUND) ?? NaN);

  return {
    row: cells.row,
    day: cells.day,
    ammunition:
      cells.getText('ammunition') ?? calibre ?? refuseRow('no-ammunition'),
    calibre,
    quantity,
    totalPriceCents: Number.isNaN(paid) ? undefined : Math.round(paid * 100),
    licence: cells.getText('licence'),
    firearm: cells.getText('firearm'),
    lotNumber: cells.getText('lot'),
    shop: cells.getText('shop'),
    ...readCharge(cells)
  };
}

export function readPurchases(
  { rows }: Table,
  layout: SheetLayout,
  today: PlainDate
): Steps<SheetReading<SheetPurchase>> {
  return readEachRow(rows, layout, today, cells => [readPurchase(cells)]);
}
