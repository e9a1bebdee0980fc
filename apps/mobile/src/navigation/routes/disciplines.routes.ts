import { defineScreen } from '@/navigation/define-screen';

const loadForm = () =>
  import('@/features/disciplines/screens/discipline-form-screen').then(
    m => m.DisciplineFormScreen
  );

export const disciplinesRoutes = {
  Disciplines: defineScreen({
    path: 'disciplines',
    load: () =>
      import('@/features/disciplines/screens/disciplines-screen').then(
        m => m.DisciplinesScreen
      ),
    title: t => t('route.disciplines')
  }),
  DisciplineForm: defineScreen({
    path: 'disciplines/new',
    load: loadForm,
    title: t => t('disciplines:new'),
    kind: 'form'
  }),
  DisciplineEdit: defineScreen({
    path: 'disciplines/:id/edit',
    load: loadForm,
    title: t => t('disciplines:edit'),
    kind: 'form'
  })
};
