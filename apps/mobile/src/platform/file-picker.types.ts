export interface PickedFile {
  name: string;
  bytes: number;
  readBytes: () => Promise<Uint8Array>;
}
