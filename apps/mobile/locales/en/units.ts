export const units = {
  units: {
    detail: 'Unit details',
    new: 'New unit',
    edit: 'Edit unit',
    delete: 'Delete unit',
    deleteTitle: 'Delete {{serial}}?',
    saved: '{{serial}} saved',
    none: 'No units yet.',
    noneAdmin: 'No units yet. Add the first, or import a spreadsheet from the menu.',
    anyFuel: 'Not set',
    locked: 'This unit has been tested, so its serial number, model and fuel are locked.',
    timeline: 'Stages',
    history: 'History',
    sendBack: 'Send back to test',
    sendBackIntro:
      'A new Production attempt opens. Later work is kept on record and must be done again. The payment stands.',
    lockedChanges: 'Your change to this will not be saved: {{fields}}.',
    filter: 'Stage or hold',
    documents: 'Documents',
    superseded: 'Superseded by a send-back',
    finishedBy: 'Finished by {{name}}',
    queuedSince: 'In the queue since {{time}}',
    export: 'Export all units (CSV)'
  },
  find: {
    label: 'Serial, customer, site…',
    none: 'No unit’s serial, customer, site, model or tracking number matches “{{text}}”.',
    notInQueue: 'No oven in this queue matches “{{text}}”.',
    notOnPhone: 'Nothing on this phone matches “{{text}}”. Older ovens can be found when you have a signal.',
    noneFiltered: 'Nothing under this filter matches “{{text}}”.',
    filterEmpty: 'No units under this filter.',
    clearFilter: 'Show all'
  },
  rows: {
    finished: 'Finished',
    failing: 'Failing check',
    unpaid: 'Cannot leave'
  },
  labels: {
    choose: 'Choose ovens for QR labels',
    chooseListed: 'Choose all listed',
    noneChosen: 'Tap the ovens that need a label.',
    tooMany: 'One PDF holds at most {{max}} labels.',
    print_one: 'Print {{count}} label (PDF)',
    print_other: 'Print {{count}} labels (PDF)',
    range: 'Print labels {{first}}–{{last}} (PDF)'
  },
  deletion: {
    refused: 'This unit cannot be deleted',
    tested: 'It has been tested, and its test record must be kept.',
    held: 'It is on hold. Release the hold first.',
    intro: 'These go with it:',
    history: 'Its Production task and its history',
    answers_one: '{{count}} answer',
    answers_other: '{{count}} answers',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    releasedHolds_one: '{{count}} released hold',
    releasedHolds_other: '{{count}} released holds',
    entries_one: '{{count}} maintenance entry',
    entries_other: '{{count}} maintenance entries',
    recipes_one: '{{count}} recipe of its own',
    recipes_other: '{{count}} recipes of its own',
    done: '{{serial}} deleted'
  },
  import: {
    title: 'Import units',
    intro:
      'Save your spreadsheet as CSV UTF-8. You see a preview first, and nothing is saved unless every row is right.',
    columns:
      'Columns: Serial number, Model, Customer name, Site. Optional: Dealer ID, Fuel, Site contact, Contact phone.',
    choose: 'Choose a file',
    summary: 'New units: {{created}}. Already here: {{unchanged}}.',
    confirm_one: 'Import {{count}} unit',
    confirm_other: 'Import {{count}} units',
    done_one: '{{count}} unit imported',
    done_other: '{{count}} units imported',
    errors_one: 'Fix {{count}} error, then choose the file again',
    errors_other: 'Fix {{count}} errors, then choose the file again',
    firstErrors: 'These are the first {{max}}.',
    row: 'Row {{row}}',
    exists: 'Already here'
  },
  maintenance: {
    title: 'Maintenance log',
    none: 'No maintenance yet – add the first entry',
    add: 'Add entry',
    edit: 'Edit entry',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?'
  },
  recipes: {
    search: 'Search title, model or unit',
    none: 'No recipes for this model',
    new: 'New recipe',
    edit: 'Edit recipe',
    delete: 'Delete recipe',
    deleteTitle: 'Delete “{{title}}”?',
    everyModel: 'Every model',
    oneUnit: 'One unit',
    one: 'Recipe',
    noneYet: 'No recipes yet.',
    noMatch: 'No recipe’s title, model or unit matches “{{text}}”.',
    serialHint: 'Only if the recipe is for one oven. It takes that oven’s model.',
    stepsHint: 'One step a line.'
  },
  quality: {
    byWeek: 'First-pass yield by week',
    byModel: 'First-pass yield by model',
    yield: '{{percent}}% ({{passed}}/{{tested}})',
    mostFailed: 'Most-failed checks',
    readings: 'Readings across units',
    readingsShort: 'Readings',
    export: 'Export all readings (CSV)',
    tests: 'Tests',
    noTests: 'No test matches.',
    chart: 'Chart of {{count}} readings, {{out}} out of range'
  }
};
