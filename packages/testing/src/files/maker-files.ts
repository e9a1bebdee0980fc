import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import { sumShots } from '@shooting/domain/scoring/totals';

export type Hit = ReturnType<typeof fireSpiral>[number];

/** Pellets that wind in and out over the inner rings, with their true scores. */
export function fireSpiral(count: number, face: FaceCode = '10m-air-pistol') {
  const [ten = 0, nine = 0] = getFace(face).ringDiametersMm;

  return Array.from({ length: count }, (_, at) => {
    const radius = ((nine - ten) * (1 + ((at * 7) % 23))) / 19;
    const position = {
      xMm: Math.round(100 * radius * Math.cos(at + 1)) / 100,
      yMm: Math.round(100 * radius * Math.sin(at + 1)) / 100
    };

    return { ...position, ...scorePosition(getFace(face), 4.5, position) };
  });
}

export function splitIntoTens<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / 10) }, (_, at) =>
    items.slice(10 * at, 10 * at + 10)
  );
}

export const countInnerTens = (hits: readonly Hit[]) =>
  hits.filter(({ isX }) => isX).length;

const toHundredths = (mm: number) => Math.round(mm * 100);
/** A shot a minute, from 18:00. */
const toClock = (at: number) =>
  new Date(Date.UTC(2026, 2, 10, 18, at)).toISOString().slice(11, 19);

export function writeMeytonXml(
  hits: readonly Hit[],
  { sighters = [] as Hit[], name = 'Shooter A' } = {}
): string {
  const writeAiming = (id: number, shots: readonly Hit[], from: number) =>
    `<AimingData AimingID="${id}">${shots
      .map(
        ({ value, isX, xMm, yMm }, at) => `
  <Shot ShotID="${at + 1}" IsInnerTen="${isX}">
    <Coordinate><CCoordinate Resolution="100"><X>${toHundredths(xMm)}</X><Y>${toHundredths(yMm)}</Y></CCoordinate></Coordinate>
    <RingValue><Result>${toHundredths(Math.hypot(xMm, yMm))}</Result><Unit>Teiler</Unit></RingValue>
    <RingValue><Result>${Math.round(value * 10)}</Result><Unit>ZehntelRing</Unit></RingValue>
    <TimeStamp><DateTime>2026-03-10T${toClock(from + at)}Z</DateTime><Hundredth>50</Hundredth></TimeStamp>
  </Shot>`
      )
      .join('')}</AimingData>`;

  return `<?xml version="1.0" encoding="UTF-8"?>
<ResultList xmlns="urn:results" Version="0.2.2">
<ResultRecord LaneNo="4" TargetID="0a1b2c3d">
<Shooter><FamilyName>${name}</FamilyName></Shooter>
<Discipline><Name>LP 40</Name></Discipline>
<Total><Result>${sumShots(hits.slice(0, 40), 'whole') * 10}</Result><Unit>Ring</Unit></Total>
<ShotNoTotal>40</ShotNoTotal>
<Aimings>${writeAiming(1, hits, sighters.length)}${writeAiming(0, sighters, 0)}</Aimings>
</ResultRecord>
</ResultList>`;
}

/** In the spelling with teams and decimal commas. */
export function writeDisagXml(
  hits: readonly Hit[],
  sighters: readonly Hit[] = []
): string {
  const withComma = (value: number) => value.toFixed(1).replace('.', ',');
  const writeShots = (shots: readonly Hit[], from: number) =>
    shots
      .map(
        ({ value, isX, xMm, yMm }, at) =>
          `<shot x="${toHundredths(xMm)}" y="${toHundredths(yMm)}" full="${Math.floor(value)}" dec="${withComma(value)}" isinnerten="${isX}" isvalid="true" disktyp="lp" datetime="10.03.2026 ${toClock(from + at)}"/>`
      )
      .join('\n');

  return `<result><teams><team><shooter lastname="Shooter A" fidRanges="4" totalscore="${sumShots(hits, 'whole')}" totalscore_d="${withComma(sumShots(hits, 'decimal'))}"><shots>
<shootoff>${writeShots(hits.slice(0, 1), 90)}</shootoff>
<series>${writeShots(hits, sighters.length)}</series>
<sighting>${writeShots(sighters, 0)}</sighting>
</shots></shooter></team></teams></result>`;
}

export function writeShotMarkerCsv(hits: readonly Hit[]): string {
  return [
    'ShotMarker Archived Data (generated Mar 11 2026)',
    '',
    `Mar 10 2026,Shooter A,4,600y,${sumShots(hits, 'whole')}-${countInnerTens(hits)}X`,
    ',time,id,tags,score,x (mm),y (mm)',
    ...hits.map(
      ({ value, isX, xMm, yMm }, at) =>
        `,${toClock(at)},${at + 1},,${isX ? 'X' : Math.floor(value)},${xMm},${yMm}`
    ),
    ',,,,avg:,0,0'
  ].join('\n');
}

export function writeTargetScanCsv(
  hits: readonly Hit[],
  shotsPerScan = 2
): string {
  return [
    'Shot Number,Scan Number,Score,x,y',
    ...hits.map(({ value, isX, xMm, yMm }, at) =>
      [
        at + 1,
        Math.floor(at / shotsPerScan) + 1,
        value.toFixed(1) + (isX ? '*' : ''),
        xMm,
        yMm
      ]
        .map(cell => `"${cell}"`)
        .join()
    )
  ].join('\n');
}

export function writeSiusReport(hits: readonly Hit[]): string {
  return [
    ',,Results',
    'Air Pistol 60,,,,10/03/2026 18:00:00',
    `,Total:,${sumShots(hits, 'decimal')} ,,Inner tens:,,${countInnerTens(hits)}`,
    ...splitIntoTens(hits).flatMap((series, at) => [
      `,,Series ${at + 1}:,,${series.map(({ value }) => value.toFixed(1)).join(',,')}`,
      `,,Series total:,${sumShots(series, 'decimal')}`
    ])
  ].join('\n');
}
