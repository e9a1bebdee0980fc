import { guessCourse } from '../../cards/card-course';
import {
  identifyShots,
  listScored,
  readEachCard,
  type CardLabel,
  type FileCard,
  type FileShot
} from '../../cards/file-card';
import { parseClock } from '@shooting/domain/dates/typed-date';
import {
  assertTotal,
  parseShotValue,
  parseTotal,
  shareDecimals
} from '../../cards/printed-values';
import { refuseValue } from '../../file-error';
import type { Format } from '../../format';
import { readAllRows, toHeadingKey } from '../../open/csv';
import type { Row } from '../../open/open-file.types';

/** The report is laid out like a page, so only the order of its filled cells means anything. */
type Report = Row[];

function findValue(report: Report, label: string): string | undefined {
  const isLabel = (cell: string) => toHeadingKey(cell) === label;
  const row = report.find(cells => cells.some(isLabel));

  return row?.[row.findIndex(isLabel) + 1];
}

function findHeading(report: Report): Row {
  const end = report.findIndex(([cell = '']) => toHeadingKey(cell) === 'total');

  return (
    report
      .slice(0, end)
      .reverse()
      .find(cells => cells.length > 1 && parseClock(cells.at(-1))) ?? []
  );
}

/** Only their number is printed, and they are the shots nearest the centre. */
function markInnerTens(shots: FileShot[], count: number): void {
  if (!shots.some(shot => shot.isX)) {
    listScored(shots)
      .filter(({ value }) => value >= 10)
      .sort((a, b) => b.value - a.value)
      .slice(0, count)
      .forEach(shot => (shot.isX = true));
  }
}

function readCard(report: Report, { exerciseName }: CardLabel): FileCard {
  const printed = parseTotal(findValue(report, 'total'));
  const clockMs = parseClock(findHeading(report).at(-1));
  const series: FileShot[][] = [];

  report.forEach(([label = '', ...cells], at) => {
    const key = toHeadingKey(label);

    if (/^series\d+$/.test(key)) {
      series.push(
        cells.map(
          cell => parseShotValue(cell) ?? refuseValue('score', cell, at + 1)
        )
      );
    } else if (key === 'seriestotal' && series.length > 0) {
      assertTotal(series.at(-1) ?? [], parseTotal(cells[0])?.total);
    }
  });

  const shots = shareDecimals(series.flat());

  assertTotal(shots, printed?.total);
  markInnerTens(
    shots,
    parseTotal(findValue(report, 'innertens'))?.total ?? printed?.innerTens ?? 0
  );

  return {
    id: `${clockMs ?? ''}-${identifyShots(shots.slice(0, 10))}`,
    clockMs,
    shots,
    ...guessCourse(shots, exerciseName)
  };
}

export const siusReport: Format = {
  name: 'sius-report',
  recognises: ({ firstRows }) =>
    [/^\s*total:\s*$/i, /^\s*series\s1:\s*$/i].every(label =>
      firstRows.some(cells => cells.some(cell => label.test(cell)))
    ),
  *read(file) {
    const rows = yield* readAllRows(file);

    return yield* readEachCard(
      [rows.map(cells => cells.filter(Boolean))],
      report => ({ exerciseName: findHeading(report)[0] }),
      readCard
    );
  }
};
