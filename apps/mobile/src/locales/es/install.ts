import type { install as english } from '@/locales/en/install';

export const install: typeof english = {
  heading: 'Lista para la galería',
  intro:
    'Desde tu pantalla de inicio, la aplicación se abre con un toque y sin cobertura.',
  offer: 'Añade la aplicación a tu pantalla de inicio. Se abre sin cobertura.',
  install: 'Instalar',
  showSteps: 'Ver cómo',
  decline: 'No instalar',
  installed: 'La aplicación está instalada en este dispositivo.',
  steps: {
    'ios-steps': {
      title: 'En un iPhone o iPad',
      menu: 'En Safari, toca Compartir. Puede estar en el menú de tres puntos.',
      add: 'Elige «Añadir a pantalla de inicio» y luego «Añadir».',
      open: 'Abre el nuevo icono e inicia sesión mientras tengas conexión.'
    },
    'menu-steps': {
      title: 'En este navegador',
      menu: 'Abre el menú del navegador.',
      add: 'Elige «Instalar aplicación» o «Añadir a pantalla de inicio».',
      open: 'Abre el nuevo icono una vez mientras tengas conexión.'
    }
  },
  iosUnsent:
    'Sincroniza primero. La aplicación instalada no ve los cambios que siguen pendientes en este navegador.',
  offlineTitle: 'Sin cobertura',
  offline: {
    ready:
      'La aplicación está guardada en este dispositivo y se abre sin cobertura.',
    saving:
      'Guardando la aplicación en este dispositivo. Mantén la conexión un momento.',
    failed:
      'No se ha podido guardar la aplicación en este dispositivo. Comprueba la conexión y el espacio libre.',
    unsupported:
      'Este navegador no puede guardar la aplicación. Hace falta una dirección que empiece por https://, fuera de la navegación privada.'
  },
  update: {
    ready: 'Hay una nueva versión de la aplicación.',
    apply: 'Actualizar',
    busy: 'Hay un formulario, una tarea o el cronómetro en uso, aquí o en otra pestaña. Actualiza cuando termine.'
  },
  storage: {
    title: 'Este navegador podría borrar lo que falta por subir',
    body: 'No ha concedido almacenamiento persistente. Sincroniza en cuanto tengas conexión.',
    advice: 'Instalar la aplicación suele protegerlo.'
  }
};
