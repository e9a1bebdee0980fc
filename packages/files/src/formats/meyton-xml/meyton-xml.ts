import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { sortBy } from 'es-toolkit/array';
import { guessCourse } from '../../cards/card-course';
import {
  listScored,
  readEachCard,
  type CardLabel,
  type FileCard,
  type FileShot
} from '../../cards/file-card';
import { parseClock } from '@shooting/domain/dates/typed-date';
import {
  assertTotal,
  parseLabelNumber,
  parseNumber,
  parsePosition
} from '../../cards/printed-values';
import { refuseValue } from '../../file-error';
import type { Format } from '../../format';
import {
  findChild,
  findElements,
  getText,
  isTrue,
  parseXml,
  type XmlElement
} from '../../open/xml';

const SIGHTING_AIMING = 0;

function getUnit(result: XmlElement | undefined) {
  return getText(result, 'unit')?.toLowerCase();
}

/** Results are in tenths, even those whose unit is the whole ring. */
function readResult(result: XmlElement | undefined): number {
  return parseNumber(getText(result, 'result'), true) / 10;
}

function readShot(shot: XmlElement, isWarmup: boolean): FileShot {
  const results = findElements(shot, 'ringvalue');
  const decimal = results.find(each => getUnit(each) === 'zehntelring');
  const result = decimal ?? results.find(each => getUnit(each) === 'ring');
  const value = readResult(result);
  const point = findChild(shot, 'coordinate', 'ccoordinate');
  // It ends in Z, but is the range's own clock.
  const secondMs = parseClock(getText(shot, 'timestamp', 'datetime'));
  const hundredths = parseLabelNumber(getText(shot, 'timestamp', 'hundredth'));

  if (!(value >= 0 && value < 11)) {
    refuseValue('score', getText(result, 'result'));
  }

  return {
    value,
    hasDecimal: decimal !== undefined,
    isX: value >= 10 && isTrue(shot.attributes.isinnerten),
    isWarmup,
    ...parsePosition(getText(point, 'x'), getText(point, 'y'), {
      unitsPerMm: parseNumber(point?.attributes.resolution)
    }),
    clockMs: secondMs && secondMs + ((hundredths ?? 0) % 100) * 10
  };
}

function readShots(record: XmlElement): FileShot[] {
  const numbered = (parent: XmlElement, name: string, attribute: string) =>
    sortBy(findElements(parent, name), [
      each => parseLabelNumber(each.attributes[attribute]) ?? 0
    ]);
  const planned = parseLabelNumber(getText(record, 'shotnototal')) || Infinity;
  let scored = 0;

  return numbered(record, 'aimingdata', 'aimingid')
    .flatMap(aiming =>
      numbered(aiming, 'shot', 'shotid')
        .filter(shot => !isTrue(shot.attributes.isinvalid))
        .map(shot =>
          readShot(
            shot,
            parseLabelNumber(aiming.attributes.aimingid) === SIGHTING_AIMING
          )
        )
    )
    .filter(shot => shot.isWarmup || ++scored <= planned);
}

function readLabel(record: XmlElement): CardLabel {
  return {
    shooter:
      ['givenname', 'familyname']
        .flatMap(part => getText(record, 'shooter', part) ?? [])
        .join(' ') || undefined,
    lane: parseLabelNumber(record.attributes.laneno),
    exerciseName: getText(record, 'discipline', 'name')
  };
}

function readCard(record: XmlElement, label: CardLabel): FileCard {
  const shots = readShots(record);
  const total = findChild(record, 'total');
  const clockMs = shots.find(shot => shot.clockMs)?.clockMs;
  // While the shooter is still sighting, the total is that of the sighters.
  const isSighting = shots.length > 0 && listScored(shots).length === 0;

  if (!isSighting && getUnit(total) !== 'teiler') {
    assertTotal(
      shots,
      readResult(total),
      getUnit(total) === 'zehntelring' ? 'decimal' : 'whole'
    );
  }

  return {
    // A target's id comes round again after some weeks.
    id: `${record.attributes.targetid?.toLowerCase() ?? `${label.lane}-${clockMs}`}-${Math.floor((clockMs ?? 0) / DAY_MS)}`,
    clockMs,
    shots,
    ...guessCourse(shots, label.exerciseName)
  };
}

export const meytonXml: Format = {
  name: 'meyton-xml',
  recognises: ({ head }) => /<(?:\w+:)?ResultList[\s>]/i.test(head),
  *read(file) {
    const records = findElements(yield* parseXml(file), 'resultrecord');

    return yield* readEachCard(records, readLabel, readCard);
  }
};
