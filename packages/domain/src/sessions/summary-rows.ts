import type { SessionSummary } from './session-summary';

export type SummaryRow = ReturnType<typeof toSummaryRow>;

/** The usual fields by place, which Hermes reads several times faster than by name, then any others. */
export function toSummaryRow({
  id,
  disciplineCode,
  shotAt,
  day,
  source,
  via,
  firearmId,
  ammoLotId,
  isMatch,
  isEdited,
  shotCount,
  warmupShots,
  countsForScore,
  scoring,
  maxTotal,
  otherTotal,
  scoredShots,
  total,
  innerTens,
  positionedShots,
  meanRadiusMm,
  potential,
  lastShotAt,
  bestSeries,
  cardSource,
  stageShots,
  stageTotals,
  stageInnerTens,
  ...others
}: Partial<SessionSummary>) {
  const hasOthers = Object.values(others).some(value => value !== undefined);

  return [
    id,
    disciplineCode,
    shotAt,
    day,
    source,
    via,
    firearmId,
    ammoLotId,
    isMatch,
    isEdited,
    shotCount,
    warmupShots,
    countsForScore,
    scoring,
    maxTotal,
    otherTotal,
    scoredShots,
    total,
    innerTens,
    positionedShots,
    meanRadiusMm,
    potential,
    lastShotAt,
    bestSeries,
    cardSource,
    stageShots,
    stageTotals,
    stageInnerTens,
    hasOthers && others
  ] as const;
}

export function fromSummaryRow(row: SummaryRow): Partial<SessionSummary> {
  const summary = {
    id: row[0],
    disciplineCode: row[1],
    shotAt: row[2],
    day: row[3],
    source: row[4],
    via: row[5],
    firearmId: row[6],
    ammoLotId: row[7],
    isMatch: row[8],
    isEdited: row[9],
    shotCount: row[10],
    warmupShots: row[11],
    countsForScore: row[12],
    scoring: row[13],
    maxTotal: row[14],
    otherTotal: row[15],
    scoredShots: row[16],
    total: row[17],
    innerTens: row[18],
    positionedShots: row[19],
    meanRadiusMm: row[20],
    potential: row[21],
    lastShotAt: row[22],
    bestSeries: row[23],
    cardSource: row[24],
    stageShots: row[25],
    stageTotals: row[26],
    stageInnerTens: row[27]
  };

  return row[28] ? Object.assign(summary, row[28]) : summary;
}
