import { ClashSheet } from '@/features/sync/components/clash-sheet';
import { useAccountTimeZone } from '@/features/sync/hooks/use-account-time-zone';
import { useConflictNotices } from '@/features/sync/hooks/use-conflict-notices';

export function SyncHost() {
  useAccountTimeZone();
  useConflictNotices();

  return <ClashSheet />;
}
