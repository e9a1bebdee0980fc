import type { GivenFile } from '@shooting/files/open/open-file.types';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Hands the chosen files to `read`, then deletes the picker's copies. Undefined if none was chosen. */
export async function withPickedFiles<T>(
  read: (files: GivenFile[]) => Promise<T>
): Promise<T | undefined> {
  // Any type: mail and chat apps give a CSV file many different ones.
  const { assets } = await getDocumentAsync({ multiple: true });
  const copies = (assets ?? []).map(({ name, uri }) => ({
    name,
    copy: new File(uri)
  }));

  try {
    return copies.length > 0
      ? await read(
          copies.map(({ name, copy }) => ({
            name,
            size: copy.size,
            readBytes: () => copy.bytes()
          }))
        )
      : undefined;
  } finally {
    copies
      .filter(({ copy }) => copy.exists)
      .forEach(({ copy }) => copy.delete());
  }
}
