import type { licences as english } from '@/locales/en/licences';

export const licences: typeof english = {
  name: 'Licencia {{class}}',
  one: 'Licencia',
  add: 'Añadir licencia',
  edit: 'Editar licencia',
  renew: 'Renovar',
  renewTitle: 'Renovar licencia',
  renewHint:
    'Indica las nuevas fechas. Las compras y los límites siguen con la licencia.',
  emptyTitle: 'Aún no hay licencias',
  emptyBody:
    'Añade tu licencia F, E o D para recibir avisos antes de que caduque y ver cuánto puedes comprar.',
  class: 'Clase',
  number: 'Número',
  issueDate: 'Fecha de expedición',
  expiryDate: 'Fecha de caducidad',
  expiryBeforeIssue: 'La fecha de caducidad es anterior a la de expedición.',
  firearms: 'Armas',
  expiry: {
    valid: 'En vigor',
    expired: 'Caducada',
    today: 'Caduca hoy',
    in_one: 'Caduca en {{count}} día',
    in_other: 'Caduca en {{count}} días',
    until: 'Válida hasta el {{date}}',
    since: 'Caducó el {{date}}',
    warning: 'La {{licence}} solo era válida hasta el {{date}}.'
  },
  limit: {
    title: 'Límites de compra',
    none: 'Sin límite indicado',
    hint: 'Copia las cifras de tu licencia o autorización. La app no supone ninguna.',
    set: 'Indicar un límite',
    purchaseLimit: 'Límite de compra',
    period: 'Periodo en días',
    add: 'Añadir otro límite',
    addHint:
      'Para un arma o un calibre, un año natural, una autorización o lo que puedes almacenar.',
    one: 'Límite',
    quantity: 'Cartuchos permitidos',
    countedBy: 'Se cuenta por',
    basis: {
      trailing: 'Últimos días',
      'calendar-year': 'Año natural',
      permit: 'Fechas de autorización',
      stock: 'Existencias'
    },
    from: 'Primer día',
    to: 'Último día',
    endsBeforeStart: 'El último día es anterior al primero.',
    firearm: 'Solo para esta arma',
    anyFirearm: 'Cualquier arma',
    calibre: 'Solo para este calibre',
    except: 'Todos los calibres menos este',
    label: {
      trailing_one: '{{quantity}} al día',
      trailing_other: '{{quantity}} cada {{count}} días',
      'calendar-year': '{{quantity}} por año natural',
      permit: '{{quantity}} del {{from}} al {{to}}',
      stock: '{{quantity}} almacenados a la vez',
      except: 'todo salvo {{calibre}}'
    }
  },
  allowance: {
    title: 'Permitido hoy',
    remain_one: 'Queda {{amount}}',
    remain_other: 'Quedan {{amount}}',
    used: '{{amount}} usados',
    held: '{{amount}} almacenados',
    over: '{{amount}} por encima del límite',
    overLimit: 'Límite de compra superado',
    notInForce: 'Hoy no está en vigor',
    stillAllowed: 'Aún puedes comprar {{amount}}',
    after: 'Tras esta compra: {{amount}}.',
    exceeds_one: 'Supera el límite: queda {{amount}}',
    exceeds_other: 'Supera el límite: quedan {{amount}}',
    exceedsBy: 'Esta compra se pasa en {{amount}}.',
    decidedBy: 'Límite: {{limit}}.',
    next: '{{amount}} desde el {{date}}',
    nextFrees: 'Sube a {{amount}} el {{date}}.',
    notCovered: 'Ningún límite de esta licencia afecta a esta compra.',
    returns: 'Cuándo se libera cupo',
    available: '{{amount}} permitidos',
    counted: 'Compras que cuentan',
    afterSync: 'Tras sincronizar, una compra supera el límite de su licencia.',
    view: 'Ver'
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
    heading: 'Toca renovar tu licencia',
    body: 'La {{licence}} caduca el {{date}}.',
    off: 'Las notificaciones están desactivadas, así que los avisos solo se ven en la app.',
    turnOn: 'Activar notificaciones',
    failed:
      'No se han podido programar los avisos de licencia. Se reintentará al volver a abrir la app.'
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
    excess: 'Exceso sobre el límite',
    yes: 'Sí',
    no: 'No'
  }
};
