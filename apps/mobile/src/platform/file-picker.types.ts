export interface PickedFile {
  name: string;
  bytes: number;
  /** As UTF-8. */
  readText: () => Promise<string>;
}
