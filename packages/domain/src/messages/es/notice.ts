import type { notice as english } from '../en/notice';

export const notice: typeof english = {
  task_new: '{{serial}} está en la cola de {{stage}}',
  imported: '{{serial}} y otras unidades importadas están en la cola de {{stage}}',
  serial_look_alike:
    '{{serial}}: otra unidad tiene un número de serie que se ve igual. Compruebe si son el mismo horno',
  dealer_look_alike:
    'El ID de distribuidor {{from}} se veía igual que otro y ahora es {{to}}. Si son el mismo distribuidor, corrija sus usuarios y unidades',
  task_assigned: '{{serial}}: se le asignó {{stage}}',
  failed: '{{serial}} no pasó la prueba de producción',
  payment_verified: '{{serial}}: pago verificado',
  payment_rejected: '{{serial}}: pago rechazado',
  payment_reopened: '{{serial}}: pago reabierto',
  dispatched: '{{serial}} está en camino',
  stopped: '{{serial}}: no se puede continuar con {{stage}}',
  unsigned: '{{serial}}: el cliente no ha firmado',
  damaged: '{{serial}} llegó con daños y está retenido',
  damage_found: '{{serial}}: se hallaron daños después de la entrega y está retenido',
  delivery_refused: '{{serial}}: se rechazó la entrega y está retenido',
  left_behind: '{{serial}} no venía en el camión que trajo su carga',
  wrong_oven: '{{serial}}: el embalaje lleva la etiqueta de otro horno y está retenido',
  not_as_ordered: '{{serial}} no coincide con el pedido y está retenido',
  answered_no: '{{serial}} se recibió como correcto, pero con un No en estas comprobaciones',
  reinspected: '{{serial}} está en buen estado tras la reparación y ya se puede liberar',
  cleared: '{{serial}} ya no está retenido',
  damage_decided: '{{serial}}: la fábrica decidió sobre los daños',
  held: '{{serial}} está retenido',
  released: '{{serial}}: se liberó una retención',
  sent_back: '{{serial}} se devolvió a pruebas',
  visit_moved: '{{serial}}: cambió el día de la visita',
  return_visit: '{{serial}} se firmó con pendientes y necesita una visita de regreso',
  return_planned: '{{serial}}: tiene planificada una visita de regreso',
  copy_failed: '{{serial}}: no se pudo enviar el certificado al cliente',
  copy_unsure: '{{serial}}: puede que el certificado no haya llegado al cliente',
  warranty_differs: '{{serial}}: el cliente firmó una garantía distinta de la que dan los ajustes de la fábrica',
  gate_refused: '{{serial}}: una retención detuvo {{stage}}',
  signature_void: '{{serial}}: el registro cambió después de la firma del cliente; hace falta una nueva'
};
