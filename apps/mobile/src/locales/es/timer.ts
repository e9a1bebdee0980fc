import type { timer as english } from '@/locales/en/timer';

export const timer: typeof english = {
  underWay: {
    running: 'El cronómetro está en marcha',
    paused: 'El cronómetro está en pausa'
  },
  preset: {
    'air-free': {
      title: 'Tiempo libre',
      detail: 'Seis series, con el tiempo en ascenso'
    },
    'air-match': {
      title: 'Tiempo de competición',
      detail: '15 minutos de ensayo y después la tirada'
    },
    'standard-match': {
      title: 'Tirada completa',
      detail: '12 series de 150, 20 y 10 segundos'
    },
    'standard-150s': {
      title: '150 segundos',
      detail: '4 series'
    },
    'standard-20s': {
      title: '20 segundos',
      detail: '4 series'
    },
    'standard-10s': {
      title: '10 segundos',
      detail: '4 series'
    },
    'pistol-match': {
      title: 'Las dos fases',
      detail: '6 series de precisión y 6 de duelo'
    },
    'pistol-precision': {
      title: 'Precisión',
      detail: '6 series'
    },
    'pistol-rapid': {
      title: 'Duelo 3/7',
      detail: '6 series: 3 segundos por disparo y 7 de espera'
    }
  },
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
  skip: 'Adelantar',
  endSeries: 'Terminar serie',
  stop: 'Detener',
  stopped: 'Cronómetro detenido',
  series: 'Serie {{series}} de {{total}}',
  sightingSeries: 'Serie de ensayo',
  wholeMatch: 'Series 1 a 6',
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
