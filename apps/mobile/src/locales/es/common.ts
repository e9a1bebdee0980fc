import type { common as english } from '@/locales/en/common';

export const common: typeof english = {
  appName: 'Shooting Sport Training',
  action: {
    add: 'Añadir',
    back: 'Atrás',
    cancel: 'Cancelar',
    clear: 'Borrar',
    close: 'Cerrar',
    continue: 'Continuar',
    delete: 'Eliminar',
    dismiss: 'Ocultar',
    done: 'Hecho',
    edit: 'Editar',
    hideTyping: 'Ocultar caracteres',
    showTyping: 'Mostrar caracteres',
    moreActions: 'Más acciones',
    retry: 'Reintentar',
    save: 'Guardar',
    search: 'Buscar',
    seeAll: 'Ver todo',
    share: 'Compartir',
    showMore: 'Ver más',
    undo: 'Deshacer'
  },
  word: {
    all: 'Todas',
    choose: 'Elegir',
    date: 'Fecha',
    discipline: 'Modalidad',
    loading: 'Cargando…',
    none: 'Ninguna',
    notes: 'Notas',
    optional: 'opcional',
    suggestions: 'Sugerencias: {{field}}',
    today: 'Hoy',
    unknownDiscipline: 'Modalidad desconocida',
    measuredFace: 'Blanco medido',
    unknown: 'Sin datos'
  },
  route: {
    deleted: 'Sesiones eliminadas',
    disciplines: 'Modalidades',
    home: 'Inicio',
    sessions: 'Sesiones',
    progress: 'Progreso',
    gear: 'Equipo',
    more: 'Más',
    session: 'Sesión',
    newSession: 'Nueva sesión',
    licences: 'Licencias',
    costs: 'Costes',
    install: 'Instalar la aplicación',
    timer: 'Cronómetro',
    scan: 'Escanear',
    recommendations: 'Recomendaciones',
    rules: 'Reglamentos',
    scoreboard: 'Marcador electrónico',
    sync: 'Sincronización',
    settings: 'Ajustes'
  },
  record: {
    archive: 'Archivar',
    unarchive: 'Sacar del archivo',
    archiveHint: 'Deja de ofrecerse. El historial lo conserva.',
    deletedUseHint:
      'Lo usa una sesión eliminada que aún se puede restaurar, así que todavía no se puede eliminar.',
    inUseHint:
      'Otros registros lo usan, así que se archiva en vez de eliminarse.',
    archived: 'Archivado',
    unarchived: 'Restaurado',
    deleted: 'Eliminado',
    saved: 'Cambios guardados',
    missingTitle: 'Este registro no está aquí',
    missingBody:
      'Se ha eliminado o aún no se ha sincronizado con este dispositivo.'
  },
  failure: {
    action: 'No ha funcionado. Inténtalo de nuevo.',
    save: 'No se ha podido guardar. Tus datos siguen aquí; inténtalo de nuevo.',
    storage:
      'No se ha podido guardar en este dispositivo. Libera espacio e inténtalo de nuevo; tus datos siguen aquí.',
    unreachable:
      'No hay conexión con el servidor. Comprueba tu conexión e inténtalo de nuevo.',
    tooOften: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    download:
      'No se ha podido descargar una parte de la aplicación. Comprueba la conexión y vuelve a intentarlo.',
    screenTitle: 'No se ha podido mostrar esta pantalla',
    screenBody: 'Tus datos están a salvo. Inténtalo de nuevo o vuelve atrás.'
  },
  invalid: {
    required: 'Rellena este campo.',
    value: 'Revisa este valor.',
    tooLong: 'Usa {{limit}} caracteres como máximo.',
    tooShort: 'Usa al menos {{limit}} caracteres.',
    atLeast: 'Introduce {{limit}} o más.',
    above: 'Introduce más de {{limit}}.',
    atMost: 'Introduce {{limit}} o menos.'
  },
  invalidNumber: {
    'not-a-number': 'Escribe un número.',
    'not-whole': 'Escribe un número entero.',
    ambiguous:
      'Podrían ser miles o decimales. Escríbelo como {{whole}} o {{decimal}}.',
    'too-many-decimals': 'Usa dos decimales como máximo.'
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has introducido no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando'
  },
  calendar: {
    type: 'Escríbela o elige un día',
    use: 'Usar este día',
    'day-first': 'DD/MM/AAAA',
    'month-first': 'MM/DD/AAAA',
    notADate: 'Escribe un día que exista, como {{example}}.',
    tooLate: 'Escribe el {{day}} o un día anterior.',
    tooEarly: 'Escribe el {{day}} o un día posterior.',
    previousYear: 'Año anterior',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    nextYear: 'Año siguiente'
  },
  // A no-break space keeps each distance with its unit.
  discipline: {
    '10m-air-pistol': 'Pistola Aire 10\u00A0m',
    '10m-air-rifle': 'Carabina Aire 10\u00A0m',
    '25m-pistol': 'Pistola Deportiva 25\u00A0m',
    '25m-standard-pistol': 'Pistola Estándar 25\u00A0m',
    '25m-centre-fire': 'Pistola Fuego Central 25\u00A0m',
    '25m-rapid-fire': 'Pistola Velocidad 25\u00A0m',
    '50m-pistol': 'Pistola 50\u00A0m',
    '50m-rifle-prone': 'Carabina Tendido 50\u00A0m',
    '50m-rifle-3p': 'Carabina 3 Posiciones 50\u00A0m',
    'bench-rest-50m': 'Bench Rest 50\u00A0m',
    'bench-rest-25m': 'Bench Rest 25\u00A0m',
    'f-class-50m': 'F-Class 50\u00A0m',
    'f-class-100m': 'F-Class 100\u00A0m',
    '25m-9mm-pistol': 'Pistola 9\u00A0mm',
    '10m-air-pistol-final': 'Final Pistola Aire 10\u00A0m',
    '10m-air-rifle-final': 'Final Carabina Aire 10\u00A0m',
    '300m-rifle-prone': 'Fusil Tendido 300\u00A0m',
    '300m-rifle-3p': 'Fusil 3 Posiciones 300\u00A0m'
  },
  stage: {
    match: 'Competición',
    precision: 'Precisión',
    rapid: 'Duelo',
    '150s': '150 segundos',
    '20s': '20 segundos',
    '10s': '10 segundos',
    'first-half': 'Primera entrada',
    'second-half': 'Segunda entrada',
    kneeling: 'Rodilla',
    prone: 'Tendido',
    standing: 'De pie',
    'first-card': 'Primer blanco',
    'second-card': 'Segundo blanco',
    'opening-series': 'Series iniciales',
    'single-shots': 'Tiro a tiro'
  },
  face: {
    '10m-air-pistol': 'Blanco de pistola aire 10 m',
    '10m-air-rifle': 'Blanco de carabina aire 10 m',
    '25m-precision': 'Blanco de precisión 25/50 m',
    '25m-rapid': 'Blanco de velocidad 25 m',
    '50m-rifle': 'Blanco de carabina 50 m',
    '300m-rifle': 'Blanco de fusil 300 m',
    'bench-rest-50m': 'Blanco de bench rest 50 m',
    'bench-rest-25m': 'Blanco de bench rest 25 m'
  }
};
