export { SyncStatusBanner } from '@/features/sync/components/sync-status-banner';
