import type { sync as english } from '@/locales/en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  review: 'Revisar',
  state: {
    offline: 'Sin conexión – se sincronizará más tarde',
    storage:
      'No queda sitio en este dispositivo. Libera espacio y la sincronización seguirá sola.',
    app_outdated:
      'Actualiza la aplicación para seguir sincronizando. Tus cambios se conservan en este dispositivo.',
    server_outdated:
      'Hay que actualizar el servidor para que esta aplicación sincronice. Tus cambios se conservan en este dispositivo.',
    upToDate: 'Todo está subido',
    lastSync: 'Última sincronización: {{when}}',
    restoring: 'Recuperando tu historial…',
    restored: '{{done}} de {{all}} registros'
  },
  unsent_one:
    '{{count}} cambio está guardado en este dispositivo y aún no se ha subido.',
  unsent_other:
    '{{count}} cambios están guardados en este dispositivo y aún no se han subido.',
  unsentTitle: 'Pendiente de subir',
  deleted: 'Se ha eliminado',
  conflict: {
    notice_one:
      'Otro dispositivo cambió antes un registro y se ha conservado su versión.',
    notice_other:
      'Otro dispositivo cambió antes {{count}} registros y se han conservado sus versiones.',
    title: 'Cambiado en otro dispositivo',
    own: 'Estos cambios tuyos no se aplicaron. Al restaurarlos se conservan los demás cambios del otro dispositivo.',
    all: 'No se sabe de qué dispositivo viene cada diferencia. Al restaurar se toma tu valor en todas.',
    alike: 'El registro ya tiene todos tus cambios.',
    restore: 'Restaurar mi versión',
    restored: 'Se han restaurado tus cambios',
    keep: 'Dejarlo como está',
    dropped: 'Se ha descartado tu versión'
  },
  bin: {
    emptyTitle: 'No hay sesiones eliminadas',
    message:
      'Una sesión eliminada se guarda aquí {{days}} días. Si es importada, hasta que la elimines definitivamente.',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_other: 'Quedan {{count}} días',
    imported: 'Importada',
    restore: 'Restaurar',
    restored: 'Sesión restaurada',
    forGood: 'Eliminar definitivamente',
    allForGood: 'Eliminar todas definitivamente',
    forGoodTitle_one: '¿Eliminar esta sesión definitivamente?',
    forGoodTitle_other: '¿Eliminar {{count}} sesiones definitivamente?',
    forGoodMessage: 'No se puede deshacer en ninguno de tus dispositivos.',
    forGoodImported:
      'No se puede deshacer en ninguno de tus dispositivos, ni sincronizando con el marcador.',
    gone_one: 'Sesión eliminada definitivamente',
    gone_other: '{{count}} sesiones eliminadas definitivamente'
  },
  refused: {
    notice_one:
      'El servidor ha rechazado {{count}} cambio. Sigue en este dispositivo.',
    notice_other:
      'El servidor ha rechazado {{count}} cambios. Siguen en este dispositivo.',
    reason: {
      invalid_record:
        'El servidor no admite un valor de este registro. Corrígelo o descarta el cambio.',
      record_too_large:
        'Este registro supera los 256 KB. Acorta su texto o descarta el cambio.',
      account_full:
        'Tu cuenta está llena. Elimina algo definitivamente o pide más espacio a quien administra tu servidor, y vuelve a intentarlo.',
      other:
        'El servidor ha rechazado este cambio. Vuelve a intentarlo, corrige el registro o descártalo.'
    },
    discard: 'Descartar',
    discardTitle: '¿Descartar este cambio?',
    discardMessage: 'Lo sustituirá la copia del servidor, si la hay.'
  },
  kind: {
    settings: 'Ajuste',
    sessions: 'Sesión',
    disciplines: 'Modalidad',
    dismissals: 'Propuesta descartada',
    imports: 'Importación',
    firearms: 'Arma',
    ammo: 'Munición',
    purchases: 'Compra',
    maintenance: 'Mantenimiento',
    goals: 'Objetivo',
    documents: 'Documento',
    sights: 'Ajuste de miras',
    licences: 'Licencia',
    recommendations: 'Recomendación'
  }
};
