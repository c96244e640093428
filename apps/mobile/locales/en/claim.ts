export const claim = {
  cases: {
    past: 'Damage on earlier shipments',
    mismatch: 'Not as ordered',
    wrongSerial: 'Wrong oven: the label scanned says {{scanned}}',
    check: 'Not met: {{label}}',
    held: 'The factory has this oven on hold',
    heldBody: 'Do not install it or pass it on. You will be told when it is released.',
    released: 'Released',
    checked: 'Found sound after the repair, {{time}}. An admin can now release the hold.',
    export: 'Export deliveries (CSV)'
  },
  claim: {
    title: 'Freight claim',
    notBegun: 'Not begun',
    open: 'Open claims',
    due: {
      tell: 'Tell the carrier by',
      file: 'File the claim by',
      acknowledge: 'Acknowledgement due',
      answer: 'Carrier’s answer due'
    },
    passed: '{{day}} (passed)',
    claimed: 'Amount claimed',
    outcome: 'Record the outcome',
    outcomeIntro: 'Dealers see these dates, and never a sum.',
    droppedHint: 'For a claim that you will not make or pursue. Its reminders stop.',
    basisHint: 'Printed in the letter. For example: side panel 640.00, labour 210.00.',
    filedHint: 'Leave this blank until the letter has been sent.',
    clearDay: 'Clear {{field}}',
    support: 'Invoice or repair quote',
    supportHint: 'Photograph what shows the amount. Dealers do not see these.',
    needsReceipt: 'The report has no photo of the carrier’s receipt. Carriers ask for it, so add one if you can.',
    letter: 'Claim letter (PDF)',
    needsAmount: 'Record an amount to get the claim letter.',
    needsAddress: 'The letter will not say where to answer. An admin can add the name and address in Factory settings.',
    totals: '{{claimed}} claimed · {{recovered}} recovered',
    addressHint: 'Printed on claim letters.',
    periods: 'Freight claims',
    periodsHint: 'These set the reminders. They are not legal advice: check each carrier’s own terms.'
  }
};
