/** Why bad news holds a unit. */
export const news = {
  answer: '{{name}} found a failure in {{stage}}. {{what}}',
  fail: '{{name}} failed the oven in {{stage}}. Fail: {{what}}',
  stop: '{{name}} stopped {{stage}}. Could not proceed: {{what}}',
  damage: 'Damaged on delivery. {{what}}',
  damage_alone: 'Damaged on delivery'
};
