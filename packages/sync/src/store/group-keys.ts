import type { Kind } from '@shooting/domain/schemas/kinds';
import type { RecordAddress } from '../protocol/messages';
import { PREFIX } from './store-format';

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
    outdatedSummaries: [] as string[]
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
    } else if (key.startsWith(PREFIX.anySummary)) {
      groups.outdatedSummaries.push(key);
    }
  }

  return groups;
}
