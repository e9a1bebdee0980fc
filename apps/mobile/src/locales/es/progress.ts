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
    former: 'reglas anteriores',
    whole: 'sin decimales',
    decimal: 'con decimales'
  },
  level: {
    title: 'Nivel',
    unknown: 'Datos insuficientes',
    beginner: 'Iniciación',
    development: 'Desarrollo',
    competition: 'Competición',
    elite: 'Élite',
    missing_one: 'Con {{count}} sesión puntuada más tendrás nivel.',
    missing_other: 'Con {{count}} sesiones puntuadas más tendrás nivel.',
    average_one:
      'Tu última sesión con esta puntuación equivale a {{average}} sobre {{max}}.',
    average_other:
      'Tu media en las últimas {{count}} sesiones es {{average}} sobre {{max}}.',
    next: 'El nivel {{level}} empieza en {{needed}}.',
    top: 'Estás en el nivel más alto.'
  },
  metric: {
    total: 'Total',
    matchTotal: 'Mejor en competición',
    seriesBest: 'Mejor serie',
    meanRadius: 'Radio medio',
    perTen: 'Por 10 disparos'
  },
  figure: {
    sessions: 'Sesiones',
    shots: 'Disparos',
    average: 'Media',
    best: 'Mejor',
    worst: 'Peor',
    innerTens: 'Dieces interiores',
    matchAverage: 'Media en competición'
  },
  period: {
    title: 'Periodo',
    all: 'Siempre',
    month: 'Último mes',
    quarter: 'Últimos 3 meses',
    year: 'Último año',
    season: 'Temporada {{year}}',
    dates: 'Elegir fechas',
    from: 'Desde',
    to: 'Hasta'
  },
  filter: {
    course: 'Tirada o fase',
    allCourses: 'Todas las tiradas',
    usualCourse: 'Tu tirada habitual',
    kind: 'Competición o entrenamiento',
    allKinds: 'Todo tipo',
    match: 'Competiciones',
    training: 'Entrenamientos',
    firearm: 'Arma',
    allFirearms: 'Todas las armas',
    nothing: 'Ninguna sesión cumple estos filtros',
    clear: 'Quitar los filtros'
  },
  records: {
    title: 'Récords',
    recent: 'Récords recientes',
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
  held: {
    record: 'Récord personal',
    season: 'Mejor de la temporada',
    former: 'Antiguo récord'
  },
  celebration: {
    title: 'Nuevo récord personal',
    beat: '{{margin}} respecto a tu mejor marca, {{previous}}',
    beatOnInnerTens: 'Igualas tu mejor marca con más dieces interiores',
    goalTitle: 'Objetivo alcanzado',
    goal: 'Has alcanzado tu objetivo de {{total}}',
    more_one: 'Y {{count}} récord más',
    more_other: 'Y {{count}} récords más',
    notification: '{{discipline}}, {{name}}: {{value}}. {{beat}}.'
  },
  trend: {
    title: 'Evolución',
    score: 'Puntuación',
    compareAround: 'Comparar antes y después',
    match: 'Competición',
    noValue: 'Sin valor',
    average: 'Media móvil {{value}}',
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
      goal: 'Objetivo',
      gear: 'Mantenimiento o miras'
    },
    thinned:
      'Los puntos son los máximos y mínimos de {{sessions}} sesiones. La media las cuenta todas.',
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
    target: 'Blanco',
    summary:
      'Mapa de calor de {{shots}} disparos. La tabla siguiente detalla cada zona.',
    drawn: '{{drawn}} de {{shots}} disparos',
    fewer: 'Menos',
    more: 'Más',
    noPositions: 'Aún no hay posiciones',
    noPositionsHint:
      'Las dan un marcador, un escaneo o los toques en el blanco. La tabla cuenta todos los valores que has introducido.',
    noShots: 'Aún no hay disparos sueltos',
    noShotsHint: 'Los totales por serie no se pueden repartir por zonas.'
  },
  matches: {
    title: 'Competiciones',
    none: 'No hay competiciones que mostrar',
    noneHint:
      'Activa «Fue una competición» en los detalles de una sesión, o amplía los filtros.',
    againstTraining: 'Competición frente a entrenamiento',
    short: { training: 'Entreno', match: 'Compet.' }
  },
  goals: {
    title: 'Objetivos',
    one: 'Objetivo',
    add: 'Fijar un objetivo',
    edit: 'Editar objetivo',
    none: 'Aún no tienes objetivo',
    noneHint:
      'Fija un total al que aspirar. Lo verás en Inicio y como una línea en tu gráfica.',
    total: 'Total que alcanzar',
    totalHint: 'Tu propia meta, o una marca mínima de tu federación.',
    byDate: 'Fecha límite',
    fromDate: 'Contar sesiones desde',
    isMatchOnly: 'Solo en competición',
    totalBy: '{{total}} para el {{day}}',
    reached: 'Alcanzado',
    aboveBest: 'A {{points}} de tu mejor marca',
    ended: 'Plazo cumplido',
    facts: {
      match:
        'Media en competición {{average}} · mejor {{best}} · alcanzado en {{reached}} de {{sessions}}',
      any: 'Media reciente {{average}} · mejor {{best}} · alcanzado en {{reached}} de {{sessions}}'
    },
    waiting: {
      match: 'Aún no cuenta ninguna competición con estos disparos.',
      any: 'Aún no cuenta ninguna sesión con estos disparos.'
    },
    basis:
      'Cada media es de las diez últimas sesiones que cuentan para el objetivo.'
  },
  seasons: {
    title: 'Temporadas',
    one: 'Temporada',
    none: 'Aún no hay temporadas',
    start: 'Inicio de temporada',
    matchAverage: 'Media compet.'
  },
  report: {
    title: 'Informe de temporada',
    hint: 'Una página con cifras, gráfica, competiciones, mapa de calor, disparos y coste.',
    share: 'Compartir en PDF',
    file: 'temporada',
    scored: 'Sesiones de esta tirada',
    allSessions: 'Todas las sesiones',
    bestRank: 'Mejor puesto',
    rounds: 'Disparos',
    cost: 'Coste',
    venue: 'Lugar',
    rank: 'Puesto',
    legend: 'Puntos: entrenamientos. Aros: competiciones. Línea: media móvil.',
    thinnedLegend:
      'Máximos y mínimos, en entrenamiento (puntos) y competición (aros). Línea: media móvil de todo.',
    noMatches: 'Sin competiciones en esta temporada.',
    latestMatches: 'Las {{shown}} últimas de {{all}} competiciones.'
  },
  compare: {
    title: 'Comparar',
    by: {
      sessions: 'Sesiones',
      periods: 'Periodos',
      change: 'Cambio',
      firearms: 'Armas',
      lots: 'Lotes'
    },
    before: 'Antes',
    after: 'Después',
    overall: 'En conjunto',
    difference: 'Dif.',
    overlay: 'Las dos agrupaciones en un blanco. Las tablas dan su tamaño.',
    averageGroup: 'Cada elipse es la agrupación de una sesión media.',
    noPositions: '{{name}}: sin posiciones',
    nothing: 'Aún no hay nada que comparar',
    needs: {
      sessions: 'Registra dos sesiones puntuadas, o amplía los filtros.',
      firearms:
        'Tira esta modalidad con dos armas e indícalas en tus sesiones.',
      lots: 'Indica el lote de munición en tus sesiones. Hacen falta dos lotes.',
      change:
        'Anota un mantenimiento o un ajuste de miras, e indica esa arma en tus sesiones.'
    }
  },
  verdict: {
    clear: 'Más de lo que explica el azar',
    chance: 'El azar puede explicarlo',
    none: 'Sin veredicto',
    lead: 'La diferencia es de {{amount}} a favor de «{{name}}».',
    leadBeyondTrend:
      'Descontada tu propia evolución, la diferencia es de {{amount}} a favor de «{{name}}».',
    amount: {
      total: '{{size}} puntos',
      perTen: '{{size}} puntos cada 10 disparos',
      meanRadius: '{{size}} de radio medio'
    },
    'too-few':
      'Hacen falta al menos tres sesiones de cada lado, en varios días.',
    'no-shared-dates':
      'Estos lotes no se usaron en una misma arma en las mismas fechas, así que tu estado de forma puede explicar la diferencia.',
    overlap: 'Estos periodos se solapan. Elige dos que no coincidan.',
    'no-detail':
      'Las dos sesiones necesitan sus disparos, o tres totales de serie.'
  }
};
