import {
  hasExponent,
  MAX_POSITION_MM,
  parseNumber
} from '../../cards/printed-values';
import { FileError, refuseValue, type FileField } from '../../file-error';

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
  xMm: number | undefined;
  yMm: number | undefined;
  /** From the centre in 0.01 mm, which shows the unit of the position. Only a few are ever parsed. */
  distanceText: string | undefined;
  /** On the range's clock; the file holds no year or zone. */
  msIntoYear: number;
  eventNumber: number;
  /** Entered by an official, so its time is no firing time. */
  isInserted: boolean;
  isIgnored: boolean;
  isCorrection: boolean;
  endsProgramme: boolean;
}

/** Some versions leave out the last two of the 28. */
export const MIN_COLUMNS = 26;
export const ALL_COLUMNS = 28;
export const NO_TARGET_CODE = -1;

const EDIT_MARK = { none: 0, inserted: 1, ignored: 2 };
const PHASE = { sighter: 0, final: 8 };
const GRAND_TOTAL_BIT = 4;
export const NO_POSITION_MM = -3000;
const MAX_WHOLE = 2 ** 32;
const CROSS_FIRE_LOG_TYPE = 10;
const HUNDREDTHS_IN_DAY = 8_640_000;

/** A narrow spreadsheet column saves 2267808680 as 2.27E+09, which the clock column exposes. */
function isRounded(timeCell: string, time: number, clockCell: string): boolean {
  if (!hasExponent(timeCell)) {
    return false;
  }

  const [hours = NaN, minutes = NaN, seconds = NaN] = clockCell
    .split(':')
    .map(part => parseNumber(part));

  return (
    Math.round((hours * 3600 + minutes * 60 + seconds) * 100) !==
    time % HUNDREDTHS_IN_DAY
  );
}

export function parseShotRow(cells: readonly string[], line: number): ShotRow {
  function refuse(column: number, field: FileField): never {
    return refuseValue(field, cells[column], line);
  }

  function whole(column: number, field: FileField, max = MAX_WHOLE) {
    const value = parseNumber(cells[column] ?? '', true);

    return value % 1 === 0 && value >= 0 && value <= max
      ? value
      : refuse(column, field);
  }

  function decimal(column: number, field: FileField, min: number, max: number) {
    const value = parseNumber(cells[column] ?? '');

    return value >= min && value <= max ? value : refuse(column, field);
  }

  const primaryScore = decimal(1, 'score', 0, 100);
  const phase = whole(2, 'phase');
  const xMm = decimal(8, 'position', -MAX_POSITION_MM, MAX_POSITION_MM);
  const yMm = decimal(9, 'position', -MAX_POSITION_MM, MAX_POSITION_MM);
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
    throw new FileError({ code: 'rounded-time', line });
  }

  return {
    startNumber: whole(0, 'startNumber'),
    lane: whole(3, 'lane'),
    programme: whole(14, 'programme'),
    programmeStage: whole(15, 'programme'),
    seriesNumber: whole(18, 'series'),
    targetCode: cells[26] ? whole(26, 'target') : NO_TARGET_CODE,
    phase:
      phase === PHASE.sighter
        ? 'sighter'
        : phase === PHASE.final
          ? 'final'
          : 'match',
    primaryScore,
    secondaryScore: decimal(4, 'score', 0, 1000),
    isInnerTen: whole(7, 'innerTen', 1) === 1,
    xMm: isUnplaced ? undefined : xMm,
    yMm: isUnplaced ? undefined : yMm,
    distanceText: cells[5],
    msIntoYear: time * 10,
    eventNumber: whole(20, 'mark'),
    isInserted,
    isIgnored:
      editMark === EDIT_MARK.ignored ||
      whole(21, 'mark') === CROSS_FIRE_LOG_TYPE,
    isCorrection: editMark !== EDIT_MARK.none,
    endsProgramme: (whole(17, 'mark') & GRAND_TOTAL_BIT) > 0
  };
}
