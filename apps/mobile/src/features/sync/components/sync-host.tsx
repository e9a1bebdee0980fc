import { useConflictNotices } from '@/features/sync/hooks/use-conflict-notices';

export function SyncHost() {
  useConflictNotices();

  return null;
}
