import type { licences as english } from '@/locales/en/licences';

export const licences: typeof english = {
  name: 'Licencia {{class}}',
  one: 'Licencia',
  add: 'Añadir licencia',
  edit: 'Editar licencia',
  renew: 'Renovar',
  renewed: 'Licencia renovada',
  renewTitle: 'Renovar licencia',
  renewHint:
    'Indica las nuevas fechas. Las compras y los cupos siguen con la licencia.',
  emptyTitle: 'Aún no hay licencias',
  emptyBody:
    'Añade tu licencia F, E o D para recibir avisos antes de que caduque y ver cuánto puedes comprar.',
  class: 'Tipo',
  number: 'Número',
  issueDate: 'Fecha de expedición',
  expiryDate: 'Fecha de caducidad',
  expiryBeforeIssue: 'La fecha de caducidad es anterior a la de expedición.',
  firearms: 'Armas',
  expiry: {
    valid: 'En vigor',
    expired: 'Ha caducado',
    today: 'Caduca hoy',
    in_one: 'Caduca en {{count}} día',
    in_other: 'Caduca en {{count}} días',
    until: 'Vigente hasta el {{date}}',
    since: 'Estuvo vigente hasta el {{date}}',
    warning: 'La licencia {{class}} solo era válida hasta el {{date}}.'
  },
  limit: {
    title: 'Cupos',
    none: 'Sin cupo indicado',
    hint: 'Opcional, y para toda la licencia. Los cupos por arma, los máximos en depósito y las autorizaciones se añaden en la ficha de la licencia.',
    purchaseLimit: 'Cupo',
    period: 'Periodo en días',
    add: 'Añadir cupo',
    one: 'Cupo',
    quantity: 'Cartuchos permitidos',
    countedBy: 'Se cuenta por',
    basis: {
      trailing: 'Periodo móvil',
      'calendar-year': 'Año natural',
      stock: 'En depósito'
    },
    from: 'Primer día',
    to: 'Último día',
    endsBeforeStart: 'El último día es anterior al primero.',
    calibre: 'Solo para este calibre',
    except: 'Todos los calibres menos este',
    label: {
      trailing_one: '{{quantity}} al día',
      trailing_other: '{{quantity}} cada {{count}} días',
      'calendar-year': '{{quantity}} por año natural',
      permit: 'Autorización de {{quantity}} del {{from}} al {{to}}',
      stock: '{{quantity}} en depósito',
      except: 'todo salvo {{calibre}}',
      term: '{{quantity}} del {{from}} al {{to}}',
      permitStock: '{{quantity}} en depósito con la autorización'
    },
    needsBoth: 'Un cupo necesita cantidad y periodo.',
    noneInForce: 'Hoy no hay ningún cupo en vigor',
    empty:
      'Sin cupo indicado. Añade uno por arma, o el máximo que puedes tener en depósito. La app no supone ninguna cifra.',
    edit: 'Editar {{limit}}',
    appliesTo: 'Se aplica a',
    wholeLicence: 'Toda la licencia',
    each: {
      any: 'Cada arma',
      handgun: 'Cada arma corta',
      rifle: 'Cada arma larga rayada',
      shotgun: 'Cada escopeta'
    },
    all: {
      handgun: 'Todas las cortas',
      rifle: 'Todas las largas rayadas',
      shotgun: 'Todas las escopetas'
    },
    tooMany:
      'Una licencia admite {{limit}} cupos y autorizaciones como máximo. Elimina antes uno antiguo.'
  },
  allowance: {
    title: 'Permitido hoy',
    remain_one: 'Queda {{amount}}',
    remain_other: 'Quedan {{amount}}',
    room: 'Margen de {{amount}}',
    bought: '{{amount}} comprados',
    held: '{{amount}} en depósito',
    over: '{{amount}} por encima del cupo',
    overLimit: 'Cupo superado',
    notInForce: 'Hoy no está en vigor',
    stillAllowed: 'Aún puedes comprar {{amount}}',
    after: 'Tras esta compra: {{amount}}.',
    exceeds_one: 'Supera el cupo: queda {{amount}}',
    exceeds_other: 'Supera el cupo: quedan {{amount}}',
    exceedsBy: 'Esta compra se pasa en {{amount}}.',
    decidedBy: 'Cupo: {{limit}}.',
    nextFrees: 'Lo disponible sube a {{amount}} el {{date}}.',
    notCovered: 'Ningún cupo de esta licencia afecta a esta compra.',
    returns: 'Cuándo se libera cupo',
    available: '{{amount}} permitidos',
    counted: 'Compras que cuentan',
    afterSync: 'Tras sincronizar, una compra supera el cupo de su licencia.',
    view: 'Ver',
    show: 'Ver qué cuenta',
    hide: 'Ocultar qué cuenta',
    overCap: 'Depósito por encima del máximo'
  },
  reminder: {
    title: 'Avisos',
    lead_one: '{{count}} día antes',
    lead_other: '{{count}} días antes',
    onTheDay: 'El mismo día',
    state: {
      scheduled: 'Programado',
      inApp: 'Programado en la app',
      sent: 'Enviado',
      passed: 'Pasado'
    },
    none: 'Los avisos están desactivados. Elige los días de antelación en Ajustes.',
    off: 'Las notificaciones están desactivadas, así que los avisos solo se ven en la app.',
    turnOn: 'Activar notificaciones',
    failed:
      'No se han podido programar los avisos de licencia. Se reintentará al volver a abrir la app.',
    heading: {
      licence: 'Toca renovar tu licencia',
      permit: 'Toca renovar tu autorización',
      document: 'Toca renovar un documento',
      activity: 'Toca competir'
    },
    body: {
      licence: 'La licencia {{class}} caduca el {{date}}.',
      permit: 'Una autorización de la licencia {{class}} caduca el {{date}}.',
      document: '{{name}} caduca el {{date}}.',
      activity:
        'La licencia {{class}} necesita una competición, como tarde, el {{date}}.'
    }
  },
  statement: {
    export: 'Exportar extracto (CSV)',
    file: 'compras-licencia',
    licence: 'Licencia',
    ammo: 'Munición',
    calibre: 'Calibre',
    lot: 'Número de lote',
    firearm: 'Arma',
    quantity: 'Cantidad',
    total: 'Precio total',
    currency: 'Moneda',
    atRange: 'Consumida en el campo de tiro',
    excess: 'Exceso sobre el cupo',
    yes: 'Sí',
    no: 'No',
    chargedTo: 'Con cargo a',
    shop: 'Armería'
  },
  none: 'Sin licencia',
  issued: 'Expedida el {{date}}',
  addPurchase: 'Añadir compra',
  renewalNotLater: 'La renovación debe terminar después del {{date}}.',
  grade: {
    label: 'Clase',
    class1: '1.ª clase',
    class2: '2.ª clase',
    class3: '3.ª clase'
  },
  maxFirearms: 'Armas que ampara',
  firearmsHeld_one: '{{held}} de {{count}} arma',
  firearmsHeld_other: '{{held}} de {{count}} armas',
  tooManyFirearms: 'Demasiadas armas',
  charge: {
    label: 'Con cargo a',
    quota: 'Cupo ordinario',
    range: 'Consumo en el campo',
    reload: 'Recarga',
    rangeHint: 'No sale de la instalación. No cuenta para ningún cupo.'
  },
  permit: {
    title: 'Autorizaciones',
    one: 'Autorización',
    full: 'Autorización de munición',
    add: 'Añadir autorización',
    renew: 'Renovar autorización',
    letLapse: 'No renovar',
    numbered: 'Autorización {{number}}',
    until: 'Autorización hasta el {{date}}',
    empty: 'Una autorización amplía tu cupo: se suma al ordinario.',
    quantity: 'Cartuchos concedidos',
    oneYear: 'Por un año',
    holdingCap: 'Máximo en depósito',
    holdingCapHint:
      'Si la autorización lo indica, sustituye al máximo ordinario.'
  },
  activity: {
    months: 'Meses permitidos entre competiciones',
    monthsHint: 'Recibirás un aviso antes de que se cumplan.',
    none: 'Ninguna competición anotada',
    lastToday: 'Última competición: hoy',
    last_one: 'Última competición hace {{amount}} día',
    last_other: 'Última competición hace {{amount}} días',
    unset: 'Indica un plazo para recibir avisos',
    valid: 'Al día',
    expired: 'Plazo vencido',
    today: 'El plazo acaba hoy',
    in_one: 'Queda {{count}} día',
    in_other: 'Quedan {{count}} días',
    until: 'La próxima, hasta el {{date}}',
    since: 'El plazo acabó el {{date}}'
  },
  document: {
    title: 'Documentos',
    add: 'Añadir documento',
    edit: 'Editar documento',
    name: 'Nombre',
    empty:
      'Añade tu licencia federativa, o cualquier papel que caduque, para recibir avisos a tiempo.',
    expiryHint: 'Recibirás avisos antes de esa fecha.',
    renewHint: 'Cuando lo renueves, indica la nueva fecha de caducidad.',
    archiveHint: 'Deja de avisar.',
    usual: {
      'federation-card': 'Licencia federativa',
      'air-gun-card': 'Tarjeta de armas',
      inspection: 'Revista de armas',
      renewal: 'Visado médico'
    }
  },
  calendarFile: {
    action: 'Añadir los avisos a un calendario',
    hint: 'Un archivo .ics con todas las fechas y sus alarmas',
    name: 'avisos-de-tiro'
  },
  rule: {
    'licence-f': 'Normativa: licencia F',
    'licence-d': 'Normativa: licencia D',
    'licence-e': 'Normativa: licencia E',
    renewal: 'Normativa: renovación y visado',
    guia: 'Normativa: la guía',
    inspection: 'Normativa: revista de armas',
    'air-gun-card': 'Normativa: tarjetas de armas',
    quota: 'Normativa: cuánto puedes comprar',
    holding: 'Normativa: cuánto puedes tener',
    'at-range': 'Normativa: compra en el campo',
    permit: 'Normativa: autorización especial',
    reloading: 'Normativa: recarga',
    'yearly-activity': 'Normativa: actividad anual',
    'federation-card': 'Normativa: licencia federativa'
  },
  dossier: {
    action: 'Crear un dosier (PDF)',
    hint: 'Licencias, armas, competiciones, compras y existencias',
    file: 'dosier-de-tiro',
    title: 'Dosier del tirador',
    asOf: 'A {{date}}',
    footer:
      'Elaborado con los registros del propio tirador. No es un documento oficial.',
    capacity: 'Clase y armas',
    state: 'Estado',
    type: 'Tipo',
    serial: 'N.º de serie',
    guia: 'Guía',
    matches: 'Competiciones',
    matchCount_one: '{{count}} competición',
    matchCount_other: '{{count}} competiciones',
    match: 'Competición',
    score: 'Puntos',
    rank: 'Puesto',
    purchases: 'Compras',
    ofLimit: '{{amount}} de {{limit}}',
    used: 'Cupo usado',
    uncounted: 'Sin cargo a ningún cupo',
    stock: 'Existencias por calibre',
    reloads: 'Recargas',
    atRange: 'En el campo',
    inStock: 'Existencias',
    nothing: 'No consta nada.'
  }
};
