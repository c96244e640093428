import type { visit as english } from '../en/visit';

export const visit: typeof english = {
  visit: {
    title: 'Visita al sitio',
    which: '¿En qué hornos va a trabajar?',
    whichHint: 'Lo que responda sobre el sitio se registra en cada horno marcado. Desmarque el que no tenga delante.',
    cautions: { held: 'Retenido', colleague: 'Lo lleva {{name}}', not_delivered: 'Sin entregar' },
    failing: 'Hay un fallo',
    openTask: 'Abrir solo {{serial}}',
    install: 'Ir a instalación',
    ovens_one: '{{count}} horno',
    ovens_other: '{{count}} hornos',
    allDone: 'Todos los hornos de este sitio están firmados.',
    noneHere: 'Ningún horno de esta visita está en esta etapa. Vuelva atrás para ver cómo va cada uno.',
    givenAway: '{{serial}} es ahora de otro cliente y ha salido de esta visita',
    site: 'El sitio',
    stuck: 'Bloqueado',
    once: 'Responda una sola vez',
    recordedOn: 'Se registra en {{serials}}.',
    soFar: 'Hasta ahora: {{answers}}',
    onlyFor: 'Solo para {{serials}}.',
    apart: '{{answers}}. Eso se mantiene, y se cambia en la página de ese horno.',
    next: 'Seguir con',
    stopAll: 'No puedo seguir con ninguno',
    stopOne: 'No puedo seguir con {{serial}}',
    leftOut: 'Lo que no está listo queda fuera',
    more_one: 'y {{count}} más',
    more_other: 'y {{count}} más'
  },
  signing: {
    title: 'Firma',
    notNow: 'El pedido ha cambiado, así que ahora no se puede firmar.',
    refused: 'Su firma se conserva.',
    seeChecks_one: 'Ver su comprobación',
    seeChecks_other: 'Ver las {{count}} comprobaciones',
    leftOpen: 'Queda pendiente',
    nothingOpen: 'No queda nada pendiente',
    warranty: 'Garantía',
    until: 'Hasta el {{day}}',
    service: 'Servicio técnico: {{phone}}',
    without: '{{serial}} queda fuera',
    emailHint: 'Opcional. El certificado se envía a esta dirección.',
    thanks: 'Gracias, {{name}}',
    handBack: 'Por favor, devuelva este dispositivo a su técnico.',
    signedFor: 'Firmado',
    notSignedFor: 'Sin firmar'
  }
};
