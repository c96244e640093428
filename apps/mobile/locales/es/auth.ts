import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  auth: {
    product: 'Oven Production',
    tagline: 'Del banco de pruebas a la entrega firmada.',
    signIn: 'Iniciar sesión',
    signOut: 'Cerrar sesión',
    signOutAnyway: 'Cerrar sesión igualmente',
    show: 'Mostrar contraseña',
    hide: 'Ocultar contraseña',
    forgot: '¿Olvidó su contraseña? Pida un código a un administrador.',
    haveCode: 'Tengo un código de invitación',
    toSignIn: 'Volver al inicio de sesión',
    newPassword: 'Nueva contraseña',
    server: 'Servidor: {{server}}',
    serverHint: 'Escríbala o escanee el código que le muestre su administrador.',
    scanServer: 'Escanear el código del servidor',
    inviteTitle: 'Elija su contraseña',
    inviteIntro: 'Use el código que le dio un administrador. Solo sirve una vez.',
    inviteAction: 'Guardar contraseña',
    setupTitle: 'Configure su fábrica',
    setupIntro: 'Cree el primer administrador. El código está en el enlace que mostró el servidor.',
    setupAction: 'Crear administrador',
    awaiting: 'Esperando la aprobación del administrador.',
    awaitingIntro: '{{email}} aún no tiene función. La aplicación se abrirá sola cuando le asignen una.',
    checkAgain: 'Comprobar de nuevo',
    switch: 'Cambiar de usuario',
    signedInAs: '{{name}} sigue en la sesión hasta que entre la siguiente persona.',
    unsent_one: 'Hay {{count}} cambio sin enviar',
    unsent_other: 'Hay {{count}} cambios sin enviar',
    unsentBody: 'Lo no enviado queda en este dispositivo y se envía cuando su autor vuelva a iniciar sesión aquí.',
    keepsSending: 'Tras el cambio de usuario, este dispositivo sigue enviando como {{name}}.',
    havePassword: 'Tengo contraseña'
  },
  pin: {
    people: 'Cambiar con un PIN',
    set: 'Crear un PIN',
    change: 'Cambiar el PIN',
    offer: 'Para que {{name}} pueda volver a entrar en este dispositivo, con o sin señal.',
    title: 'PIN de {{name}}',
    intro: 'Solo sirve en este dispositivo, hasta que cierre la sesión o se escriba mal {{tries}} veces seguidas.',
    hint: 'De 4 a 8 dígitos.',
    saved: 'PIN creado',
    remove: 'Quitar el PIN',
    removeTitle: '¿Quitar su PIN?',
    removeBody: 'Para volver a entrar necesitará su contraseña y conexión.',
    wrong_one: 'PIN incorrecto. Queda {{count}} intento',
    wrong_other: 'PIN incorrecto. Quedan {{count}} intentos',
    ended: 'Este PIN ya no sirve',
    endedBody: 'Entre con su contraseña y cree uno nuevo. Su trabajo sin enviar se conserva.'
  },
  ended: {
    deactivated: 'Un administrador desactivó la cuenta de {{name}}',
    deactivatedNext: 'Hable con un administrador si aún la necesita.',
    reset: 'Un administrador restableció la contraseña de {{name}}',
    resetNext: 'Pídale su código y úselo para elegir una contraseña nueva.',
    password_changed: 'Se cambió la contraseña de {{name}}',
    password_changedNext: 'Inicie sesión con la nueva.',
    expired: 'La sesión de {{name}} ha terminado',
    expiredNext: 'Vuelva a iniciar sesión para continuar.',
    unsent_one: 'Su cambio sin enviar queda en este dispositivo y se envía cuando vuelva a iniciar sesión aquí.',
    unsent_other:
      'Sus {{count}} cambios sin enviar quedan en este dispositivo y se envían cuando vuelva a iniciar sesión aquí.'
  },
  others: {
    title: 'Trabajo de otras personas en este dispositivo',
    waiting_one: '{{name}}: {{count}} cambio en espera',
    waiting_other: '{{name}}: {{count}} cambios en espera',
    someone: 'Un usuario anterior',
    sending: 'Este dispositivo sigue enviando en su nombre.',
    needsSignIn: 'Debe volver a iniciar sesión aquí.'
  },
  update: {
    title: 'Actualice la aplicación',
    intro: 'El servidor tiene una versión más reciente. Hasta que actualice, su trabajo espera en este dispositivo.',
    kept_one: '{{count}} cambio queda guardado en este dispositivo',
    kept_other: '{{count}} cambios quedan guardados en este dispositivo',
    keptBody: 'El envío continúa tras la actualización.',
    native:
      'Pida la nueva versión a un administrador e instálela sobre esta. Borrar la aplicación borraría lo no enviado.',
    install: 'Actualizar ahora',
    later: 'Ahora no',
    version: 'Versión {{version}}',
    ready: 'Hay una actualización lista. Toque para reiniciar con ella.'
  },
  settings: {
    profile: 'Perfil',
    changePassword: 'Cambiar contraseña',
    passwordIntro: 'Esto cierra su sesión en los demás dispositivos.',
    passwordChanged: 'Contraseña cambiada',
    notifications: 'Notificaciones',
    notificationsHint: 'Se muestran con la aplicación abierta. La bandeja las guarda todas.',
    appearance: 'Apariencia',
    theme: 'Tema',
    accent: 'Color',
    language: 'Idioma',
    translated: 'El español está traducido por un modelo.',
    device: 'Este dispositivo'
  },
  options: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
    flame: 'Llama',
    steel: 'Acero',
    copper: 'Cobre',
    violet: 'Violeta',
    en: 'English',
    es: 'Español'
  },
  inbox: {
    title: 'Bandeja',
    unread_one: 'Bandeja, {{count}} sin leer',
    unread_other: 'Bandeja, {{count}} sin leer',
    new: 'Nuevo',
    none: 'Aún no hay nada. Aquí verá tareas nuevas, rechazos y retenciones.'
  }
};
