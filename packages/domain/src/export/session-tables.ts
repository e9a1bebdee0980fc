import { wallClockAt } from '../dates/time-zone';
import type { DisciplineReference } from '../disciplines/catalogue';
import type { Entity } from '../schemas/kinds';
import type { Session, SessionSource } from '../schemas/session.schema';
import { countShots, type CountedShot } from '../sessions/counted-shots';
import { getFirstCard } from '../sessions/session-source';
import { summariseSession } from '../sessions/session-summary';
import { csvLines, toCsv, type CsvCell, type DecimalMark } from './csv';

export type ShotRole = 'scored' | 'warmup' | 'setAside';

export interface TableOptions {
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
  'dryFireMin'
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
function clockFor(session: Session, accountZone: string) {
  const start = Date.parse(session.date);
  const offset = wallClockAt(start, session.timeZone ?? accountZone) - start;

  return (instant: number) =>
    new Date(instant + offset).toISOString().slice(-13, -5);
}

function disciplineCell(session: Session, options: TableOptions): CsvCell {
  return session.disciplineCode
    ? options.disciplineName(session)
    : getFirstCard(session)?.exerciseName;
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
      discipline: disciplineCell(session, options),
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
              .map(({ total }) =>
                String(total).replace('.', options.decimalMark)
              )
              .join(' | '),
      potential: summary.potential,
      meanRadius: hundredths(summary.meanRadiusMm),
      rhythm: hundredths(summary.rhythm?.meanSec),
      firearm: options.gearName(session.firearmId),
      ammunition: [session, ...(session.otherLots ?? [])]
        .flatMap(
          ammo => options.gearName(ammo.ammoLotId ?? ammo.ammoProfileId) ?? []
        )
        .join(' | '),
      notes: session.notes,
      sessionId: session.id,
      isMatch: Number(summary.isMatch),
      matchName: session.matchName,
      venue: session.venue,
      matchLevel: session.matchLevel,
      rank: session.rank,
      fieldSize: session.fieldSize,
      dryFireMin: session.dryFireMin
    }
  ];
}

function shotRows(
  session: Entity<'sessions'>,
  options: TableOptions
): Record<ShotColumn, CsvCell>[] {
  const counted = countShots(session);
  const clock = clockFor(session, options.timeZone);
  const discipline = disciplineCell(session, options);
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
