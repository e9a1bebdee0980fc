/** A browser writes no file, but holds a picked one for as long as its address lives. */
export function deletePhotoFiles(uri?: string): void {
  if (uri?.startsWith('blob:')) {
    URL.revokeObjectURL(uri);
  }
}
