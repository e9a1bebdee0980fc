import { memoize } from 'es-toolkit/function';
import { createInstantFormatter } from '../dates/instant-text';
import { getZoneOffset } from '../dates/time-zone';
import type { DisciplineReference } from '../disciplines/catalogue';
import type { Entity } from '../schemas/kinds';
import type { AmmoChoice } from '../schemas/session-ammo.schema';
import type { Session, SessionSource } from '../schemas/session.schema';
import { numberShots } from '../sessions/counted-shots';
import { getFirstCard } from '../sessions/session-source';
import {
  formatCell,
  getSeparator,
  LINE_END,
  toCsv,
  type CsvCell,
  type DecimalMark
} from './csv';
import { formatOtherLots } from './other-lots-cell';
import { getSummary, type SummarySource } from './summary-source';

export type ShotRole = 'scored' | 'warmup' | 'setAside';

export interface TableOptions extends SummarySource {
  decimalMark: DecimalMark;
  timeZone: string;
  heading(column: SessionColumn | ShotColumn): string;
  disciplineName(session: DisciplineReference): string;
  sourceName(source: SessionSource): string;
  roleName(role: ShotRole): string;
  /** Of a firearm, a lot or an ammunition profile. */
  gearName(id: string | undefined): string | undefined;
}

const SESSION_COLUMNS = [
  'day',
  'time',
  'discipline',
  'source',
  'shots',
  'warmupShots',
  'total',
  'maxTotal',
  'innerTens',
  'seriesTotals',
  'potential',
  'meanRadius',
  'rhythm',
  'firearm',
  'ammunition',
  'notes',
  'sessionId',
  'isMatch',
  'matchName',
  'venue',
  'matchLevel',
  'rank',
  'fieldSize',
  'dryFireMin',
  'otherLots'
] as const;

const SHOT_COLUMNS = [
  'day',
  'discipline',
  'role',
  'series',
  'shot',
  'value',
  'innerTen',
  'x',
  'y',
  'time',
  'sessionId'
] as const;

export type SessionColumn = (typeof SESSION_COLUMNS)[number];
export type ShotColumn = (typeof SHOT_COLUMNS)[number];

type Table = ReturnType<typeof startTable>;

function startTable(
  columns: readonly (SessionColumn | ShotColumn)[],
  options: TableOptions
) {
  const { decimalMark } = options;

  return {
    headings: toCsv(
      [columns.map(column => options.heading(column))],
      decimalMark
    ),
    // Most cells recur, and checking a text or rounding a number is slow.
    format: memoize((cell: CsvCell) => formatCell(cell, decimalMark)),
    formatTime: createInstantFormatter().formatTime,
    separator: getSeparator(decimalMark)
  };
}

function toHundredths(value: number | null | undefined): number | null {
  return value == null ? null : Math.round(value * 100) / 100;
}

/** The offset at a session's start serves all its shots. */
function getSessionOffset(session: Session, options: TableOptions): number {
  return getZoneOffset(
    Date.parse(session.date),
    session.timeZone ?? options.timeZone
  );
}

function getDisciplineName(session: Session, options: TableOptions): CsvCell {
  return session.disciplineCode
    ? options.disciplineName(session)
    : getFirstCard(session)?.exerciseName;
}

function toSessionRow(
  session: Entity<'sessions'>,
  options: TableOptions,
  { formatTime }: Table
): Record<SessionColumn, CsvCell> {
  const summary = getSummary(options, session.id, session);
  const nameAmmo = ({ ammoLotId, ammoProfileId }: AmmoChoice) =>
    options.gearName(ammoLotId ?? ammoProfileId);

  return {
    day: session.day,
    time: formatTime(summary.shotAt + getSessionOffset(session, options)),
    discipline: getDisciplineName(session, options),
    source: options.sourceName(summary.source),
    shots: summary.shotCount,
    warmupShots: summary.warmupShots,
    total: summary.total,
    maxTotal: summary.total === null ? null : summary.maxTotal,
    innerTens: summary.innerTens,
    seriesTotals: summary.totalsBy
      ? null
      : summary.series.length === 1
        ? summary.total
        : summary.series
            .map(({ total }) => String(total).replace('.', options.decimalMark))
            .join(' | '),
    potential: summary.potential,
    meanRadius: toHundredths(summary.meanRadiusMm),
    rhythm: toHundredths(summary.rhythm?.meanSec),
    firearm: options.gearName(session.firearmId),
    ammunition: nameAmmo(session),
    otherLots: formatOtherLots(
      session.otherLots?.map(lot => ({ ...lot, name: nameAmmo(lot) })) ?? []
    ),
    notes: session.notes,
    sessionId: session.id,
    isMatch: Number(summary.isMatch),
    matchName: session.matchName,
    venue: session.venue,
    matchLevel: session.matchLevel,
    rank: session.rank,
    fieldSize: session.fieldSize,
    dryFireMin: session.dryFireMin
  };
}

/** A table comes in parts, a session at a time, so no history is too long for memory. */
export function* sessionsCsv(
  sessions: Iterable<Entity<'sessions'>>,
  options: TableOptions
): Generator<string> {
  const table = startTable(SESSION_COLUMNS, options);
  const { headings, format, separator } = table;

  yield headings;

  for (const session of sessions) {
    const row = toSessionRow(session, options, table);

    yield (
      SESSION_COLUMNS.map(column => format(row[column])).join(separator) +
      LINE_END
    );
  }
}

export function* shotsCsv(
  sessions: Iterable<Entity<'sessions'>>,
  options: TableOptions
): Generator<string> {
  const table = startTable(SHOT_COLUMNS, options);
  const { headings, format, formatTime, separator: s } = table;
  const roleCells = {
    scored: format(options.roleName('scored')) + s,
    warmup: format(options.roleName('warmup')) + s,
    aside: format(options.roleName('setAside')) + s
  };
  const [otherShot, innerTen] = [`${s}0${s}`, `${s}1${s}`];

  // One template a line, in the order of SHOT_COLUMNS: a list of cells for each shot is slow.
  function toLines(session: Entity<'sessions'>): string {
    const { shots, roles } = numberShots(session);
    const offset = getSessionOffset(session, options);
    const start = `${format(session.day)}${s}${format(getDisciplineName(session, options))}${s}`;
    const end = `${s}${format(session.id)}${LINE_END}`;

    return shots
      .map(({ seriesNo, index, value, isX, xMm, yMm, firedAt }, place) => {
        const role = roleCells[roles[place] ?? 'scored'];
        const time = firedAt === undefined ? '' : formatTime(firedAt + offset);

        return `${start}${role}${seriesNo}${s}${index}${s}${format(value)}${isX ? innerTen : otherShot}${format(xMm)}${s}${format(yMm)}${s}${time}${end}`;
      })
      .join('');
  }

  yield headings;

  for (const session of sessions) {
    yield toLines(session);
  }
}
