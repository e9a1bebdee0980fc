import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { LIMITS } from '@shooting/domain/limits';
import { FileError } from '../file-error';
import { findSeparator, parseHead, parseInBatches } from './csv';
import type {
  Decoding,
  GivenFile,
  OpenFile,
  RunSteps
} from './open-file.types';

const PIECE_BYTES = 16_384;
const FIRST_ROWS = 100;
/** An export spells out the shots that an account keeps packed. */
const MAX_EXPORT_BYTES = 2 ** 31 - 1;

const BLANK = {
  head: '',
  firstRows: [],
  readText: () => [],
  readRows: () => [],
  tabs: [],
  pages: []
};

/** A phone decodes text in JavaScript, so a large file is decoded as it is read. */
function* decodeInPieces(
  bytes: Uint8Array,
  decoding?: Decoding
): Generator<string> {
  const decoder = new TextDecoder('utf-8', decoding);

  try {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      yield decoder.decode(bytes.subarray(at, at + PIECE_BYTES), {
        stream: at + PIECE_BYTES < bytes.length
      });
    }
  } catch {
    throw new FileError({ code: 'not-utf8' });
  }
}

function assertSize(size: number, isJson: boolean): void {
  if (size > (isJson ? MAX_EXPORT_BYTES : LIMITS.rangeFileBytes)) {
    throw new FileError({ code: 'too-large' });
  }
}

export function openText(
  named: Pick<OpenFile, 'name' | 'size' | 'today'>,
  head: string,
  readText: OpenFile['readText']
): OpenFile {
  const text = { ...BLANK, ...named, head, readText };

  if (!head.trim()) {
    throw new FileError({ code: 'empty' });
  }

  if (/^\s*[<{]/.test(head)) {
    return text;
  }

  const separator = findSeparator(head);

  return {
    ...text,
    firstRows: parseHead(head, separator),
    readRows: decoding =>
      parseInBatches(readText(decoding), separator, named.size)
  };
}

/** The PDF and workbook libraries are large, so each is loaded by the first file that needs it. */
export async function openFile(
  { name, size, readBytes }: GivenFile,
  today: PlainDate,
  run: RunSteps
): Promise<OpenFile> {
  assertSize(size, /\.json$/i.test(name));

  const bytes = await readBytes();
  const [head = ''] = decodeInPieces(bytes);
  const named = { name, size, today };
  const blank = { ...BLANK, ...named };

  assertSize(size, /^\s*\{/.test(head));

  if (/^\s*%PDF-/.test(head)) {
    const { openPdf } = await import('../pdf/pdf-library');

    return { ...blank, pages: await openPdf(bytes, run) };
  }

  if (head.startsWith('PK\x03\x04')) {
    const { openWorkbook } = await import('./workbook');
    const tabs = await openWorkbook(bytes, run);
    const rows = tabs[0]?.rows ?? [];

    return {
      ...blank,
      tabs,
      firstRows: rows.slice(0, FIRST_ROWS),
      readRows: () => [{ rows, share: 1, hasQuotes: false }]
    };
  }

  return openText(named, head, decoding => decodeInPieces(bytes, decoding));
}
