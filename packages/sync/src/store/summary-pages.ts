import type { Summary } from '@shooting/domain/kind-rules';
import { chunk } from 'es-toolkit/array';
import type { Batch, LocalDatabase } from './local-database';
import {
  packColumns,
  packDetails,
  unpackSummaries,
  type Columns,
  type DetailsById
} from './packed-summaries';
import { KEY, PREFIX } from './store-format';

const PAGE_LENGTH = 250;

/** The summaries as the device holds them, newest first. They open several times faster than a key for each. */
export class SummaryPages {
  /** At least what each page holds. */
  private known: Summary[][] | undefined;
  private readonly detailReaders = new Map<
    number,
    () => DetailsById | undefined
  >();

  constructor(private readonly database: LocalDatabase) {}

  /** Undefined when there are none to believe. */
  read(): Summary[][] | undefined {
    const length = this.database.value<number>(KEY.pageCount);

    return (this.known =
      length === undefined
        ? undefined
        : Array.from({ length }, (_, at) => this.readPage(at)));
  }

  /** Takes the place of the loose summaries too. */
  async replace(listAll: () => readonly Summary[]): Promise<void> {
    const { database } = this;
    const loose = database.looseSummaryIds;

    try {
      await database.write('save', batch => {
        const pages = chunk(listAll(), PAGE_LENGTH);
        const oldCount = database.value<number>(KEY.pageCount) ?? 0;

        // Pages are believed only while their count is there.
        batch.setValue(KEY.pageCount, undefined);

        for (let at = 0; at < Math.max(pages.length, oldCount); at++) {
          this.writePage(batch, at, pages[at]);
        }

        batch.setValue(KEY.pageCount, pages.length);
        loose.forEach(id => batch.setValue(PREFIX.summary + id, undefined));
        loose.clear();
        this.known = pages;
      });
    } catch {
      // What could not be kept is rebuilt at the next start.
      this.known = undefined;
    }
  }

  /** So that nothing of a deleted or changed record stays in its page. */
  remove(batch: Batch, ids: ReadonlySet<string>): void {
    const stays = ({ id }: Summary) => !ids.has(id);

    (this.known ?? this.read())?.forEach((known, at) => {
      const page = known.every(stays) ? [] : this.readPage(at);

      if (!page.every(stays)) {
        this.writePage(batch, at, page.filter(stays));
      }
    });
  }

  private readPage(at: number): Summary[] {
    const { database, detailReaders } = this;
    const columns = database.value<Columns>(PREFIX.pageColumns + at);
    let details: DetailsById | undefined;
    const readDetails =
      detailReaders.get(at) ??
      (() => (details ??= database.value(PREFIX.pageDetails + at)));

    detailReaders.set(at, readDetails);

    return columns ? unpackSummaries(columns, readDetails) : [];
  }

  private writePage(batch: Batch, at: number, page?: Summary[]): void {
    // Summaries of the old page may still be in use, and must keep their details.
    this.detailReaders.get(at)?.();
    this.detailReaders.delete(at);
    // The columns go last, since they tell a later start what is left to remove.
    batch.setValue(PREFIX.pageDetails + at, page && packDetails(page));
    batch.setValue(PREFIX.pageColumns + at, page && packColumns(page));
  }
}
