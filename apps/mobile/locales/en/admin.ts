export const admin = {
  admin: {
    oversee: 'Oversee',
    setUp: 'Set up',
    quality: 'Yield, failing checks and readings',
    deliveries: 'Not yet inspected, and damage',
    jobs: 'Installations and who has them',
    users: 'Invite people and set roles',
    templates: 'The checklist of each stage',
    factory: 'Factory settings',
    factoryDetail: 'Company name, claim deadline, time zone',
    companyHint: 'Printed on documents.',
    zoneHint: 'Such as America/Chicago or Europe/Madrid.',
    connect: 'Connect a phone',
    connectDetail: 'Show this server’s QR code'
  },
  users: {
    title: 'Users',
    search: 'Search name or email',
    noMatch: 'Nobody matches.',
    invite: 'Invite a user',
    sendInvite: 'Create invite',
    invited: 'Invited',
    inactive: 'Deactivated',
    noRole: 'No role',
    noDealer: 'No dealer ID',
    active: 'Active',
    activeHint: 'A deactivated user is signed out at once. Their records stay.',
    reset: 'Reset password',
    newCode: 'Make a new code',
    resetTitle: 'Make a new code for {{name}}?',
    resetBody: 'They are signed out everywhere, and set a new password with the code.',
    codeTitle: 'Pass this code on',
    codeIntro: 'It works once, for {{days}} days, and is not shown again.',
    address: 'Where to use it',
    message: 'Open {{address}} and set your password. Email: {{email}} Code: {{code}}',
    mailSent: 'Emailed to {{email}}',
    mailFailed: 'The email could not be sent. Pass the code on yourself.'
  },
  templates: {
    title: 'Templates',
    ref: '{{name}}, revision {{revision}}',
    items_one: '{{count}} item',
    items_other: '{{count}} items',
    default: 'Default',
    starter: 'Starter checklist',
    starterBody:
      'It is model-written, and claims no compliance. Check every limit against your own data plates and certification, then save.',
    newVariant: 'New variant',
    variantIntro: 'A task takes the closest match: model and fuel, then fuel, then model, then the default.',
    stage: 'Stage',
    view: 'View',
    edit: 'Edit',
    preview: 'Preview',
    revisionHint: 'Saving makes a new revision. Existing tasks keep theirs.',
    saved: 'Saved as revision {{revision}}',
    addItem: 'Add item',
    editItem: 'Edit item',
    duplicate: 'Duplicate',
    removeItem: 'Remove item',
    removeItemTitle: 'Remove this item?',
    up: 'Move up: {{label}}',
    down: 'Move down: {{label}}',
    required: 'Required',
    yesPasses: 'Word it so that Yes passes. A required No blocks the gate.',
    limitsHint:
      'Limits are inclusive, and either may be blank. A reading outside them blocks the gate, required or not.',
    use: 'Special use',
    discard: 'Discard changes',
    discardTitle: 'Discard your changes?',
    delete: 'Delete variant',
    deleteTitle: 'Delete this variant?',
    deleteBody: 'New tasks take the next closest checklist. Existing tasks keep theirs.'
  },
  kinds: {
    bool: 'Yes or No',
    number: 'Number',
    text: 'Text'
  },
  photoRules: {
    required: 'Always needed',
    onFail: 'Asked for on a fail'
  },
  uses: {
    instruments: 'Instrument IDs',
    trained: 'People trained',
    damage: 'No means damage'
  }
};
