import type { settings as english } from '@/locales/en/settings';

export const settings: typeof english = {
  more: {
    deleted: 'Recupera una sesión',
    disciplines: 'Añade una propia',
    group: {
      training: 'Entrenamiento',
      paperwork: 'Papeleo',
      account: 'Cuenta'
    },
    recommendations: 'Qué trabajar a continuación',
    rules: 'ISSF y Reglamento de Armas',
    licences: 'Caducidad y cupos de compra',
    costs: 'Por disparo, sesión, semana y mes',
    scoreboard: 'Trae tus sesiones de la galería',
    sync: 'Lo que falta por subir',
    settings: 'Unidades, idioma, datos y contraseña',
    install: 'Pantalla de inicio y uso sin cobertura',
    waiting_one: '{{count}} pendiente',
    waiting_other: '{{count}} pendientes'
  },
  shooting: 'Tiro',
  mainDiscipline: 'Modalidad principal',
  hand: { label: 'Mano de tiro', right: 'Derecha', left: 'Izquierda' },
  display: 'Presentación',
  units: {
    label: 'Unidades',
    metric: 'Métricas (mm, m/s)',
    imperial: 'Imperiales (in, fps)'
  },
  currency: 'Moneda',
  language: 'Idioma',
  theme: { label: 'Tema', light: 'Claro', dark: 'Oscuro' },
  followDevice: 'El del dispositivo',
  reminders: {
    title: 'Avisos de licencias',
    intro: 'Con cuánta antelación a la caducidad. Elige hasta seis.',
    off: 'Los avisos están desactivados. Elige con cuánta antelación a la caducidad los quieres.',
    days_one: '{{count}} día',
    days_other: '{{count}} días'
  },
  account: 'Cuenta',
  changePassword: 'Cambiar la contraseña',
  recoveryCode: 'Código de recuperación',
  devices: 'Dispositivos con acceso',
  signOut: {
    action: 'Cerrar sesión',
    checking: 'Comprobando qué está subido…',
    title: '¿Cerrar sesión?',
    message:
      'Todo está subido, así que tus datos se borrarán de este dispositivo. Necesitarás conexión para volver a entrar.',
    unsent_one: 'Hay {{count}} cambio sin subir.',
    unsent_other: 'Hay {{count}} cambios sin subir.',
    conflicts_one: 'Hay {{count}} conflicto con otro dispositivo sin resolver.',
    conflicts_other:
      'Hay {{count}} conflictos con otro dispositivo sin resolver.',
    drafts_one: 'Hay {{count}} borrador sin guardar.',
    drafts_other: 'Hay {{count}} borradores sin guardar.',
    unconfirmed:
      'El servidor no ha podido confirmar que tiene todos tus registros.',
    stays:
      'Por eso tus datos se quedan en este dispositivo y se abrirán de nuevo con tu contraseña.'
  },
  erase: {
    action: 'Eliminar mi cuenta y mis datos',
    title: '¿Eliminar tu cuenta?',
    message:
      'Todas las sesiones, récords, armas y licencias de {{email}} se borrarán del servidor y de tus dispositivos. No se puede deshacer: si quieres una copia, exporta antes tus datos.',
    confirm: 'Eliminar todo'
  },
  export: {
    title: 'Exportar mis datos',
    incomplete:
      'Este dispositivo no ha terminado de descargar tu historial y a la exportación podrían faltarle datos. Sincroniza primero.',
    partial: {
      question: '¿Exportar solo lo que hay aquí?',
      confirm: 'Exportar esta parte',
      file: 'incompleto'
    },
    writing: 'Creando el archivo…',
    copyTitle: 'Copia completa',
    copyIntro:
      'Sesiones con sus disparos, equipo, licencias y ajustes, en un solo archivo.',
    tablesTitle: 'Para una hoja de cálculo',
    numbers: 'Tu hoja de cálculo escribe los números así',
    comma: '10,9 (español)',
    point: '10.9 (inglés)',
    everything: { button: 'Todo (JSON)', file: 'datos-de-tiro' },
    sessions: { button: 'Sesiones (CSV)', file: 'sesiones' },
    shots: { button: 'Disparos (CSV)', file: 'disparos' },
    source: { scoreboard: 'Marcador', manual: 'Manual', scan: 'Escaneo' },
    role: { scored: 'Puntuable', warmup: 'Ensayo', setAside: 'Apartado' },
    column: {
      day: 'Fecha',
      time: 'Hora',
      discipline: 'Modalidad',
      source: 'Origen',
      shots: 'Disparos',
      warmupShots: 'Disparos de ensayo',
      total: 'Total',
      maxTotal: 'Máximo',
      innerTens: 'Dieces interiores',
      seriesTotals: 'Series',
      potential: 'Potencial',
      meanRadius: 'Radio medio (mm)',
      rhythm: 'Ritmo (s)',
      firearm: 'Arma',
      ammunition: 'Munición',
      notes: 'Notas',
      sessionId: 'Id de sesión',
      isMatch: 'Competición',
      matchName: 'Nombre de la competición',
      venue: 'Lugar',
      matchLevel: 'Nivel',
      rank: 'Clasificación',
      fieldSize: 'Participantes',
      dryFireMin: 'Tiro en seco (min)',
      otherLots: 'Otros lotes',
      role: 'Tipo',
      series: 'Serie',
      shot: 'Disparo',
      value: 'Valor',
      innerTen: 'Diez interior',
      x: 'X (mm)',
      y: 'Y (mm)'
    }
  }
};
