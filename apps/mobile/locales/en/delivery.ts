export const delivery = {
  deliveries: {
    awaiting: 'Awaiting inspection',
    onTheWay: 'On the way',
    damage: 'Damage cases',
    inspected: 'Inspected',
    none: 'No deliveries yet. An oven shows here once it is dispatched.',
    byCarrier: 'Damage by carrier',
    damagedOf: '{{damaged}} of {{inspected}}'
  },
  inspection: {
    moreChecks: 'More checks (optional)',
    title: 'Delivery inspection',
    reports: 'Inspection reports',
    scan: 'Scan the crate label',
    filingFor: 'You are filing this for the receiver. The report will say so.',
    second: 'This is a further report, for hidden damage or a repair. The earlier one is kept.',
    onBehalf: 'Filed for the receiver by {{name}}',
    opened: 'Crate opened',
    openedHint: 'You looked at the oven itself.',
    notOpenedHint: 'The report will say “Crate not opened”.',
    notOpened: 'Crate not opened',
    driverTitle: 'While the driver is still there',
    driverBody:
      '1. Write the damage on the carrier’s receipt.\n2. Have the driver sign it.\n3. Keep the crate and packing.',
    hiddenTitle: 'Hidden damage',
    hiddenBody: 'Stop uncrating, and keep the crate and packing for the carrier to see.',
    shots: 'Photos for the claim',
    shotsHint: 'One photo is enough to file. All four make the strongest claim.',
    findings: 'What is wrong',
    finding: 'Finding {{number}}',
    addFinding: 'Add a finding',
    removeFinding: 'Remove this finding',
    placeExample: 'Left side panel',
    refuse: 'Delivery refused',
    refuseHint: 'The driver takes the oven away again.',
    receiver: 'Receiver',
    addSignature: 'Add a signature (optional)',
    submit: 'Submit report',
    saved: '{{serial}}: report saved'
  },
  damage: {
    title: 'Delivery damage',
    undecided: 'Awaiting the factory’s decision',
    concealed: 'Hidden damage',
    refused: 'Delivery refused',
    late: 'Reported late',
    factoryNote: 'Note from the factory',
    reinspect: 'File a fresh inspection once it is repaired.',
    tellBy: 'Tell the carrier by',
    recordClaim: 'Record the claim',
    decide: 'Decide',
    change: 'Change the decision',
    saveDecision: 'Save decision',
    decideIntro:
      'Accepting releases the hold and shows the installer the damage. A repair keeps the hold until after a fresh inspection. A return sends the oven back to test.',
    dealerSees: 'The dealer sees this note.'
  }
};
