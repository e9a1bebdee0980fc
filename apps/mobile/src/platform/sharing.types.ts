export interface SharedFile {
  /** With its extension, and without folders. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. A long one comes in parts, from a generator. */
  content: string | Uint8Array | Generator<string>;
  /** Stops a text that is still coming in parts, and then nothing is shared. */
  signal?: AbortSignal;
}
