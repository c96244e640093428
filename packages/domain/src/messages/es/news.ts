import type { news as english } from '../en/news';

export const news: typeof english = {
  answer: '{{name}} encontró un fallo en {{stage}}. {{what}}',
  fail: '{{name}} rechazó el horno en {{stage}}. Motivo: {{what}}',
  stop: '{{name}} detuvo {{stage}}. No pudo continuar: {{what}}',
  damage: {
    arrival: 'Dañado en la entrega',
    hidden: 'Daños ocultos',
    after_repair: 'Sigue dañado tras la reparación',
    short: 'Entrega incompleta',
    refused: 'Entrega rechazada',
    wrong_oven: 'Horno equivocado',
    mismatch: 'No coincide con el pedido'
  },
  label: 'La etiqueta escaneada dice {{scanned}}',
  check: 'No se cumple: {{label}}'
};
