import {
  costsByPeriod,
  totalCostOf,
  type PeriodUnit
} from '@shooting/domain/costs/cost-report';
import { allCosts, firearmCosts } from '@shooting/domain/costs/session-cost';
import { unspreadUpkeepCents } from '@shooting/domain/costs/upkeep';
import { addDays, startOfMonth } from '@shooting/domain/dates/calendar';
import { useState } from 'react';
import { listed } from '@/features/gear/gear.utils';
import { useGearBook } from '@/features/gear/hooks/use-gear-book';
import { useFormat } from '@/lib/format/use-format';
import { useToday } from '@/lib/use-today';
import { useSessionSummaries } from '@/store/use-records';

const PERIODS_SHOWN = 12;

export function useCostsScreen() {
  const book = useGearBook();
  const sessions = useSessionSummaries();
  const today = useToday();
  const firstWeekday = useFormat().weekStart;
  const [firearmId, setFirearmId] = useState<string | null>(null);
  const [{ unit, pagesBack }, setView] = useState<{
    unit: PeriodUnit;
    pagesBack: number;
  }>({ unit: 'month', pagesBack: 0 });
  const costs = firearmId
    ? firearmCosts(book, firearmId)
    : allCosts(book, sessions);
  const back = -pagesBack * PERIODS_SHOWN;
  const through =
    unit === 'month' ? startOfMonth(today, back) : addDays(today, back * 7);
  const periods = costsByPeriod(costs, {
    unit,
    count: PERIODS_SHOWN,
    through,
    firstWeekday
  });
  const firstDay = periods[0]?.from ?? today;
  const current = (of: PeriodUnit) =>
    costsByPeriod(costs, {
      unit: of,
      count: 1,
      through: today,
      firstWeekday
    })[0];

  return {
    isEmpty: sessions.length === 0 && book.maintenanceByFirearm.size === 0,
    firearms: listed(book.firearms),
    firearmId,
    setFirearmId,
    unit,
    setUnit: (chosen: PeriodUnit) => setView({ unit: chosen, pagesBack: 0 }),
    total: totalCostOf(costs),
    thisWeek: current('week'),
    thisMonth: current('month'),
    unspreadCents: unspreadUpkeepCents(book, firearmId ?? undefined),
    periods,
    hasEarlier: costs.some(({ day }) => day < firstDay),
    hasLater: pagesBack > 0,
    turn: (pages: number) => setView({ unit, pagesBack: pagesBack - pages })
  };
}
