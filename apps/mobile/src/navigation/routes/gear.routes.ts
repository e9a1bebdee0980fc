import { defineScreen } from '@/navigation/define-screen';

export const gearRoutes = {
  FirearmForm: defineScreen({
    path: 'gear/firearms/new',
    load: () =>
      import('@/features/gear/screens/firearm-form-screen').then(
        m => m.FirearmFormScreen
      ),
    title: t => t('gear:firearm.add'),
    kind: 'form'
  }),
  FirearmDetail: defineScreen({
    path: 'gear/firearms/:id',
    load: () =>
      import('@/features/gear/screens/firearm-screen').then(
        m => m.FirearmScreen
      ),
    title: t => t('gear:firearm.one')
  }),
  AmmoForm: defineScreen({
    path: 'gear/ammo/new',
    load: () =>
      import('@/features/gear/screens/ammo-form-screen').then(
        m => m.AmmoFormScreen
      ),
    title: t => t('gear:ammo.add'),
    kind: 'form'
  }),
  AmmoDetail: defineScreen({
    path: 'gear/ammo/:id',
    load: () =>
      import('@/features/gear/screens/ammo-screen').then(m => m.AmmoScreen),
    title: t => t('gear:ammo.one')
  }),
  PurchaseForm: defineScreen({
    path: 'gear/purchases/new',
    load: () =>
      import('@/features/gear/screens/purchase-form-screen').then(
        m => m.PurchaseFormScreen
      ),
    title: t => t('gear:purchase.add'),
    kind: 'form'
  }),
  PurchaseDetail: defineScreen({
    path: 'gear/purchases/:id',
    load: () =>
      import('@/features/gear/screens/purchase-screen').then(
        m => m.PurchaseScreen
      ),
    title: t => t('gear:purchase.one')
  }),
  MaintenanceForm: defineScreen({
    path: 'gear/maintenance/new',
    load: () =>
      import('@/features/gear/screens/maintenance-form-screen').then(
        m => m.MaintenanceFormScreen
      ),
    title: t => t('gear:service.add'),
    kind: 'form'
  }),
  SightForm: defineScreen({
    path: 'gear/sights/new',
    load: () =>
      import('@/features/gear/screens/sight-form-screen').then(
        m => m.SightFormScreen
      ),
    title: t => t('gear:sight.add'),
    kind: 'form'
  }),
  AssignGear: defineScreen({
    path: 'gear/assign',
    load: () =>
      import('@/features/gear/screens/assign-gear-screen').then(
        m => m.AssignGearScreen
      ),
    title: t => t('gear:assign.title')
  }),
  Licences: defineScreen({
    path: 'licences',
    load: () =>
      import('@/features/licences/screens/licences-screen').then(
        m => m.LicencesScreen
      ),
    title: t => t('route.licences')
  }),
  LicenceForm: defineScreen({
    path: 'licences/new',
    load: () =>
      import('@/features/licences/screens/licence-form-screen').then(
        m => m.LicenceFormScreen
      ),
    title: t => t('licences:add'),
    kind: 'form'
  }),
  LicenceRenewal: defineScreen({
    path: 'licences/:id/renew',
    load: () =>
      import('@/features/licences/screens/licence-form-screen').then(
        m => m.LicenceRenewalScreen
      ),
    title: t => t('licences:renewTitle'),
    kind: 'form'
  }),
  LicenceDetail: defineScreen({
    path: 'licences/:id',
    load: () =>
      import('@/features/licences/screens/licence-screen').then(
        m => m.LicenceScreen
      ),
    title: t => t('licences:one')
  }),
  DocumentForm: defineScreen({
    path: 'documents/new',
    load: () =>
      import('@/features/licences/screens/document-form-screen').then(
        m => m.DocumentFormScreen
      ),
    title: t => t('licences:document.add'),
    kind: 'form'
  }),
  Costs: defineScreen({
    path: 'costs',
    load: () =>
      import('@/features/costs/screens/costs-screen').then(m => m.CostsScreen),
    title: t => t('route.costs')
  })
};
