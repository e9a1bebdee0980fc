import { readFile as readBytes, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { PlainDate } from '@shooting/domain/dates/plain-date';
import { readFile } from '@shooting/files/read-file';

export async function readGivenFile(path: string, today: PlainDate) {
  const { size } = await stat(path);

  return readFile(
    {
      name: basename(path),
      size,
      readBytes: async () => new Uint8Array(await readBytes(path))
    },
    today
  );
}
