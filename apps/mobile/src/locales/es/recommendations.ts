import type { recommendations as english } from '@/locales/en/recommendations';

export const recommendations: typeof english = {
  top: 'Recomendación principal',
  closed: 'Hechas y descartadas',
  markDone: 'Marcar como hecha',
  dismiss: 'Descartar',
  reopen: 'Reabrir',
  toCheck: 'Qué revisar',
  pickSession: '¿En qué sesión?',
  link: 'Vincular a una recomendación',
  linkedSession: 'Sesión vinculada',
  sessionGone: 'La sesión vinculada se ha eliminado.',
  status: {
    done: 'Hecha',
    dismissed: 'Descartada'
  },
  changed: {
    open: 'Recomendación reabierta',
    done: 'Marcada como hecha',
    dismissed: 'Recomendación descartada'
  },
  empty: {
    title: 'Aún no hay recomendaciones',
    message:
      'Salen de tus propios resultados. Registra o sincroniza una sesión para ver la primera.'
  },
  allClosed: 'No queda ninguna pendiente. Habrá más con tus próximas sesiones.',
  category: {
    training: 'Entrenamiento sugerido',
    sights: 'Miras',
    technique: 'Técnica',
    endurance: 'Resistencia',
    rhythm: 'Ritmo',
    routine: 'Rutina'
  },
  sessions_one: '{{count}} sesión',
  sessions_other: '{{count}} sesiones',
  title: {
    'off-centre': 'Tu agrupación queda {{direction}}',
    'tall-group': 'Tu agrupación se alarga en vertical',
    'wide-group': 'Tu agrupación se abre en horizontal',
    'weak-first-series': 'Tu primera serie flojea',
    'weak-last-series': 'Tu última serie baja',
    'weak-stage': 'Tu fase más floja: {{stage}}',
    'uneven-rhythm': 'Tu ritmo es irregular',
    'long-break': 'Es hora de volver a la galería'
  },
  evidence: {
    'off-centre':
      'Está a {{distance}} del centro del blanco, según {{sessions}}.',
    'costly-offset':
      'Está a {{distance}} del centro del blanco, según {{sessions}}. Te cuesta unos {{points}} puntos por sesión.',
    'tall-group': 'Es {{ratio}} veces más alta que ancha en {{sessions}}.',
    'wide-group': 'Es {{ratio}} veces más ancha que alta en {{sessions}}.',
    'weak-first-series':
      'Queda de media {{points}} puntos por debajo de las demás en {{sessions}}.',
    'weak-last-series':
      'Queda de media {{points}} puntos por debajo de las demás en {{sessions}}.',
    'weak-stage':
      'Sus series quedan de media {{points}} puntos por debajo de las del resto en {{sessions}}.',
    'uneven-rhythm':
      'Tardas {{mean}} s entre disparos, con una variación de {{deviation}} s, en {{sessions}}.',
    'long-break': 'Tu última sesión fue el {{day}}.',
    training:
      'Has hecho el {{percent}} de los puntos posibles en {{sessions}}.',
    unscored: 'Un punto de partida hasta que tengas sesiones puntuadas.'
  },
  direction: {
    high: 'alta',
    'high-right': 'alta y a la derecha',
    right: 'a la derecha',
    'low-right': 'baja y a la derecha',
    low: 'baja',
    'low-left': 'baja y a la izquierda',
    left: 'a la izquierda',
    'high-left': 'alta y a la izquierda'
  },
  move: {
    high: 'hacia arriba',
    'high-right': 'hacia arriba y a la derecha',
    right: 'a la derecha',
    'low-right': 'hacia abajo y a la derecha',
    low: 'hacia abajo',
    'low-left': 'hacia abajo y a la izquierda',
    left: 'a la izquierda',
    'high-left': 'hacia arriba y a la izquierda'
  },
  correction:
    'Primero, las miras: si los disparos fueron buenos, corrige para llevar los impactos {{move}}.',
  check: {
    'wrist-up': 'Si la muñeca cede hacia arriba al salir el disparo.',
    heeling: 'Si empujas con el talón de la mano esperando el retroceso.',
    thumb: 'Si el pulgar presiona la pistola.',
    tightening: 'Si aprietas toda la mano a la vez que el dedo del disparador.',
    'wrist-down': 'Si la muñeca cae justo antes del disparo.',
    jerking: 'Si das un gatillazo en vez de aumentar la presión poco a poco.',
    'trigger-finger': 'Si el dedo lleva el disparador recto hacia atrás.',
    anticipation: 'Si abandonas la puntería antes de que salga el disparo.',
    'natural-aim': 'Si tu posición apunta al centro cuando te relajas.',
    breathing: 'Si detienes la respiración en el mismo punto en cada disparo.',
    'sight-height':
      'Si la imagen de miras tiene siempre la misma altura y si cambia la luz.',
    stance: 'Si tu posición te hace oscilar y, al aire libre, el viento.',
    'warm-up': 'Si calientas y tiras en seco antes del primer disparo.',
    sighters: 'Si haces los últimos disparos de ensayo como si puntuaran.',
    'long-holds': 'Si alargas la puntería en vez de empezar de nuevo.',
    'short-breaks': 'Si te ayuda una pausa breve antes de la última serie.',
    'stage-share': 'Si dedicas a esta fase suficiente entrenamiento.',
    'stage-change': 'Si tu empuñe o tu posición cambian al cambiar de fase.',
    'same-routine': 'Si sigues los mismos pasos antes de cada disparo.',
    'ease-back':
      'Empieza con tiro en seco y una sesión corta, sin mirar la puntuación.',
    'gear-check':
      'Revisa el arma, su reglaje y las fechas de tus licencias antes de ir.'
  },
  drill: {
    'dry-fire': {
      title: 'Tiro en seco contra una pared lisa',
      steps:
        'Comprueba que el arma está descargada y apunta a un lugar seguro. Durante 10 minutos, dispara en seco vigilando que las miras no se muevan.'
    },
    'blank-card': {
      title: 'Agrupar en un blanco vuelto',
      steps:
        'Da la vuelta a un blanco y haz 20 disparos a su centro, mirando solo las miras. Valora el tamaño de la agrupación, no su posición.'
    },
    holding: {
      title: 'Paradas',
      steps:
        'Con el arma comprobada y descargada, dispara en seco y mantén la puntería 30 segundos sin cambiar el empuñe. Descansa un minuto y hazlo 8 veces.'
    },
    'follow-through': {
      title: 'Seguimiento del disparo',
      steps:
        'Haz 20 disparos respirando igual en todos. Sigue apuntando un segundo entero después de cada uno antes de mirar el impacto.'
    },
    'call-the-shot': {
      title: 'Canta tus disparos',
      steps:
        'Durante 20 disparos, anota dónde ha ido cada uno antes de mirarlo. Cuenta cuántos has acertado.'
    },
    'natural-aim': {
      title: 'Busca tu puntería natural',
      steps:
        'Con el arma comprobada y descargada, apunta con los ojos cerrados y luego ábrelos. Mueve toda tu posición hasta que las miras queden en el blanco 5 veces seguidas.'
    },
    'put-it-down': {
      title: 'Renuncia a los disparos lentos',
      steps:
        'Haz 30 disparos con la misma rutina. Cuando una puntería se alargue más de lo normal, déjala, respira dos veces y empieza de nuevo.'
    },
    'zero-check': {
      title: 'Comprueba el reglaje',
      steps:
        'Haz 10 disparos con calma, corrige las miras para centrar la agrupación y confírmalo con otros 10. Anota los clics en el registro de miras.'
    },
    'match-start': {
      title: 'Ensaya el comienzo',
      steps:
        'Calienta, haz los disparos de ensayo y tira una serie puntuada. Sal del puesto 5 minutos y hazlo 3 veces en total.'
    },
    'match-rehearsal': {
      title: 'Simulacro de competición',
      steps:
        'Haz la tirada completa con los tiempos reales y sin repetir nada. Al acabar, anota lo que más puntos te ha costado.'
    },
    'first-shot': {
      title: 'El primer disparo a la señal',
      steps:
        'Pon el cronómetro en 10 segundos. Desde la posición de preparado, haz solo el primer disparo, 10 veces. Después pasa a dos, tres y cinco.'
    },
    'one-rhythm': {
      title: 'Un solo ritmo para las dos velocidades',
      steps:
        'Tira cuatro series de 20 segundos con la subida y el disparo de las de 10. Dedica el tiempo que sobra a las miras.'
    },
    'duel-lifts': {
      title: 'Subidas de duelo',
      steps:
        'Con el arma comprobada y descargada, pon el cronómetro de duelo. Sube y dispara en seco dentro de los 3 segundos durante tres series; después tira otras tres con munición.'
    },
    'rebuild-position': {
      title: 'Rehaz la posición',
      steps:
        'Haz 30 disparos en tandas de cinco. Tras cada una, descarga, deshaz la posición y vuelve a montarla. Comprueba si la agrupación sigue en el mismo sitio.'
    },
    'wind-card': {
      title: 'Una sola condición de viento',
      steps:
        'Observa las banderas 2 minutos y elige la condición más frecuente. Tira un blanco entero solo con ella y prueba las demás en los ensayos.'
    }
  }
};
