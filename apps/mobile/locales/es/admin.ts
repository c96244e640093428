import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  admin: {
    oversee: 'Supervisar',
    setUp: 'Configurar',
    quality: 'Rendimiento, fallos y lecturas',
    deliveries: 'Sin inspeccionar y daños',
    jobs: 'Instalaciones y sus responsables',
    users: 'Invitar personas y asignar funciones',
    templates: 'La lista de cada etapa',
    factory: 'Ajustes de la fábrica',
    factoryDetail: 'Empresa, plazo de reclamación, zona horaria',
    companyHint: 'Se imprime en los documentos.',
    zoneHint: 'Por ejemplo, America/Mexico_City o Europe/Madrid.',
    connect: 'Conectar un teléfono',
    connectDetail: 'Mostrar el código QR del servidor'
  },
  users: {
    title: 'Usuarios',
    search: 'Buscar nombre o correo',
    noMatch: 'Nadie coincide.',
    invite: 'Invitar a alguien',
    sendInvite: 'Crear invitación',
    invited: 'Invitado',
    inactive: 'Desactivado',
    noRole: 'Sin función',
    noDealer: 'Sin ID de distribuidor',
    active: 'Activo',
    activeHint: 'Al desactivarlo se cierra su sesión. Sus registros se conservan.',
    reset: 'Restablecer contraseña',
    newCode: 'Crear otro código',
    resetTitle: '¿Crear un código para {{name}}?',
    resetBody: 'Se cierran todas sus sesiones y elegirá una contraseña nueva con el código.',
    codeTitle: 'Entregue este código',
    codeIntro: 'Sirve una vez, durante {{days}} días, y no se volverá a mostrar.',
    address: 'Dónde usarlo',
    message: 'Abra {{address}} y elija su contraseña. Correo: {{email}} Código: {{code}}',
    mailSent: 'Enviado a {{email}}',
    mailFailed: 'No se pudo enviar el correo. Entregue el código usted.'
  },
  templates: {
    title: 'Plantillas',
    ref: '{{name}}, revisión {{revision}}',
    items_one: '{{count}} punto',
    items_other: '{{count}} puntos',
    default: 'Predeterminada',
    starter: 'Lista inicial',
    starterBody:
      'La escribió un modelo y no acredita conformidad. Compruebe cada límite con sus placas y su certificación, y guarde.',
    newVariant: 'Nueva variante',
    variantIntro:
      'Una tarea usa la más parecida: modelo y combustible, luego combustible, luego modelo y por último la predeterminada.',
    stage: 'Etapa',
    view: 'Vista',
    edit: 'Editar',
    preview: 'Vista previa',
    revisionHint: 'Al guardar se crea otra revisión. Las tareas existentes conservan la suya.',
    saved: 'Guardada como revisión {{revision}}',
    addItem: 'Añadir punto',
    editItem: 'Editar punto',
    duplicate: 'Duplicar',
    removeItem: 'Quitar punto',
    removeItemTitle: '¿Quitar este punto?',
    up: 'Subir: {{label}}',
    down: 'Bajar: {{label}}',
    required: 'Obligatorio',
    yesPasses: 'Redáctelo de modo que Sí apruebe. Un No obligatorio bloquea el control.',
    limitsHint:
      'Los límites se incluyen y pueden quedar en blanco. Una lectura fuera de ellos bloquea el control, sea o no obligatoria.',
    use: 'Uso especial',
    discard: 'Descartar cambios',
    discardTitle: '¿Descartar sus cambios?',
    delete: 'Eliminar variante',
    deleteTitle: '¿Eliminar esta variante?',
    deleteBody: 'Las tareas nuevas usarán la siguiente lista más parecida. Las existentes conservan la suya.'
  },
  kinds: {
    bool: 'Sí o No',
    number: 'Número',
    text: 'Texto'
  },
  photoRules: {
    required: 'Siempre obligatoria',
    onFail: 'Se pide si falla'
  },
  uses: {
    instruments: 'ID de instrumentos',
    trained: 'Personas formadas',
    damage: 'No significa daños'
  }
};
