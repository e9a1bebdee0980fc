import { writeInChunks } from '@/lib/write-in-chunks';
import type { SharedFile } from '@/platform/sharing.types';

const addresses: string[] = [];

export function clearSharedFiles(): void {
  addresses.splice(0).forEach(address => URL.revokeObjectURL(address));
}

/** Downloads the file. */
export async function shareFile({
  name,
  mimeType,
  content,
  signal
}: SharedFile): Promise<void> {
  const parts: BlobPart[] = [];

  if (typeof content === 'string') {
    parts.push(content);
  } else if (content instanceof Uint8Array) {
    parts.push(new Uint8Array(content));
  } else {
    await writeInChunks(
      content,
      chunk => parts.push(new Blob([chunk])),
      signal
    );
  }

  if (signal?.aborted) {
    return;
  }

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  addresses.push(link.href);
}
