import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { isTimeZone, localDayAt } from '@shooting/domain/dates/time-zone';
import { dayInYear, likelyDay } from '@shooting/domain/range-file/card-day';
import { startOf } from '@shooting/domain/range-file/to-cards';
import { cardTotals } from '@shooting/domain/range-file/card-totals';
import { readRangeFile } from '@shooting/domain/range-file/range-cards';
import { assertReadable } from '@shooting/domain/range-file/read-rows';
import type { Inspector } from './inspector';

export const inspectRangeFile: Inspector = async (path, { year, zone }) => {
  const name = basename(path);
  const timeZone = zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

  if (year !== undefined && !/^(19|20)\d\d$/.test(year)) {
    throw new Error(`--year must be a year such as 2026, not "${year}".`);
  }

  if (!isTimeZone(timeZone)) {
    throw new Error(
      `--zone must be a time zone such as Europe/Madrid, not "${timeZone}".`
    );
  }

  assertReadable(name, (await stat(path)).size);

  const today = localDayAt(Date.now(), timeZone);
  const cards = readRangeFile(name, await readFile(path, 'utf8'));

  return {
    cards: cards.map(card => {
      const { scoring, ...totals } = cardTotals(card);
      const day = year
        ? dayInYear(card.msIntoYear, Number(year))
        : likelyDay(card.msIntoYear, name, today);

      return {
        startNumber: card.startNumber,
        lane: card.lane,
        disciplineCode: card.disciplineCode,
        ...totals,
        date: new Date(startOf(card, card, { day, timeZone })).toISOString()
      };
    })
  };
};
