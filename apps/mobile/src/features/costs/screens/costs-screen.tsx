import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/chip';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { LoadingView, EmptyView } from '@/components/ui/states';
import { PeriodCosts } from '@/features/costs/components/period-costs';
import { useCostAmount } from '@/features/costs/hooks/use-cost-amount';
import { useCostsScreen } from '@/features/costs/hooks/use-costs-screen';
import { useGearText } from '@/features/gear';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function CostsScreen() {
  const { t } = useTranslation('costs');
  const { t: tGear, format, price } = useGearText();
  const navigation = useAppNavigation();
  const isDownloading = useIsDownloading();
  const costs = useCostsScreen();
  const { total, firearms, unspreadCents } = costs;
  const unknown = t('word.unknown');
  const formatAmount = useCostAmount();
  // "At least" and an amount do not fit on one line of a tile.
  const getFigure = (sum: typeof total) =>
    sum.unpricedSessions > 0 && sum.totalCents > 0
      ? { value: format.money(sum.totalCents), note: t('orMore') }
      : { value: formatAmount(sum) };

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
            ...getFigure(costs.thisWeek),
            testID: 'cost-week'
          },
          {
            label: t('thisMonth'),
            ...getFigure(costs.thisMonth),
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
      <PeriodCosts costs={costs} />
      <Section title={t('allTime')} className="mt-2">
        <RowGroup>
          <ListRow
            title={t('ammo')}
            value={formatAmount({ ...total, totalCents: total.ammoCents })}
          />
          <ListRow
            title={t('upkeep')}
            value={format.money(total.upkeepCents)}
          />
          <ListRow
            title={t('total')}
            detail={t('sessions', { count: total.sessions })}
            value={formatAmount(total)}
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
