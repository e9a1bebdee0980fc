import type { Ammo } from '@shooting/domain/gear/gear-book';
import { roundsHeld } from '@shooting/domain/gear/lots';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTiles } from '@/components/ui/stat-tiles';
import { BadgeRow } from '@/features/gear/components/badge-row';
import { DetailHeading } from '@/features/gear/components/detail-heading';
import { FoldedRows } from '@/features/gear/components/folded-rows';
import { LotComparisonSection } from '@/features/gear/components/lot-comparison-section';
import { PurchaseRow } from '@/features/gear/components/purchase-row';
import { DetailGate } from '@/features/gear/components/record-gate';
import { VelocityBadge } from '@/features/gear/components/velocity-badge';
import { reversed } from '@/features/gear/gear.utils';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useRecordMenu } from '@/features/gear/hooks/use-record-menu';
import { useAppNavigation } from '@/lib/use-app-navigation';

function AmmoDetail({ ammo }: { ammo: Ammo }) {
  const { t, book, format, price } = useGearText();
  const navigation = useAppNavigation();
  const menu = useRecordMenu('ammo', ammo);
  const { id, velocityMs, pricePerRound } = ammo;
  const lots = reversed(book.purchasesByAmmo.get(id));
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
            value: format.number(roundsHeld(book, lots))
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
