const HUNDREDTHS_IN_DAY = 8_640_000;

const USUAL_ROW = {
  startNumber: 7,
  lane: 3,
  programme: 6,
  stage: 0,
  series: 1,
  target: 63,
  phase: 1,
  primary: '9',
  secondary: '9.5',
  innerTen: 0,
  x: '24.00000',
  y: '-30.50000',
  demo: 0,
  editMark: 0,
  totalMark: 0,
  logType: 3,
  /** Days after 1 January: 10 March in a common year. */
  day: 68,
  /** Since midnight. */
  second: 36_000
};

type RowValues = Partial<typeof USUAL_ROW>;

/** A line as SIUSDATA writes it. */
export function rowText(values: RowValues = {}): string {
  const row = { ...USUAL_ROW, ...values };
  const clock = new Date(row.second * 1000).toISOString().slice(11, 22);
  const time = row.day * HUNDREDTHS_IN_DAY + Math.round(row.second * 100);

  return [
    [row.startNumber, row.primary, row.phase, row.lane, row.secondary, 3881],
    [clock, row.innerTen, row.x, row.y, 1, '655.35', 0, row.demo],
    [
      row.programme,
      row.stage,
      row.editMark,
      row.totalMark,
      row.series,
      1,
      5,
      row.logType,
      time
    ],
    [0, 0, 0, row.target, 0]
  ]
    .flat()
    .join(';');
}

/** Shots 20 seconds apart, in series of five with five minutes between them. */
export function shotRows(count: number, values: RowValues = {}): string[] {
  return Array.from({ length: count }, (_, at) => {
    const series = Math.floor(at / 5);

    return rowText({
      series: series + 1,
      ...values,
      second: (values.second ?? USUAL_ROW.second) + at * 20 + series * 300
    });
  });
}

/** The same, with the grand-total mark on the last shot. */
export function finishedRows(count: number, values: RowValues = {}): string[] {
  return [
    ...shotRows(count - 1, values),
    ...shotRows(count, { ...values, totalMark: 7 }).slice(-1)
  ];
}

export const SIGHTERS: RowValues = { phase: 0, series: 0, second: 35_000 };

export const RAPID: RowValues = {
  stage: 1,
  target: 62,
  primary: '10',
  secondary: '10.2',
  day: 69
};

export const AIR_PISTOL: RowValues = {
  programme: 1,
  series: 0,
  target: 60,
  x: '12.00000',
  y: '0.00000'
};
