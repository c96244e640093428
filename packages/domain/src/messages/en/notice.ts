export const notice = {
  task_new: '{{serial}} is in the {{stage}} queue',
  imported: '{{serial}} and other imported units are in the {{stage}} queue',
  task_assigned: '{{serial}}: {{stage}} is assigned to you',
  failed: '{{serial}} failed its production test',
  payment_verified: '{{serial}}: payment verified',
  payment_rejected: '{{serial}}: payment rejected',
  payment_reopened: '{{serial}}: payment reopened',
  dispatched: '{{serial}} is on its way',
  stopped: '{{serial}}: {{stage}} cannot proceed',
  unsigned: '{{serial}}: the customer has not signed',
  damaged: '{{serial}} arrived damaged and is on hold',
  damage_decided: '{{serial}}: the factory has decided on the damage',
  held: '{{serial}} is on hold',
  released: '{{serial}}: a hold was released',
  sent_back: '{{serial}} was sent back to test',
  gate_refused: '{{serial}}: a hold stopped {{stage}}',
  signature_void: '{{serial}}: the record changed after the customer signed, so a new signature is needed'
};
