import type { news as english } from '../en/news';

export const news: typeof english = {
  answer: '{{name}} encontró un fallo en {{stage}}. {{what}}',
  fail: '{{name}} rechazó el horno en {{stage}}. Motivo: {{what}}',
  stop: '{{name}} detuvo {{stage}}. No pudo continuar: {{what}}',
  damage: 'Dañado en la entrega. {{what}}',
  damage_alone: 'Dañado en la entrega'
};
