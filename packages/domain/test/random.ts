import { uniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded choices. */
export function dice(seed) {
  let state = xoroshiro128plus(seed).jump();
  const below = (n) => {
    const [value, next] = uniformIntDistribution(0, n - 1, state);
    state = next;
    return value;
  };
  return { below, chance: (percent) => below(100) < percent, pick: (values) => values[below(values.length)] };
}

/** Short checklists that have one of everything that a gate looks at. */
export const SHORT_ITEMS = [
  { key: 'tight', label: 'Tight', kind: 'bool', required: true, photo: 'required' },
  { key: 'heat', label: 'Heat', kind: 'number', required: true, min: 250, max: 270 },
  { key: 'leak', label: 'Leak rate', kind: 'number', required: false, max: 5 },
  { key: 'tidy', label: 'Tidy', kind: 'bool', required: false }
];

const GOOD = { tight: ['true'], heat: ['250', '260,5', '270'], leak: ['0', '5', null], tidy: ['true', 'false'] };
const BAD = { tight: ['false', ' '], heat: ['249.99', '271', null], leak: ['5.01'], tidy: [null] };

const FORWARD = {
  production: (task) => (task.status === 'rejected' ? 'retest' : 'pass'),
  crating: (task) => (task.status === 'pending' ? 'start' : 'confirm'),
  accounting: (task) => (task.status === 'rejected' ? 'reopen' : 'verify'),
  shipping: (task) => (task.sealed ? 'deliver' : 'dispatch'),
  installation: (task) => (task.status === 'rejected' ? 'resume' : task.sealed ? 'handover' : 'complete'),
  commissioning: (task) => (task.status === 'rejected' ? 'resume' : 'handover')
};
const BACKWARD = { production: 'fail', accounting: 'reject', installation: 'stop', commissioning: 'stop' };

/** Something that a person might do to a task next: mostly its next step, often too early, sometimes a setback. */
export function randomWork({ below, chance, pick }, { unit }, task, tag) {
  const about = (type, id, body) => ({ type, id, unitId: unit.id, body });
  const edit = (body) => about('editTask', task.id, body);
  const photo = (body) => about('attach', tag, { taskId: task.id, attempt: task.attempt, ...body });
  const roll = below(100);

  if (roll < 3) return about('hold', tag, { reason: tag });
  if (roll < 30 && unit.holds.length) return about('releaseHold', pick(unit.holds).id, { note: tag });
  if (roll === 30) return about('sendBack', unit.id, { note: tag });
  if (roll === 31) return about('editUnit', unit.id, { site: tag, dealerId: pick(['D-1', 'D-2']) });
  if (roll === 32) return edit({ notes: tag });
  if (roll === 33) return about('assign', task.id, { assigneeId: null });
  if (roll < 37 && roll > 33) return edit({ action: { type: BACKWARD[task.stage] ?? 'pass', reason: tag } });
  if (task.stage === 'shipping' && task.sealed && chance(60)) {
    if (chance(30)) return photo({});
    const attachmentIds = task.attachments.slice(-1).map(({ id }) => id);
    return about('inspect', tag, {
      taskId: task.id,
      condition: chance(25) ? 'damaged' : 'ok',
      receiverName: tag,
      attachmentIds
    });
  }

  const open = !task.sealed && task.status !== 'rejected';
  const unsettled = task.items.filter(({ key, value }) => GOOD[key] && !GOOD[key].includes(value) && value !== '260.5');
  const item = chance(15) ? pick(task.items.filter(({ key }) => GOOD[key]).concat([undefined])) : unsettled[0];
  if (item && (open ? chance(85) : chance(5))) {
    return edit({ answers: [{ itemId: item.id, value: pick((chance(15) ? BAD : GOOD)[item.key]), comment: tag }] });
  }
  const pictured = task.items.find((candidate) => candidate.photo === 'required');
  if (open && pictured && !task.attachments.some(({ itemId }) => itemId === pictured.id) && chance(80))
    return photo({ itemId: pictured.id });

  const type = FORWARD[task.stage](task);
  if (type === 'handover') {
    const signature = task.attachments.find(({ purpose }) => purpose === 'signature');
    if (!signature) return photo({ purpose: 'signature' });
    return about('handover', tag, { taskId: task.id, customerName: tag, signatureId: signature.id });
  }
  return edit({
    payment: type === 'verify' && chance(80) ? { invoiceNo: 'I-1', amount: '10', currency: 'USD' } : undefined,
    shipment: type === 'dispatch' && chance(80) ? { carrier: 'Freight', trackingNo: 'TRK1' } : undefined,
    action: { type, reason: tag }
  });
}

const ORDER = ['production', 'crating', 'shipping', 'installation', 'commissioning'];

/** The gate stated a second time, on purpose, from raw values alone: why this task should not have got through. */
export function breaches(unit, task) {
  const found = unit.holds.length ? ['held'] : [];
  for (const { id, key, kind, required, value, min = -Infinity, max = Infinity, photo } of task.items) {
    if (required && (value === null || value === 'false')) found.push(`${key} is ${value}`);
    if (kind === 'number' && value !== null && !(Number(value) >= min && Number(value) <= max))
      found.push(`${key} is ${value}`);
    if (photo === 'required' && !task.attachments.some(({ itemId }) => itemId === id))
      found.push(`${key} has no photo`);
  }
  for (const stage of ORDER.slice(0, ORDER.indexOf(task.stage))) {
    const { status, sealed } = unit.stages[stage];
    if (status !== 'approved' && !(stage === 'installation' && sealed && status === 'in_progress'))
      found.push(`${stage} is ${status}`);
  }
  if (task.stage === 'shipping' && unit.stages.accounting.status !== 'approved') found.push('unpaid');
  if (task.stage === 'shipping' && !(task.shipment.carrier && task.shipment.trackingNo)) found.push('untracked');
  return found;
}
