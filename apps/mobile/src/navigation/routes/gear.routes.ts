import type { GearTab } from '@/features/gear/gear.constants';
import type { RouteTable } from '@/navigation/route.types';

export type GearTabParams = { Gear: { tab?: GearTab } | undefined };

export const gearTab: RouteTable<GearTabParams> = {
  Gear: {
    path: 'gear',
    screen: () =>
      import('@/features/gear/screens/gear-screen').then(m => m.GearScreen),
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
  DocumentForm: { id?: string; firearmId?: string } | undefined;
  Costs: undefined;
};

export const gearRoutes: RouteTable<GearParams> = {
  FirearmForm: {
    path: 'gear/firearms/new',
    screen: () =>
      import('@/features/gear/screens/firearm-form-screen').then(
        m => m.FirearmFormScreen
      ),
    title: t => t('gear:firearm.add'),
    kind: 'form'
  },
  FirearmDetail: {
    path: 'gear/firearms/:id',
    screen: () =>
      import('@/features/gear/screens/firearm-screen').then(
        m => m.FirearmScreen
      ),
    title: t => t('gear:firearm.one')
  },
  AmmoForm: {
    path: 'gear/ammo/new',
    screen: () =>
      import('@/features/gear/screens/ammo-form-screen').then(
        m => m.AmmoFormScreen
      ),
    title: t => t('gear:ammo.add'),
    kind: 'form'
  },
  AmmoDetail: {
    path: 'gear/ammo/:id',
    screen: () =>
      import('@/features/gear/screens/ammo-screen').then(m => m.AmmoScreen),
    title: t => t('gear:ammo.one')
  },
  PurchaseForm: {
    path: 'gear/purchases/new',
    screen: () =>
      import('@/features/gear/screens/purchase-form-screen').then(
        m => m.PurchaseFormScreen
      ),
    title: t => t('gear:purchase.add'),
    kind: 'form'
  },
  PurchaseDetail: {
    path: 'gear/purchases/:id',
    screen: () =>
      import('@/features/gear/screens/purchase-screen').then(
        m => m.PurchaseScreen
      ),
    title: t => t('gear:purchase.one')
  },
  MaintenanceForm: {
    path: 'gear/maintenance/new',
    screen: () =>
      import('@/features/gear/screens/maintenance-form-screen').then(
        m => m.MaintenanceFormScreen
      ),
    title: t => t('gear:service.add'),
    kind: 'form'
  },
  SightForm: {
    path: 'gear/sights/new',
    screen: () =>
      import('@/features/gear/screens/sight-form-screen').then(
        m => m.SightFormScreen
      ),
    title: t => t('gear:sight.add'),
    kind: 'form'
  },
  AssignGear: {
    path: 'gear/assign',
    screen: () =>
      import('@/features/gear/screens/assign-gear-screen').then(
        m => m.AssignGearScreen
      ),
    title: t => t('gear:assign.title')
  },
  Licences: {
    path: 'licences',
    screen: () =>
      import('@/features/licences/screens/licences-screen').then(
        m => m.LicencesScreen
      ),
    title: t => t('route.licences')
  },
  LicenceForm: {
    path: 'licences/new',
    screen: () =>
      import('@/features/licences/screens/licence-form-screen').then(
        m => m.LicenceFormScreen
      ),
    title: t => t('licences:add'),
    kind: 'form'
  },
  LicenceRenewal: {
    path: 'licences/:id/renew',
    screen: () =>
      import('@/features/licences/screens/licence-form-screen').then(
        m => m.LicenceRenewalScreen
      ),
    title: t => t('licences:renewTitle'),
    kind: 'form'
  },
  LicenceDetail: {
    path: 'licences/:id',
    screen: () =>
      import('@/features/licences/screens/licence-screen').then(
        m => m.LicenceScreen
      ),
    title: t => t('licences:one')
  },
  DocumentForm: {
    path: 'documents/new',
    screen: () =>
      import('@/features/licences/screens/document-form-screen').then(
        m => m.DocumentFormScreen
      ),
    title: t => t('licences:document.add'),
    kind: 'form'
  },
  Costs: {
    path: 'costs',
    screen: () =>
      import('@/features/costs/screens/costs-screen').then(m => m.CostsScreen),
    title: t => t('route.costs')
  }
};
