/** Past one of these, input is refused whole. */
export const LIMITS = {
  shotsPerSession: 1000,
  textCharacters: 10_000,
  requestBytes: 5 * 1024 * 1024,
  publicRequestBytes: 16 * 1024,
  recordBytes: 256 * 1024,
  rangeFileBytes: 20 * 1024 * 1024,
  photoPixels: 64_000_000
} as const;
