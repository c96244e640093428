import type { notice as english } from '../en/notice';

export const notice: typeof english = {
  task_new: '{{serial}} está en la cola de {{stage}}',
  imported: '{{serial}} y otras unidades importadas están en la cola de {{stage}}',
  task_assigned: '{{serial}}: se le asignó {{stage}}',
  failed: '{{serial}} no pasó la prueba de producción',
  payment_verified: '{{serial}}: pago verificado',
  payment_rejected: '{{serial}}: pago rechazado',
  payment_reopened: '{{serial}}: pago reabierto',
  dispatched: '{{serial}} está en camino',
  stopped: '{{serial}}: no se puede continuar con {{stage}}',
  unsigned: '{{serial}}: el cliente no ha firmado',
  damaged: '{{serial}} llegó con daños y está retenido',
  damage_decided: '{{serial}}: la fábrica decidió sobre los daños',
  held: '{{serial}} está retenido',
  released: '{{serial}}: se liberó una retención',
  sent_back: '{{serial}} se devolvió a pruebas',
  gate_refused: '{{serial}}: una retención detuvo {{stage}}',
  signature_void: '{{serial}}: el registro cambió después de la firma del cliente; hace falta una nueva'
};
