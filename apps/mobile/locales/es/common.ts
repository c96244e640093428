import type { common as english } from '../en/common';

export const common: typeof english = {
  common: {
    all: 'Todo',
    back: 'Atrás',
    cancel: 'Cancelar',
    cannotUndo: 'Esto no se puede deshacer.',
    clear: 'Borrar',
    close: 'Cerrar',
    continue: 'Continuar',
    crashed: 'La aplicación ha fallado',
    discardDraft: 'Descartar',
    done: 'Listo',
    draftField: 'Borrador sin guardar',
    draftKept: 'Su borrador, aún sin guardar',
    justNow: 'ahora',
    known: '{{label}}: valores en uso',
    loading: 'Cargando',
    more: 'Más',
    newValue: 'Aún no existe: se añadirá.',
    newerFormat: 'El trabajo de este dispositivo lo guardó una versión más nueva. Actualice la aplicación.',
    none: 'Ninguno',
    notFound: 'No está aquí. Puede que se haya eliminado o sea de otra función.',
    notOnPhone: 'No está en su teléfono. Se cargará cuando haya señal.',
    pickDay: 'Elegir fecha',
    retry: 'Reintentar',
    save: 'Guardar',
    search: 'Buscar',
    share: 'Compartir',
    showMore: 'Mostrar más',
    unexpected: 'Algo salió mal ({{detail}}).',
    unreachable: 'No hay acceso al servidor. Hace falta conexión: revísela e inténtelo de nuevo.'
  },
  tabs: {
    index: 'Panel',
    quality: 'Calidad',
    deliveries: 'Entregas',
    jobs: 'Trabajos',
    units: 'Unidades',
    recipes: 'Recetas',
    admin: 'Gestión',
    settings: 'Ajustes'
  },
  dashboard: {
    myQueue: 'Mi cola',
    noDealer: 'Su cuenta aún no tiene ID de distribuidor. Pídalo a la fábrica.'
  },
  queue: {
    title: 'Cola',
    none: 'No hay tareas en esta cola',
    older: 'Mostrar tareas anteriores',
    status: 'Estado'
  },
  number: {
    which: '¿Qué quiere decir con «{{typed}}»?',
    whole: 'En miles',
    decimal: 'Con decimales'
  },
  scan: {
    title: 'Escanear etiqueta',
    failed: 'No se pudo iniciar el escáner',
    orType: 'También puede escribirlo.',
    right: 'Horno correcto: {{serial}}',
    which: '¿A qué horno se refiere?',
    twins: 'Estos números de serie se ven iguales.',
    otherLayout: 'El lector parece tener otra distribución de teclado. Lea usted la etiqueta.',
    labelSays: 'La etiqueta dice {{serial}}',
    clear: 'No era la etiqueta de un horno',
    use: 'Usar'
  },
  photos: {
    interrupted: 'La aplicación se cerró mientras añadía una foto',
    takeAgain: 'La foto no llegó. Vuelva a añadirla.',
    stuck: 'La cámara y la galería no se abren',
    restartKeeps: 'Se arregla al reiniciar, y volverá aquí. No se pierde nada de lo escrito.',
    restart: 'Reiniciar la aplicación',
    recover: 'Añadir la foto que acaba de hacer',
    photo: 'Foto',
    camera: 'Cámara',
    library: 'Galería',
    denied: 'La cámara no tiene permiso',
    enableInBrowser: 'Permita la cámara en los ajustes del sitio, junto a la barra de direcciones.',
    enableInSettings: 'Abra Ajustes y permita la cámara para esta aplicación.',
    openSettings: 'Abrir Ajustes',
    orLibrary: 'También puede elegir de la galería. No se pierde nada de lo escrito.',
    later: 'añadida después',
    pending: 'Pendiente de subir',
    uploaded: 'Subida',
    position: 'Foto {{number}} de {{total}}',
    next: 'Foto siguiente',
    previous: 'Foto anterior',
    remove: 'Quitar foto',
    removeTitle: '¿Quitar esta foto?'
  },
  signature: {
    pad: 'Área de firma',
    undo: 'Deshacer'
  },
  documents: {
    ready: 'Su documento está listo',
    testRecord: 'Registro de pruebas (PDF)',
    report: 'Informe (PDF)',
    evidence: 'Dosier de pruebas (PDF)',
    certificate: 'Certificado del cliente (PDF)',
    label: 'Etiqueta QR (PDF)'
  }
};
