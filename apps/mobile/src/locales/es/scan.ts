import type { scan as english } from '@/locales/en/scan';

export const scan: typeof english = {
  access: {
    needed: 'Escanea un blanco de papel',
    denied: 'La cámara no tiene permiso',
    reason:
      'La cámara hace falta para encontrar los impactos en tu blanco. La foto se analiza en este dispositivo; no se guarda ni se envía.',
    reasonInBrowser:
      'La cámara hace falta para encontrar los impactos en tu blanco; la foto no se guarda ni se envía. Permítela en los ajustes del navegador para este sitio.',
    allow: 'Permitir la cámara',
    settings: 'Abrir ajustes'
  },
  capture: {
    stage: 'Fase',
    hint: 'Mantén el blanco derecho y llena el círculo con sus anillos. Una hoja clara detrás deja ver los impactos en el negro.',
    hintBull:
      'Mantén el blanco derecho y llena el círculo con una sola diana. Cada diana lleva su foto.',
    take: 'Hacer foto',
    pick: 'Elegir foto',
    working: 'Buscando los impactos…',
    failed: 'No se pudo hacer la foto. Inténtalo de nuevo.',
    noCamera: 'La cámara no se ha iniciado',
    noCameraAdvice:
      'Cierra cualquier otra aplicación que la use o elige una foto guardada.',
    byHand: 'Marcarlos a mano',
    back: 'Volver a los impactos'
  },
  top: 'Arriba',
  unsaved_one: 'Tienes {{count}} blanco escaneado sin guardar.',
  unsaved_other: 'Tienes {{count}} blancos escaneados sin guardar.',
  count: {
    label: 'Disparos en este blanco',
    fewer: 'Un disparo menos',
    more: 'Un disparo más',
    differs_one: '{{count}} impacto para {{shots}}',
    differs_other: '{{count}} impactos para {{shots}}',
    addMissing: 'Puede que se solapen o se vean poco. Añade los que falten.',
    removeExtra: 'Quita las marcas que no sean disparos tuyos.',
    accept_one: 'He tirado {{count}}',
    accept_other: 'He tirado {{count}}',
    missed_one: '{{count}} se ha ido fuera',
    missed_other: '{{count}} se han ido fuera',
    unsure: 'Esta puntuación es dudosa',
    unsureAdvice:
      'Se han supuesto o descartado impactos para cuadrar con tus disparos. Compáralos con el blanco.',
    checked: 'Están bien'
  },
  otherFace: {
    title: '¿{{face}}?',
    reason:
      'Para estos anillos, los agujeros no tienen el tamaño de {{discipline}}.',
    reasonMidSession:
      'Para estos anillos, los agujeros no tienen el tamaño de {{discipline}}. Guarda esta sesión antes de escanear otra modalidad.',
    switch: 'Puntuar como {{discipline}}',
    keep: 'Mantener {{discipline}}'
  },
  unknownFace: {
    title: 'Se desconocen las medidas de este blanco',
    advice:
      'Indícalas en una modalidad propia o anota los puntos en una sesión nueva.'
  },
  refusal: {
    'no-hits': {
      title: 'No se han encontrado impactos, repite la foto',
      advice: 'Pon una hoja clara detrás del blanco y evita los reflejos.'
    },
    'no-target': {
      title: 'No se ha encontrado el blanco',
      advice: 'Comprueba la modalidad, alisa el blanco y haz la foto de frente.'
    },
    'too-far': {
      title: 'El blanco debe llenar la guía',
      advice: 'Acércate hasta que el anillo exterior llegue al círculo.'
    },
    'cut-off': {
      title: 'Falta parte del blanco',
      advice:
        'Aléjate y céntralo para que todos los anillos queden en el círculo.'
    },
    'too-large': {
      title: 'La foto es demasiado grande',
      advice: 'El límite es de {{limit}} megapíxeles por foto.'
    },
    unreadable: {
      title: 'No se pudo leer la foto',
      advice: 'Elige una imagen JPEG, PNG o WebP.'
    }
  },
  hits: {
    board_one: 'El blanco, con {{count}} impacto',
    board_other: 'El blanco, con {{count}} impactos',
    one: 'Impacto {{number}}: {{value}}',
    doubtfulOne: 'Impacto {{number}}: {{value}}, por revisar',
    hint: 'Toca un impacto para moverlo o quitarlo, o un agujero para añadirlo.',
    hintDoubtful:
      'Revisa los de trazo discontinuo. Toca uno para moverlo o quitarlo, o un agujero para añadirlo.',
    add: 'Añadir impacto',
    remove: 'Quitar el impacto',
    move: {
      left: 'Mover a la izquierda',
      right: 'Mover a la derecha',
      up: 'Mover arriba',
      down: 'Mover abajo'
    },
    turn: 'Girar el blanco',
    closeUp: 'Ampliar',
    whole: 'Ver todo el blanco'
  },
  score: {
    estimate: 'Puntuación estimada',

    shots_one: '{{count}} disparo',
    shots_other: '{{count}} disparos',
    tooMany:
      'Una sesión admite como máximo {{limit}} disparos. Quita algún impacto.'
  },
  sights: {
    needsFirearm: 'Elige un arma abajo para verlo en clics.',
    loggedBefore:
      'El registro de miras ya tiene una corrección anterior de este blanco. Para usar esta en su lugar, deshaz antes esos clics y borra esa anotación.',
    logged:
      'Anotado en el registro de miras. La próxima corrección parte del siguiente blanco.'
  },
  card: {
    all: 'Blancos',
    numbered: 'Blanco {{number}}',
    scored: 'Blanco {{number}} · {{score}}',
    next: 'Otro blanco',
    retake: 'Repetir la foto',
    discard: 'Descartar todo',
    save: 'Guardar sesión'
  }
};
