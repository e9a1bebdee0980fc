import type { Kind } from '@shooting/domain/schemas/kinds';
import type { RecordAddress } from '../protocol/messages';
import type { KeyValueStore } from './key-value-store';
import { KEY, PREFIX, STALE_SUMMARY } from './store-format';

type KeyGroups = ReturnType<typeof groupKeys>;

function toAddress(key: string, prefix: string): RecordAddress {
  const slash = key.indexOf('/', prefix.length);

  return {
    kind: key.slice(prefix.length, slash) as Kind,
    id: key.slice(slash + 1)
  };
}

/** Leaves out the summarised records: most keys are these, and the start has no need of their ids. */
export function groupKeys(keys: readonly string[]) {
  const groups = {
    records: [] as RecordAddress[],
    queued: [] as RecordAddress[],
    conflicts: [] as string[],
    looseSummaryIds: [] as string[],
    pages: [] as string[],
    outdated: [] as string[]
  };

  for (const key of keys.filter(each => !each.startsWith(PREFIX.summarised))) {
    if (key.startsWith(PREFIX.record)) {
      groups.records.push(toAddress(key, PREFIX.record));
    } else if (key.startsWith(PREFIX.queued)) {
      groups.queued.push(toAddress(key, PREFIX.queued));
    } else if (key.startsWith(PREFIX.conflict)) {
      groups.conflicts.push(key);
    } else if (key.startsWith(PREFIX.summary)) {
      groups.looseSummaryIds.push(key.slice(PREFIX.summary.length));
    } else if (key.startsWith(PREFIX.summaryPage)) {
      groups.pages.push(key);
    } else if (key.startsWith(PREFIX.anySummary) || key === KEY.upgradePlan) {
      groups.outdated.push(key);
    }
  }

  return groups;
}

/** The keys that an earlier release or a kill left behind. Without the bulk, the pages cannot be counted. */
export function listLeftovers(
  device: KeyValueStore,
  { outdated, pages }: KeyGroups,
  hasBulk: boolean
): string[] {
  const pageCount = Number(device.read(KEY.pageCount));

  return hasBulk && pages.length !== 2 * pageCount + 1
    ? outdated.concat(pages)
    : outdated;
}

/** Whether the start will read records anyway: unsent ones, or those that lack a summary. */
export function needsBulk(device: KeyValueStore, keys: KeyGroups): boolean {
  return (
    keys.queued.length > 0 ||
    device.read(KEY.pageCount) === undefined ||
    keys.looseSummaryIds.some(
      id => device.read(PREFIX.summary + id) === STALE_SUMMARY
    )
  );
}
