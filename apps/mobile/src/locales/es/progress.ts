import type { progress as english } from '@/locales/en/progress';

export const progress: typeof english = {
  empty: {
    title: 'Tu progreso empieza con una sesión',
    message:
      'Registra o sincroniza una sesión puntuada para ver tus récords, gráficas y mapa de calor.'
  },
  course: {
    fullMatch: 'Tirada completa',
    shots_one: '{{count}} disparo',
    shots_other: '{{count}} disparos',
    whole: 'sin decimales',
    decimal: 'con decimales'
  },
  level: {
    title: 'Nivel',
    unknown: 'Datos insuficientes',
    beginner: 'Iniciación',
    development: 'Desarrollo',
    competition: 'Nivel Competición',
    elite: 'Élite',
    missing_one: 'Con {{count}} sesión puntuada más tendrás nivel.',
    missing_other: 'Con {{count}} sesiones puntuadas más tendrás nivel.',
    next: 'Tu media en las últimas {{sessions}} sesiones es {{average}} sobre {{max}}. {{level}} empieza en {{needed}}.',
    top: 'Tu media en las últimas {{sessions}} sesiones es {{average}} sobre {{max}}, en el nivel más alto.'
  },
  metric: {
    total: 'Total',
    seriesBest: 'Mejor serie',
    meanRadius: 'Radio medio',
    perTen: 'Por 10 disparos'
  },
  records: {
    title: 'Récords',
    recent: 'Récords recientes',
    period: 'Periodo de los récords',
    allTime: 'De siempre',
    season: 'Temporada {{year}}',
    noneThisSeason: 'Sin resultados esta temporada',
    noneThisSeasonHint: 'Tu primera sesión puntuada del año fijará la marca.',
    noRadius: 'Necesita diez disparos con posición',
    others: 'Otras tiradas y fases',
    first: 'Primera marca',
    moreInnerTens: 'Más dieces interiores',
    edited: 'Editada',
    record: 'Récord',
    openSession: 'Abrir la sesión',
    runnersUp: 'Siguientes marcas',
    history: 'Cómo ha mejorado',
    gone: 'Ningún resultado tiene este récord',
    goneHint: 'Volverá con tu próxima sesión de este tipo.'
  },
  honour: {
    record: 'Récord personal',
    season: 'Mejor de la temporada',
    former: 'Antiguo récord'
  },
  celebration: {
    title: 'Nuevo récord personal',
    beat: '{{margin}} respecto a tu mejor marca, {{previous}}',
    beatOnInnerTens: 'Igualas tu mejor marca con más dieces interiores',
    more_one: 'Y {{count}} récord más',
    more_other: 'Y {{count}} récords más',
    notification: '{{discipline}}, {{name}}: {{value}}. {{beat}}.'
  },
  trend: {
    title: 'Evolución',
    score: 'Puntuación',
    period: 'Periodo de las gráficas',
    periods: { month: '1 mes', quarter: '3 meses', year: '1 año', all: 'Todo' },
    length: 'Tirada',
    anyLength: 'Todas las tiradas',
    kind: 'Competición o entrenamiento',
    kinds: {
      all: 'Todas las sesiones',
      match: 'Competiciones',
      training: 'Entrenamientos'
    },
    match: 'Competición',
    noValue: 'Sin valor',
    average: 'Media móvil {{value}}',
    figures: {
      sessions: 'Sesiones',
      mean: 'Media',
      best: 'Mejor',
      worst: 'Peor'
    },
    tooFew: 'Faltan sesiones para la gráfica',
    tooFewHint:
      'Una gráfica necesita dos sesiones. Registra otra, o amplía el periodo y los filtros.',
    noRadius: 'No hay agrupaciones que mostrar',
    noRadiusHint:
      'Hacen falta dos sesiones con posiciones, de un marcador, un escaneo o toques en el blanco.',
    legend: {
      session: 'Sesión',
      average: 'Media móvil',
      record: 'Récord',
      gear: 'Mantenimiento o miras'
    },
    thinned:
      'Los puntos son una muestra de {{sessions}} sesiones. La media las cuenta todas.',
    summary:
      '{{metric}} en {{sessions}} sesiones, del {{from}} al {{to}}. Mínimo {{lowest}}, máximo {{highest}}, media {{mean}}, último {{latest}}.'
  },
  lost: {
    title: 'Dónde se van los puntos',
    basis: '{{course}}, últimas {{sessions}} sesiones',
    tooFew: 'Aún hay pocas sesiones',
    tooFewHint:
      'Hacen falta tres sesiones con los mismos disparos. Tienes {{sessions}}.',
    bySeries: 'Por serie',
    byStage: 'Por fase',
    series: 'Serie {{number}}',
    average: 'Media',
    lost: 'Pérdida',
    weak: 'Donde más pierdes: {{part}}.',
    noWeakPart: 'Aún no hay un punto débil claro.',
    potential: 'Total frente a potencial',
    potentialGap:
      'Centrar la agrupación te daría {{points}} puntos más por sesión.',
    centred: 'La agrupación ya está centrada.',
    noPotential:
      'Hacen falta tres sesiones con posiciones en un blanco conocido.',
    form: 'Las diez últimas frente a las diez anteriores',
    up: 'Has subido de {{earlier}} a {{recent}}.',
    down: 'Has bajado de {{earlier}} a {{recent}}.',
    steady:
      'Estable: de {{earlier}} a {{recent}}, dentro de tu variación habitual.',
    noForm:
      'Una tendencia necesita 20 sesiones con estos disparos. Tienes {{sessions}}.'
  },
  heat: {
    title: 'Mapa de calor',
    discipline: 'Modalidad del mapa de calor',
    period: 'Periodo del mapa de calor',
    periods: {
      month: 'Último mes',
      quarter: 'Últimos 3 meses',
      year: 'Último año',
      all: 'Desde el principio'
    },
    target: 'Blanco',
    summary:
      'Mapa de calor de {{shots}} disparos. La tabla siguiente detalla cada zona.',
    drawn: '{{drawn}} de {{shots}} disparos',
    fewer: 'Menos',
    more: 'Más',
    noPositions: 'Aún no hay posiciones',
    noPositionsHint:
      'Las dan un marcador, un escaneo o los toques en el blanco. La tabla cuenta todos los valores que has introducido.',
    noSessions: 'Sin sesiones en este periodo',
    noSessionsHint: 'Elige un periodo más largo.',
    noShots: 'Aún no hay disparos sueltos',
    noShotsHint: 'Los totales por serie no se pueden repartir por zonas.'
  }
};
