import { compareText } from '@shooting/domain/sorted';
import type { Licence } from '@shooting/domain/gear/gear-records';
import { useRecords } from '@/store/use-records';

/** The soonest to expire first, and archived ones last. */
export function useLicences(): Licence[] {
  return useRecords('licences')
    .slice()
    .sort(
      (a, b) =>
        Number(a.isArchived ?? false) - Number(b.isArchived ?? false) ||
        compareText(a.expiryDate, b.expiryDate)
    );
}
