import type { costs as english } from '@/locales/en/costs';

export const costs: typeof english = {
  session: 'Coste',
  total: 'Total',
  ammo: 'Munición',
  upkeep: 'Mantenimiento',
  atLeast: 'Al menos {{amount}}',
  orMore: 'o más',
  rounds: '{{rounds}}, ensayo incluido',
  perShotNote: '{{amount}} por disparo',
  noPrice:
    'Elige un lote, o una munición con precio, para ver cuánto costaron los disparos.',
  perShot: 'Por disparo',
  perSession: 'Por sesión',
  thisWeek: 'Esta semana',
  thisMonth: 'Este mes',
  allTime: 'Desde el principio',
  allFirearms: 'Todas las armas',
  firearm: 'Arma',
  period: 'Periodo',
  unit: {
    week: 'Semanas',
    month: 'Meses'
  },
  chart: {
    week: 'Coste por semana',
    month: 'Coste por mes'
  },
  earlier: 'Anteriores',
  later: 'Posteriores',
  sessions_one: '{{count}} sesión',
  sessions_other: '{{count}} sesiones',
  upkeepShare: '{{amount}} de mantenimiento',
  unspread: 'Mantenimiento sin repartir',
  unspreadHint: 'Pagado, sin disparos desde entonces',
  unpriced_one:
    '{{count}} sesión no tiene precio de munición, así que los totales no incluyen sus disparos.',
  unpriced_other:
    '{{count}} sesiones no tienen precio de munición, así que los totales no incluyen sus disparos.',
  emptyTitle: 'Aún no hay costes',
  emptyBody:
    'Registra una sesión con un arma y un lote, y su coste aparecerá aquí.',
  nothingToChart: 'No hay costes conocidos en estas fechas.',
  drawn: 'En lugar de {{lot}}, que se había agotado'
};
