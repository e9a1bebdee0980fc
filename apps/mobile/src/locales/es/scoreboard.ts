import type { scoreboard as english } from '@/locales/en/scoreboard';

export const scoreboard: typeof english = {
  lastSync: 'Última sincronización',
  lastGoodSync: 'Última completa',
  details: 'Detalles',
  later: 'Ahora no',
  yourTargets: 'Blancos de tu galería',
  whichTargets: '¿Qué blancos tiene tu galería?',
  whichTargetsHint: 'La marca aparece en el monitor de tu puesto.',
  notYet: 'Aún no',
  syncNow: 'Sincronizar ahora',
  linkAgain: 'Volver a vincular',
  unnamed: 'Ejercicio sin nombre',
  totalOfShots_one: '{{total}} en {{count}} disparo',
  totalOfShots_other: '{{total}} en {{count}} disparos',
  status: {
    unlinked: 'Sin vincular',
    linked: 'Vinculado',
    expired: 'Caducado',
    error: 'Error',
    ended: 'Terminado',
    off: 'Desactivado'
  },
  road: {
    account: 'Vincula tu cuenta',
    range: 'Sigue tu puesto en directo',
    file: 'Importa el archivo de la galería',
    paper: 'Teclado o cámara',
    other: 'Un archivo o el teclado'
  },
  maker: {
    sius: {
      name: 'SIUS',
      file: 'Pide en la galería tu tarjeta en PDF o el CSV del día de SIUSDATA, que además trae la hora de cada disparo.'
    },
    disag: {
      name: 'DISAG',
      link: 'Un resultado llega a tu cuenta cuando escaneas el código QR del puesto con ShotsApp, de DISAG.',
      file: 'Pide en la galería tu resultado exportado en XML desde OpticScore.'
    },
    megalink: {
      name: 'Megalink',
      file: 'Pide en la galería tu tarjeta en PDF de MLRes. Así también puedes traer sesiones anteriores.'
    },
    meyton: {
      name: 'Meyton',
      file: 'Escanea el código QR de la pantalla de tu puesto y guarda el PDF, o pide en la galería tu archivo XML de la carpeta xml_result.'
    },
    paper: { name: 'Blancos de papel' },
    other: {
      name: 'Otros, o no lo sé',
      file: 'Prueba con el archivo que consigas. La app también lee las exportaciones de ShotMarker y TargetScan, y tu propia hoja de cálculo.'
    }
  },
  keypad: {
    title: 'Anota tus disparos',
    detail: 'Uno a uno, o solo los totales'
  },
  camera: {
    title: 'Escanea el blanco',
    detail: 'La cámara encuentra los impactos'
  },
  intro: {
    account: {
      title: 'Vincula tu cuenta de {{provider}}',
      message:
        'Se importa tu historial y cada entrenamiento nuevo llega solo. Si el vínculo caduca, lo verás en Inicio.'
    },
    range: {
      title: 'Sigue tu puesto en directo',
      message:
        'Cada disparo llega al momento, incluso con la app cerrada. No necesitas cuenta.'
    }
  },
  off: {
    title: 'El vínculo con {{provider}} está desactivado',
    message:
      'Los resultados también pueden llegar solos. Quien gestiona este servidor lo activa con {{setup}}.',
    needsKey:
      'Los resultados también pueden llegar solos. Quien gestiona este servidor necesita un identificador de cliente de SIUS y debe configurar {{setup}}.'
  },
  live: { now: 'En directo', badge: 'En directo' },
  follow: {
    whichRange: 'Tu galería',
    search: 'Buscar clubes',
    noRanges: 'No hay ninguna galería',
    rangesHint:
      'Solo aparecen las galerías que están emitiendo. Si falta la tuya, prueba de nuevo allí o pide que activen los resultados en directo.',
    whereAreYou: 'Tu puesto',
    otherRange: 'Otra galería',
    noLanes:
      'Esta galería no muestra ningún puesto. Prueba de nuevo cuando esté encendida.',
    lane: 'Puesto {{lane}}',
    noName: 'Sin nombre',
    total: 'Total {{total}}',
    fired_one: '{{count}} disparo hecho',
    fired_other: '{{count}} disparos hechos',
    byName: 'Soy {{name}}',
    byNameDetail: 'Desde ahora, en cualquier puesto de esta galería',
    byLane: 'Estoy en el puesto {{lane}}',
    byLaneDetail: 'Hasta que pares o cambie el nombre, tres horas como máximo',
    withCardDetail:
      'Desde la tarjeta que muestra ahora, tres horas como máximo',
    next: 'Me toca después en este puesto',
    nextDetail: 'La tarjeta que muestra ahora es de otra persona',
    range: 'Galería',
    sending: 'Emitiendo',
    idle: 'Sin emitir',
    until: 'Se sigue hasta',
    stop: 'Dejar de seguir',
    again: 'Elegir puesto',
    change: 'Cambiar de puesto, nombre o galería',
    endedBy: {
      time: 'El seguimiento terminó a las tres horas.',
      name: 'El seguimiento terminó al cambiar el nombre del puesto.',
      account_full:
        'El seguimiento terminó por falta de espacio para los disparos.',
      user: 'Dejaste de seguirlo.'
    },
    gapTitle: 'Puede faltar una tarjeta',
    gapsTitle: 'Cortes',
    gap: 'No se pudo ver tu galería: {{from}} – {{to}}.',
    gapAdvice:
      'Si tiraste entonces, revisa tus sesiones e importa el PDF de la galería si falta alguna.',
    gapSeen: 'Entendido'
  },
  matches: {
    title: 'Marcar competiciones',
    detail: 'Varias sesiones a la vez',
    hint: 'Marca las sesiones que fueron competiciones. Tienen su propio récord.',
    emptyTitle: 'Aún no hay sesiones puntuadas',
    emptyMessage:
      'Vincula un marcador o importa un archivo y marca aquí tus competiciones.',
    mark: 'Marcar como competición',
    unmark: 'Marcar como entrenamiento',
    marked: 'Marcada como competición',
    unmarked: 'Marcada como entrenamiento'
  },
  offline: {
    title: 'Sin conexión – se sincronizará más tarde',
    message:
      'Ahora no se puede comprobar el vínculo. Un marcador vinculado sigue sincronizándose en el servidor.'
  },
  form: {
    email: 'Correo de {{provider}}',
    password: 'Contraseña de {{provider}}',
    submit: 'Vincular cuenta',
    privacy:
      'Tu contraseña se usa una sola vez para entrar en {{provider}} y nunca se guarda. La app solo lee tus resultados.',
    refused: 'El marcador ha rechazado este correo y esta contraseña.',
    unreachable:
      'Tu conexión funciona, pero el marcador no responde. Inténtalo de nuevo en unos minutos.',
    unreadable:
      'Puede que su inicio de sesión haya cambiado. Comprueba que puedes entrar en su web y avisa a quien gestiona este servidor.'
  },
  problem: {
    waiting: {
      title: '{{count}} en espera en {{provider}}',
      message:
        '{{provider}} muestra resultados, pero sus disparos no han llegado. Se reintentará automáticamente.'
    },
    refused: {
      title: 'El vínculo con {{provider}} ha caducado',
      message:
        'Escribe de nuevo tu contraseña para seguir sincronizando. Tus sesiones están a salvo.'
    },
    captcha: {
      title: '{{provider}} pide un CAPTCHA',
      message:
        'La app no puede resolverlo. Inténtalo más tarde o importa el archivo de tu galería.'
    },
    second_factor: {
      title: '{{provider}} pide un segundo factor',
      message:
        'Las cuentas con verificación en dos pasos no se pueden vincular. Puedes importar el archivo de tu galería.'
    },
    consent: {
      title: '{{provider}} pide tu consentimiento',
      message:
        'La app no puede darlo por ti. Entra en la web de {{provider}} y vuelve a intentarlo. Si lo sigue pidiendo, avisa a quien gestiona este servidor.'
    },
    locked: {
      title: 'Tu cuenta de {{provider}} está bloqueada',
      message:
        'Espera un rato o pide a {{provider}} que la desbloquee. Después, vuelve a intentarlo.'
    },
    password_expired: {
      title: 'Tu contraseña de {{provider}} ha caducado',
      message:
        'Elige una nueva en la web de {{provider}} y vincula la cuenta con ella.'
    },
    account_full: {
      title: 'Tu cuenta está llena',
      message:
        'No puede llegar nada más de {{provider}}. Elimina algo definitivamente o pide más espacio a quien administra tu servidor.'
    },
    client_refused: {
      title: '{{provider}} rechaza este servidor',
      message:
        'Tu cuenta está bien. Quien gestiona este servidor debe revisar su identificador de cliente y configurar el secreto (SIUS_CLIENT_SECRET).'
    },
    unreachable: {
      title: '{{provider}} no responde',
      message: 'Tu vínculo está bien. Se reintentará automáticamente.'
    },
    unreadable: {
      title: 'Respuesta inesperada de {{provider}}',
      message:
        'Se reintentará automáticamente. Si sigue así, avisa a quien gestiona este servidor.'
    }
  },
  callFailure: {
    scoreboard_unreachable:
      'El servicio del marcador no responde. Inténtalo de nuevo en unos minutos.',
    offline: 'Sin conexión. Conéctate a internet e inténtalo de nuevo.',
    rate_limited: 'Demasiados intentos. Inténtalo más tarde.',
    scoreboard_off:
      'La sincronización con el marcador está desactivada en este servidor.'
  },
  result: {
    changes: 'Marcador: {{changes}}',
    nothing: 'No hay nada nuevo en el marcador',
    more: 'La importación continúa en segundo plano'
  },
  changes: {
    added_one: '{{count}} sesión añadida',
    added_other: '{{count}} sesiones añadidas',
    updated_one: '{{count}} sesión actualizada',
    updated_other: '{{count}} sesiones actualizadas',
    removed_one: '{{count}} ya no aparece',
    removed_other: '{{count}} ya no aparecen',
    toReview_one: '{{count}} por revisar',
    toReview_other: '{{count}} por revisar'
  },
  progress: {
    label: 'Importación del marcador',
    listing: 'Leyendo tu historial del marcador…',
    count: 'Importando sesiones: {{done}} de {{total}}',
    hint: 'Puedes cerrar la app. La importación continúa.'
  },
  history: {
    known_one: 'Nada nuevo: {{count}} sesión ya estaba en la app.',
    known_other: 'Nada nuevo: sus {{count}} sesiones ya estaban en la app.',
    title: 'Actividad reciente',
    empty: 'Todavía no se ha importado nada.'
  },
  skipped: {
    title: 'Sin importar ({{total}})',
    unreachable: 'El marcador no envió sus disparos',
    unreadable: 'No se pudieron leer sus disparos',
    empty: 'No tiene disparos',
    hint: 'Se reintentan automáticamente y en cada comprobación completa.'
  },
  recheck: {
    title: 'Comprobación completa',
    detail: 'Busca correcciones en todo tu historial'
  },
  file: {
    heading: 'Con un archivo',
    orHeading: 'O con un archivo',
    title: 'Importar un archivo',
    detail: 'Un PDF, CSV o XML de tu galería'
  },
  unlink: {
    action: 'Desvincular',
    title: '¿Desvincular {{provider}}?',
    withQuestions:
      'Se descartan las tarjetas que esperan tu respuesta. Las sesiones que ya tienes se conservan.',
    message:
      'Dejarán de llegar entrenamientos nuevos. Las sesiones que ya tienes se conservan.'
  },
  deleted: {
    title: 'Sesiones eliminadas',
    detail: 'Restaura las del marcador'
  },
  review: {
    title: 'Por revisar ({{total}})',
    sessions_one: '{{count}} sesión',
    sessions_other: '{{count}} sesiones',
    which: '¿De qué modalidad era?',
    whichNamed: '¿Qué modalidad es «{{name}}»?',
    askedOnce:
      'Elígela una vez y todas las sesiones con este nombre contarán para tus récords.',
    needsDiscipline: 'Contará para tus récords cuando tenga modalidad.',
    choose: 'Elegir modalidad',
    disciplineSet: 'Cuenta como {{discipline}}',
    isYours: '¿Es tuya esta tarjeta?',
    unnamedLane:
      'El puesto no muestra ningún nombre, así que no cuenta hasta que respondas.',
    unsureName:
      'Puede ser de otra persona, o parte de una tarjeta que ya tienes. No cuenta hasta que respondas.',
    mine: 'Es mía',
    notMine: 'No es mía',
    removedTitle: 'Retirada del marcador',
    removedMessage:
      'El marcador ya no muestra esta sesión como tuya. Aquí se conserva, salvo que la elimines.',
    keep: 'Conservarla',
    keptRemoved: 'Sesión conservada',
    deletedRemoved: 'Sesión eliminada',
    sightersTitle: 'Solo disparos de ensayo',
    sightersMessage:
      'Los {{shots}} disparos fueron de ensayo, así que solo cuentan para el coste y el desgaste.',
    score: 'Puntuarlos',
    leave: 'Dejarlo así',
    scored: 'Disparos puntuados',
    keptSighters: 'Se quedan como ensayo',
    duplicateTitle: '¿La misma sesión dos veces?',
    duplicateOfEntry:
      'También anotaste tú este resultado. Al unirlas se conservan los disparos del marcador con tu equipo y tus notas.',
    duplicateOfFile:
      'También importaste este resultado de un archivo. Al unirlas se conservan los disparos sincronizados con tu equipo y tus notas.',
    open: {
      kept: 'Ver la del marcador',
      entry: 'Ver la que anotaste',
      file: 'Ver la del archivo'
    },
    merge: 'Unir',
    keepBoth: 'Dejar las dos',
    merged: 'Sesiones unidas',
    keptBoth: 'Se conservan las dos sesiones'
  },
  session: {
    fromCloud: 'Del marcador',
    fromFile: 'De un archivo',
    edited: 'Editada por ti',
    published: 'El total de la galería es {{total}}',
    notAddingUp:
      'Estos disparos no lo suman. Algunos no llegaron a mostrarse, o hubo una penalización.',
    cutOff:
      'Esta tarjeta desapareció de la pantalla durante un corte, así que pueden faltar sus últimos disparos.',
    unmerge: 'Deshacer la unión',
    unmergeDetail: 'Vuelven a ser dos sesiones',
    unmerged: 'Vuelven a ser dos sesiones',
    tooShort:
      'Con menos de una serie puntuada, esta sesión solo cuenta para el coste y el desgaste.'
  },
  edit: {
    title: 'Ajustar disparos',
    remember: 'Usarla también en las nuevas sesiones «{{name}}»',
    count: 'Número de disparos',
    countHint:
      'Sin los de ensayo. Con menos se apartan los últimos; con más se añaden disparos sin puntuar.',
    countInvalid: 'Escribe un número entero entre 0 y {{limit}}.',
    extraWarmups: 'Disparos de ensayo adicionales',
    extraWarmupsHint:
      'Hechos sin el marcador. Cuentan para el coste y el desgaste.',
    warmupTitle: 'Disparos de ensayo',
    warmupHint:
      'Toca un disparo para cambiarlo entre puntuado y ensayo. Su valor sigue siendo el que midió el marcador.',
    scoreAll: 'Puntuar todos los de ensayo',
    sighters: 'Ensayo',
    series: 'Serie {{number}}',
    shotLabel: 'Disparo {{number}}, {{value}}: ensayo',
    state: { warmup: 'ensayo', aside: 'apartado' },
    nothingScored: 'Nada puntuado',
    warmups_one: '{{count}} de ensayo',
    warmups_other: '{{count}} de ensayo',
    reset: 'Volver al original del marcador',
    missingTitle: 'Sesión no encontrada',
    missingMessage: 'Se ha eliminado o no procede de un marcador.'
  }
};
