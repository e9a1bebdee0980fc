import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { finish, type Steps } from '@shooting/domain/steps';
import { FileError } from './file-error';
import type { FileContents } from './format';
import { FORMATS } from './formats';
import { openFile } from './open/open-file';
import type { GivenFile, OpenFile, RunSteps } from './open/open-file.types';

export type ReadFile = FileContents & { format: string; source: string };

export function* readContents(file: OpenFile): Steps<ReadFile> {
  const format = FORMATS.find(each => each.recognises(file));

  if (!format) {
    throw new FileError({ code: 'unknown-format' });
  }

  return {
    format: format.name,
    source: format.source ?? format.name,
    ...(yield* format.read(file))
  };
}

/** Reads a file of any known format, which its content decides. Throws FileError. */
export async function readFile(
  given: GivenFile,
  today: PlainDate,
  run: RunSteps = async steps => finish(steps)
): Promise<ReadFile> {
  return run(readContents(await openFile(given, today, run)));
}
