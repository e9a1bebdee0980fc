export interface SharedFile {
  /** With its extension, and without folders. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}
