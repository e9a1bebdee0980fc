import { Directory, File, Paths } from 'expo-file-system';

/** The camera and the picker write a copy here even when asked only for base64. */
const PHOTO_FOLDERS = ['Camera', 'ImagePicker'];

function photoFiles(uri?: string) {
  const swept = PHOTO_FOLDERS.map(name => new Directory(Paths.cache, name))
    .filter(folder => folder.exists)
    .flatMap(folder => folder.list());

  // Anything outside the cache is the user's own picture.
  return uri?.startsWith(Paths.cache.uri) ? [new File(uri), ...swept] : swept;
}

/** Deletes the copy at `uri`, and any that a failure or a crash left behind. */
export function deletePhotoFiles(uri?: string): void {
  try {
    for (const file of photoFiles(uri)) {
      if (file.exists) {
        file.delete();
      }
    }
  } catch (error) {
    // The next photo, or the next start, sweeps again.
    console.warn(error);
  }
}
