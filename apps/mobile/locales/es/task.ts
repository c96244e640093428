import type { task as english } from '../en/task';

export const task: typeof english = {
  task: {
    title: 'Tarea',
    blocked: '{{action}}: aún no es posible',
    saved: '{{serial}}: guardado ({{action}})',
    assignee: 'Asignado a',
    unassigned: 'Nadie',
    notesAndPhotos: 'Notas y fotos',
    laterPhotos: 'Una foto añadida ahora se marca como posterior.',
    defect: 'Tipo de defecto (opcional)',
    whatHappened: 'Qué ocurrió',
    failingAttached: 'Esto quedará en el registro',
    failingItems: 'Puntos no conformes',
    rework: 'Qué se corrigió',
    showAnswers: 'Ver respuestas',
    hideAnswers: 'Ocultar respuestas',
    withdrawn: 'Esta unidad volvió a pruebas. La tarea se reabrirá cuando la unidad llegue a ella.',
    ahead: 'El horno está en camino. Puede adelantar trabajo: se enviará cuando se registre la entrega.',
    afterInstallation: 'La puesta en marcha se abre al terminar la instalación.'
  },
  actions: {
    pass: 'Aprobar',
    fail: 'Rechazar',
    retest: 'Repetir prueba',
    start: 'Empezar',
    confirm: 'Confirmar',
    verify: 'Verificar',
    reject: 'Rechazar',
    reopen: 'Reabrir',
    dispatch: 'Confirmar despacho',
    deliver: 'Marcar entregado',
    inspect: 'Inspeccionar',
    complete: 'Marcar terminada',
    stop: 'No puedo seguir',
    resume: 'Reanudar',
    unsigned: 'Hoy no hay firma',
    handover: 'Entrega',
    signOff: 'Firma final',
    commission: 'Ir a puesta en marcha'
  },
  why: {
    fail: 'El horno se queda en Producción hasta que pase una nueva prueba.',
    retest: 'La lista empieza en blanco, con las últimas lecturas al lado.',
    reject: 'El horno no se puede despachar hasta verificar el pago.',
    reopen: 'El pago vuelve a quedar pendiente.',
    stop: 'Se avisa a los administradores. Sus respuestas se guardan para la próxima visita.',
    unsigned: 'Queda registrado y el trabajo sigue abierto.'
  },
  submits: {
    fail: 'Enviar rechazo',
    retest: 'Empezar la prueba',
    reject: 'Rechazar el pago',
    reopen: 'Reabrir el pago',
    stop: 'Detener el trabajo',
    unsigned: 'Registrarlo'
  },
  records: {
    test: 'Registro de pruebas',
    testNumber: 'Intento {{number}}',
    visit: 'Visitas anteriores',
    visitNumber: 'Visita {{number}}',
    other: 'En el registro',
    otherNumber: 'Registro {{number}}'
  },
  checklist: {
    progress: 'Avance',
    answered: '{{answered}} de {{required}} obligatorios',
    noneRequired: 'Nada es obligatorio',
    failing_one: '{{count}} no conforme',
    failing_other: '{{count}} no conformes',
    next: 'Siguiente',
    optional: 'Opcional',
    limits: 'Límites: {{limits}}',
    inRange: 'Dentro del rango',
    outOfRange: 'Fuera de rango',
    failed: 'No conforme',
    openPoint: 'Pendiente',
    sign: 'Cambiar el signo',
    last: 'La vez anterior: {{value}}',
    lastFailed: 'Falló la vez anterior: {{value}}',
    corrected: 'Cambiado desde {{values}}',
    addDetail: 'Añadir comentario o foto',
    askFailing: 'No conforme. Describa lo que vio y añada una foto.',
    askOpen: 'Quedará en el registro. Describa lo que vio.',
    photoRequired: 'Foto obligatoria',
    clear: 'Borrar la respuesta'
  },
  shipment: {
    title: 'Envío',
    to: 'Entregar en',
    dispatched: 'Despachado',
    delivered: 'Entregado'
  },
  payment: {
    title: 'Pago',
    review: 'Revisión de pago',
    pending: 'Pago pendiente',
    verified: 'Pago verificado',
    rejected: 'Pago rechazado',
    reviewed: 'Revisado'
  },
  holds: {
    held: 'Retenida',
    reason: 'Retenida: {{reason}}',
    add: 'Retener',
    intro: 'El horno no pasa ningún control hasta que un administrador lo libere.',
    release: 'Liberar',
    adminReleases: 'Solo un administrador puede liberarla'
  }
};
