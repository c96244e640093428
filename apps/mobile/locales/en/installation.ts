export const installation = {
  job: {
    openMaps: 'Open in maps',
    call: 'Call the site',
    short: {
      openMaps: 'Maps',
      call: 'Call',
      scanPlate: 'Scan',
      damageFound: 'Damage',
      take: 'Take',
      visit: 'Visit',
      installation: 'Installation'
    },
    visit: 'Visit all the ovens at this site',
    installation: 'Installation of this oven',
    take: 'Take this job',
    scanPlate: 'Scan the data plate',
    damageFound: 'Damage found on uncrating',
    testBake: 'Recipes for the test bake'
  },
  openItems: {
    title: 'Open items',
    none: 'None',
    add: 'Add an open item',
    intro: 'It is printed on the certificate, and stays on the unit until someone closes it.',
    close: 'Close this item',
    correct: 'Correct this item',
    closedBy: 'Closed by {{name}}: {{note}}'
  },
  handover: {
    turn: 'Turn the screen to the customer',
    checked: '{{stage}}: what was checked',
    agreement: 'What you agree to',
    trained: 'People trained',
    how: 'How it is signed',
    screen: 'Sign here',
    paper: 'Signed on paper',
    submit: 'Submit handover',
    submitSignOff: 'Submit sign-off',
    signedBy: 'Signed by',
    changed: 'now {{theirs}} (the customer saw {{mine}})',
    superseded: 'Superseded: the oven was sent back to test'
  }
};
