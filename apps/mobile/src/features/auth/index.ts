export { EarlierAccountNotice } from '@/features/auth/components/earlier-account-notice';
export { RecoveryOfferNotice } from '@/features/auth/components/recovery-offer-notice';
export { useRecoveryOffer } from '@/features/auth/hooks/use-recovery-offer';
