import { parseOtherLots } from '@shooting/domain/export/other-lots-cell';
import { groupBy } from '@shooting/domain/group-by';
import { recordId } from '@shooting/domain/schemas/fields';
import type { Steps } from '@shooting/domain/steps';
import { memoize } from 'es-toolkit/function';
import {
  findShotCountInName,
  guessDisciplineByName
} from '../cards/discipline-names';
import { parseTime } from '@shooting/domain/dates/typed-date';
import type { Table } from '../open/open-file.types';
import { readAnnotations } from './read-annotations';
import { readEachRow, type RowCells } from './read-rows';
import { readScore, readShotCount } from './read-score';
import { readShotTable } from './read-shot-table';
import { refuseRow } from './row-error';
import type {
  SheetContext,
  SheetLayout,
  SheetReading,
  SheetSession
} from './sheet.types';

const MAX_SUMMED_ROWS = 12;

/** A row whose shots and total are those of its neighbours together would count them twice. */
function markSums(sameDay: SheetSession[]): void {
  sameDay.forEach((session, at) => {
    for (const step of [-1, 1]) {
      const rows: number[] = [];
      let shots = 0;
      let total = 0;

      for (
        let next = at + step;
        Math.abs(next - at) <= MAX_SUMMED_ROWS &&
        total < (session.total ?? 0) - 0.01;
        next += step
      ) {
        const other = sameDay[next];

        if (other?.total && !other.sumOfRows) {
          rows.push(other.row);
          shots += other.shotCount;
          total += other.total;
        }
      }

      // Parts with no count of their own were each taken for a full course.
      if (
        rows.length > 1 &&
        shots >= session.shotCount &&
        Math.abs(total - (session.total ?? 0)) < 0.01
      ) {
        session.sumOfRows ??= rows.sort((a, b) => a - b);
      }
    }
  });
}

/** A spreadsheet saves 598.0 as 598. Between decimal totals, a whole one is decimal too. */
function shareDecimalScoring(sameDiscipline: SheetSession[]): void {
  const byDay = [...sameDiscipline].sort(
    (a, b) => Number(a.day > b.day) - Number(a.day < b.day)
  );
  const wasDecimal = byDay.map(({ scoring }) => scoring === 'decimal');

  byDay.forEach((session, at) => {
    const neighbours = [wasDecimal[at - 1], wasDecimal[at + 1]];

    if (
      session.discipline.scoring === 'decimal' &&
      neighbours[0] &&
      neighbours[1] !== false
    ) {
      session.scoring = 'decimal';
    }
  });
}

/** The sessions in a table, and the names of its disciplines. */
export function* readSessions(
  table: Table,
  layout: SheetLayout,
  { today, findDiscipline }: SheetContext
): Steps<SheetReading<SheetSession> & { disciplineNames: string[] }> {
  const names = new Set<string>();
  const findCourse = memoize((name: string) => ({
    discipline: findDiscipline(name),
    shots: findShotCountInName(name)
  }));
  const nameOrBlank = (text = '') => (guessDisciplineByName(text) ? text : '');
  const hasLotsColumn = layout.roles.includes('otherLots');
  const tabName = nameOrBlank(table.name);
  const totalNames = layout.roles.flatMap((role, at) =>
    role === 'total' ? nameOrBlank(layout.headings[at]) : []
  );

  const shotsInHeading =
    totalNames.length === 1
      ? findShotCountInName(
          layout.headings[layout.roles.indexOf('total')] ?? ''
        )
      : undefined;

  function readCourse(cells: RowCells, columnName = '') {
    const name = columnName || cells.get('discipline') || tabName;
    const { discipline, shots } = findCourse(name);

    names.add(name);

    return {
      discipline:
        discipline ??
        refuseRow(name ? 'unknown-discipline' : 'no-discipline', name),
      // The user's own discipline may have any number in its name.
      shots: discipline?.name === name ? undefined : shots
    };
  }

  function readSession(
    cells: RowCells,
    totalText: string,
    columnName?: string
  ): SheetSession {
    const { discipline, shots } = readCourse(cells, columnName);
    const idText = cells.get('sessionId');
    const sessionId = idText
      ? recordId.safeParse(idText.replace(/^'/, '')).data
      : undefined;
    const annotations = readAnnotations(cells);
    const ammunition = cells.getText('ammunition');
    const lots = cells.getText('otherLots');
    const score =
      !totalText && (sessionId || annotations.dryFireMin)
        ? { shotCount: 0, total: null, innerTens: null }
        : readScore(cells, totalText, discipline, shots ?? shotsInHeading);
    const shotCount = readShotCount(cells.get('shots')) ?? score.shotCount;

    return {
      row: cells.row,
      day: cells.day,
      timeMs: parseTime(cells.get('time') || cells.get('date')),
      discipline,
      ...score,
      shotCount,
      annotations: {
        ...annotations,
        unscoredRounds: shotCount - score.shotCount || undefined
      },
      firearm: cells.getText('firearm'),
      // Before it had a column for other lots, the app's table listed them here, without their rounds.
      ammunition:
        sessionId && !hasLotsColumn ? ammunition?.split(' | ')[0] : ammunition,
      otherLots: lots
        ? (parseOtherLots(lots) ?? refuseRow('bad-lots', lots))
        : undefined,
      sessionId
    };
  }

  if (layout.kind === 'shots') {
    const reading = yield* readShotTable(
      table,
      layout,
      today,
      cells => readCourse(cells).discipline
    );

    return { ...reading, disciplineNames: [...names] };
  }

  const reading = yield* readEachRow(table.rows, layout, today, cells => {
    const totals = cells.list('total');

    return totals.some(Boolean)
      ? totals.flatMap((text, at) =>
          text ? readSession(cells, text, totalNames[at]) : []
        )
      : [readSession(cells, '', totalNames[0])];
  });
  const typed = reading.items.filter(({ sessionId }) => !sessionId);

  for (const sameDay of groupBy(typed, ({ day }) => day)) {
    markSums(sameDay);
    yield 1;
  }

  groupBy(typed, ({ discipline }) => discipline).forEach(shareDecimalScoring);

  return { ...reading, disciplineNames: [...names] };
}
