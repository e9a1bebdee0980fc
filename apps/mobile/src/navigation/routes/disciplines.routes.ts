import type { RouteTable } from '@/navigation/route.types';

export type DisciplinesParams = {
  Disciplines: undefined;
  DisciplineForm: { from?: string };
  DisciplineEdit: { id: string };
};

const loadForm = () =>
  import('@/features/disciplines/screens/discipline-form-screen').then(
    m => m.DisciplineFormScreen
  );

export const disciplinesRoutes: RouteTable<DisciplinesParams> = {
  Disciplines: {
    path: 'disciplines',
    screen: () =>
      import('@/features/disciplines/screens/disciplines-screen').then(
        m => m.DisciplinesScreen
      ),
    title: t => t('route.disciplines')
  },
  DisciplineForm: {
    path: 'disciplines/new',
    screen: loadForm,
    title: t => t('disciplines:new'),
    kind: 'form'
  },
  DisciplineEdit: {
    path: 'disciplines/:id/edit',
    screen: loadForm,
    title: t => t('disciplines:edit'),
    kind: 'form'
  }
};
