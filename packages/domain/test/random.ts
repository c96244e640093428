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

const options = (good, bad) => [{ label: good }, { label: bad, fails: true }];
const READINGS = { kind: 'readings', points: ['Top', 'Middle', 'Bottom'], min: 250, max: 270, maxSpread: 10 };

/** Those, and each newer kind of item, required and optional. */
export const EVERY_KIND = [
  ...SHORT_ITEMS,
  { key: 'belt', label: 'Belt', kind: 'number', required: true, min: 290, max: 310, allowNa: true },
  { key: 'flame', label: 'Flame', kind: 'choice', required: true, options: options('Blue', 'Yellow') },
  { key: 'door', label: 'Door', kind: 'choice', required: false, options: options('Shuts', 'Sticks') },
  { key: 'decks', label: 'Decks', required: true, leastPoints: 2, ...READINGS },
  { key: 'zones', label: 'Zones', required: false, ...READINGS },
  { key: 'soak', label: 'Soak', kind: 'timer', required: true, leastSeconds: 300 },
  { key: 'burn', label: 'Burn-in', kind: 'timer', required: false, leastSeconds: 300 }
];

/** Timed steps must fall between the making of the oven, at 09:00, and the work. */
export const WORK_TIME = '2027-01-06T09:20:00.000Z';
const timed = (start, rest) => `2027-01-06T${start}:00.000Z/${rest}`;
export const GOOD = {
  tight: ['true'],
  heat: ['250', '260,5', '270'],
  leak: ['0', '5', null],
  tidy: ['true', 'false'],
  belt: ['300', 'n/a'],
  flame: ['Blue'],
  door: ['Shuts', null],
  decks: ['250;260', ';270;260', '255;256;257'],
  zones: ['260;265;270', null],
  soak: [timed('09:10', 'PT300S'), timed('09:10', 'PT600S')],
  burn: [timed('09:10', 'PT300S'), null]
};
export const BAD = {
  tight: ['false', ' ', 'n/a'],
  heat: ['249.99', '271', null, 'n/a'],
  leak: ['5.01'],
  tidy: [null],
  belt: ['311', null],
  flame: ['Yellow', 'Green', 'n/a'],
  door: ['Sticks'],
  decks: ['250;260.01', '265;270.5', '260', '260;260;260;260'],
  zones: ['260;260', '249;250;251', '250;255;261'],
  soak: [timed('09:10', 'PT299S'), timed('09:10', '..'), timed('09:19', 'PT300S'), '300'],
  burn: [timed('09:10', 'PT0S'), timed('09:10', '..')]
};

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

const within = (reading, { min = -Infinity, max = Infinity }) => Number(reading) >= min && Number(reading) <= max;

/** Whether a raw value may pass, for each kind. It uses nothing of the rulebook. */
const PASSES = {
  bool: (value, { required }) => value === 'true' || (value === 'false' && !required),
  number: within,
  text: () => true,
  choice: (value, { options }) => options.some(({ label, fails }) => label === value && !fails),
  readings(value, item) {
    const taken = value.split(';').filter(Boolean).map(Number);
    const enough = taken.length >= (item.leastPoints ?? item.points.length) && taken.length <= item.points.length;
    const close = Math.max(...taken) - Math.min(...taken) <= (item.maxSpread ?? Infinity);
    return enough && close && taken.every((reading) => within(reading, item));
  },
  timer(value, { leastSeconds }, task) {
    const [start, length] = value.split('/');
    const seconds = Number(length.slice(2, -1));
    return (
      length !== '..' && seconds >= leastSeconds && Date.parse(start) + seconds * 1000 <= Date.parse(task.updatedAt)
    );
  }
};

/** The gate stated a second time, on purpose, from raw values alone: why this task should not have got through. */
export function breaches(unit, task) {
  const found = unit.holds.length ? ['held'] : [];
  for (const item of task.items) {
    const { id, key, kind, required, value, photo, allowNa } = item;
    if (value === 'n/a' && allowNa) continue;
    if (value === null ? required : !PASSES[kind](value, item, task)) found.push(`${key} is ${value}`);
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
