import type { GivenFile } from '@shooting/files/open/open-file.types';
import { getDocumentAsync } from 'expo-document-picker';

/** Hands the chosen files to `read`. Undefined if none was chosen. */
export async function withPickedFiles<T>(
  read: (files: GivenFile[]) => Promise<T>
): Promise<T | undefined> {
  const { assets } = await getDocumentAsync({ base64: false, multiple: true });
  const files = (assets ?? []).flatMap(({ file }) => file ?? []);

  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));

  return files.length > 0
    ? read(
        files.map(file => ({
          name: file.name,
          size: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer())
        }))
      )
    : undefined;
}
