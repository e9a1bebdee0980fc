import { isInUse } from '@shooting/domain/gear/gear-index';
import type { Purchase } from '@shooting/domain/gear/gear-records';
import { getLotPrice } from '@shooting/domain/gear/lots';
import { countFiredFromLot, getStock } from '@shooting/domain/gear/stock';
import { buildQuotaLedger } from '@shooting/domain/licences/quota-ledger';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { DetailGate } from '@/components/records/record-gate';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { BadgeRow } from '@/components/ui/badge-row';
import { DetailHeading } from '@/components/ui/detail-heading';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatTiles } from '@/components/ui/stat-tiles';
import { LicenceRow } from '@/features/gear/components/licence-row';
import { LotComparisonSection } from '@/features/gear/components/lot-comparison-section';
import { StockSection } from '@/features/gear/components/stock-section';
import { useExcesses } from '@/features/gear/hooks/use-excesses';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import { joinFacts } from '@/lib/format/join-facts';
import { useRecordMenu } from '@/lib/records/use-record-menu';
import { useAppNavigation, useHeaderTitle } from '@/lib/use-app-navigation';

function PurchaseDetail({ lot }: { lot: Purchase }) {
  const {
    t,
    index,
    today,
    format,
    counted,
    ammoName,
    lotName,
    firearmName,
    price
  } = useGearText();
  const { limitName, chargeName } = useLicenceText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu(
    'purchases',
    lot,
    isInUse(index, 'purchases', lot.id)
  );
  const excess = useExcesses().get(lot.id);
  const { id, ammoProfileId, firearmId, totalPriceCents } = lot;
  const licence = index.licences.get(lot.licenceId ?? '');
  const stock = getStock(index, lot, today);
  const each = getLotPrice(lot);
  const name = lot.lotNumber ? lotName(lot) : ammoName(ammoProfileId);

  useHeaderTitle(t(lot.isReload ? 'reload.one' : 'purchase.one'));

  return (
    <Screen>
      <HeaderMenu
        title={name}
        actions={[
          {
            label: t('action.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('PurchaseForm', { id })
          },
          {
            label: t('assign.toSessions'),
            icon: ListChecks,
            onPress: () => navigation.navigate('AssignGear', { ammoId: id })
          },
          ...menu
        ]}
      />
      <DetailHeading
        title={name}
        facts={joinFacts(
          t('rounds', counted(lot.quantity)),
          format.day(lot.date)
        )}
      >
        <BadgeRow
          isArchived={lot.isArchived}
          badges={[
            lot.date > today && { label: t('lot.future') },
            lot.isUsedAtRange && { label: t('purchase.atRange') }
          ]}
        />
      </DetailHeading>
      {excess !== undefined && (
        <Notice
          tone="danger"
          title={t('purchase.over', counted(excess.rounds))}
          message={t('purchase.overBody', { limit: limitName(excess.limit) })}
        />
      )}
      {stock < 0 && <Notice tone="warning" message={t('lot.overdrawnBody')} />}
      <StatTiles
        stats={[
          {
            label: t('lot.stock'),
            value: format.number(stock),
            tone: stock < 0 ? 'warning' : undefined,
            testID: 'lot-stock'
          },
          {
            label: t('lot.fired'),
            value: format.number(countFiredFromLot(index, id))
          },
          {
            label: t('ammo.each'),
            value: each === undefined ? t('word.unknown') : price(each)
          }
        ]}
      />
      <RowGroup>
        <ListRow
          title={t('ammo.one')}
          value={ammoName(ammoProfileId)}
          onPress={() =>
            navigation.navigate('AmmoDetail', { id: ammoProfileId })
          }
        />
        <ListRow
          title={t(lot.isReload ? 'reload.cost' : 'purchase.total')}
          value={
            totalPriceCents === undefined
              ? t('word.unknown')
              : format.money(totalPriceCents)
          }
        />
        {firearmId !== undefined && (
          <ListRow
            title={t(
              lot.isReload ? 'reload.forFirearm' : 'purchase.forFirearm'
            )}
            value={firearmName(firearmId)}
          />
        )}
        {lot.shop ? (
          <ListRow title={t('purchase.shop')} value={lot.shop} />
        ) : null}
        {lot.recipe ? (
          <ListRow title={t('reload.recipe')} detail={lot.recipe} />
        ) : null}
        {licence && !lot.isReload && (
          <ListRow
            testID="charged-to"
            title={t('purchase.chargedTo')}
            value={chargeName(buildQuotaLedger(index, licence), id)}
          />
        )}
        {licence && <LicenceRow licence={licence} />}
        {!licence && index.licences.size > 0 && (
          <ListRow
            title={t('licence')}
            value={t(lot.licenceId ? 'word.unknown' : 'purchase.noLicence')}
          />
        )}
      </RowGroup>
      {lot.date <= today && <StockSection lot={lot} />}
      <LotComparisonSection isAlone includesLot={other => other.id === id} />
    </Screen>
  );
}

export function PurchaseScreen({ id }: { id: string }) {
  return (
    <DetailGate kind="purchases" id={id}>
      {lot => <PurchaseDetail lot={lot} />}
    </DetailGate>
  );
}
