export { DraftNotice } from '@/features/entry/components/draft-notice';
