export const units = {
  units: {
    detail: 'Unit details',
    search: 'Search by serial number',
    new: 'New unit',
    edit: 'Edit unit',
    delete: 'Delete unit',
    deleteTitle: 'Delete {{serial}}?',
    saved: '{{serial}} saved',
    none: 'No units yet.',
    noneAdmin: 'No units yet. Add the first, or import a spreadsheet from the menu.',
    noMatch: 'No unit has that serial number.',
    anyFuel: 'Not set',
    locked: 'This unit has been tested, so its serial number, model and fuel are locked.',
    timeline: 'Stages',
    history: 'History',
    actions: 'Documents and holds',
    sendBack: 'Send back to test',
    sendBackIntro:
      'A new Production attempt opens. Later work is kept on record and must be done again. The payment stands.',
    export: 'Export all units (CSV)',
    labels_one: 'QR label for the unit listed (PDF)',
    labels_other: 'QR labels for the first {{count}} listed (PDF)'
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
    editNamed: 'Edit {{title}}',
    delete: 'Delete recipe',
    deleteTitle: 'Delete “{{title}}”?',
    everyModel: 'Every model',
    oneUnit: 'One unit',
    serialHint: 'Only if the recipe is for one oven.',
    stepsHint: 'One step a line.'
  },
  quality: {
    none: 'No tests yet. The charts start with the first verdict.',
    byWeek: 'First-pass yield by week',
    byModel: 'First-pass yield by model',
    yield: '{{percent}}% ({{passed}}/{{tested}})',
    mostFailed: 'Most-failed checks',
    readings: 'Readings across units',
    export: 'Export all readings (CSV)',
    instrument: 'Ovens tested with an instrument',
    instrumentId: 'Instrument ID',
    find: 'Find ovens',
    tests: 'Tests',
    noTests: 'No test matches.',
    chart: 'Chart of {{count}} readings, {{out}} out of range',
    legend: 'Oldest at the left. The band is the limits; a cross is out of range.'
  }
};
