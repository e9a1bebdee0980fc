import type { Licence, Paper } from '@shooting/domain/gear/gear-records';
import { compareText } from '@shooting/domain/sorted';
import { useRecords } from '@/store/use-records';

const NEVER = '9999';

/** The soonest to expire first, and archived ones last. */
function compareByExpiry(a: Licence | Paper, b: Licence | Paper): number {
  return (
    Number(a.isArchived ?? false) - Number(b.isArchived ?? false) ||
    compareText(a.expiryDate ?? NEVER, b.expiryDate ?? NEVER)
  );
}

export function useLicences(): Licence[] {
  return useRecords('licences').slice().sort(compareByExpiry);
}

export function useDocuments(): Paper[] {
  return useRecords('documents').slice().sort(compareByExpiry);
}
