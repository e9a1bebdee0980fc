import { maxBy, minBy } from 'es-toolkit/array';
import type { FileShot } from '../../cards/file-card';
import { parseShotValue } from '../../cards/printed-values';
import { groupIntoLines, type Word } from '../../pdf/pdf-page';
import type { Picture } from '../../pdf/pictures';

/** Under each picture runs a row of values. A series' sum, on a line of its own, can look like one. */
function readRows(words: Word[], pictures: Picture[]): FileShot[][] {
  const values = words.filter(({ text }) => parseShotValue(text));
  const owners = values.map(({ x, y }) =>
    minBy(
      pictures.filter(({ outline }) => outline.y > y),
      ({ outline }) => Math.hypot(outline.x - x, outline.y - y)
    )
  );

  return pictures.map(picture => {
    const lines = groupIntoLines(
      values.filter((_, at) => owners[at] === picture)
    ).filter(([first]) => first && first.x < picture.outline.x);

    return (maxBy(lines, line => line.length) ?? []).flatMap(
      ({ text }) => parseShotValue(text) ?? []
    );
  });
}

/** A shot's number, its value and, where that is in whole rings, its decimal value. */
function readTableRow(cells: Word[]): FileShot | [] {
  const texts = cells
    .map(({ text }) => text)
    .join(' ')
    .match(/\d[\d.,]*(?:-\d+)?(?: ?\*)?/g);
  const [number = '', value, second] = texts ?? [];
  const whole = parseShotValue(value);
  const decimal = parseShotValue(second);

  if (!whole || !/^\d+\.?$/.test(number)) {
    return [];
  }

  return decimal?.hasDecimal && Math.floor(decimal.value) === whole.value
    ? { ...decimal, isX: whole.isX || decimal.isX }
    : whole;
}

function readTable(words: Word[], value: Word, second: Word): FileShot[] {
  const columnWidth = second.x - value.x;
  const lines = groupIntoLines(
    words.filter(
      ({ x, y }) =>
        y < second.y - 1 &&
        x > value.x - 1.7 * columnWidth &&
        x < second.x + columnWidth
    )
  );
  const end = lines.findIndex(
    (line, at) =>
      line.some(({ text }) => /[a-z]{3}/i.test(text)) ||
      (lines[at - 1]?.[0] ?? second).y - (line[0]?.y ?? 0) > 4 * second.size
  );

  return lines.slice(0, end < 0 ? undefined : end).flatMap(readTableRow);
}

/** A page's series, which it prints either as rows or as tables. */
export function readSeries(words: Word[], pictures: Picture[]): FileShot[][] {
  const tables = groupIntoLines(words)
    .flatMap(line =>
      line.flatMap((second, at) => {
        const value = line[at - 1];

        return value && /^Se[ck]\.?$/.test(second.text)
          ? { value, second }
          : [];
      })
    )
    .sort((a, b) => a.second.order - b.second.order)
    .map(({ value, second }) => readTable(words, value, second));

  return (tables.length > 0 ? tables : readRows(words, pictures)).filter(
    series => series.length > 0
  );
}
