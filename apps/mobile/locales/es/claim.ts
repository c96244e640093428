import type { claim as english } from '../en/claim';

export const claim: typeof english = {
  cases: {
    past: 'Daños en envíos anteriores',
    mismatch: 'No coincide con el pedido',
    wrongSerial: 'Horno equivocado: la etiqueta escaneada dice {{scanned}}',
    check: 'No se cumple: {{label}}',
    held: 'La fábrica tiene retenido este horno',
    heldBody: 'No lo instale ni lo entregue. Se le avisará cuando se libere.',
    released: 'Liberado',
    checked: 'En buen estado tras la reparación, {{time}}. Un administrador ya puede liberarlo.',
    export: 'Exportar las entregas (CSV)'
  },
  claim: {
    title: 'Reclamación al transportista',
    notBegun: 'Sin iniciar',
    open: 'Reclamaciones abiertas',
    due: {
      tell: 'Avise al transportista como máximo el',
      file: 'Presente la reclamación como máximo el',
      acknowledge: 'Plazo del acuse de recibo',
      answer: 'Plazo de respuesta del transportista'
    },
    passed: '{{day}} (vencido)',
    claimed: 'Importe reclamado',
    outcome: 'Registrar el resultado',
    outcomeIntro: 'Los distribuidores ven estas fechas, pero nunca un importe.',
    droppedHint: 'Para una reclamación que no va a presentar ni continuar. Sus avisos cesan.',
    basisHint: 'Se imprime en la carta. Por ejemplo: panel lateral 640,00; mano de obra 210,00.',
    filedHint: 'Déjela en blanco hasta que se envíe la carta.',
    clearDay: 'Borrar {{field}}',
    support: 'Factura o presupuesto de reparación',
    supportHint: 'Fotografíe lo que justifica el importe. Los distribuidores no lo ven.',
    needsReceipt: 'El informe no tiene foto del albarán. Los transportistas lo piden; añádala si puede.',
    letter: 'Carta de reclamación (PDF)',
    needsAmount: 'Registre un importe para obtener la carta de reclamación.',
    needsAddress:
      'La carta no dirá adónde responder. Un administrador puede añadir el nombre y la dirección en los ajustes de la fábrica.',
    totals: '{{claimed}} reclamados · {{recovered}} recuperados',
    addressHint: 'Se imprime en las cartas de reclamación.',
    periods: 'Reclamaciones al transportista',
    periodsHint: 'Fijan los avisos. No son asesoramiento legal: consulte las condiciones de cada transportista.'
  }
};
