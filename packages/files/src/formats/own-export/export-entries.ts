import { isPlainObject } from 'es-toolkit/predicate';
import { FileError } from '../../file-error';
import type { OpenFile } from '../../open/open-file.types';

export type Fields = Record<string, unknown>;

interface Entry {
  kind: string;
  record: Fields;
  share: number;
}

/** As the app writes it: the header on a line, and then a line that opens the first list. */
const AS_WRITTEN = /^(\{"formatVersion":.*),\r?\n"\w+":\[\r?\n/;

function parseObject(text: string): Fields {
  try {
    return Object(JSON.parse(text)) as Fields;
  } catch {
    throw new FileError({ code: 'damaged' });
  }
}

function* readLines(file: OpenFile): Generator<string> {
  let pending = '';

  for (const piece of file.readText({ fatal: true })) {
    const [first = '', ...others] = piece.split('\n');

    pending += first;

    for (const next of others) {
      yield pending;
      pending = next;
    }
  }

  yield pending;
}

function* readByLine(file: OpenFile): Generator<Entry> {
  const lines = readLines(file);
  let kind = '';
  let last = '';
  let read = 0;

  lines.next();

  for (const whole of lines) {
    const line = whole.trim();

    read += whole.length;
    last = line || last;

    if (line.startsWith('{')) {
      yield {
        kind,
        record: parseObject(line.endsWith(',') ? line.slice(0, -1) : line),
        share: read / file.size
      };
    } else if (/^"\w+":\[$/.test(line)) {
      kind = line.slice(1, -3);
    } else if (!/^(?:\][,}])?$/.test(line)) {
      throw new FileError({ code: 'damaged' });
    }
  }

  if (last !== ']}') {
    throw new FileError({ code: 'damaged' });
  }
}

function* readLists(document: Fields): Generator<Entry> {
  for (const [kind, list] of Object.entries(document)) {
    for (const [at, record] of Array.isArray(list) ? list.entries() : []) {
      yield {
        kind,
        record: isPlainObject(record) ? record : {},
        share: at / (list as unknown[]).length
      };
    }
  }
}

/** A ten-year export is too large to parse at once on a phone, so it is read a line at a time unless it was reformatted. */
export function openExport(file: OpenFile): {
  header: Fields;
  entries: Iterable<Entry>;
} {
  const [, headerLine] = AS_WRITTEN.exec(file.head) ?? [];

  if (headerLine) {
    return { header: parseObject(`${headerLine}}`), entries: readByLine(file) };
  }

  const document = parseObject([...file.readText({ fatal: true })].join(''));

  return { header: document, entries: readLists(document) };
}
