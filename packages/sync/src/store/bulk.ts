import type { KeyValueStore } from './key-value-store';

/** The keys for which `isBulkKey` holds. They are most of a long history, so a browser reads them after Home shows. */
export class Bulk {
  isLoaded: boolean;
  /** Waits for the loading without starting it. */
  readonly loaded: Promise<void>;
  private start: (() => void) | undefined;

  constructor({ loadBulk }: KeyValueStore) {
    this.isLoaded = !loadBulk;
    this.loaded = loadBulk
      ? new Promise<void>(resolve => (this.start = resolve))
          .then(loadBulk)
          .then(() => void (this.isLoaded = true))
      : Promise.resolve();
  }

  readonly load = (): Promise<void> => {
    this.start?.();

    return this.loaded;
  };

  /** Throws the promise, on which React suspends, so that a key that is not loaded never reads as missing. */
  assertLoaded(): void {
    if (!this.isLoaded) {
      throw this.load();
    }
  }
}
