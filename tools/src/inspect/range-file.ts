import {
  instantAtWallClock,
  isTimeZone,
  localDayAt
} from '@shooting/domain/dates/time-zone';
import { BUILT_IN_CATALOGUE } from '@shooting/domain/disciplines/catalogue';
import { sumShots } from '@shooting/domain/scoring/totals';
import { countCard } from '@shooting/files/cards/card-totals';
import { listScored, type FileCard } from '@shooting/files/cards/file-card';
import { describeProblem } from '@shooting/files/file-error';
import type { Inspector } from './inspector';
import { readGivenFile } from './read-given-file';

/** A given year serves only where the file has none. */
function findStart(
  { clockMs, dateDoubt }: FileCard,
  year: string | undefined,
  timeZone: string
) {
  if (clockMs === undefined) {
    return null;
  }

  const movedMs =
    year && dateDoubt === 'year'
      ? Date.UTC(Number(year), 0) -
        Date.UTC(new Date(clockMs).getUTCFullYear(), 0)
      : 0;

  return new Date(
    instantAtWallClock(clockMs + movedMs, timeZone)
  ).toISOString();
}

export const inspectRangeFile: Inspector = async (
  path,
  { year, zone, shots },
  complain
) => {
  const timeZone = zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

  if (year !== undefined && !/^(19|20)\d\d$/.test(year)) {
    throw new Error(`--year must be a year such as 2026, not "${year}".`);
  }

  if (!isTimeZone(timeZone)) {
    throw new Error(
      `--zone must be a time zone such as Europe/Madrid, not "${timeZone}".`
    );
  }

  const file = await readGivenFile(path, localDayAt(Date.now(), timeZone));

  if (file.kind !== 'cards') {
    throw new Error(
      file.kind === 'sheets'
        ? 'This is a shooter’s own sheet, not a range file. Use "inspect results".'
        : 'This is an export of an account, not a range file.'
    );
  }

  for (const { lane, problem } of file.refused) {
    complain?.(
      `A card${lane === undefined ? '' : ` on lane ${lane}`} is refused. ${describeProblem(problem)}`
    );
  }

  return {
    format: file.format,
    cards: file.cards.map(card => {
      const { shotCount, warmupShots, total, innerTens } = countCard(
        card,
        BUILT_IN_CATALOGUE.find(card.disciplineCode)
      );
      const scored = listScored(card.shots);

      return {
        startNumber: card.startNumber ?? null,
        lane: card.lane ?? null,
        disciplineCode: card.disciplineCode,
        shotCount,
        warmupShots,
        total,
        totalRings: sumShots(scored, 'whole'),
        innerTens,
        date: findStart(card, year, timeZone),
        ...(shots && {
          shots: scored.map(({ value, xMm = null, yMm = null }) => ({
            value,
            xMm,
            yMm
          }))
        })
      };
    })
  };
};
