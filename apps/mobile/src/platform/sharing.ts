import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { writeInChunks } from '@/lib/write-in-chunks';
import type { SharedFile } from '@/platform/sharing.types';

const outbox = () => new Directory(Paths.cache, 'shared');

/** The receiving app may read a file late, so it stays until this is called. */
export function clearSharedFiles(): void {
  const folder = outbox();

  if (folder.exists) {
    folder.delete();
  }
}

/** Opens the system's share sheet. */
export async function shareFile({
  name,
  mimeType,
  content,
  signal
}: SharedFile): Promise<void> {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });

  if (typeof content === 'string' || content instanceof Uint8Array) {
    file.write(content);
  } else {
    await writeInChunks(
      content,
      chunk => file.write(chunk, { append: true }),
      signal
    );
  }

  if (signal?.aborted) {
    return;
  }

  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
