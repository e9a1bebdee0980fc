export { InstallOfferNotice } from '@/features/install/components/install-offer-notice';
export { StorageNotice } from '@/features/install/components/storage-notice';
export { UpdateNotice } from '@/features/install/components/update-notice';
