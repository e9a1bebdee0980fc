export { SessionCostSection } from '@/features/costs/components/session-cost-section';
export { useCostAmount } from '@/features/costs/hooks/use-cost-amount';
