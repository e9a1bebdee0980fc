import type { timer as english } from '@/locales/en/timer';

export const timer: typeof english = {
  underWay: {
    finished: 'Los disparos del cronómetro están sin guardar',
    running: 'El cronómetro está en marcha',
    paused: 'El cronómetro está en pausa'
  },
  preset: {
    free: {
      title: 'Sin límite de tiempo',
      detail: 'Cuenta lo que dura cada serie'
    },
    matchClock: {
      title: 'Tiempo de competición',
      detail: '15 minutos de ensayo y después la tirada'
    },
    cardClock: {
      title: 'Tiempo de competición',
      detail: 'Un tiempo por blanco, con los ensayos incluidos'
    },
    whole: 'Tirada completa',
    series_one: '{{count}} serie',
    series_other: '{{count}} series'
  },
  presets: 'Qué cronometrar',
  eachCard: '{{minutes}} min por blanco',
  enterScores: 'Anotar disparos',
  saveSession: 'Guardar sesión',
  firingTime: 'Tiempo de tiro',
  electronic: 'Electrónico, {{minutes}} min',
  paper: 'Papel, {{minutes}} min',
  precisionIn: 'Precisión en {{seconds}} s',
  practiceOnly:
    'Solo para entrenar: en las competiciones ISSF no se admiten móviles. Sube el volumen y deja el teléfono en la mesa.',
  start: 'Empezar',
  pause: 'Pausar',
  resume: 'Reanudar',
  repeat: 'Repetir serie',
  skip: 'Saltar',
  endSeries: 'Terminar serie',
  stop: 'Detener',
  stopped: 'Cronómetro detenido',
  series: 'Serie {{series}} de {{total}}',
  sightingSeries: 'Serie de ensayo',
  seriesRange: 'Series {{first}} a {{last}}',
  shot: 'disparo {{shot}}',
  outOf: 'de {{time}}',
  inAll: '{{time}} en total',
  next: 'Después: {{call}}, {{time}}',
  phase: {
    prepare: 'Prepárate',
    fire: 'Fuego',
    rest: 'Descanso'
  },
  status: {
    paused: 'En pausa',
    finished: 'Terminado'
  },
  call: {
    sighting: 'Preparación y ensayo',
    hold: 'Alto',
    preparation: 'Tiempo de preparación',
    load: 'Carguen',
    attention: 'Atención',
    fire: 'Tiempo de tiro',
    unload: 'Descarguen'
  },
  background: {
    phasesOnly:
      'Si bloqueas el teléfono o sales de la app, solo se avisan los cambios de fase: no suenan «Atención», los avisos de tiempo ni cada disparo del duelo.',
    ios: 'El modo Silencio y los modos de concentración silencian esas señales.',
    android:
      'Usan el volumen de alarma. No molestar puede silenciarlas y el ahorro de batería, retrasarlas.',
    web: 'Mantén esta página a la vista: el navegador puede dejar de dar señales si la ocultas o bloqueas el teléfono.',
    notifications: {
      message:
        'Las notificaciones están desactivadas: el cronómetro solo avisa con la app en pantalla.',
      action: 'Abrir ajustes'
    },
    exactAlarms: {
      message:
        'Con el teléfono bloqueado, las señales pueden llegar tarde hasta que permitas «Alarmas y recordatorios».',
      action: 'Permitir alarmas'
    }
  },
  channel: {
    load: 'Cronómetro: carguen',
    attention: 'Cronómetro: atención',
    start: 'Cronómetro: fuego',
    warning: 'Cronómetro: aviso',
    stop: 'Cronómetro: alto'
  },
  alert: {
    prepare: 'Fin del descanso: prepárate',
    fire: 'Empieza el tiempo de tiro',
    rest: 'Fin del tiempo: alto',
    finished: 'Terminado: descarga el arma'
  }
};
