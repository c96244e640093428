export const term = {
  stage: {
    production: 'Production',
    crating: 'Crating',
    accounting: 'Accounting',
    shipping: 'Shipping',
    installation: 'Installation',
    commissioning: 'Commissioning',
    inspection: 'Delivery inspection'
  },
  role: {
    production: 'Production',
    crating: 'Crating',
    shipping: 'Shipping',
    dealer: 'Dealer',
    technician: 'Technician',
    accounting: 'Accounting',
    admin: 'Admin'
  },
  state: {
    pending: 'Pending',
    in_progress: 'In progress',
    approved: 'Approved',
    rejected: 'Rejected',
    confirmed: 'Confirmed',
    dispatched: 'Dispatched',
    awaiting_inspection: 'Awaiting inspection',
    awaiting_handover: 'Awaiting handover',
    incoming: 'Incoming',
    stopped: 'Stopped',
    not_reached: 'Not reached'
  },
  outcome: {
    pass: 'Pass',
    fail: 'Fail',
    verified: 'Verified',
    rejected: 'Rejected',
    stopped: 'Could not proceed',
    sent_back: 'Sent back to test'
  },
  answer: {
    true: 'Yes',
    false: 'No'
  },
  fuel: {
    natural: 'Natural gas',
    propane: 'Propane',
    electric: 'Electric'
  },
  category: {
    gas: 'Gas',
    electrical: 'Electrical',
    temperature: 'Temperature',
    controls: 'Controls',
    mechanical: 'Mechanical',
    cosmetic: 'Cosmetic',
    other: 'Other',
    site_not_ready: 'Site not ready',
    wrong_fuel: 'Wrong fuel',
    unsafe_isolated: 'Unsafe and isolated',
    oven_fault: 'Oven fault',
    nobody_to_sign: 'Nobody to sign',
    declined_to_sign: 'Declined to sign'
  },
  condition: {
    ok: 'OK',
    damaged: 'Damaged'
  },
  finding: {
    damaged: 'Damaged',
    short: 'Short',
    wrong_oven: 'Wrong oven'
  },
  severity: {
    minor: 'Minor',
    major: 'Major',
    unusable: 'Unusable'
  },
  decision: {
    accept: 'Accept as is',
    repair: 'Repair on site',
    return: 'Return to factory'
  },
  purpose: {
    photo: 'Photo',
    signature: 'Signature',
    crate: 'Whole crate',
    closeup: 'Close-up',
    label: 'Label',
    receipt: 'Carrier’s receipt'
  },
  field: {
    body: 'The request body',
    serial: 'Serial number',
    model: 'Model',
    fuel: 'Fuel',
    customer: 'Customer name',
    site: 'Site',
    contactName: 'Site contact',
    contactPhone: 'Contact phone',
    dealerId: 'Dealer ID',
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    code: 'Code',
    name: 'Name',
    role: 'Role',
    reason: 'Reason',
    note: 'Note',
    notes: 'Notes',
    comment: 'Comment',
    carrier: 'Carrier',
    trackingNo: 'Tracking number',
    invoiceNo: 'Invoice number',
    amount: 'Amount',
    currency: 'Currency',
    condition: 'Condition',
    receiverName: 'Receiver’s name',
    place: 'Place',
    customerName: 'Customer’s name',
    customerRole: 'Customer’s role',
    signatureId: 'Signature',
    carrierToldOn: 'Date the carrier was told',
    claimReference: 'Claim reference',
    text: 'Description',
    date: 'Date',
    technicianId: 'Technician',
    work: 'Work done',
    parts: 'Parts used',
    title: 'Title',
    tempC: 'Temperature (°C)',
    minutes: 'Time (minutes)',
    steps: 'Steps',
    items: 'Items',
    attachments: 'Photos',
    label: 'Label',
    section: 'Section',
    unit: 'Unit',
    help: 'Help text',
    min: 'Minimum',
    max: 'Maximum',
    companyName: 'Company name',
    claimBusinessDays: 'Business days to tell the carrier',
    timeZone: 'Time zone'
  }
};
