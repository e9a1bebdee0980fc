export { UnsavedScanNotice } from '@/features/scan/components/unsaved-scan-notice';
