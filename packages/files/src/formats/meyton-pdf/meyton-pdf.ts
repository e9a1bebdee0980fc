import { DAY_MS } from '@shooting/domain/dates/plain-date';
import { splitWhere } from '@shooting/domain/group-by';
import { takeWhile } from 'es-toolkit/array';
import { guessDisciplineByName } from '../../cards/discipline-names';
import type { CardLabel, FileCard, FileShot } from '../../cards/file-card';
import { parseClock } from '@shooting/domain/dates/typed-date';
import {
  assertTotal,
  parseLabelNumber,
  parseShotValue,
  parseTotal
} from '../../cards/printed-values';
import {
  getPageText,
  groupIntoLines,
  joinWords,
  type PdfPage,
  type Word
} from '../../pdf/pdf-page';
import { findPictures, listWordsBeside } from '../../pdf/pictures';
import { placeShots } from '../../pdf/place-shots';
import { defineScoreCardFormat } from '../../pdf/score-card-format';

const CARD_ID = /\bID: ?([\da-f]{8})\b/i;
const RESULT = /Ergebnis: ?(\d[\d.,]*)(?: ?\( ?(\d[\d.,]*) ?\))?/;
const START_TIME = /\d\d\.\d\d\.\d{4}[ ,-]+\d\d?:\d\d/;
const AFTER_SHOTS = /Serie|Teiler|Trefferlage|Streuwert|Meyton/;
const ROWS_PER_SERIES = 2;

function isScoreCard(page: PdfPage): boolean {
  const text = getPageText(page);

  return /Meyton Elektronik/i.test(text) && CARD_ID.test(text);
}

/** An arrow beside each value shows where the shot went. */
function readValues(line: Word[]): FileShot[] {
  return (joinWords(line).match(/\d[\d.,]*(?: ?\*)?/g) ?? []).flatMap(
    text => parseShotValue(text) ?? []
  );
}

/** The values stand under each `Serie n:`, as far right as the next such title. */
function readSeries(lines: Word[][]): FileShot[][] {
  return lines
    .flatMap((line, lineAt) => {
      const titles = line.flatMap((word, at) => {
        const [, number] =
          /^Serie ?(\d+) ?:/.exec(joinWords(line.slice(at, at + 3))) ?? [];

        return number
          ? { number: Number(number), left: word.x - word.size }
          : [];
      });

      return titles.map(({ number, left }, at) => {
        const right = titles[at + 1]?.left ?? Infinity;
        const below = lines
          .slice(lineAt + 1)
          .map(each =>
            each.filter(({ x }) => (at === 0 || x >= left) && x < right)
          );
        const rows = takeWhile(
          below,
          each => !AFTER_SHOTS.test(joinWords(each))
        )
          .map(readValues)
          .filter(shots => shots.length > 0);

        return { number, shots: rows.slice(0, ROWS_PER_SERIES).flat() };
      });
    })
    .sort((a, b) => a.number - b.number)
    .map(({ shots }) => shots);
}

function readPage(page: PdfPage) {
  const pictures = findPictures(page);
  const lines = groupIntoLines(listWordsBeside(page, pictures));
  const text = lines.map(joinWords).join('\n');

  return {
    pictures,
    lines,
    text,
    id: CARD_ID.exec(text)?.[1]?.toLowerCase(),
    isSighting: /\bProbe\b/.test(text) && !/\bWertung\b/.test(text),
    series: readSeries(lines)
  };
}

type Page = ReturnType<typeof readPage>;

function readLabel([page]: Page[]): CardLabel {
  const phrases = takeWhile(
    page?.lines ?? [],
    line => !RESULT.test(joinWords(line))
  )
    .flatMap(line =>
      splitWhere(
        line,
        (word, before) => word.x - (before.at(-1)?.right ?? 0) > word.size
      )
    )
    .flatMap(words =>
      joinWords(words).split(/ [-–] | ?(?:StandNr|StartNr|Wertung|Probe)\b/)
    );
  const shooter = phrases.find(phrase => /^[^\d:,]+, [^\d:,]+$/.test(phrase));

  return {
    shooter,
    lane: parseLabelNumber(/StandNr\.?: ?(\d+)/.exec(page?.text ?? '')?.[1]),
    startNumber: parseLabelNumber(
      /StartNr\.?: ?(\d+)/.exec(page?.text ?? '')?.[1]
    ),
    exerciseName: phrases.find(
      phrase => phrase !== shooter && guessDisciplineByName(phrase)
    )
  };
}

/** Sighters have pages, and a result, of their own. */
function readCheckedSeries(pages: Page[]): FileShot[][] {
  const series = pages.flatMap(page => page.series);
  const shots = series.flat();
  const [, total, otherTotal] =
    RESULT.exec(pages.map(({ text }) => text).join('\n')) ?? [];
  const isWarmup = pages.some(page => page.isSighting);

  assertTotal(shots, parseTotal(total)?.total);

  if (otherTotal && shots.some(shot => shot.hasDecimal)) {
    assertTotal(shots, parseTotal(otherTotal)?.total);
  }

  return series.map(each => each.map(shot => ({ ...shot, isWarmup })));
}

function readCard(pages: Page[], { exerciseName }: CardLabel): FileCard {
  const clockMs = parseClock(START_TIME.exec(pages[0]?.text ?? '')?.[0]);
  const series = splitWhere(
    pages,
    (page, [first]) => page.isSighting !== first?.isSighting
  ).flatMap(readCheckedSeries);

  return {
    id: [
      pages[0]?.id,
      Math.floor((clockMs ?? 0) / DAY_MS),
      ...(pages.every(page => page.isSighting) ? ['sighters'] : [])
    ].join('-'),
    clockMs,
    ...placeShots(
      series,
      pages.flatMap(page => page.pictures),
      exerciseName
    )
  };
}

export const meytonPdf = defineScoreCardFormat({
  name: 'meyton-pdf',
  isScoreCard,
  readPage,
  splitCards: pages =>
    splitWhere(pages, (page, [first]) => page.id !== first?.id),
  readLabel,
  readCard
});
