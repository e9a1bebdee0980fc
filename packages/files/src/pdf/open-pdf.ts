import {
  decodePDFRawStream,
  ParseSpeeds,
  PDFContext,
  PDFDocument,
  PDFPageLeaf,
  PDFRawStream
} from '@cantoo/pdf-lib';
import { LIMITS } from '@shooting/domain/limits';
import type { Steps } from '@shooting/domain/steps';
import { FileError } from '../file-error';
import type { RunSteps } from '../open/open-file.types';
import type { Unpack } from './operations';
import type { PdfPage } from './pdf-page';
import { tracePage } from './trace-page';

const MAX_PAGES = 200;

/** All of a file's streams draw on one allowance, each time that they are used. */
function createUnpacker(): Unpack {
  let left: number = LIMITS.rangeFileBytes;

  return stream => {
    if (!(stream instanceof PDFRawStream)) {
      return new Uint8Array();
    }

    const decoder = decodePDFRawStream(stream);

    // Asked for in pieces, because the decoder sets aside as much as it is asked for.
    for (let size = 1; size > 0;) {
      size = decoder.getBytes(65_536).length;

      if ((left -= size + 64) < 0) {
        throw new FileError({ code: 'too-large' });
      }
    }

    decoder.reset();

    return decoder.decode();
  };
}

function findAfter(bytes: Uint8Array, word: string, from: number): number {
  const [first = 0, ...rest] = [...word].map(each => each.charCodeAt(0));

  for (let at = from; (at = bytes.indexOf(first, at) + 1) > 0;) {
    if (rest.every((code, offset) => bytes[at + offset] === code)) {
      return at + rest.length;
    }
  }

  return bytes.length;
}

/** The library unpacks streams of objects while it loads, with no limit, so they are measured first. */
function measureObjectStreams(bytes: Uint8Array, unpack: Unpack): void {
  const deflated = PDFContext.create().obj({ Filter: 'FlateDecode' });

  for (let at = 0; (at = findAfter(bytes, '/ObjStm', at)) < bytes.length;) {
    at = findAfter(bytes, '\n', findAfter(bytes, 'stream', at));

    try {
      unpack(PDFRawStream.of(deflated, bytes.subarray(at)));
    } catch (error) {
      // One that is not deflated, or is encrypted, is left to the library.
      if (error instanceof FileError) {
        throw error;
      }
    }
  }
}

function explain(error: unknown): never {
  if (error instanceof FileError) {
    throw error;
  }

  throw new FileError({
    code: /password|encrypted/i.test(String(error)) ? 'locked' : 'damaged'
  });
}

function* tracePages(document: PDFDocument, unpack: Unpack): Steps<PdfPage[]> {
  const traced: PdfPage[] = [];

  try {
    const pages = listPages(document);

    for (const page of pages) {
      traced.push(yield* tracePage(page, unpack, traced.length / pages.length));
    }
  } catch (error) {
    explain(error);
  }

  return traced;
}

/** Counted while walking, because a small page tree can name one page millions of times. */
function listPages(document: PDFDocument): PDFPageLeaf[] {
  const pages: PDFPageLeaf[] = [];
  let nodes = 0;

  document.catalog.Pages().traverse(node => {
    if (node instanceof PDFPageLeaf) {
      pages.push(node);
    }

    if (pages.length > MAX_PAGES || ++nodes > 10 * MAX_PAGES) {
      throw new FileError({ code: 'too-many-pages' });
    }
  });

  return pages;
}

/** The words and circles of each page. Images and embedded fonts are never unpacked. */
export async function openPdf(
  bytes: Uint8Array,
  run: RunSteps
): Promise<PdfPage[]> {
  const unpack = createUnpacker();

  measureObjectStreams(bytes, unpack);

  const document = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Slow,
    updateMetadata: false,
    // Opens a file that is only locked against changes.
    password: ''
  }).catch(explain);
  const pages = await run(tracePages(document, unpack));

  if (!pages.some(({ words }) => words.some(({ text }) => /\w\w/.test(text)))) {
    throw new FileError({ code: pages.length ? 'no-text' : 'damaged' });
  }

  return pages;
}
