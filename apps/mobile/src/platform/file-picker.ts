import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/platform/file-picker.types';

/** Hands the chosen file to `read`, then deletes the picker's copy. Undefined if none was chosen. */
export async function withPickedFile<T>(
  read: (file: PickedFile) => Promise<T>
): Promise<T | undefined> {
  // Any type: mail and chat apps give a CSV file many different ones.
  const asset = (await getDocumentAsync()).assets?.[0];

  if (!asset) {
    return undefined;
  }

  const copy = new File(asset.uri);

  try {
    return await read({
      name: asset.name,
      bytes: copy.size,
      readBytes: () => copy.bytes()
    });
  } finally {
    if (copy.exists) {
      copy.delete();
    }
  }
}
