export { ExpiringLicencesSection } from '@/features/licences/components/expiring-licences-section';
