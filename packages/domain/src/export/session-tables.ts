import { wallClockAt } from '../dates/time-zone';
import type { DisciplineCode } from '../disciplines/disciplines';
import type { Entity } from '../schemas/kinds';
import type { Session } from '../schemas/session.schema';
import { countShots, type CountedShot } from '../sessions/counted-shots';
import {
  summariseSession,
  type SessionSummary
} from '../sessions/session-summary';
import { csvLines, toCsv, type CsvCell, type DecimalMark } from './csv';

export type ShotRole = 'scored' | 'warmup' | 'setAside';

export interface TableOptions {
  decimalMark: DecimalMark;
  timeZone: string;
  heading(column: SessionColumn | ShotColumn): string;
  disciplineName(code: DisciplineCode): string;
  sourceName(source: Session['source']): string;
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
  'sessionId'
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

function hundredths(value: number | null | undefined): number | null {
  return value == null ? null : Math.round(value * 100) / 100;
}

/** Reading a zone's clock is slow, so a session's offset serves all its shots. */
function clockFor(session: Session, timeZone: string) {
  const start = Date.parse(session.date);
  const offset = wallClockAt(start, timeZone) - start;

  return (instant: number) =>
    new Date(instant + offset).toISOString().slice(-13, -5);
}

function disciplineCell(
  session: Session,
  code: SessionSummary['disciplineCode'] | undefined,
  options: TableOptions
): CsvCell {
  return code ? options.disciplineName(code) : session.origin?.exerciseName;
}

function sessionRows(
  session: Entity<'sessions'>,
  options: TableOptions
): Record<SessionColumn, CsvCell>[] {
  const summary = summariseSession(session.id, session);

  return [
    {
      day: session.day,
      time: clockFor(session, options.timeZone)(summary.shotAt),
      discipline: disciplineCell(session, summary.disciplineCode, options),
      source: options.sourceName(session.source),
      shots: summary.shotCount,
      warmupShots: summary.warmupShots,
      total: summary.total,
      maxTotal: summary.total === null ? null : summary.maxTotal,
      innerTens: summary.innerTens,
      seriesTotals:
        summary.series.length === 1
          ? summary.total
          : summary.series
              .map(({ total }) =>
                String(total).replace('.', options.decimalMark)
              )
              .join(' | '),
      potential: summary.potential,
      meanRadius: hundredths(summary.meanRadiusMm),
      rhythm: hundredths(summary.rhythm?.meanSec),
      firearm: options.gearName(session.firearmId),
      ammunition: options.gearName(session.ammoLotId ?? session.ammoProfileId),
      notes: session.notes,
      sessionId: session.id
    }
  ];
}

function shotRows(
  session: Entity<'sessions'>,
  options: TableOptions
): Record<ShotColumn, CsvCell>[] {
  const counted = countShots(session);
  const clock = clockFor(session, options.timeZone);
  const discipline = disciplineCell(session, counted.discipline?.code, options);
  const inRole = (role: ShotRole, shots: CountedShot[]) => {
    const name = options.roleName(role);

    return shots.map(shot => ({ shot, role: name }));
  };

  return [
    ...inRole('scored', counted.series.flat()),
    ...inRole('warmup', counted.warmups),
    ...inRole('setAside', counted.setAside)
  ]
    .sort((a, b) => a.shot.place - b.shot.place)
    .map(({ shot, role }) => ({
      day: session.day,
      discipline,
      role,
      series: shot.seriesNo,
      shot: shot.index,
      value: shot.value,
      innerTen: Number(shot.isX),
      x: shot.xMm,
      y: shot.yMm,
      time: shot.firedAt === undefined ? null : clock(shot.firedAt),
      sessionId: session.id
    }));
}

/** A table comes in parts, a session at a time, so no history is too long for memory. */
function table<Column extends SessionColumn | ShotColumn>(
  columns: readonly Column[],
  rowsOf: (
    session: Entity<'sessions'>,
    options: TableOptions
  ) => Record<Column, CsvCell>[]
) {
  return function* (
    sessions: Iterable<Entity<'sessions'>>,
    options: TableOptions
  ): Generator<string> {
    yield toCsv(
      [columns.map(column => options.heading(column))],
      options.decimalMark
    );

    for (const session of sessions) {
      yield csvLines(
        rowsOf(session, options).map(row => columns.map(column => row[column])),
        options.decimalMark
      );
    }
  };
}

export const sessionsCsv = table(SESSION_COLUMNS, sessionRows);
export const shotsCsv = table(SHOT_COLUMNS, shotRows);
