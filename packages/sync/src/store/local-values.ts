import type { LocalDatabase } from './local-database';
import { PREFIX } from './store-format';

/** One user's values that stay on this device, such as drafts and a running timer. */
export class LocalValues {
  private readonly cache = new Map<string, unknown>();

  constructor(private readonly database: LocalDatabase) {
    database.commits.subscribe(({ valueKeys }) =>
      valueKeys.forEach(key => this.cache.delete(key))
    );
  }

  /** The same object until it is set again. */
  get<T>(name: string): T | undefined {
    const key = PREFIX.local + name;

    if (!this.cache.has(key)) {
      this.cache.set(key, this.database.value(key));
    }

    return this.cache.get(key) as T | undefined;
  }

  /** A draft is any value with that word in its name. */
  listDraftNames(): string[] {
    return this.database
      .listKeys(PREFIX.local)
      .map(key => key.slice(PREFIX.local.length))
      .filter(name => name.includes('draft'));
  }

  /** Takes anything that JSON holds; undefined removes the value. */
  set(name: string, value: unknown): Promise<void> {
    return this.database.write('save', batch =>
      batch.setValue(PREFIX.local + name, value)
    );
  }
}
