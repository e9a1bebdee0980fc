import { oldestFirst } from '@shooting/domain/gear/gear-book';
import Boxes from 'lucide-react-native/icons/boxes';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { AmmoRow } from '@/features/gear/components/ammo-row';
import { FirearmRow } from '@/features/gear/components/firearm-row';
import { GearList } from '@/features/gear/components/gear-list';
import { MaintenanceRow } from '@/features/gear/components/maintenance-row';
import { NeedsGearNotice } from '@/features/gear/components/needs-gear-notice';
import { PurchaseRow } from '@/features/gear/components/purchase-row';
import { ServiceDueSection } from '@/features/gear/components/service-due-section';
import type { GearTab } from '@/features/gear/gear.constants';
import { reversed, listed } from '@/features/gear/gear.utils';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { AllowanceSection } from '@/features/licences/components/allowance-section';

interface Props {
  tab: GearTab;
  add: { label: string; onPress: () => void };
}

export function GearTabList({ tab, add }: Props) {
  const { t, book } = useGearText();
  const action = { ...add, icon: Plus };

  switch (tab) {
    case 'firearms':
      return (
        <GearList
          items={listed(book.firearms)}
          header={<NeedsGearNotice />}
          empty={{
            icon: Crosshair,
            title: t('firearm.emptyTitle'),
            message: t('firearm.emptyBody'),
            action
          }}
        >
          {firearm => <FirearmRow firearm={firearm} />}
        </GearList>
      );
    case 'ammo':
      return (
        <GearList
          items={listed(book.ammo)}
          empty={{
            icon: Boxes,
            title: t('ammo.emptyTitle'),
            message: t('ammo.emptyBody'),
            action
          }}
        >
          {ammo => <AmmoRow ammo={ammo} />}
        </GearList>
      );
    case 'purchases':
      return (
        <GearList
          items={reversed([...book.purchases.values()])}
          header={<AllowanceSection />}
          title={t('tab.purchases')}
          empty={{
            icon: ReceiptText,
            title: t('purchase.emptyTitle'),
            message: t('purchase.emptyBody'),
            action
          }}
        >
          {purchase => <PurchaseRow purchase={purchase} />}
        </GearList>
      );
    case 'maintenance':
      return (
        <GearList
          items={[...book.maintenanceByFirearm.values()]
            .flat()
            .sort((a, b) => oldestFirst(b, a))}
          header={<ServiceDueSection />}
          title={t('service.log')}
          empty={{
            icon: Wrench,
            title: t('service.emptyTitle'),
            message: t('service.emptyBody'),
            action
          }}
        >
          {entry => <MaintenanceRow entry={entry} namesFirearm />}
        </GearList>
      );
  }
}
