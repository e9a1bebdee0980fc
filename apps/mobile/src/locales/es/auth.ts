import type { auth as english } from '@/locales/en/auth';

export const auth: typeof english = {
  email: 'Correo electrónico',
  password: 'Contraseña',
  currentPassword: 'Contraseña actual',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos {{least}} caracteres.',
  recoveryCode: 'Código de recuperación',
  signIn: {
    tagline: 'Tus sesiones, récords y equipo, con o sin cobertura.',
    submit: 'Iniciar sesión',
    forgotten: '¿Has olvidado la contraseña?',
    expired:
      'Se ha cerrado tu acceso. Tus datos siguen en este dispositivo; introduce la contraseña para continuar.',
    uploaded:
      'Has cerrado la sesión y tus datos ya no están en este dispositivo.',
    kept: 'Has cerrado la sesión. Tus datos se quedan en este dispositivo hasta que vuelvas a entrar.',
    deleted:
      'La cuenta se ha eliminado y sus datos ya no están en este dispositivo.'
  },
  signUp: {
    title: 'Crear una cuenta',
    intro:
      'Con una cuenta, tus resultados quedan a salvo y pasan a tu próximo móvil.',
    submit: 'Registrarme'
  },
  reset: {
    title: 'Restablecer la contraseña',
    intro:
      'Introduce el código de recuperación que creaste en Ajustes. Si no tienes ninguno, pide un código de un solo uso a quien administra tu servidor.',
    codeHint: 'Cada código sirve una sola vez.',
    submit: 'Guardar la contraseña nueva'
  },
  onboarding: {
    title: '¿Cuál es tu modalidad?',
    subtitle:
      'Inicio muestra tu nivel en ella. Puedes registrar cualquier otra y cambiarla más tarde.',
    pistol: 'Pistola',
    rifle: 'Carabina y rifle',
    link: 'Vincular un marcador electrónico',
    otherAccount: 'Usar otra cuenta'
  },
  change: {
    intro:
      'Tus otros dispositivos te pedirán la contraseña nueva y tu código de recuperación dejará de servir.',
    done: 'Contraseña cambiada'
  },
  recovery: {
    offer:
      'Si olvidas la contraseña, podrás entrar con un código de recuperación.',
    used: 'Ya has usado tu código de recuperación',
    decline: 'No, gracias',
    intro:
      'No enviamos correos, así que necesitas un código de recuperación para restablecer por tu cuenta una contraseña olvidada.',
    replaces: 'Un código nuevo anula el anterior.',
    make: 'Crear un código',
    shownOnce:
      'El código solo se muestra ahora. Guárdalo fuera de este móvil, por ejemplo con tu licencia.',
    saveCopy: 'Guardar una copia',
    file: 'codigo-de-recuperacion'
  },
  devices: {
    intro:
      'Cierra la sesión en los dispositivos que ya no uses. Si no reconoces alguno, cambia también la contraseña.',
    onlyThis: 'Tu cuenta no está abierta en ningún otro dispositivo.',
    current: 'Este dispositivo',
    unnamed: 'Dispositivo sin nombre',
    since: 'Acceso: {{when}}',
    lastActive: 'Último uso: {{when}}',
    signOut: 'Cerrar sesión',
    signOutNamed: 'Cerrar sesión en {{name}}',
    confirmTitle: '¿Cerrar sesión en {{name}}?',
    confirmMessage:
      'Deja de sincronizarse ahora y pedirá tu contraseña cuando vuelva a conectarse.',
    done: 'Sesión cerrada en {{name}}',
    failed: 'No se han podido cargar tus dispositivos'
  },
  earlier: {
    title: 'Datos anteriores en este dispositivo',
    message:
      'Este dispositivo guarda los registros de una cuenta anterior con tu correo, que el servidor ya no tiene.',
    password: 'Contraseña de esa cuenta',
    wrongPassword: 'No es la última contraseña usada en este dispositivo.',
    add: 'Añadir a esta cuenta',
    adding: 'Añadiendo…',
    added: 'Se han añadido los registros anteriores',
    discardTitle: '¿Eliminar los registros anteriores?',
    discardMessage: 'Puede que este dispositivo tenga la única copia.'
  },
  problem: {
    wrongPassword: 'Esa no es tu contraseña actual.',
    email: 'Introduce una dirección como tirador@example.com.',
    emailTaken:
      'Este correo ya tiene una cuenta. Vuelve atrás para iniciar sesión.',
    wrongCredentials: 'El correo o la contraseña no son correctos.',
    wrongRecoveryCode:
      'El código no corresponde a ese correo o ya no es válido.'
  },
  displaced: {
    title: 'Abierta en otra pestaña',
    message:
      'Para proteger tus datos, la aplicación funciona en una sola pestaña.',
    useHere: 'Usarla aquí'
  },
  server: {
    title: 'Tu servidor',
    intro: 'Tu cuenta está en el servidor de tu club o en el tuyo propio.',
    address: 'Dirección del servidor',
    hint: 'Pídela en tu club o escanea su código QR con la cámara de este teléfono.',
    submit: 'Continuar',
    change: 'Cambiar de servidor',
    confirm: {
      title: '¿Usar {{host}}?',
      message:
        'Tu contraseña, tus resultados y los datos de tus licencias irán a este servidor. Sigue solo si sabes quién lo gestiona.',
      action: 'Usar este servidor'
    },
    problem: {
      invalid:
        'Escribe una dirección como club.example.com, sin espacios ni tildes.',
      insecure:
        'La dirección debe usar https://. La app nunca envía tu contraseña sin cifrar.',
      noAnswer:
        'Ahí no responde ningún servidor de Shooting Sport Training. Revisa la dirección y tu conexión.'
    }
  },
  connect: {
    title: 'Conectar un teléfono',
    intro:
      'Escanea el código con la cámara del teléfono o escribe la dirección en la app.',
    code: 'Código QR de {{host}}',
    openApp: 'Abrir en la app del teléfono',
    stay: 'Seguir en el navegador',
    insecure:
      'Los teléfonos solo se conectan por HTTPS y esta página no lo usa. Ábrela en la dirección https:// del servidor o pide una a quien lo gestiona.',
    otherServer:
      'Ese enlace es de {{otherHost}} y tu sesión está abierta en {{host}}. Para cambiar, cierra la sesión y vuelve a abrir el enlace.'
  },
  failed: {
    title: 'No se han podido abrir tus datos',
    message:
      'No se ha borrado nada. Comprueba que el dispositivo tiene espacio libre y que la aplicación está actualizada.'
  }
};
