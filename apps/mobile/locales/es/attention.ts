import type { attention as english } from '../en/attention';

export const attention: typeof english = {
  attention: {
    title: 'Requiere atención',
    seeAll: 'Ver los {{total}}',
    all: 'Todo',
    filter: 'Motivo',
    none: 'Nada requiere su atención.',
    others: '{{count}} más',
    dueToday: 'Vence hoy',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_other: 'Quedan {{count}} días',
    daysLate_one: '{{count}} día tarde',
    daysLate_other: '{{count}} días tarde',
    reasons: {
      stopped: 'Trabajo detenido',
      damage: 'Daño sin decidir',
      recall: 'Retirada',
      held: 'Retenida',
      leftBehind: 'No venía en el camión',
      failed: 'Prueba rechazada',
      payment: 'Pago rechazado',
      unsigned: 'Trabajo sin firma',
      carrier: 'Avisar al transportista',
      claimToFile: 'Presentar la reclamación',
      claimUnanswered: 'Falta respuesta del transportista',
      claimUnacknowledged: 'Falta el acuse de recibo',
      calibration: 'Vence la calibración',
      returnVisit: 'Visita de regreso',
      unsentCopy: 'Certificado sin enviar',
      openItem: 'Pendiente en el sitio'
    }
  }
};
