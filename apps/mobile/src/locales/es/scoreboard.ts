import type { scoreboard as english } from '@/locales/en/scoreboard';

export const scoreboard: typeof english = {
  lastSync: 'Última sincronización',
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
    error: 'Error'
  },
  intro: {
    title: 'Vincula tu cuenta de {{provider}}',
    message:
      'Vincúlala una vez. Se importa tu historial y cada entrenamiento nuevo llega solo.'
  },
  off: {
    title: 'Sincronización desactivada',
    message:
      'Este servidor no tiene configurado ningún servicio de marcador. Aun así, puedes importar el archivo que guarda tu galería.'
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
    captcha:
      'La app no puede resolverlo. Inténtalo más tarde o importa el archivo de tu galería de tiro.',
    second_factor:
      'Las cuentas con verificación en dos pasos no se pueden vincular. Puedes importar el archivo de tu galería de tiro.',
    unreachable:
      'Tu conexión funciona, pero el marcador no responde. Inténtalo de nuevo en unos minutos.',
    unreadable:
      'Puede que su inicio de sesión haya cambiado. Comprueba que puedes entrar en su web y avisa a quien gestiona este servidor.'
  },
  problem: {
    refused: {
      title: 'El vínculo con el marcador ha caducado',
      message:
        'Escribe de nuevo tu contraseña para seguir sincronizando. Tus sesiones están a salvo.'
    },
    captcha: {
      title: 'El marcador pide un CAPTCHA',
      message:
        'La sincronización se ha detenido. Vuelve a vincular la cuenta más tarde.'
    },
    second_factor: {
      title: 'El marcador pide un segundo factor',
      message:
        'La sincronización se ha detenido. Importa el archivo de tu galería de tiro.'
    },
    unreachable: {
      title: 'El marcador no responde',
      message:
        'Tu vínculo está bien. Se reintentará automáticamente y no se pierde nada.'
    },
    unreadable: {
      title: 'Respuesta inesperada del marcador',
      message:
        'Se reintentará automáticamente. Si sigue así, avisa a quien gestiona este servidor.'
    }
  },
  callFailure: {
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
    title: 'Importar un archivo',
    detail: 'El CSV de una galería con SIUS'
  },
  unlink: {
    action: 'Desvincular',
    title: '¿Desvincular el marcador?',
    message:
      'Dejarán de llegar entrenamientos nuevos. Las sesiones que ya tienes se conservan.'
  },
  deleted: {
    title: 'Sesiones eliminadas',
    detail: 'Restaura las del marcador',
    emptyTitle: 'No hay sesiones eliminadas',
    message:
      'Una sesión del marcador que elimines no vuelve al sincronizar hasta que la restaures aquí.',
    restore: 'Restaurar',
    restored: 'Sesión restaurada'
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
