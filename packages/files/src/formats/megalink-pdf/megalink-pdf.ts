import { splitWhere } from '@shooting/domain/group-by';
import { chunk, minBy } from 'es-toolkit/array';
import {
  identifyShots,
  type CardLabel,
  type FileCard
} from '../../cards/file-card';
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
  type PdfPage
} from '../../pdf/pdf-page';
import { findPictures, listWordsBeside } from '../../pdf/pictures';
import { placeShots } from '../../pdf/place-shots';
import { defineScoreCardFormat } from '../../pdf/score-card-format';

const FOOTER = /MLRes ?(.*?) ?(\d\d?[:.]\d\d) - (\d\d?\.\d\d?\.\d{4})/;

function isScoreCard({ words }: PdfPage): boolean {
  return words.some(({ text }) => text.startsWith('MLRes'));
}

function readPage(page: PdfPage) {
  const pictures = findPictures(page);
  const words = listWordsBeside(page, pictures);
  const text = getPageText({ words });
  const shots = [
    ...text.matchAll(/(?:^|\s)(\d{1,3}): (\*?[\d.,]+(?: ?[x*])?)/gi)
  ]
    .flatMap(([, number, value]) => {
      const shot = parseShotValue(value);

      return shot ? { number: Number(number), shot } : [];
    })
    .sort((a, b) => a.number - b.number);
  const runningTotals = [...text.matchAll(/\bTotalt?:? (\d[\d.,]*)/gi)].flatMap(
    ([, total]) => parseTotal(total)?.total ?? []
  );

  return { pictures, words, shots, runningTotals, footer: FOOTER.exec(text) };
}

type Page = ReturnType<typeof readPage>;

/** The lane stands under its caption, and the name follows it on that line. */
function readLabel([page]: Page[]): CardLabel {
  const words = page?.words ?? [];
  const caption = words.find(({ text }) =>
    /^(?:Lane|Skive|Tavla|Bane?|Stand)$/.test(text)
  );
  const lane =
    caption &&
    minBy(
      words.filter(({ y }) => y < caption.y - 1),
      ({ x, y }) => Math.hypot(x - caption.x, y - caption.y)
    );
  const line =
    groupIntoLines(words).find(each => lane && each.includes(lane)) ?? [];

  return {
    lane: parseLabelNumber(lane?.text),
    shooter: joinWords(line.filter(({ x }) => lane && x > lane.x)) || undefined,
    exerciseName: page?.footer?.[1] || undefined
  };
}

function readCard(pages: Page[], { exerciseName }: CardLabel): FileCard {
  const shots = pages.flatMap(page => page.shots.map(({ shot }) => shot));
  const totals = pages.flatMap(page => page.runningTotals);
  const [, , time = '', date = ''] = pages[0]?.footer ?? [];
  // Each series has a picture and a running total.
  const seriesSize =
    [10, 5, 20].find(
      size => Math.ceil(shots.length / size) === totals.length
    ) ?? 10;

  assertTotal(shots, totals.length > 0 ? Math.max(...totals) : undefined);

  const placed = placeShots(
    chunk(shots, seriesSize),
    pages.flatMap(page => page.pictures),
    exerciseName
  );

  return {
    id: identifyShots(placed.shots),
    clockMs: parseClock(`${date} ${time.replace('.', ':')}`),
    dateDoubt: 'printed',
    ...placed
  };
}

export const megalinkPdf = defineScoreCardFormat({
  name: 'megalink-pdf',
  isScoreCard,
  readPage,
  splitCards: pages =>
    splitWhere(
      pages.filter(({ shots }) => shots.length > 0),
      ({ shots }, before) =>
        shots[0]?.number !== (before.at(-1)?.shots.at(-1)?.number ?? 0) + 1
    ),
  readLabel,
  readCard
});
