import type { CostTotal } from '@shooting/domain/costs/cost-report';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/format/use-format';

/** Words a total, which is only a floor while a session has no price. */
export function useCostAmount() {
  const { t } = useTranslation('costs');
  const format = useFormat();

  return (sum: Pick<CostTotal, 'totalCents' | 'unpricedSessions'>): string => {
    const amount = format.money(sum.totalCents);

    if (sum.unpricedSessions === 0) {
      return amount;
    }

    return sum.totalCents > 0 ? t('atLeast', { amount }) : t('word.unknown');
  };
}
