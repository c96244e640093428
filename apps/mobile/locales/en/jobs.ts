export const jobs = {
  jobs: {
    title: 'My jobs',
    arrange: 'Arrange',
    byTechnician: 'By technician',
    byDay: 'By day',
    overdue: 'Past their day',
    today: 'Today',
    tomorrow: 'Tomorrow',
    unscheduled: 'No day yet',
    returns: 'Return visits',
    unassigned: 'Unassigned',
    others: 'With others',
    due: 'Due {{day}}',
    visit: 'Visit the {{count}} ovens',
    none: 'No jobs. An oven shows here once it is dispatched.',
    notReady: 'Not ready offline'
  },
  plan: {
    word: 'Plan',
    label: 'Plan for {{customer}}',
    visit: 'Plan the visit',
    return: 'Plan the return visit',
    ovens: 'Ovens at this site',
    chooseOven: 'Choose at least one oven',
    saved: '{{customer}}: planned'
  },
  returnVisit: {
    title: 'Return visit',
    done: 'Nothing is left open on {{serial}}'
  },
  copy: {
    title: 'Customer’s copy',
    receipt: 'Receipt',
    shareReceipt: 'Share the receipt',
    email: 'Email the certificate',
    again: 'Email it again',
    changeAddress: 'Correct the address',
    send: 'Send',
    covers: 'One email, with the certificate of {{serials}}.',
    unsynced: 'The certificate goes to {{email}} once this phone has signal',
    status: {
      waiting: 'The certificate will be emailed to {{email}}',
      sending: 'The certificate is on its way to {{email}}',
      sent: 'The certificate was emailed to {{email}}',
      failed: 'The certificate could not be emailed to {{email}}',
      unsure: 'The certificate may not have reached {{email}}',
      off: 'Nothing was sent to {{email}}, because the server has no email'
    },
    retrying: 'The server will try again.',
    askFirst: 'Ask the customer before you send it again.'
  },
  receipt: {
    title: 'Customer receipt',
    file: 'receipt',
    warranty: 'Warranty until {{day}}',
    corrected: 'Corrected since: until {{day}}',
    service: 'For service, call {{phone}}',
    record: 'Record {{digest}}',
    technician: 'Technician: {{name}}',
    noSignature: 'The signature is on the certificate.',
    note: 'The customer certificate has the full checks and readings.'
  },
  warranty: {
    title: 'Warranty',
    correct: 'Correct the warranty',
    correctIntro:
      'What the customer signed stays on record. The certificate shows the new day, with your name and reason.',
    corrected: 'Corrected from {{from}}',
    hint: 'It ends at the earlier of the two, and is fixed at signing. With both empty, none is printed.'
  }
};
