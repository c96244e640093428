export const common = {
  common: {
    all: 'All',
    back: 'Back',
    cancel: 'Cancel',
    cannotUndo: 'This cannot be undone.',
    clear: 'Clear',
    close: 'Close',
    continue: 'Continue',
    crashed: 'The app hit a fault',
    discardDraft: 'Discard',
    done: 'Done',
    draftField: 'Draft, not saved',
    draftKept: 'Your draft, not saved yet',
    justNow: 'just now',
    known: '{{label}}: values in use',
    loading: 'Loading',
    more: 'More',
    newValue: 'Not in use yet: it will be added.',
    newerFormat: 'The work on this device was saved by a newer version. Update the app.',
    none: 'None',
    notFound: 'This is not here. It may have been deleted, or belong to another role.',
    notOnPhone: 'This is not on your phone. It will load when you have a signal.',
    pickDay: 'Pick a date',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    share: 'Share',
    showMore: 'Show more',
    unexpected: 'Something went wrong ({{detail}}).',
    unreachable: 'Cannot reach the server. This needs a connection: check it and try again.'
  },
  tabs: {
    index: 'Dashboard',
    quality: 'Quality',
    deliveries: 'Deliveries',
    jobs: 'Jobs',
    units: 'Units',
    recipes: 'Recipes',
    admin: 'Admin',
    settings: 'Settings'
  },
  dashboard: {
    myQueue: 'My queue',
    noDealer: 'Your account has no dealer ID yet. Ask the factory to add it.'
  },
  queue: {
    title: 'Queue',
    none: 'No tasks in this queue',
    older: 'Show older tasks',
    status: 'Status'
  },
  number: {
    which: 'Which do you mean by “{{typed}}”?',
    whole: 'In the thousands',
    decimal: 'With decimals'
  },
  scan: {
    title: 'Scan a label',
    failed: 'The scanner could not start',
    orType: 'You can type it instead.',
    right: 'Right oven: {{serial}}',
    which: 'Which oven do you mean?',
    twins: 'These serial numbers look the same.',
    otherLayout: 'The scanner seems to be set to another keyboard layout. Read the label yourself.',
    labelSays: 'The label says {{serial}}',
    clear: 'That was not an oven’s label',
    use: 'Use this'
  },
  photos: {
    interrupted: 'The app was closed while you were adding a photo',
    takeAgain: 'The photo did not arrive. Please add it again.',
    stuck: 'The camera and the library will not open',
    restartKeeps: 'A restart mends this, and brings you back here. Nothing you entered is lost.',
    restart: 'Restart the app',
    recover: 'Add the photo that you just took',
    photo: 'Photo',
    camera: 'Camera',
    library: 'Library',
    denied: 'Camera access is off',
    enableInBrowser: 'Allow the camera in this site’s settings, beside the address bar.',
    enableInSettings: 'Open Settings and allow the camera for this app.',
    openSettings: 'Open Settings',
    orLibrary: 'You can choose from the library instead. Nothing you entered is lost.',
    later: 'added later',
    pending: 'Waiting to upload',
    uploaded: 'Uploaded',
    position: 'Photo {{number}} of {{total}}',
    next: 'Next photo',
    previous: 'Previous photo',
    remove: 'Remove photo',
    removeTitle: 'Remove this photo?'
  },
  signature: {
    pad: 'Signature pad',
    undo: 'Undo'
  },
  documents: {
    ready: 'Your document is ready',
    testRecord: 'Test record (PDF)',
    report: 'Report (PDF)',
    evidence: 'Evidence pack (PDF)',
    certificate: 'Customer certificate (PDF)',
    label: 'QR label (PDF)'
  }
};
