import type { Period } from '@shooting/domain/dates/period';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '@/components/charts/bar-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useCostAmount } from '@/features/costs/hooks/use-cost-amount';
import type { useCostsScreen } from '@/features/costs/hooks/use-costs-screen';
import { useFormat } from '@/lib/format/use-format';
import { reversed } from '@/lib/lists';

const UNITS = ['week', 'month'] as const;

/** A page of weeks or months, as a chart and as rows. */
export function PeriodCosts({
  costs
}: {
  costs: ReturnType<typeof useCostsScreen>;
}) {
  const { t } = useTranslation('costs');
  const format = useFormat();
  const formatAmount = useCostAmount();
  const { unit, periods } = costs;
  const shot = reversed(periods).filter(period => period.sessions > 0);
  const getTitle = ({ from, to }: Period) =>
    unit === 'month'
      ? format.month(from)
      : `${format.shortDay(from)} – ${format.day(to)}`;

  return (
    <>
      <Segments
        label={t('period')}
        options={UNITS.map(value => ({ value, label: t(`unit.${value}`) }))}
        value={unit}
        onChange={costs.setUnit}
      />
      <Card>
        {periods.some(period => period.totalCents > 0) ? (
          <BarChart
            accessibilityLabel={t(`chart.${unit}`)}
            formatValue={cents => format.money(cents)}
            formatTick={cents => format.money(cents, cents % 100 ? 2 : 0)}
            bars={periods.map(period => ({
              key: period.from,
              label:
                unit === 'month'
                  ? format.shortMonth(period.from)
                  : format.shortDay(period.from),
              title: getTitle(period),
              value: period.totalCents
            }))}
          />
        ) : (
          <Text tone="muted">{t('nothingToChart')}</Text>
        )}
        {(costs.hasEarlier || costs.hasLater) && (
          <View className="-mx-2 -mb-2 flex-row justify-between">
            <Button
              variant="ghost"
              label={t('earlier')}
              className="px-2"
              disabled={!costs.hasEarlier}
              onPress={() => costs.turn(-1)}
            />
            <Button
              variant="ghost"
              label={t('later')}
              className="px-2"
              disabled={!costs.hasLater}
              onPress={() => costs.turn(1)}
            />
          </View>
        )}
      </Card>
      {shot.length > 0 && (
        <FoldedRows items={shot}>
          {period => (
            <ListRow
              key={period.from}
              title={getTitle(period)}
              detail={[
                t('sessions', { count: period.sessions }),
                period.upkeepCents > 0 &&
                  t('upkeepShare', { amount: format.money(period.upkeepCents) })
              ]}
              value={formatAmount(period)}
            />
          )}
        </FoldedRows>
      )}
    </>
  );
}
