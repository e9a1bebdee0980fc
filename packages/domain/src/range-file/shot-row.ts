import { range } from 'es-toolkit/math';
import { parseDecimal, parseWholeNumber } from '../numbers/typed-number';
import type { Position } from '../scoring/score-position';
import { RangeFileError, type RangeFileField } from './range-file-error';

/** One line of a SIUSDATA file, as the device wrote it. */
export interface ShotRow {
  /** 0 when nobody was assigned to the lane. */
  startNumber: number;
  lane: number;
  programme: number;
  programmeStage: number;
  seriesNumber: number;
  targetCode: number;
  phase: 'sighter' | 'match' | 'final';
  /** Whole rings, a decimal or a 100-ring value, as the programme was set. */
  primaryScore: number;
  secondaryScore: number;
  isInnerTen: boolean;
  position: Position | undefined;
  /** On the range's clock; the file holds no year or zone. */
  msIntoYear: number;
  eventNumber: number;
  /** Entered by an official, so its time is no firing time. */
  isInserted: boolean;
  isIgnored: boolean;
  isCorrection: boolean;
  endsProgramme: boolean;
}

export const COLUMNS = 28;

const EDIT_MARK = { none: 0, inserted: 1, ignored: 2 };
const PHASE = { sighter: 0, final: 8 };
const GRAND_TOTAL_BIT = 4;
const NO_POSITION_MM = -3000;
const LARGEST_WHOLE = 2 ** 32;
const FARTHEST_MM = 10_000;
const HUNDREDTHS_IN_DAY = 8_640_000;
const LONGEST_QUOTED_VALUE = 30;

/** Most cells are among these, and a phone looks one up far faster than it parses it. */
const SMALL_NUMBERS: Partial<Record<string, number>> = Object.assign(
  Object.create(null),
  range(256)
);
const NOT_WHOLE = /\D/;
const NOT_DECIMAL = /[^\d.-]/;
const EXPONENT = /^[-+]?\d+([.,]\d+)?e[-+]?\d+$/i;

/** NaN for anything that is no number in a spreadsheet's spelling. */
export function numberIn(cell: string, isWhole = false): number {
  const plain =
    SMALL_NUMBERS[cell] ??
    (cell && !(isWhole ? NOT_WHOLE : NOT_DECIMAL).test(cell) ? +cell : NaN);

  // Not NaN.
  if (plain < Infinity) {
    return plain;
  }

  const text = cell.trim();

  if (EXPONENT.test(text)) {
    return Number(text.replace(',', '.'));
  }

  // No decimal column reaches a thousand in earnest, so "1,250" is a fraction.
  return (
    (isWhole ? parseWholeNumber(text) : parseDecimal(text, 0)).value ?? NaN
  );
}

/** A narrow spreadsheet column saves 2267808680 as 2.27E+09, which the clock column exposes. */
function isRounded(timeCell: string, time: number, clockCell: string): boolean {
  if (!NOT_WHOLE.test(timeCell) || !EXPONENT.test(timeCell.trim())) {
    return false;
  }

  const [hours = NaN, minutes = NaN, seconds = NaN] = clockCell
    .split(':')
    .map(part => numberIn(part));

  return (
    Math.round((hours * 3600 + minutes * 60 + seconds) * 100) !==
    time % HUNDREDTHS_IN_DAY
  );
}

export function shotRowOf(cells: readonly string[], line: number): ShotRow {
  function refuse(column: number, field: RangeFileField): never {
    const value = (cells[column] ?? '').trim().slice(0, LONGEST_QUOTED_VALUE);

    throw new RangeFileError({ code: 'bad-value', line, field, value });
  }

  function whole(column: number, field: RangeFileField, max = LARGEST_WHOLE) {
    const value = numberIn(cells[column] ?? '', true);

    return value % 1 === 0 && value >= 0 && value <= max
      ? value
      : refuse(column, field);
  }

  function decimal(
    column: number,
    field: RangeFileField,
    min: number,
    max: number
  ) {
    const value = numberIn(cells[column] ?? '');

    return value >= min && value <= max ? value : refuse(column, field);
  }

  const primaryScore = decimal(1, 'score', 0, 100);
  const phase = whole(2, 'phase');
  const xMm = decimal(8, 'position', -FARTHEST_MM, FARTHEST_MM);
  const yMm = decimal(9, 'position', -FARTHEST_MM, FARTHEST_MM);
  const editMark = whole(16, 'mark');
  const isInserted = editMark === EDIT_MARK.inserted || whole(13, 'mark') > 0;
  const time = whole(22, 'time', 366 * HUNDREDTHS_IN_DAY);
  const isUnplaced =
    xMm === yMm &&
    (xMm === NO_POSITION_MM ||
      (xMm === 0 && (isInserted || primaryScore < 10)));

  if (primaryScore >= 11 && !Number.isInteger(primaryScore)) {
    refuse(1, 'score');
  }

  if (isRounded(cells[22] ?? '', time, cells[6] ?? '')) {
    throw new RangeFileError({ code: 'rounded-time', line });
  }

  return {
    startNumber: whole(0, 'startNumber'),
    lane: whole(3, 'lane'),
    programme: whole(14, 'programme'),
    programmeStage: whole(15, 'programme'),
    seriesNumber: whole(18, 'series'),
    targetCode: whole(26, 'target'),
    phase:
      phase === PHASE.sighter
        ? 'sighter'
        : phase === PHASE.final
          ? 'final'
          : 'match',
    primaryScore,
    secondaryScore: decimal(4, 'score', 0, 1000),
    isInnerTen: whole(7, 'innerTen', 1) === 1,
    position: isUnplaced ? undefined : { xMm, yMm },
    msIntoYear: time * 10,
    eventNumber: whole(20, 'mark'),
    isInserted,
    isIgnored: editMark === EDIT_MARK.ignored,
    isCorrection: editMark !== EDIT_MARK.none,
    endsProgramme: (whole(17, 'mark') & GRAND_TOTAL_BIT) > 0
  };
}
