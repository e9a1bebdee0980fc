import type { CostTotal } from '@shooting/domain/costs/cost-report';
import type { Period } from '@shooting/domain/costs/periods';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '@/components/charts/bar-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { StatTiles } from '@/components/ui/stat-tiles';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { useCostsScreen } from '@/features/costs/hooks/use-costs-screen';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { reversed } from '@/features/gear/gear.utils';
import { useIsDownloading } from '@/features/gear/hooks/use-gear-record';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

const UNITS = ['week', 'month'] as const;

export function CostsScreen() {
  const { t } = useTranslation('costs');
  const { t: tGear, format, price } = useGearText();
  const navigation = useAppNavigation();
  const isDownloading = useIsDownloading();
  const costs = useCostsScreen();
  const { unit, total, periods, firearms, unspreadCents } = costs;
  const unknown = t('word.unknown');
  const titleOf = ({ from, to }: Period) =>
    unit === 'month'
      ? format.month(from)
      : `${format.shortDay(from)} – ${format.day(to)}`;

  function amountOf(sum: CostTotal): string {
    const amount = format.money(sum.totalCents);

    if (sum.unpricedSessions === 0) {
      return amount;
    }

    return sum.totalCents > 0 ? t('atLeast', { amount }) : unknown;
  }

  if (costs.isEmpty) {
    return (
      <Screen>
        {isDownloading ? (
          <LoadingView />
        ) : (
          <EmptyView
            icon={Coins}
            title={t('emptyTitle')}
            message={t('emptyBody')}
            action={{
              label: t('route.newSession'),
              onPress: () => navigation.navigate('SessionForm')
            }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen className="gap-4">
      {firearms.length > 0 && (
        <ChipRow
          label={t('firearm')}
          options={[
            { value: null, label: t('allFirearms') },
            ...firearms.map(({ id, name }) => ({ value: id, label: name }))
          ]}
          value={costs.firearmId}
          onChange={costs.setFirearmId}
        />
      )}
      <StatTiles
        stats={[
          {
            label: t('perShot'),
            value:
              total.perShotCents === null
                ? unknown
                : price(total.perShotCents / 100),
            testID: 'cost-per-shot'
          },
          {
            label: t('perSession'),
            value:
              total.perSessionCents === null
                ? unknown
                : format.money(total.perSessionCents),
            testID: 'cost-per-session'
          },
          {
            label: t('thisWeek'),
            value: amountOf(costs.thisWeek),
            testID: 'cost-week'
          },
          {
            label: t('thisMonth'),
            value: amountOf(costs.thisMonth),
            testID: 'cost-month'
          }
        ]}
      />
      {total.unpricedSessions > 0 && (
        <Notice
          message={t('unpriced', { count: total.unpricedSessions })}
          actions={[
            {
              label: tGear('assign.title'),
              onPress: () => navigation.navigate('AssignGear')
            }
          ]}
        />
      )}
      <Segments
        label={t('period')}
        options={UNITS.map(value => ({ value, label: t(`unit.${value}`) }))}
        value={unit}
        onChange={costs.setUnit}
      />
      <Card>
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
            title: titleOf(period),
            value: period.totalCents
          }))}
        />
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
      <FoldedRows
        items={reversed(periods).filter(period => period.sessions > 0)}
        empty={t('noSessions')}
      >
        {period => (
          <ListRow
            key={period.from}
            title={titleOf(period)}
            detail={[
              t('sessions', { count: period.sessions }),
              period.upkeepCents > 0 &&
                t('upkeepShare', { amount: format.money(period.upkeepCents) })
            ]}
            value={amountOf(period)}
          />
        )}
      </FoldedRows>
      <Section title={t('allTime')} className="mt-2">
        <RowGroup>
          <ListRow
            title={t('ammo')}
            value={amountOf({ ...total, totalCents: total.ammoCents })}
          />
          <ListRow
            title={t('upkeep')}
            value={format.money(total.upkeepCents)}
          />
          <ListRow
            title={t('total')}
            detail={t('sessions', { count: total.sessions })}
            value={amountOf(total)}
          />
          {unspreadCents > 0 && (
            <ListRow
              title={t('unspread')}
              detail={t('unspreadHint')}
              value={format.money(unspreadCents)}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
