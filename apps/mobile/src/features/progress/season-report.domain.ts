import {
  CONTENT_WIDTH,
  PDF_COLORS,
  type PdfBlock,
  type PdfContent
} from '@shooting/domain/pdf/pdf.types';
import type { SeasonReport } from '@shooting/domain/progress/seasons';
import { getAverage } from '@shooting/domain/progress/tally';
import truncate from 'es-toolkit/compat/truncate';
import { getInnerTenSign } from '@/features/analysis';
import type { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import {
  drawHeat,
  drawText,
  drawTiles,
  drawTrend
} from '@/features/progress/report-drawings.utils';
import { joinFacts } from '@/lib/format/join-facts';

type Wording = ReturnType<typeof useProgressWords> & {
  cost: string;
  nameLevel: (match: SeasonReport['matches'][number]['session']) => string;
};

const TILES = { x: 0, y: 0, width: CONTENT_WIDTH, height: 144 };
const CHART = { x: 0, y: 28, width: 345, height: 150 };
const HEAT = { x: CONTENT_WIDTH - 150, y: 28, width: 150, height: 150 };
const CAPTION_Y = 192;
const HEADING = { size: 13, isBold: true, color: PDF_COLORS.ink };
const ZONES_NAMED = 4;
/** These keep the report to one page, even if every row takes two lines. */
const MAX_MATCH_ROWS = { short: 12, long: 8 };
const MAX_TEXT = { matchName: 44, venue: 22 };

function layOutFigures(
  report: SeasonReport,
  { t, format, words, cost }: Wording
): PdfBlock {
  const { course, totals, matchTotals, radii, matches } = report;
  const radius = getAverage(radii);
  const bestRank = Math.min(
    ...matches.map(({ session }) => session.rank ?? Infinity)
  );
  const tiles = [
    [t('report.scored'), format.number(totals.count)],
    [t('figure.average'), words.average(getAverage(totals))],
    [t('figure.best'), words.best(totals, course)],
    [
      t('figure.worst'),
      totals.lowest ? words.score(totals.lowest.value, course) : '–'
    ],
    [t('matches.title'), format.number(matches.length)],
    [t('figure.matchAverage'), words.average(getAverage(matchTotals))],
    [t('metric.matchTotal'), words.best(matchTotals, course)],
    [t('report.bestRank'), bestRank < Infinity ? format.number(bestRank) : '–'],
    [t('metric.meanRadius'), radius === null ? '–' : words.radius(radius)],
    [t('report.allSessions'), format.number(report.firedSessions)],
    [t('report.rounds'), format.number(report.rounds)],
    [t('report.cost'), cost]
  ] as const;

  return {
    type: 'drawing',
    height: TILES.height,
    shapes: drawTiles(tiles, TILES)
  };
}

function layOutPictures(
  { trend, heat, course }: SeasonReport,
  { t, format }: Wording
): PdfBlock {
  const zones = (heat?.zones ?? [])
    .slice(0, ZONES_NAMED)
    .map(
      ({ ring, percent }) =>
        `${ring === 'X' ? getInnerTenSign(course.discipline.maxRing) : ring}: ${format.percent(percent / 100)}`
    );

  return {
    type: 'drawing',
    height: CAPTION_Y,
    shapes: [
      drawText(t('trend.title'), CHART.x, 18, HEADING),
      ...(trend.sessions > 0
        ? [
            ...drawTrend(trend, CHART, format),
            drawText(
              t(trend.isThinned ? 'report.thinnedLegend' : 'report.legend'),
              CHART.x,
              CAPTION_Y,
              { size: 7 }
            )
          ]
        : [drawText(t('filter.nothing'), CHART.x, CHART.y + 10)]),
      drawText(t('heat.title'), HEAT.x, 18, HEADING),
      ...(heat?.drawnShots
        ? drawHeat(heat, HEAT)
        : [drawText(t('heat.noPositions'), HEAT.x, HEAT.y + 10)]),
      drawText(joinFacts(...zones), HEAT.x, CAPTION_Y, { size: 7 })
    ]
  };
}

function layOutMatches(
  { matches }: SeasonReport,
  { t, format, words, nameLevel }: Wording
): PdfBlock[] {
  const mayWrap = matches.some(
    ({ session: { matchName = '', venue = '' } }) =>
      matchName.length > MAX_TEXT.matchName / 2 ||
      venue.length > MAX_TEXT.venue / 2
  );
  const shown = matches.slice(0, MAX_MATCH_ROWS[mayWrap ? 'long' : 'short']);
  const rows = shown.map(({ session, day, total, course }) => [
    format.shortDay(day),
    ...(['matchName', 'venue'] as const).map(name =>
      truncate(session[name]?.replace(/\s+/g, ' '), {
        length: MAX_TEXT[name],
        separator: ' ',
        omission: '…'
      })
    ),
    nameLevel(session),
    session.rank
      ? [session.rank, session.fieldSize].filter(Boolean).join(' / ')
      : '',
    `${words.score(total, course)} / ${format.editable(course.maxTotal)}`
  ]);
  const note = (text: string): PdfBlock => ({
    type: 'text',
    text,
    color: PDF_COLORS.muted
  });

  return [
    { type: 'heading', text: t('matches.title') },
    rows.length === 0
      ? note(t('report.noMatches'))
      : {
          type: 'table',
          rows,
          columns: [
            { title: t('word.date'), flex: 0.7 },
            { title: t('trend.match'), flex: 2.7 },
            { title: t('report.venue'), flex: 1.5 },
            { title: t('level.title'), flex: 1.1 },
            { title: t('report.rank'), flex: 0.9, align: 'right' },
            { title: t('metric.total'), flex: 1.1, align: 'right' }
          ]
        },
    ...(shown.length < matches.length
      ? [
          note(
            t('report.latestMatches', {
              shown: shown.length,
              all: matches.length
            })
          )
        ]
      : [])
  ];
}

export function layOutReport(
  report: SeasonReport,
  wording: Wording
): Omit<PdfContent, 'title' | 'language'> {
  const { t, format, words } = wording;
  const { course, period } = report;

  return {
    subtitle: joinFacts(
      words.discipline(course),
      words.course(course),
      `${format.day(period.from)} – ${format.day(period.to)}`
    ),
    footer: t('appName'),
    blocks: [
      layOutFigures(report, wording),
      layOutPictures(report, wording),
      ...layOutMatches(report, wording)
    ]
  };
}
