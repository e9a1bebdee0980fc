import type { rules as english } from '@/locales/en/rules';

export const rules: typeof english = {
  search: 'Buscar en las normas',
  document: 'Documento',
  tab: { issf: 'ISSF', spain: 'España' },
  contents: 'Índice',
  official: 'Texto oficial',
  results_one: '{{count}} resultado',
  results_other: '{{count}} resultados',
  noResults: {
    title: 'Sin resultados',
    message: 'Prueba con menos palabras o con un número de regla, como 6.15.1.'
  }
};
