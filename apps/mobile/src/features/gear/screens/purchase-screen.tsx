import type { Purchase } from '@shooting/domain/gear/gear-book';
import {
  firedFrom,
  lotPricePerRound,
  stockOf
} from '@shooting/domain/gear/lots';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { RowGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatTiles } from '@/components/ui/stat-tiles';
import { BadgeRow } from '@/features/gear/components/badge-row';
import { DetailHeading } from '@/features/gear/components/detail-heading';
import { LotComparisonSection } from '@/features/gear/components/lot-comparison-section';
import { DetailGate } from '@/features/gear/components/record-gate';
import { StockSection } from '@/features/gear/components/stock-section';
import { joinFacts } from '@/features/gear/gear.utils';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useRecordMenu } from '@/features/gear/hooks/use-record-menu';
import { LicenceRow } from '@/features/licences/components/licence-row';
import { useExcesses } from '@/features/licences/hooks/use-excesses';
import { useLicenceText } from '@/features/licences/hooks/use-licence-text';
import { useAppNavigation } from '@/lib/use-app-navigation';

function PurchaseDetail({ lot }: { lot: Purchase }) {
  const { t, book, format, counted, ammoName, lotName, firearmName, price } =
    useGearText();
  const { limitName } = useLicenceText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu('purchases', lot);
  const excess = useExcesses().get(lot.id);
  const { id, ammoProfileId, firearmId, totalPriceCents } = lot;
  const licence = book.licences.get(lot.licenceId ?? '');
  const stock = stockOf(book, lot);
  const each = lotPricePerRound(lot);
  const name = lot.lotNumber ? lotName(lot) : ammoName(ammoProfileId);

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
          badges={[lot.isUsedAtRange && { label: t('purchase.atRange') }]}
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
            value: format.number(firedFrom(book, id))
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
          title={t('purchase.total')}
          value={
            totalPriceCents === undefined
              ? t('word.unknown')
              : format.money(totalPriceCents)
          }
        />
        {firearmId !== undefined && (
          <ListRow
            title={t('purchase.forFirearm')}
            value={firearmName(firearmId)}
          />
        )}
        {licence ? (
          <LicenceRow licence={licence} />
        ) : (
          <ListRow
            title={t('licence')}
            value={t(lot.licenceId ? 'word.unknown' : 'purchase.noLicence')}
          />
        )}
      </RowGroup>
      <StockSection lot={lot} />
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
