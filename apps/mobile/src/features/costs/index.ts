export { SessionCostSection } from '@/features/costs/components/session-cost-section';
