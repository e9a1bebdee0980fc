import type { imports as english } from '@/locales/en/imports';

export const imports: typeof english = {
  offer: 'Importar tus resultados',
  start: {
    title: 'Qué puedes importar',
    sheets: {
      title: 'Tu hoja de cálculo',
      detail: 'Resultados o compras de munición, en XLSX o CSV'
    },
    cards: {
      title: 'Tarjetas en PDF',
      detail: 'Megalink, SIUS y Meyton, con todos los impactos'
    },
    rangeFiles: {
      title: 'Archivos de galerías y apps',
      detail: 'SIUS, Meyton, DISAG, ShotMarker y TargetScan'
    },
    exports: {
      title: 'Una exportación de esta app',
      detail: 'Una cuenta entera en JSON, o sus tablas en CSV'
    },
    privacy:
      'Elige todos los archivos que quieras. Se leen en este dispositivo y solo se conservan tus resultados.',
    choose: 'Elegir archivos',
    reading: 'Leyendo…'
  },
  pick: {
    title: 'Elige tus tiradas',
    picked_one: '{{count, number}} elegida de {{all, number}}',
    picked_other: '{{count, number}} elegidas de {{all, number}}',
    all: 'Todas',
    none: 'Ninguna',
    search: 'Nombre, dorsal o puesto',
    noMatch: 'Ninguna tirada tiene ese nombre o número',
    needsOne: 'Marca las tiradas que son tuyas.',
    change: 'Cambiar'
  },
  card: {
    startNumber: 'Dorsal {{number}}',
    lane: 'Puesto {{number}}',
    yourName: 'Tu nombre',
    yourNumber: 'Tu último dorsal',
    final: 'Final',
    incomplete: 'Faltan datos',
    dateDoubt: {
      year: 'El archivo indica el día y el mes, pero no el año.',
      printed: 'Es el día en que se imprimió la tarjeta.',
      none: 'El archivo no tiene fecha.'
    },
    needsDate: 'Elige el día en que tiraste.',
    noDiscipline: 'El archivo no indica de qué modalidad es esta tirada.',
    unknownName: 'El archivo la llama «{{name}}». Se recordará tu respuesta.',
    newDiscipline: 'Nueva modalidad…',
    needsDiscipline: 'Elige la modalidad que tiraste.',
    hundredRings:
      'Las puntuaciones sobre 100 de esta tirada se han pasado a décimas.',
    rested:
      'Esta tirada se hizo con apoyo. Dale una modalidad propia para no mezclar sus récords.',
    sightersOnly:
      'Esta tirada solo tiene disparos de ensayo. Podrás puntuarlos después de importarla.',
    join: 'Unir con la otra mitad',
    joinDetail: '{{total}} el {{day}}',
    isMatch: 'Fue una competición',
    known: 'Esta tirada ya está entre tus sesiones. Solo se añadirá lo nuevo.',
    wasDeleted: 'Eliminaste esta sesión. Al importar la tirada se restaura.'
  },
  presence: {
    known: 'Importada',
    deleted: 'Eliminada'
  },
  sheet: {
    toImport: 'Se importan',
    known: 'Ya estaban',
    leftOut: 'Se omiten',
    preview: 'Vista previa',
    doubtful: 'Se omiten salvo que las marques',
    sumOfRows: 'Suma de las filas {{rows}}',
    problems_one: '{{count, number}} fila no se puede leer',
    problems_other: '{{count, number}} filas no se pueden leer',
    row: 'Fila {{number}}',
    dates: 'Fechas',
    order: {
      'day-first': 'Primero el día',
      'month-first': 'Primero el mes'
    },
    dateExample: '«{{text}}» se lee como {{day}}.',
    columns: 'Columnas',
    column: 'Columna {{number}}',
    holds: 'Qué contiene la hoja',
    kind: {
      sessions: 'Sesiones',
      purchases: 'Compras'
    },
    whichDiscipline: '¿Qué modalidad es?',
    disciplines: 'Modalidades',
    quoted: '«{{name}}»',
    unnamed: 'Filas de {{name}} sin modalidad',
    leaveOut: 'Omitir estas filas',
    role: {
      none: 'No se usa',
      date: 'Fecha',
      time: 'Hora',
      discipline: 'Modalidad',
      shots: 'Disparos',
      total: 'Total',
      innerTens: 'Dieces interiores',
      series: 'Total de serie',
      stage: 'Total de fase',
      maxTotal: 'Máximo',
      warmupShots: 'Disparos de ensayo',
      dryFire: 'Minutos en seco',
      match: 'Competición',
      matchName: 'Nombre de la competición',
      matchLevel: 'Nivel',
      venue: 'Lugar',
      rank: 'Clasificación',
      fieldSize: 'Participantes',
      firearm: 'Arma',
      ammunition: 'Munición',
      notes: 'Notas',
      sessionId: 'Id de sesión',
      calibre: 'Calibre',
      quantity: 'Cantidad',
      totalPrice: 'Precio total',
      pricePerRound: 'Precio por unidad',
      licence: 'Licencia',
      lot: 'Lote',
      otherLots: 'Otros lotes',
      shop: 'Armería',
      permit: 'Autorización',
      atRange: 'Consumo en el campo'
    }
  },
  correction: {
    title_one: '¿Esta fila es una corrección?',
    title_other: '¿Estas {{count, number}} filas son correcciones?',
    explanation:
      'Una fila marcada actualiza lo que ya importaste. Lo que la fila deja en blanco se conserva.',
    addQuestion_one: '¿Añadir la fila cambiada como nueva?',
    addQuestion_other: '¿Añadir {{count, number}} filas cambiadas como nuevas?',
    addConsequence:
      'Lo que ya importaste también se queda. Para corregirlo, vuelve y marca la fila.',
    add: 'Añadir',
    corrects: 'Corrige {{stored}}',
    adds: 'Se añade además de {{stored}}',
    keeps: 'Deja {{stored}} como está',
    fields: 'Difiere en: {{names}}'
  },
  permit: {
    title: '¿Qué autorización es?',
    anywhere: 'Donde haya cupo',
    needed: 'Elige a qué se cargan estas compras.'
  },
  licence: {
    title: '¿En qué licencia cuentan?',
    none: 'Sin licencia',
    needed: 'Elige una licencia o «Sin licencia».',
    missing:
      'Añade antes tu licencia, para que estas compras cuenten en su cupo.',
    add: 'Añadir una licencia'
  },
  export: {
    title: 'Exportación del {{date}}',
    adds: 'Se añade todo a esta cuenta.',
    known_one: '{{count, number}} registro ya está aquí y no cambia.',
    known_other: '{{count, number}} registros ya están aquí y no cambian.',
    restoreDeleted: 'Recuperar lo que eliminé',
    deleted_one: '{{count, number}} registro de la exportación',
    deleted_other: '{{count, number}} registros de la exportación',
    invalid_one: '{{count, number}} registro está dañado y se omite.',
    invalid_other: '{{count, number}} registros están dañados y se omiten.'
  },
  review: {
    confirm: 'Importar',
    importing: 'Importando…'
  },
  outcome: {
    imported: 'Importación terminada',
    nothingNew: 'Nada nuevo',
    nothingTicked: 'No había ninguna fila ni tirada marcada.',
    known_one: '{{count, number}} ya estaba.',
    known_other: '{{count, number}} ya estaban.',
    deleted_one: '{{count, number}} que eliminaste sigue fuera.',
    deleted_other: '{{count, number}} que eliminaste siguen fuera.',
    more: 'Importar más',
    done: 'Listo'
  },
  duplicates: {
    title_one: '{{count, number}} posible duplicado',
    title_other: '{{count, number}} posibles duplicados',
    explanation:
      'Las tienes dos veces, con el mismo día, modalidad y total. Al fusionarlas quedan las puntuaciones más completas, con las notas y el equipo de ambas.',
    merge_one: 'Fusionar {{count, number}} sesión',
    merge_other: 'Fusionar {{count, number}} sesiones',
    keepApart: 'Mantenerlas separadas',
    merged_one: '{{count, number}} sesión fusionada',
    merged_other: '{{count, number}} sesiones fusionadas'
  },
  undo: {
    earlier: 'Importaciones anteriores',
    this: 'Deshacer esta importación',
    question: '¿Deshacer esta importación?',
    consequence:
      '{{counts}}. Se quita lo que añadió, con las notas que le hayas puesto después. Podrás volver a importar los mismos archivos.',
    confirm: 'Deshacer',
    done: 'Importación deshecha'
  },
  count: {
    sessions_one: '{{count, number}}\u00A0sesión',
    sessions_other: '{{count, number}}\u00A0sesiones',
    purchases_one: '{{count, number}}\u00A0compra',
    purchases_other: '{{count, number}}\u00A0compras',
    firearms_one: '{{count, number}}\u00A0arma',
    firearms_other: '{{count, number}}\u00A0armas',
    ammo_one: '{{count, number}}\u00A0munición',
    ammo_other: '{{count, number}}\u00A0municiones',
    others_one: '{{count, number}}\u00A0registro más',
    others_other: '{{count, number}}\u00A0registros más',
    updatedSessions_one: '{{count, number}}\u00A0sesión actualizada',
    updatedSessions_other: '{{count, number}}\u00A0sesiones actualizadas',
    updatedPurchases_one: '{{count, number}}\u00A0compra actualizada',
    updatedPurchases_other: '{{count, number}}\u00A0compras actualizadas',
    cards_one: '{{count, number}} tirada',
    cards_other: '{{count, number}} tiradas',
    shots_one: '{{count, number}} disparo',
    shots_other: '{{count, number}} disparos',
    warmups_one: '{{count, number}} disparo de ensayo',
    warmups_other: '{{count, number}} disparos de ensayo'
  },
  refusal: {
    title: 'No se ha importado: {{name}}',
    many_one: '{{count, number}} sin importar',
    many_other: '{{count, number}} sin importar',
    unreadable:
      'No se ha podido abrir el archivo. Guárdalo en este dispositivo e inténtalo de nuevo.',
    empty: 'El archivo está vacío. Vuelve a exportarlo.',
    'too-large': 'El archivo pasa de 20 MB sin comprimir, que es el límite.',
    'too-many-pages': 'El PDF pasa de 200 páginas, que es el límite.',
    'too-many-shots':
      'Esta tirada pasa de 1000 disparos, el límite de una sesión.',
    'unknown-format':
      'No se reconoce este tipo de archivo. Se admiten: SIUSDATA, el informe de resultados de SIUS, XML de Meyton y de DISAG, CSV de ShotMarker y de TargetScan, tarjetas en PDF de Megalink, SIUS y Meyton, una hoja con fecha y total en cada fila (CSV en UTF-8 o XLSX) y las exportaciones de esta app.',
    damaged:
      'El archivo está dañado o cortado. Vuelve a copiarlo o exportarlo.',
    'not-utf8':
      'El archivo no está en UTF-8 y no se pueden leer sus tildes. En Excel, guárdalo como libro (XLSX) o como «CSV UTF-8».',
    locked: 'El PDF tiene contraseña. Imprímelo antes en un PDF nuevo.',
    'no-text':
      'Este PDF no tiene texto legible: es un escaneo o sus letras son dibujos. Pide en la galería otro PDF o su archivo de datos.',
    'no-shots': 'El archivo no contiene disparos.',
    'no-total':
      'Falta el total impreso de la tirada, así que no se puede comprobar.',
    'wrong-total':
      'Los disparos suman {{counted, number}}, pero el total impreso es {{printed, number}}.',
    'corrections-file':
      'Es un archivo de correcciones (_mod). Sus filas ya están en el archivo principal; elige ese.',
    'start-list':
      'Es una lista de participantes (_stl), sin disparos. Elige el archivo principal.',
    'newer-export':
      'Esta exportación es de una versión más nueva. Actualiza antes la app.',
    'cut-off':
      'El archivo está cortado en la línea {{line}}. Vuelve a copiarlo del ordenador de la galería.',
    'short-row':
      'La línea {{line}} tiene menos valores de los que necesita un disparo.',
    'open-quote': 'Unas comillas de la línea {{line}} no se cierran.',
    'rounded-time':
      'Una hoja de cálculo ha redondeado la hora del disparo de la línea {{line}}. Elige el archivo original.',
    'bad-value': 'En la línea {{line}}, «{{value}}» no vale como {{field}}.',
    'bad-field': '«{{value}}» no vale como {{field}}.'
  },
  field: {
    startNumber: 'dorsal',
    score: 'puntuación',
    phase: 'fase',
    lane: 'puesto',
    innerTen: 'marca de diez interior',
    position: 'posición',
    programme: 'programa',
    mark: 'marca',
    series: 'número de serie',
    time: 'hora',
    date: 'fecha',
    target: 'código de blanco'
  },
  rowProblem: {
    'no-date': 'La fila no tiene fecha.',
    'bad-date': '«{{value}}» no es una fecha.',
    'future-date': 'La fecha «{{value}}» es futura.',
    'no-discipline': 'La fila no indica la modalidad.',
    'unknown-discipline': 'No se ha elegido modalidad para «{{value}}».',
    'no-total': 'La fila no tiene total.',
    'bad-total': '«{{value}}» no es un total.',
    'impossible-total':
      'No se puede sumar {{value}} con {{other, number}} disparos.',
    'wrong-sum':
      'Las series suman {{other, number}}, pero el total es {{value}}.',
    'bad-shots': '«{{value}}» no es un número de disparos hasta 1000.',
    'bad-inner-tens':
      '«{{value}}» no es un número posible de dieces interiores.',
    'bad-number': '«{{value}}» no es un número válido.',
    'sum-row': 'Este total es la suma de las filas {{value}}.',
    'no-ammunition': 'La fila no indica munición ni calibre.',
    'bad-quantity': '«{{value}}» no es una cantidad de cartuchos.',
    'bad-price':
      '«{{value}}» no es un precio claro. Escríbelo como 1250 o 1,25.',
    'bad-lots':
      '«{{value}}» no es una lista de lotes. Escríbela como 20 × Nombre.',
    'long-text': 'Un texto pasa de 10 000 caracteres.'
  }
};
