import type { sync as english } from '@/locales/en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  syncNow: 'Sincronizar ahora',
  review: 'Revisar',
  state: {
    offline: 'Sin conexión – se sincronizará más tarde',
    storage:
      'No queda sitio en este dispositivo. Libera espacio y la sincronización seguirá sola.',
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
    alike:
      'Se diferencian en un detalle que no se muestra aquí. Abre el registro para ver la versión conservada.',
    mine: 'Tu versión',
    theirs: 'Versión conservada',
    restore: 'Restaurar mi versión',
    keep: 'Dejar esta'
  },
  refused: {
    notice_one:
      'El servidor ha rechazado {{count}} cambio. Sigue en este dispositivo.',
    notice_other:
      'El servidor ha rechazado {{count}} cambios. Siguen en este dispositivo.',
    reason:
      'El servidor ha rechazado este cambio. Corrige el registro o descártalo. Motivo, en inglés: {{reason}}',
    discard: 'Descartar',
    discardTitle: '¿Descartar este cambio?',
    discardMessage: 'Lo sustituirá la copia del servidor, si la hay.'
  },
  kind: {
    settings: 'Ajuste',
    sessions: 'Sesión',
    disciplines: 'Modalidad',
    dismissals: 'Propuesta descartada',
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
