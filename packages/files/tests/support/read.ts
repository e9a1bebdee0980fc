import assert from 'node:assert/strict';
import { FileError, type FileProblem } from '../../src/file-error';
import { readFile } from '../../src/read-file';

export const TODAY = '2026-12-01';

export function read(content: string | Uint8Array, name = 'file') {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;

  return readFile(
    { name, size: bytes.length, readBytes: async () => bytes },
    TODAY
  );
}

export async function readCards(content: string | Uint8Array, name?: string) {
  const contents = await read(content, name);

  assert(contents.kind === 'cards');

  return contents;
}

export async function findProblem(
  content: string | Uint8Array,
  name?: string
): Promise<FileProblem | undefined> {
  try {
    await read(content, name);
  } catch (error) {
    if (error instanceof FileError) {
      return error.problem;
    }

    throw error;
  }
}
