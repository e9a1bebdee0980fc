import type { sessions as english } from '@/locales/en/sessions';

export const sessions: typeof english = {
  shots_one: '{{count}} disparo',
  shots_other: '{{count}} disparos',
  warmups_one: '{{count}} de ensayo',
  warmups_other: '{{count}} de ensayo',
  source: {
    manual: 'Manual',
    scoreboard: 'Marcador',
    scan: 'Escaneo',
    rangeFile: 'Archivo'
  },
  badge: {
    match: 'Competición',
    edited: 'Editada',
    future: 'Fecha futura',
    needsDiscipline: 'Falta la modalidad',
    unsent: 'Sin sincronizar'
  },
  match: {
    matchName: 'Nombre de la competición',
    venue: 'Lugar',
    matchLevel: 'Nivel',
    rank: 'Puesto',
    fieldSize: 'Participantes',
    levels: {
      club: 'De club',
      regional: 'Autonómica',
      national: 'Nacional',
      international: 'Internacional'
    },
    ranked: 'Puesto {{rank}}',
    rankedOf: 'Puesto {{rank}} de {{fieldSize}}',
    field_one: '{{count}} participante',
    field_other: '{{count}} participantes'
  },
  list: {
    type: 'Tipo',
    types: {
      training: 'Entrenamientos',
      match: 'Competiciones',
      podium: 'Podios',
      club: 'De club',
      regional: 'Autonómicas',
      national: 'Nacionales',
      international: 'Internacionales'
    },
    count_one: '{{number}} sesión',
    count_other: '{{number}} sesiones',
    source: 'Origen',
    withRangeFiles: 'Sincronizadas o importadas de un archivo',
    emptyTitle: 'Aún no hay sesiones',
    emptyMessage: 'Anota una tirada o importa el archivo de tu galería.',
    noMatch: 'Ninguna sesión cumple estos filtros',
    clearFilters: 'Quitar los filtros'
  },
  picker: {
    title: 'Elige una sesión',
    empty: 'Antes, anota o sincroniza una sesión.'
  },
  detail: {
    missingTitle: 'No se encuentra la sesión',
    missingMessage: 'Se ha eliminado o aún no ha llegado a este dispositivo.',
    toList: 'Ver todas las sesiones',
    outOf: 'de {{max}}',
    noScore: 'Sin puntuación',
    inDecimals: '{{total}} con decimales',
    inRings: '{{total}} en enteros',
    unscored_one: '{{count}} sin puntuar',
    unscored_other: '{{count}} sin puntuar',
    compare: 'Comparar con otra',
    share: 'Compartir el blanco',
    shareFailed: 'No se ha podido compartir la imagen. Inténtalo de nuevo.',
    deleted: 'Sesión eliminada'
  },
  dryFire: 'Tiro en seco, {{minutes}} min',
  form: {
    editTitle: 'Editar sesión',
    parts: 'Parte del formulario',
    scores: 'Puntuación',
    details: 'Equipo y detalles',
    method: 'Cómo anotar la puntuación',
    methods: {
      shots: 'Cada disparo',
      series: 'Por series',
      card: 'Por blancos',
      session: 'Solo el total',
      stage: 'Por fases',
      unscored: 'Sin puntuar',
      'dry-fire': 'Tiro en seco'
    },
    card: 'Blanco {{number}}',
    addCard: 'Añadir un blanco',
    cardCount: 'Blancos',
    shotsPerCard: 'Disparos por blanco',
    total: 'Total',
    shots: 'Disparos',
    innerTensOf: 'Número de X o V, fila {{number}}',
    allInnerTens: 'Número de X o V de toda la sesión',
    shotsOf: 'Disparos, fila {{number}}',
    minutes: 'Minutos',
    dryFireHint: 'El tiro en seco no afecta a existencias, récords ni nivel.',
    unverifiedFaces:
      'Los blancos y el calibre de esta modalidad están sin verificar: primero precisión y después velocidad. Si usas otros, duplícala en Más → Modalidades.',
    unfinished: 'Tu sesión del {{day}} está sin guardar.',
    restored: 'Sigues con la sesión sin guardar del {{day}}.',
    draftKept: 'Aún sin guardar. Queda como borrador.',
    startOver: 'Empezar de nuevo',
    draftFailed:
      'Este dispositivo no ha podido conservar el borrador. No cierres esta pantalla hasta guardar.',
    needsUpdate:
      'Esta modalidad es de una versión más reciente. Actualiza la aplicación para cambiar la puntuación.',
    locked:
      'Esta puntuación viene de un marcador y no se puede reescribir. Sí puedes cambiar qué disparos cuentan.',
    series: 'Serie {{number}}',
    addSeries: 'Añadir una serie',
    toDetails: 'Disparos de ensayo y equipo',
    course: 'Programa',
    stage: 'Fase',
    allStages: 'Tirada completa',
    seriesCount: 'Series',
    shotsPerSeries: 'Disparos por serie',
    fewer: 'Menos: {{label}}',
    more: 'Más: {{label}}',
    decimals: 'Puntuación con decimales',
    warmupShots: 'Disparos de ensayo',
    countsHint: 'Cuentan para el coste y el desgaste, no para la puntuación.',
    unscoredRounds: 'Disparos sin puntuar',
    roundsFired: 'Disparos realizados',
    isMatch: 'Fue una competición'
  },
  question: {
    'other-scores': {
      title: '¿Guardar sin la otra puntuación?',
      message:
        'También has anotado puntos de otra forma. Solo se guarda «{{method}}».'
    },
    positions: {
      title: '¿Guardar sin su posición?',
      message_one:
        '{{count}} disparo se marcó en otro blanco. Conserva su puntuación y pierde su posición.',
      message_other:
        '{{count}} disparos se marcaron en otro blanco. Conservan su puntuación y pierden su posición.'
    },
    'set-aside': {
      title: '¿Guardar sin los disparos apartados?',
      message_one:
        'Hay {{count}} disparo apartado. Al guardar esta puntuación se elimina.',
      message_other:
        'Hay {{count}} disparos apartados. Al guardar esta puntuación se eliminan.'
    },
    'warmup-values': {
      title: '¿Guardar sin su valor?',
      message_one:
        '{{count}} disparo de ensayo supera la zona más alta de esta modalidad. Solo contará como disparo realizado.',
      message_other:
        '{{count}} disparos de ensayo superan la zona más alta de esta modalidad. Solo contarán como disparos realizados.'
    },
    gap: {
      title: '¿Guardar con un hueco?',
      message_one:
        'Falta el disparo {{shot}} de la serie {{series}}. Si fue un cero, anota 0.',
      message_other:
        'Faltan {{count}} disparos, desde el {{shot}} de la serie {{series}}. Si fue un cero, anota 0.'
    }
  },
  keypad: {
    cell: 'Serie {{series}}, disparo {{shot}}: {{value}}',
    emptyCell: 'vacío',
    progress: '{{entered}} de {{planned}} disparos',
    complete: 'Toca un disparo para corregirlo',
    undo: 'Deshacer el último disparo',
    erase: 'Borrar este disparo',
    otherRing: 'Elegir otra zona',
    useTarget: 'Marcar los disparos en el blanco',
    useKeys: 'Usar el teclado',
    target: 'Toca donde ha dado el disparo'
  },
  problem: {
    'text-too-long': 'El texto admite hasta 10.000 caracteres.',
    'not-a-rank': 'Escribe un número entero de 1 a 100.000.',
    'rank-beyond-field':
      'El puesto no puede superar el número de participantes.',
    'not-minutes': 'Escribe minutos enteros, de 1 a 1440.',
    'bad-shots': 'De 1 a 1000.',
    'bad-inner-tens': 'De 0 a {{best}}.',
    'no-shots': 'Anota al menos un disparo o el total de una serie.',
    'not-a-count': 'Escribe un número entero de 0 a 1000.',
    'too-many-shots': 'Una sesión admite 1000 disparos como máximo.',
    'notes-too-long': 'Las notas admiten 10.000 caracteres como máximo.',
    'above-top-ring':
      'El disparo {{shot}} de la serie {{series}} pasa de {{best}}, la mejor zona de esta modalidad.',
    'needs-decimal':
      'El disparo {{shot}} de la serie {{series}} no tiene decimal. Vuelve a anotarlo o desactiva los decimales.',
    'bad-total': 'Escribe un total de 0 a {{best}}.',
    'needs-whole-total':
      'Escribe un entero o activa los decimales en «Equipo y detalles».',
    'needs-tenths': 'Usa un decimal como máximo.'
  },
  import: { short: 'Importar', title: 'Importar resultados' }
};
