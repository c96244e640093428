import type { jobs as english } from '../en/jobs';

export const jobs: typeof english = {
  jobs: {
    title: 'Mis trabajos',
    arrange: 'Ordenar',
    byTechnician: 'Por técnico',
    byDay: 'Por día',
    overdue: 'Atrasados',
    today: 'Hoy',
    tomorrow: 'Mañana',
    unscheduled: 'Sin fecha',
    returns: 'Visitas de regreso',
    unassigned: 'Sin asignar',
    others: 'De otras personas',
    due: 'Vence: {{day}}',
    visit: 'Visitar los {{count}} hornos',
    none: 'No hay trabajos. Un horno aparece aquí al despacharse.',
    notReady: 'No disponible sin conexión'
  },
  plan: {
    word: 'Planificar',
    label: 'Planificar para {{customer}}',
    visit: 'Planificar la visita',
    return: 'Planificar la visita de regreso',
    ovens: 'Hornos de este sitio',
    chooseOven: 'Elija al menos un horno',
    saved: '{{customer}}: planificado'
  },
  returnVisit: {
    title: 'Regreso',
    done: 'No queda nada pendiente en {{serial}}'
  },
  copy: {
    title: 'Copia del cliente',
    receipt: 'Comprobante',
    shareReceipt: 'Compartir el comprobante',
    email: 'Enviar el certificado por correo',
    again: 'Enviarlo de nuevo',
    changeAddress: 'Corregir la dirección',
    send: 'Enviar',
    covers: 'Un solo correo, con el certificado de {{serials}}.',
    unsynced: 'El certificado irá a {{email}} cuando este teléfono tenga señal',
    status: {
      waiting: 'El certificado se enviará a {{email}}',
      sending: 'El certificado va de camino a {{email}}',
      sent: 'El certificado se envió a {{email}}',
      failed: 'No se pudo enviar el certificado a {{email}}',
      unsure: 'Puede que el certificado no haya llegado a {{email}}',
      off: 'No se envió nada a {{email}}, porque el servidor no tiene correo'
    },
    retrying: 'El servidor lo intentará de nuevo.',
    askFirst: 'Pregunte al cliente antes de enviarlo de nuevo.'
  },
  receipt: {
    title: 'Comprobante del cliente',
    file: 'comprobante',
    warranty: 'Garantía hasta el {{day}}',
    corrected: 'Corregida después: hasta el {{day}}',
    service: 'Servicio técnico: {{phone}}',
    record: 'Registro {{digest}}',
    technician: 'Técnico: {{name}}',
    noSignature: 'La firma está en el certificado.',
    note: 'El certificado del cliente contiene todas las comprobaciones y lecturas.'
  },
  warranty: {
    title: 'Garantía',
    correct: 'Corregir la garantía',
    correctIntro:
      'Lo que firmó el cliente se conserva. El certificado muestra el nuevo día, con su nombre y su motivo.',
    corrected: 'Corregida; antes {{from}}',
    hint: 'Termina en el primero de los dos plazos, y se fija al firmar. Con ambos vacíos, no se imprime ninguna.'
  }
};
