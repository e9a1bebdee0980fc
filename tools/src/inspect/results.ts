import { localDayAt } from '@shooting/domain/dates/time-zone';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { finish } from '@shooting/domain/steps';
import { guessDisciplineByName } from '@shooting/files/cards/discipline-names';
import { getLocaleOrder } from '@shooting/domain/dates/typed-date';
import { guessLayout } from '@shooting/files/sheet/guess-layout';
import { readSessions } from '@shooting/files/sheet/read-sessions';
import { describeRowProblem } from '@shooting/files/sheet/row-error';
import type { Inspector } from './inspector';
import { readGivenFile } from './read-given-file';

function readLocaleOrder(locale: string | undefined) {
  try {
    return getLocaleOrder(locale?.replace('_', '-'));
  } catch {
    throw new Error(`--locale must be a tag such as es-ES, not "${locale}".`);
  }
}

export const inspectResults: Inspector = async (
  path,
  { locale, discipline }
) => {
  const { find, all } = BUILT_IN_CATALOGUE;
  const today = localDayAt(
    Date.now(),
    Intl.DateTimeFormat().resolvedOptions().timeZone
  );
  const localeOrder = readLocaleOrder(locale);

  if (discipline !== undefined && !find(discipline)) {
    throw new Error(
      `--discipline must be one of ${all.map(({ code }) => code).join(', ')}, not "${discipline}".`
    );
  }

  const file = await readGivenFile(path, today);

  if (file.kind !== 'sheets') {
    throw new Error(
      `This is not a shooter’s own sheet: its format is ${file.format}.`
    );
  }

  const readings = file.tables.flatMap(table => {
    const layout = guessLayout(table.rows, localeOrder);

    return layout.kind === 'purchases'
      ? []
      : finish(
          readSessions(table, layout, {
            today,
            findDiscipline: name =>
              find(guessDisciplineByName(name) ?? discipline)
          })
        );
  });
  const rows = readings.flatMap(({ items }) => items);
  const sums = rows.flatMap(({ row, sumOfRows }) =>
    sumOfRows
      ? { row, code: 'sum-row' as const, value: sumOfRows.join(', ') }
      : []
  );

  if (readings.length === 0) {
    throw new Error('This sheet lists purchases, not results.');
  }

  return {
    sessions: rows
      .filter(({ sumOfRows }) => !sumOfRows)
      .map(({ day, discipline: { code }, shotCount, total, innerTens }) => ({
        day,
        disciplineCode: code,
        shotCount,
        total,
        innerTens
      })),
    problems: [...readings.flatMap(({ problems }) => problems), ...sums]
      .sort((a, b) => a.row - b.row)
      .map(problem => ({
        row: problem.row,
        message: describeRowProblem(problem)
      }))
  };
};
