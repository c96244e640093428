import { DEALERS } from './office';
import { fails, fieldsOf, isOpen } from './reading';

/** There are few values, so that colleagues often give the same one. */
const GOOD = { heat: ['250', '260,5', '270'], leak: ['0', '5'] };
const BAD = { heat: ['249.99', '271', '271', '271'], leak: ['5.01'] };

const FORWARD = {
  production: (task) => (task.status === 'rejected' ? 'retest' : 'pass'),
  crating: (task) => (task.status === 'pending' ? 'start' : 'confirm'),
  accounting: (task) => (task.status === 'rejected' ? 'reopen' : 'verify'),
  shipping: (task) => (task.sealed ? 'deliver' : 'dispatch'),
  installation: (task) => (task.status === 'rejected' ? 'resume' : task.sealed ? 'handover' : 'complete'),
  commissioning: (task) => (task.status === 'rejected' ? 'resume' : 'handover')
};
const BACKWARD = { production: 'fail', accounting: 'reject', installation: 'stop', commissioning: 'stop' };

/** The fields that a stage needs before its verdict, with the values that people put in them. */
const FIELDS = {
  accounting: { invoiceNo: ['I-1'], amount: ['10.25', '20.75'], currency: ['USD'] },
  shipping: { carrier: ['Freight'], trackingNo: ['TRK1', 'TRK2'] }
};

/** Whether it is entered with the keyboard, and so can be left unfinished. */
export const isTyped = ({ kind, field, typed }) =>
  typed !== null && (kind === 'comment' || kind === 'field' || (kind === 'answer' && field in GOOD));

function answer({ chance, pick }, { stage }, item, bad) {
  const values = item.kind === 'bool' ? [String(!bad)] : (bad ? BAD : GOOD)[item.key];
  return { kind: 'answer', stage, field: item.key, typed: chance(4) ? null : pick(values) };
}

function delivery({ chance }, person, task) {
  const { stage } = task;
  const own = task.attachments.findLast(({ by, itemId }) => by.id === person.id && !itemId);
  if (person.role !== 'dealer' && task.status !== 'approved' && chance(50))
    return { kind: 'action', stage, action: 'deliver' };
  if (!own && chance(60)) return { kind: 'photo', stage };
  return { kind: 'inspection', stage, damaged: Boolean(own) && chance(50), photoIds: own ? [own.id] : [] };
}

/** On a flawed oven, whoever is the first on their phone to do that check mostly finds it failing. */
function nextStep(random, task, flaw) {
  const { stage, items, attachments } = task;
  if (isOpen(task) && !task.sealed) {
    const due = items.filter((item) => (item.required && item.value === null) || fails(item, item.value));
    if (due.length && random.chance(95)) {
      const item = random.pick(due);
      return answer(random, task, item, random.chance(item.key === flaw && item.value === null ? 80 : 6));
    }
    const unpictured = items.find(
      ({ id, photo }) => photo === 'required' && !attachments.some(({ itemId }) => itemId === id)
    );
    if (unpictured && random.chance(95)) return { kind: 'photo', stage, itemKey: unpictured.key };
    const blank = Object.keys(FIELDS[stage] ?? {}).find((field) => !fieldsOf(task)[field]);
    if (blank) return { kind: 'field', stage, field: blank, typed: random.pick(FIELDS[stage][blank]) };
  }
  const action = FORWARD[stage](task);
  if (action !== 'handover') return { kind: 'action', stage, action };
  const signature = attachments.find(({ purpose }) => purpose === 'signature');
  return signature ? { kind: 'handover', stage, signatureId: signature.id } : { kind: 'photo', stage, signature: true };
}

function adminWork({ below, pick }, { unit }, tag) {
  const roll = below(100);
  const finished = unit.stages.commissioning?.status === 'approved';
  if (unit.holds.length && roll < 90) return { kind: 'release', holdId: pick(unit.holds).id };
  if (roll < (finished ? 40 : 4)) return { kind: 'sendBack' };
  if (roll < 6) return { kind: 'unitField', field: 'site', typed: tag };
  if (roll < 14) return { kind: 'unitField', field: 'dealerId', typed: DEALERS.find((id) => id !== unit.dealerId) };
  if (roll < 40 && !unit.tested)
    return { kind: 'unitField', field: 'fuel', typed: unit.fuel === 'propane' ? 'natural' : 'propane' };
  return null;
}

/** The task that a person turns to: mostly the first that is not done, so that colleagues meet on it. */
export function chooseTask({ chance, pick }, file) {
  const tasks = Object.values(file?.tasks ?? {}).filter(({ reach }) => reach !== 'withdrawn');
  const open = tasks.filter(({ status, reach, stage }) => {
    const unpaid = stage === 'shipping' && file.tasks.accounting && file.tasks.accounting.status !== 'approved';
    return status !== 'approved' && !unpaid && (reach === 'reached' || stage === 'installation');
  });
  if (open.length && chance(95)) return chance(40) ? open[0] : pick(open);
  return tasks.at(-1);
}

/** Something that a person might do next: mostly the task's next step, often a second look, sometimes a setback.
 * Null if their screen offers them nothing. */
export function plan({ random, flaw }, profile, file, task, tag) {
  const { stage } = task;
  const roll = random.below(100);
  const forAdmin = profile.role === 'admin' && adminWork(random, file, tag);
  if (forAdmin) return forAdmin;
  if (stage === 'shipping' && task.sealed && (roll > 5 || profile.role === 'dealer'))
    return delivery(random, profile, task);
  if (profile.role === 'dealer' || (task.status === 'approved' && roll > 15)) return null;
  if ((!isOpen(task) || task.sealed) && random.chance(80)) return nextStep(random, task, flaw);
  if (roll < 1) return { kind: 'hold' };
  if (roll < 2) return { kind: 'unassign', stage };
  if (roll < 6) return { kind: 'field', stage, field: 'notes', typed: tag };
  if (roll < 9 && BACKWARD[stage]) return { kind: 'action', stage, action: BACKWARD[stage] };
  if (roll < 12 && task.items.length)
    return { kind: 'comment', stage, itemKey: random.pick(task.items).key, typed: tag };
  if (roll < 24 && task.items.length) return answer(random, task, random.pick(task.items), random.chance(45));
  return nextStep(random, task, flaw);
}
