import { guessCourse } from '../../cards/card-course';
import {
  identifyShots,
  readEachCard,
  type CardLabel,
  type FileCard,
  type FileShot
} from '../../cards/file-card';
import { parseClock } from '@shooting/domain/dates/typed-date';
import {
  assertTotal,
  parseLabelNumber,
  parsePosition,
  parseShotValue,
  parseTotal
} from '../../cards/printed-values';
import { refuseValue } from '../../file-error';
import type { Format } from '../../format';
import {
  findElements,
  isTrue,
  parseXml,
  type XmlElement
} from '../../open/xml';

const UNITS_PER_MM = 100;

/** A shoot-off is outside the card's total, so its group is never asked for. */
function listShots(shooter: XmlElement, group: 'sighting' | 'series') {
  return findElements(shooter, group)
    .flatMap(each => findElements(each, 'shot'))
    .filter(
      ({ attributes: { isvalid = 'true', placeholder } }) =>
        isTrue(isvalid) && !isTrue(placeholder)
    );
}

function readShot({ attributes, text }: XmlElement, isSighter: boolean) {
  const stated = attributes.dec || attributes.full || text;
  const shot = parseShotValue(stated) ?? refuseValue('score', stated);
  // Entered by hand, so its position and time were never measured.
  const isDummy = isTrue(attributes.dummy);

  return {
    value: shot.value,
    hasDecimal: shot.hasDecimal || Boolean(attributes.dec),
    isX: shot.value >= 10 && isTrue(attributes.isinnerten),
    isWarmup: isSighter || isTrue(attributes.iswarm),
    ...(!isDummy && {
      ...parsePosition(attributes.x, attributes.y, {
        unitsPerMm: UNITS_PER_MM
      }),
      clockMs: parseClock(attributes.datetime)
    })
  } satisfies FileShot;
}

function readLabel(shooter: XmlElement): CardLabel {
  const { firstname, lastname, fidranges } = shooter.attributes;
  const [shot] = findElements(shooter, 'shot');

  return {
    shooter: `${firstname ?? ''} ${lastname ?? ''}`.trim() || undefined,
    lane:
      parseLabelNumber(fidranges) ??
      parseLabelNumber(shot?.attributes.shootingrange),
    exerciseName: shot?.attributes.disktyp?.toUpperCase()
  };
}

function readCard(shooter: XmlElement, label: CardLabel): FileCard {
  const { totalscore, totalscore_t, totalscore_d } = shooter.attributes;
  const decimalTotal = parseTotal(totalscore_d || totalscore_t)?.total;
  // The file lists the sighters last.
  const shots: FileShot[] = [
    ...listShots(shooter, 'sighting').map(shot => readShot(shot, true)),
    ...listShots(shooter, 'series').map(shot => readShot(shot, false))
  ];
  const clockMs = shots.find(shot => shot.clockMs)?.clockMs;

  assertTotal(shots, parseTotal(totalscore)?.total ?? decimalTotal);

  if (decimalTotal && shots.every(shot => shot.hasDecimal)) {
    assertTotal(shots, decimalTotal, 'decimal');
  }

  return {
    id: clockMs ? `${label.lane}-${clockMs}` : identifyShots(shots),
    clockMs,
    shots,
    ...guessCourse(shots, label.exerciseName)
  };
}

export const disagXml: Format = {
  name: 'disag-xml',
  recognises: ({ head }) =>
    /<results?[\s>]/i.test(head) && /<(?:shooter|team)s?[\s>/]/i.test(head),
  *read(file) {
    const shooters = findElements(yield* parseXml(file), 'shooter').filter(
      shooter => findElements(shooter, 'shot').length > 0
    );

    return yield* readEachCard(shooters, readLabel, readCard);
  }
};
