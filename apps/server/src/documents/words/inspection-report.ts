const en = {
  title: 'Delivery inspection report',
  claim: 'Claim and decision',
  reinspected: 'Inspected again after repair',
  decision: (decision: string) => `The factory’s decision: ${decision}`,
  awaiting: 'Awaiting the factory’s decision',
  heldUntil: 'The oven is on hold until then.',
  onArrival: 'On arrival'
};

const es: typeof en = {
  title: 'Informe de inspección de entrega',
  claim: 'Reclamación y decisión',
  reinspected: 'Nueva inspección tras la reparación',
  decision: (decision) => `Decisión de la fábrica: ${decision}`,
  awaiting: 'A la espera de la decisión de la fábrica',
  heldUntil: 'El horno queda retenido hasta entonces.',
  onArrival: 'A la llegada'
};

export const INSPECTION_REPORT = { en, es };
