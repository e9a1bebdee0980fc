import { USUAL_SERVICE_KINDS } from '@shooting/domain/gear/service-kinds';
import type { gear as english } from '@/locales/en/gear';

export const gear: typeof english = {
  tab: {
    firearms: 'Armas',
    ammo: 'Munición',
    purchases: 'Compras',
    maintenance: 'Mantenimiento'
  },
  rounds_one: '{{amount}} unidad',
  rounds_other: '{{amount}} unidades',
  shots_one: '{{amount}} disparo',
  shots_other: '{{amount}} disparos',
  days_one: '{{amount}} día',
  days_other: '{{amount}} días',
  name: 'Nombre',
  calibre: 'Calibre',
  licence: 'Licencia',
  note: 'Nota',
  perRound: '{{price}} por unidad',
  firearm: {
    one: 'Arma',
    add: 'Añadir arma',
    edit: 'Editar arma',
    unknown: 'Arma desconocida',
    emptyTitle: 'Aún no hay armas',
    emptyBody: 'Añade una y cada sesión sumará sus disparos por ti.',
    type: 'Tipo',
    types: {
      airPistol: 'Pistola de aire',
      airRifle: 'Carabina de aire',
      pistol: 'Pistola',
      revolver: 'Revólver',
      rifle: 'Carabina'
    },
    purchaseDate: 'Fecha de compra',
    roundCount: 'Disparos totales',
    sessions: 'Sesiones',
    upkeep: 'Mantenimiento',
    opening: 'Disparos iniciales',
    openingHint: 'Disparos hechos antes de las sesiones registradas aquí.',
    openingDate: 'Fecha del recuento',
    openingDateHint: 'Las sesiones anteriores a este día no se suman.',
    roundsCaption_one: 'disparo',
    roundsCaption_other: 'disparos',
    serial: 'Número de serie',
    guia: 'Número de guía',
    addDocument: 'Añadir documento',
    kind: 'Cuenta como',
    kindHint:
      'Decide qué cupos de la licencia se aplican. Si no eliges, se aplican todos.',
    kinds: {
      handgun: 'Arma corta',
      rifle: 'Arma larga rayada',
      shotgun: 'Escopeta'
    }
  },
  click: {
    title: 'Valor del clic',
    hint: 'Cuánto mueve un clic la agrupación. El escáner lo usa para dar la corrección en clics.',
    horizontal: 'Clic horizontal',
    vertical: 'Clic vertical',
    same: 'Igual',
    distance: 'A una distancia de',
    at: '{{size}} a {{distance}} m',
    unset: 'Sin indicar'
  },
  service: {
    add: 'Anotar mantenimiento',
    edit: 'Editar mantenimiento',
    addShort: 'Anotar',
    log: 'Registro de mantenimiento',
    emptyTitle: 'Sin mantenimiento anotado',
    emptyBody:
      'Anota una limpieza o una reparación. Lo que pagues se reparte entre los disparos siguientes.',
    kind: 'Trabajo',
    kinds: USUAL_SERVICE_KINDS.es,
    atRoundCount: 'Disparos del arma',
    atRounds: 'a los {{amount}}',
    cost: 'Coste',
    costHint:
      'Se reparte entre los disparos posteriores, hasta el siguiente mantenimiento de pago.',
    pending: 'Mantenimiento pendiente',
    state: {
      due: 'Pendiente',
      soon: 'Próximo'
    }
  },
  interval: {
    title: 'Intervalos',
    one: 'Intervalo de mantenimiento',
    add: 'Añadir intervalo',
    empty:
      'Fija uno por disparos o por días, e Inicio te avisará cuando toque el mantenimiento.',
    everyRounds: 'Cada (disparos)',
    everyDays: 'Cada (días)',
    hint: 'Vence con lo que llegue antes, desde el último mantenimiento de este tipo.',
    needsOne: 'Indica disparos, días o ambos.',
    rounds: '{{done}} de {{every}} disparos',
    days: '{{done}} de {{every}} días'
  },
  sight: {
    log: 'Registro de miras',
    add: 'Anotar ajuste',
    edit: 'Editar ajuste de miras',
    empty: 'Anota cada ajuste y siempre podrás volver al cero.',
    net: 'Clics netos desde el cero',
    atZero: 'En el cero',
    newZero: 'Nuevo cero',
    makeZero: 'Tomar como nuevo cero',
    makeZeroHint: 'Los clics netos se cuentan desde aquí.',
    then: 'Neto: {{clicks}}',
    horizontal: 'Clics horizontales',
    vertical: 'Clics verticales',
    hint: 'Indica hacia dónde se mueve la agrupación, no hacia dónde gira el tornillo.',
    needsClicks: 'Indica los clics de al menos una dirección.',
    way: {
      left: 'Izquierda',
      right: 'Derecha',
      down: 'Abajo',
      up: 'Arriba'
    },
    clicks: {
      left: '{{count}} a la izquierda',
      right: '{{count}} a la derecha',
      down: '{{count}} abajo',
      up: '{{count}} arriba'
    },
    noClicks: 'Sin clics',
    direction: 'Dirección: {{field}}'
  },
  ammo: {
    one: 'Munición',
    add: 'Añadir munición',
    edit: 'Editar munición',
    unknown: 'Munición desconocida',
    emptyTitle: 'Aún no hay munición',
    emptyBody:
      'Añade la que usas para seguir sus existencias, su coste y cómo agrupa.',
    velocity: 'Velocidad',
    band: {
      subsonic: 'Subsónica',
      transonic: 'Transónica',
      supersonic: 'Supersónica'
    },
    ofSound: '{{percent}} de la velocidad del sonido',
    price: 'Precio por unidad',
    priceHint: 'Para los disparos que no salen de un lote con precio.',
    lots: 'Lotes',
    noLots: 'Cada compra es un lote, con sus existencias y su precio.',
    each: 'Por unidad'
  },
  lot: {
    number: 'Número de lote',
    named: '{{name}} · lote {{number}}',
    none: 'Sin lote concreto',
    oldest: 'Del lote más antiguo que quede',
    stock: 'Existencias',
    left: 'Quedan {{amount}}',
    fired: 'Disparados',
    overdrawn: 'Existencias: {{amount}}',
    overdrawnBody:
      'Hay más disparos anotados con este lote de los que tenía. Añade la compra que falte con su fecha, haz un recuento o pasa sesiones a otro lote.',
    empty: 'Este lote está agotado. Puedes guardar igualmente.',
    count: 'Hacer recuento',
    counted: 'Unidades que quedan',
    wasCounted: 'Recuento: {{amount}}',
    countHint:
      'El recuento se mantiene aunque añadas o corrijas sesiones anteriores.',
    corrections: 'Recuentos',
    removeCorrection: 'Quitar la corrección del {{date}}',
    stockCaption: 'en existencias',
    noCorrections: 'Si la caja y la app no coinciden, cuenta lo que queda.',
    adjustment: 'Ajuste',
    future: 'Aún sin recibir'
  },
  compare: {
    title: 'Agrupación por lote',
    empty:
      'Elige un lote en sesiones con posición de los disparos para ver aquí su radio medio.',
    best: 'La más cerrada',
    tooFew: 'Pocos disparos para saberlo',
    leader:
      'En las fechas en que coincidieron, el lote marcado agrupó mejor que {{lots}}, más de lo que explica el azar.',
    noLeader:
      'El azar puede explicar la diferencia entre los lotes usados en las mismas fechas: {{lots}}.',
    noRivals:
      'Sin veredicto: tu estado de forma también influye. Para una prueba justa, dispara 30 o más de cada lote los mismos días.',
    aroundChange: 'Comparar antes y después',
    meanRadius: 'radio medio'
  },
  purchase: {
    one: 'Compra',
    add: 'Añadir compra',
    edit: 'Editar compra',
    emptyTitle: 'Aún no hay compras',
    emptyBody: 'Anota lo que compras para seguir sus existencias y su coste.',
    quantity: 'Cantidad',
    total: 'Precio total',
    forFirearm: 'Comprada para',
    noLicence: 'Sin licencia',
    noLicenceHint: 'No cuenta para ningún cupo.',
    atRange: 'Consumida en el campo de tiro',
    over: '{{amount}} por encima del cupo',
    overBody:
      'Esta compra superó un cupo ({{limit}}). También cuentan las compras de tus otros dispositivos.',
    saveAnyway: 'Guardar igualmente',
    chooseLicence: 'Elige una licencia o Sin licencia.',
    anyFirearm: 'Ningún arma en concreto',
    shop: 'Armería',
    chargedTo: 'Con cargo a',
    chooseFirearm: 'Elige el arma a cuyo cupo se carga.'
  },
  assign: {
    title: 'Asignar equipo',
    needed_one: '{{amount}} sesión no tiene arma o munición.',
    needed_other: '{{amount}} sesiones no tienen arma o munición.',
    noFirearm_one: '{{amount}} sesión no tiene arma.',
    noFirearm_other: '{{amount}} sesiones no tienen arma.',
    toSessions: 'Asignar a sesiones',
    hint: 'Elige un arma, una munición o ambas. Lo que dejes en Ninguna no cambia.',
    onlyNeeded: 'Solo sesiones sin arma o munición',
    from: 'Desde',
    to: 'Hasta',
    selectAll: 'Seleccionar todas',
    selectNone: 'Quitar la selección',
    needsGear: 'Falta arma o munición',
    needsChoice: 'Elige antes un arma o una munición.',
    emptyTitle: 'No hay sesiones que mostrar',
    emptyBody: 'Cambia los filtros de arriba para ver otras.',
    submit_one: 'Asignar a {{amount}} sesión',
    submit_other: 'Asignar a {{amount}} sesiones',
    done_one: 'Equipo asignado a {{amount}} sesión',
    done_other: 'Equipo asignado a {{amount}} sesiones'
  },
  reload: {
    one: 'Recarga',
    add: 'Añadir recarga',
    edit: 'Editar recarga',
    origin: 'Comprada o recargada',
    bought: 'Comprada',
    made: 'Recargada',
    forFirearm: 'Recargada para',
    cost: 'Coste de los componentes',
    recipe: 'Receta',
    recipeHint: 'Punta, pólvora y carga, pistón, vaina y longitud total.'
  },
  moment: {
    label: 'En qué momento del día',
    before_one: 'Antes de la sesión',
    before_other: 'Antes de la primera sesión',
    after_one: 'Después de la sesión',
    after_other: 'Después de la última sesión',
    afterTime: 'Tras la sesión de las {{time}}',
    needed: 'Ese día tiraste. ¿Fue antes o después?'
  },
  counter: {
    title: 'Munición hoy',
    allowed: 'Puedes comprar',
    lasts: 'A tu ritmo',
    'no-limit': 'Sin cupo indicado',
    expired: 'Caducada',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    weeks_one: '{{count}} semana',
    weeks_other: '{{count}} semanas',
    months_one: '{{count}} mes',
    months_other: '{{count}} meses',
    years_one: '{{count}} año',
    years_other: '{{count}} años'
  },
  split: {
    add: 'Añadir otro lote',
    one: 'Otro lote',
    title: 'Otros lotes',
    hint: 'Los demás disparos, con los de ensayo, son de la munición de arriba.',
    by: 'Repartir por',
    bySeries: 'Por series',
    byRounds: 'Por disparos',
    series: 'Series tiradas con él',
    needsSeries: 'Elige al menos una serie.',
    rounds: 'Disparos hechos con él',
    roundsHint:
      'Cuentan como disparados después de los lotes anteriores de la lista.',
    seriesList_one: 'Serie {{list}}',
    seriesList_other: 'Series {{list}}'
  },
  price: {
    title_one: '¿Corregir también {{amount}} sesión anterior?',
    title_other: '¿Corregir también {{amount}} sesiones anteriores?',
    was: 'El precio era de {{old}} por unidad. Corrígelo a {{price}} si fue un error, o mantenlo si solo ha cambiado el precio.',
    wasUnknown:
      'Esta munición no tenía precio entonces. Los disparos sin un lote con precio costarían {{price}} cada uno.',
    correct: 'Corregir',
    keep: 'Mantener',
    done_one: 'Precio corregido en {{amount}} sesión',
    done_other: 'Precio corregido en {{amount}} sesiones'
  }
};
