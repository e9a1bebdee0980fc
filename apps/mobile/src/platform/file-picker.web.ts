import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/platform/file-picker.types';

/** Hands the chosen file to `read`. Undefined if none was chosen. */
export async function withPickedFile<T>(
  read: (file: PickedFile) => Promise<T>
): Promise<T | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  const file = asset?.file;

  if (!file) {
    return undefined;
  }

  URL.revokeObjectURL(asset.uri);

  return read({
    name: file.name,
    bytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer())
  });
}
