import { groupBy } from '@shooting/domain/group-by';
import { guessCourse } from '../../cards/card-course';
import {
  identifyShots,
  readEachCard,
  type FileCard
} from '../../cards/file-card';
import {
  parsePosition,
  parseShotValue,
  shareDecimals
} from '../../cards/printed-values';
import { refuseValue } from '../../file-error';
import type { Format } from '../../format';
import { findColumns, readAllRows } from '../../open/csv';
import type { Row } from '../../open/open-file.types';

const COLUMNS = ['shotnumber', 'scannumber', 'score', 'x', 'y'] as const;

function readCard(table: Row[]): FileCard {
  const headerAt = table.findIndex(row => findColumns(row, COLUMNS));
  const columns = findColumns(table[headerAt] ?? [], COLUMNS);
  const rows = table.flatMap((cells, at) => {
    const [number = '', scan, score, x, y] = COLUMNS.map(
      key => cells[columns?.[key] ?? -1]
    );

    return at > headerAt &&
      /\d/.test(`${x}${y}`.concat(/^\d+$/.test(number) ? number : ''))
      ? { scan, score, x, y, line: at + 1 }
      : [];
  });
  const shots = shareDecimals(
    rows.map(({ score, x, y, line }) => ({
      ...(parseShotValue(score) ?? refuseValue('score', score, line)),
      ...parsePosition(x, y, { line })
    }))
  );

  return {
    id: identifyShots(shots),
    shots,
    // Each paper card's holes are listed best first.
    unorderedRuns: groupBy(rows, row => row.scan).map(scan => scan.length),
    ...guessCourse(shots)
  };
}

export const targetScan: Format = {
  name: 'targetscan-csv',
  recognises: ({ firstRows }) =>
    firstRows.some(row => findColumns(row, COLUMNS)),
  *read(file) {
    return yield* readEachCard(
      [yield* readAllRows(file)],
      () => ({}),
      readCard
    );
  }
};
