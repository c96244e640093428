import type { task as english } from '../en/task';

export const task: typeof english = {
  task: {
    title: 'Tarea',
    blocked: '{{action}}: aún no es posible',
    unanswered: 'Sin responder ({{total}})',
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
    afterInstallation: 'La puesta en marcha se abre al terminar la instalación.',
    cameBack: 'Por qué volvió'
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
    unlock: 'Reabrir',
    stop: 'No puedo seguir',
    resume: 'Reanudar',
    unsigned: 'Hoy no hay firma',
    handover: 'Traspaso',
    signOff: 'Firma final',
    commission: 'Ir a puesta en marcha'
  },
  why: {
    fail: 'La prueba queda rechazada, y el horno se queda en Producción hasta que pase una nueva prueba.',
    retest: 'La lista empieza en blanco, con las últimas lecturas al lado.',
    reject: 'El horno no se puede despachar hasta verificar el pago.',
    reopen: 'El pago vuelve a quedar pendiente.',
    unlock:
      'Las respuestas se pueden volver a cambiar y su motivo queda registrado. No se puede firmar hasta marcarla terminada de nuevo.',
    stop: 'Se avisa a los administradores en cuanto este teléfono tenga señal. Sus respuestas se guardan para la próxima visita.',
    unsigned: 'Queda registrado y el trabajo sigue abierto.'
  },
  submits: {
    fail: 'Enviar rechazo',
    retest: 'Empezar la prueba',
    reject: 'Rechazar el pago',
    reopen: 'Reabrir el pago',
    unlock: 'Reabrir la lista',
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
    na: 'N/A',
    spread: 'Diferencia',
    readingsNeeded: 'Rellene al menos {{needed}}. Deje en blanco lo que este horno no tenga.',
    sections: 'Secciones',
    untitled: 'Puntos',
    starterLimits: 'Límites iniciales',
    failedLastTime: 'Estas comprobaciones fallaron',
    addDetail: 'Añadir comentario o foto',
    askFailing: 'No conforme. Describa lo que vio y añada una foto.',
    askOpen: 'Quedará en el registro. Describa lo que vio.',
    photoRequired: 'Foto obligatoria',
    clear: 'Borrar la respuesta',
    photoBy: '{{name}} añadió una foto',
    cleared: 'respuesta borrada',
    showNew: 'Ver lo que añadió otra persona',
    notApplied_one: '{{count}} sin aplicar',
    notApplied_other: '{{count}} sin aplicar'
  },
  timer: {
    start: 'Iniciar',
    stop: 'Detener',
    again: 'Repetir',
    stopTitle: '¿Detener antes de tiempo?',
    stopBody: 'Este paso debe durar {{limits}}. Si se detiene antes, falla.',
    discardTitle: '¿Sustituir este tiempo?',
    discardBody: 'El tiempo contado hasta ahora deja de valer.',
    confirm: { stop: 'Sí, detener', again: 'Sí, empezar de nuevo', na: 'Sí, no aplica' },
    inDoubt: 'El tiempo con el dispositivo en reposo o la app cerrada se suma cuando haya señal.',
    stopInDoubt: 'Puede llevar más tiempo del que muestra. Busque señal antes de detenerlo y ese tiempo se sumará.',
    uncertain: {
      undated:
        'Iniciado sin señal. Hasta que haya señal, solo cuenta con esta app abierta. Deténgalo en este dispositivo.',
      dated: 'Iniciado sin señal: deténgalo en este dispositivo. Cualquier otro muestra menos tiempo.',
      adopted:
        'Iniciado sin señal en otro dispositivo, así que lleva más tiempo del que se ve aquí. Deténgalo en ese dispositivo.'
    },
    untimed: 'Sin cronometrar',
    running: 'Cronómetro {{time}}',
    ready: 'Tiempo cumplido: {{time}}'
  },
  shipment: {
    title: 'Envío',
    to: 'Entregar en',
    correct: 'Corregir transportista o seguimiento',
    correctIntro:
      'Para un error al escribir. Los informes y reclamaciones de este horno nombrarán el nuevo envío, y su historial conserva el anterior con su nota. Corrija cada horno de una carga.',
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
    show: 'Ver',
    held: 'Retenida',
    reason: 'Retenida: {{reason}}',
    add: 'Retener',
    intro: 'El horno no pasa ningún control hasta que un administrador lo libere.',
    release: 'Liberar',
    adminReleases: 'Solo un administrador puede liberarla'
  },
  outcomes: {
    pass: 'El horno pasa a Embalaje y esta prueba ya no se podrá cambiar.',
    confirm: 'La caja pasa a Envíos y este registro ya no se podrá cambiar.',
    verify: 'Envíos podrá despachar el horno una vez verificado el pago.',
    dispatch: 'Queda registrado que el horno salió. No se puede deshacer.',
    deliver: 'El horno queda como entregado ahora y se abre su instalación. No se puede deshacer.',
    complete: 'La lista se bloquea y se abre la puesta en marcha.',
    handover:
      'A continuación el cliente verá este registro y firmará solo la instalación. A la puesta en marcha le faltará su firma final.',
    signOff: 'A continuación el cliente verá este registro y lo firmará.'
  },
  confirms: {
    pass: 'Sí, aprobarlo',
    confirm: 'Sí, confirmar la caja',
    verify: 'Sí, verificar el pago',
    dispatch: 'Sí, despacharlo',
    deliver: 'Sí, se entregó',
    complete: 'Sí, está terminada',
    handover: 'Sí, mostrar al cliente',
    signOff: 'Sí, mostrar al cliente'
  },
  verdict: {
    colleagues: 'De sus compañeros',
    justChanged: 'Recién cambiado',
    changed: 'Esto cambió mientras lo revisaba',
    again: 'Ver qué cambió',
    signed: 'La firma cierra este registro. Ya no se podrá cambiar.',
    submitSigned: 'Sí, enviar la firma',
    noSignal: 'Sin señal, este teléfono no puede saber si hay una nueva retención o un pago reabierto.',
    keepAtDock: 'El servidor no ha confirmado este despacho. Deje el horno en el muelle y busque señal.',
    answered: 'El servidor ya respondió. La cola muestra cómo está este horno.',
    understood: 'Entendido',
    discardTitle: '¿Descartar este borrador?',
    discardBody: 'Todo lo introducido aquí, con sus fotos y firma, se borra del dispositivo.'
  },
  closedBy: {
    passed: 'Aprobado por {{name}}',
    confirmed: 'Confirmado por {{name}}',
    verified: 'Verificado por {{name}}',
    dispatched: 'Despachado por {{name}}',
    completed: 'Terminada por {{name}}',
    signedOff: 'Firma recogida por {{name}}'
  }
};
