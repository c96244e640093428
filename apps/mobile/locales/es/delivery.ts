import type { delivery as english } from '../en/delivery';

export const delivery: typeof english = {
  deliveries: {
    awaiting: 'Por inspeccionar',
    onTheWay: 'En camino',
    damage: 'Casos de daños',
    inspected: 'Inspeccionadas',
    none: 'Aún no hay entregas. Un horno aparece aquí al despacharse.',
    byCarrier: 'Daños por transportista',
    damagedOf: '{{damaged}} de {{inspected}}'
  },
  inspection: {
    moreChecks: 'Más comprobaciones (opcional)',
    title: 'Inspección de entrega',
    reports: 'Informes de inspección',
    scan: 'Escanear la etiqueta del embalaje',
    filingFor: 'Lo está presentando en nombre de quien recibe. El informe lo indicará.',
    second: 'Este es un informe adicional, por daños ocultos o una reparación. El anterior se conserva.',
    onBehalf: 'Presentado por {{name}} en nombre de quien recibe',
    opened: 'Embalaje abierto',
    openedHint: 'Ha visto el horno.',
    notOpenedHint: 'El informe dirá «Embalaje sin abrir».',
    notOpened: 'Embalaje sin abrir',
    driverTitle: 'Mientras el conductor sigue ahí',
    driverBody: '1. Anote los daños en el albarán.\n2. Pida al conductor que lo firme.\n3. Guarde el embalaje.',
    hiddenTitle: 'Daños ocultos',
    hiddenBody: 'Deje de desembalar y guarde el embalaje para que lo vea el transportista.',
    shots: 'Fotos para la reclamación',
    shotsHint: 'Basta una foto. Con las cuatro, la reclamación es más sólida.',
    findings: 'Qué está mal',
    finding: 'Hallazgo {{number}}',
    addFinding: 'Añadir un hallazgo',
    removeFinding: 'Quitar este hallazgo',
    placeExample: 'Panel izquierdo',
    refuse: 'Entrega rechazada',
    refuseHint: 'El conductor se lleva el horno.',
    receiver: 'Quien recibe',
    addSignature: 'Añadir firma (opcional)',
    submit: 'Enviar informe',
    saved: '{{serial}}: informe guardado'
  },
  damage: {
    title: 'Daños en la entrega',
    undecided: 'Esperando la decisión de la fábrica',
    concealed: 'Daños ocultos',
    refused: 'Entrega rechazada',
    late: 'Comunicado tarde',
    factoryNote: 'Nota de la fábrica',
    reinspect: 'Presente una nueva inspección tras la reparación.',
    tellBy: 'Avise al transportista como máximo el',
    recordClaim: 'Registrar la reclamación',
    decide: 'Decidir',
    change: 'Cambiar la decisión',
    saveDecision: 'Guardar decisión',
    decideIntro:
      'Aceptar libera la unidad y muestra los daños al instalador. Reparar la mantiene retenida hasta una nueva inspección. Devolver la envía otra vez a pruebas.',
    dealerSees: 'El distribuidor verá esta nota.'
  }
};
