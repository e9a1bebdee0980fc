import type { home as english } from '@/locales/en/home';

export const home: typeof english = {
  sync: 'Sincronizar',
  synced: 'Todo está subido',
  lastSession: 'Última sesión',
  empty: {
    title: 'Registra o sincroniza tu primera sesión',
    message:
      'Anota tus disparos, escanea un blanco de papel o deja que los envíe el marcador de la galería.',
    link: 'Vincular un marcador'
  }
};
