import { splitWhere } from '@shooting/domain/group-by';
import { identifyShots, type FileCard } from '../../cards/file-card';
import { parseClock } from '@shooting/domain/dates/typed-date';
import {
  addsUpTo,
  assertTotal,
  parseLabelNumber,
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
import { readSeries } from './sius-series';

const FOOTER = /© ?SIUS|www\.sius\.com/;
const HEADING = /^(?:(\d+) )?(.*?) ?Total: ?(\d[\d.,]*)/m;
const PRINT_TIME = /\d+[./-]\d\d?[./-]\d+ \d\d?:\d\d(?::\d\d)?(?: [AP]M)?/;

function isScoreCard(page: PdfPage): boolean {
  return FOOTER.test(getPageText(page));
}

function readPage(page: PdfPage) {
  const pictures = findPictures(page);
  const lines = groupIntoLines(listWordsBeside(page, pictures));
  const texts = lines.map(joinWords);
  const footerAt = texts.findIndex(text => FOOTER.test(text));
  const [, startNumber, shooter, total] = HEADING.exec(texts.join('\n')) ?? [];

  return {
    pictures,
    series: readSeries(lines.slice(0, footerAt).flat(), pictures),
    label: {
      startNumber: parseLabelNumber(startNumber),
      shooter: shooter || undefined
    },
    total: parseTotal(total)?.total,
    clockMs: parseClock(PRINT_TIME.exec(texts.slice(footerAt).join(' '))?.[0])
  };
}

type Page = ReturnType<typeof readPage>;

/** A long card runs on under the same heading until it has reached its total. */
function startsCard({ label }: Page, before: Page[]): boolean {
  const last = before.at(-1);

  return (
    label.startNumber !== last?.label.startNumber ||
    label.shooter !== last?.label.shooter ||
    addsUpTo(
      before.flatMap(({ series }) => series.flat()),
      last?.total ?? NaN
    )
  );
}

function readCard(pages: Page[]): FileCard {
  const series = pages.flatMap(page => page.series);

  assertTotal(series.flat(), pages.at(-1)?.total);

  const placed = placeShots(
    series,
    pages.flatMap(page => page.pictures)
  );

  return {
    id: identifyShots(placed.shots),
    clockMs: pages[0]?.clockMs,
    dateDoubt: 'printed',
    ...placed
  };
}

export const siusPdf = defineScoreCardFormat({
  name: 'sius-pdf',
  isScoreCard,
  readPage,
  splitCards: pages => splitWhere(pages, startsCard),
  readLabel: ([page]) => page?.label ?? {},
  readCard
});
