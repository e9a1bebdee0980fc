import { isInUse } from '@shooting/domain/gear/gear-index';
import type { Ammo } from '@shooting/domain/gear/gear-records';
import { countRoundsHeld } from '@shooting/domain/gear/stock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { DetailGate } from '@/components/records/record-gate';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { BadgeRow } from '@/components/ui/badge-row';
import { DetailHeading } from '@/components/ui/detail-heading';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { LotComparisonSection } from '@/features/gear/components/lot-comparison-section';
import { PurchaseRow } from '@/features/gear/components/purchase-row';
import { VelocityBadge } from '@/features/gear/components/velocity-badge';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { reversed } from '@/lib/lists';
import { useRecordMenu } from '@/lib/records/use-record-menu';
import { useAppNavigation } from '@/lib/use-app-navigation';

function AmmoDetail({ ammo }: { ammo: Ammo }) {
  const { t, index, today, format, price } = useGearText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu('ammo', ammo, isInUse(index, 'ammo', ammo.id));
  const { id, velocityMs, pricePerRound } = ammo;
  const lots = reversed(index.purchasesByAmmo.get(id));
  const unknown = t('word.unknown');

  return (
    <Screen>
      <HeaderMenu
        title={ammo.name}
        actions={[
          {
            label: t('action.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('AmmoForm', { id })
          },
          {
            label: t('assign.toSessions'),
            icon: ListChecks,
            onPress: () => navigation.navigate('AssignGear', { ammoId: id })
          },
          ...menu
        ]}
      />
      <DetailHeading title={ammo.name} facts={ammo.calibre}>
        <VelocityBadge velocityMs={velocityMs} />
        <BadgeRow isArchived={ammo.isArchived} />
      </DetailHeading>
      <StatTiles
        stats={[
          {
            label: t('ammo.velocity'),
            value: velocityMs === undefined ? unknown : format.speed(velocityMs)
          },
          {
            label: t('ammo.each'),
            value: pricePerRound === undefined ? unknown : price(pricePerRound)
          },
          {
            label: t('lot.stock'),
            value: format.number(countRoundsHeld(index, lots, today))
          }
        ]}
      />
      <Section
        title={t('ammo.lots')}
        action={{
          label: t('purchase.add'),
          onPress: () => navigation.navigate('PurchaseForm', { ammoId: id })
        }}
      >
        <FoldedRows items={lots} empty={t('ammo.noLots')}>
          {lot => <PurchaseRow key={lot.id} purchase={lot} />}
        </FoldedRows>
      </Section>
      <LotComparisonSection includesLot={lot => lot.ammoProfileId === id} />
    </Screen>
  );
}

export function AmmoScreen({ id }: { id: string }) {
  return (
    <DetailGate kind="ammo" id={id}>
      {ammo => <AmmoDetail ammo={ammo} />}
    </DetailGate>
  );
}
