import { oldestFirst } from '@shooting/domain/gear/gear-records';
import Boxes from 'lucide-react-native/icons/boxes';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wrench from 'lucide-react-native/icons/wrench';
import { RecordList } from '@/components/records/record-list';
import { AllowanceSection } from '@/features/gear/components/allowance-section';
import { AmmoRow } from '@/features/gear/components/ammo-row';
import { CounterSection } from '@/features/gear/components/counter-section';
import { FirearmRow } from '@/features/gear/components/firearm-row';
import { MaintenanceRow } from '@/features/gear/components/maintenance-row';
import { NeedsGearNotice } from '@/features/gear/components/needs-gear-notice';
import { PurchaseRow } from '@/features/gear/components/purchase-row';
import { ServiceDueSection } from '@/features/gear/components/service-due-section';
import type { GearTab } from '@/features/gear/gear.constants';
import { useCounterLines } from '@/features/gear/hooks/use-counter-lines';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { reversed, listByName } from '@/lib/lists';

interface Props {
  tab: GearTab;
  add: { label: string; onPress: () => void };
}

export function GearTabList({ tab, add }: Props) {
  const { t, index } = useGearText();
  const lines = useCounterLines();
  const action = { ...add, icon: Plus };

  switch (tab) {
    case 'firearms':
      return (
        <RecordList
          items={listByName(index.firearms)}
          header={
            <>
              <CounterSection lines={lines} />
              <NeedsGearNotice />
            </>
          }
          title={lines.length > 0 ? t('tab.firearms') : undefined}
          empty={{
            icon: Crosshair,
            title: t('firearm.emptyTitle'),
            message: t('firearm.emptyBody'),
            action
          }}
        >
          {firearm => <FirearmRow firearm={firearm} />}
        </RecordList>
      );
    case 'ammo':
      return (
        <RecordList
          items={listByName(index.ammo)}
          empty={{
            icon: Boxes,
            title: t('ammo.emptyTitle'),
            message: t('ammo.emptyBody'),
            action
          }}
        >
          {ammo => <AmmoRow ammo={ammo} />}
        </RecordList>
      );
    case 'purchases':
      return (
        <RecordList
          items={reversed([...index.purchases.values()])}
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
        </RecordList>
      );
    case 'maintenance':
      return (
        <RecordList
          items={[...index.maintenanceByFirearm.values()]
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
        </RecordList>
      );
  }
}
