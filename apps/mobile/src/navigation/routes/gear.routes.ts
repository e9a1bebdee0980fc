import { CostsScreen } from '@/features/costs/screens/costs-screen';
import type { GearTab } from '@/features/gear/gear.constants';
import { AmmoFormScreen } from '@/features/gear/screens/ammo-form-screen';
import { AmmoScreen } from '@/features/gear/screens/ammo-screen';
import { AssignGearScreen } from '@/features/gear/screens/assign-gear-screen';
import { FirearmFormScreen } from '@/features/gear/screens/firearm-form-screen';
import { FirearmScreen } from '@/features/gear/screens/firearm-screen';
import { GearScreen } from '@/features/gear/screens/gear-screen';
import { MaintenanceFormScreen } from '@/features/gear/screens/maintenance-form-screen';
import { PurchaseFormScreen } from '@/features/gear/screens/purchase-form-screen';
import { PurchaseScreen } from '@/features/gear/screens/purchase-screen';
import { SightFormScreen } from '@/features/gear/screens/sight-form-screen';
import {
  LicenceRenewalScreen,
  LicenceFormScreen
} from '@/features/licences/screens/licence-form-screen';
import { LicenceScreen } from '@/features/licences/screens/licence-screen';
import { LicencesScreen } from '@/features/licences/screens/licences-screen';
import type { RouteTable } from '@/navigation/route.types';

export type GearTabParams = { Gear: { tab?: GearTab } | undefined };

export const gearTab: RouteTable<GearTabParams> = {
  Gear: {
    path: 'gear',
    screen: () => GearScreen,
    title: t => t('route.gear')
  }
};

export type GearParams = {
  FirearmForm: { id?: string } | undefined;
  FirearmDetail: { id: string };
  AmmoForm: { id?: string } | undefined;
  AmmoDetail: { id: string };
  PurchaseForm:
    { id?: string; ammoId?: string; licenceId?: string } | undefined;
  PurchaseDetail: { id: string };
  MaintenanceForm:
    { id?: string; firearmId?: string; kind?: string } | undefined;
  SightForm: { id?: string; firearmId?: string } | undefined;
  AssignGear: { firearmId?: string; ammoId?: string } | undefined;
  Licences: undefined;
  LicenceForm: { id?: string } | undefined;
  LicenceRenewal: { id: string };
  LicenceDetail: { id: string };
  Costs: undefined;
};

export const gearRoutes: RouteTable<GearParams> = {
  FirearmForm: {
    path: 'gear/firearms/new',
    screen: () => FirearmFormScreen,
    title: t => t('gear:firearm.add'),
    kind: 'form'
  },
  FirearmDetail: {
    path: 'gear/firearms/:id',
    screen: () => FirearmScreen,
    title: t => t('gear:firearm.one')
  },
  AmmoForm: {
    path: 'gear/ammo/new',
    screen: () => AmmoFormScreen,
    title: t => t('gear:ammo.add'),
    kind: 'form'
  },
  AmmoDetail: {
    path: 'gear/ammo/:id',
    screen: () => AmmoScreen,
    title: t => t('gear:ammo.one')
  },
  PurchaseForm: {
    path: 'gear/purchases/new',
    screen: () => PurchaseFormScreen,
    title: t => t('gear:purchase.add'),
    kind: 'form'
  },
  PurchaseDetail: {
    path: 'gear/purchases/:id',
    screen: () => PurchaseScreen,
    title: t => t('gear:purchase.one')
  },
  MaintenanceForm: {
    path: 'gear/maintenance/new',
    screen: () => MaintenanceFormScreen,
    title: t => t('gear:service.add'),
    kind: 'form'
  },
  SightForm: {
    path: 'gear/sights/new',
    screen: () => SightFormScreen,
    title: t => t('gear:sight.add'),
    kind: 'form'
  },
  AssignGear: {
    path: 'gear/assign',
    screen: () => AssignGearScreen,
    title: t => t('gear:assign.title')
  },
  Licences: {
    path: 'licences',
    screen: () => LicencesScreen,
    title: t => t('route.licences')
  },
  LicenceForm: {
    path: 'licences/new',
    screen: () => LicenceFormScreen,
    title: t => t('licences:add'),
    kind: 'form'
  },
  LicenceRenewal: {
    path: 'licences/:id/renew',
    screen: () => LicenceRenewalScreen,
    title: t => t('licences:renewTitle'),
    kind: 'form'
  },
  LicenceDetail: {
    path: 'licences/:id',
    screen: () => LicenceScreen,
    title: t => t('licences:one')
  },
  Costs: {
    path: 'costs',
    screen: () => CostsScreen,
    title: t => t('route.costs')
  }
};
