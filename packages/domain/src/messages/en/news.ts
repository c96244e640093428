/** Why bad news holds a unit. */
export const news = {
  answer: '{{name}} found a failure in {{stage}}. {{what}}',
  fail: '{{name}} rejected the oven in {{stage}}. Reason: {{what}}',
  stop: '{{name}} stopped {{stage}}. Could not proceed: {{what}}',
  damage: {
    arrival: 'Damaged on delivery',
    hidden: 'Hidden damage',
    after_repair: 'Still damaged after repair',
    short: 'Short on delivery',
    refused: 'Delivery refused',
    wrong_oven: 'Wrong oven',
    mismatch: 'Not as ordered'
  },
  label: 'The label scanned says {{scanned}}',
  check: 'Not met: {{label}}'
};
