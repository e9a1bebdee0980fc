import { buildCostLedger } from '@shooting/domain/costs/cost-report';
import {
  getCalendarPeriod,
  type PeriodUnit
} from '@shooting/domain/costs/periods';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useGearIndex } from '@/features/gear';
import { useFormat } from '@/lib/format/use-format';
import { listByName } from '@/lib/lists';
import { useToday } from '@/lib/use-today';

const PERIODS_SHOWN = 12;

export function useCostsScreen() {
  const index = useGearIndex();
  const calendar = { today: useToday(), firstWeekday: useFormat().weekStart };
  const [firearmId, setFirearmId] = useState<string | null>(null);
  const [{ unit, pagesBack }, setView] = useState<{
    unit: PeriodUnit;
    pagesBack: number;
  }>({ unit: 'month', pagesBack: 0 });
  const { firstDay, unspreadCents, getTotal } = buildCostLedger(
    index,
    firearmId ?? undefined
  );
  const oldest = 1 - (pagesBack + 1) * PERIODS_SHOWN;
  const periods = range(oldest, oldest + PERIODS_SHOWN)
    .map(offset => getCalendarPeriod(calendar, unit, offset))
    .map(period => ({ ...period, ...getTotal(period) }));

  return {
    isEmpty: index.usage.histories.size + index.maintenanceByFirearm.size === 0,
    firearms: listByName(index.firearms),
    firearmId,
    setFirearmId,
    unit,
    setUnit: (chosen: PeriodUnit) => setView({ unit: chosen, pagesBack: 0 }),
    total: getTotal(),
    thisWeek: getTotal(getCalendarPeriod(calendar, 'week')),
    thisMonth: getTotal(getCalendarPeriod(calendar, 'month')),
    unspreadCents,
    periods,
    hasEarlier:
      firstDay !== undefined && periods.every(({ from }) => firstDay < from),
    hasLater: pagesBack > 0,
    turn: (pages: number) => setView({ unit, pagesBack: pagesBack - pages })
  };
}
