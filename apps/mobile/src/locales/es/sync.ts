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
