/** How the auditor reads a record. These are stated from raw values on purpose, so that no rule checks itself. */

const OPENS = {
  production: ['production'],
  crating: ['crating'],
  accounting: ['accounting'],
  shipping: ['shipping'],
  dealer: ['shipping'],
  technician: ['installation', 'commissioning']
};

export const opens = ({ role }, stage) => role === 'admin' || OPENS[role].includes(stage);

/** An answer as it is stored, given what was typed. */
export const cleaned = (typed) => typed?.trim().replace(',', '.') || null;

export function fails({ kind, required, min, max }, value) {
  if (value === null) return false;
  if (kind === 'bool') return required && value === 'false';
  return kind === 'number' && (Number(value) < (min ?? -Infinity) || Number(value) > (max ?? Infinity));
}

export const isOpen = (task) => task.status !== 'approved' && task.status !== 'rejected';

/** The tasks that stand in the way of another task's gate: those with a failing item, and those that are stopped. */
export const troubledBeside = (file, stage) =>
  Object.values(file.tasks).filter(
    (task) =>
      ![stage, 'accounting'].includes(task.stage) &&
      task.status !== 'approved' &&
      (task.status === 'rejected' || task.items.some((item) => fails(item, item.value)))
  );

/** The tasks that went through a gate between two states of a unit. */
export const clearedBetween = (before, after) =>
  Object.values(after.tasks).filter((task) => {
    const old = before.tasks[task.stage];
    if (task.stage === 'accounting') return false;
    return (task.sealed && !old?.sealed && task.result !== 'fail') || (task.handover && !old?.handover);
  });

const TASK_FIELDS = ['notes', 'carrier', 'trackingNo', 'invoiceNo', 'amount', 'currency'];
export const fieldsOf = ({ notes, shipment, payment }) => ({ notes, ...shipment, ...payment });

/** A cell is a place that holds one value: an item or a field of one attempt, or a field of the unit. */
export const cellOf = ({ unitId, stage, attempt, field }) => `${unitId}/${stage}/${attempt}/${field}`;

/** What a unit holds in the cell that a deed writes, or undefined if it has no such cell now. */
export function contentOf(file, { stage, attempt, field }) {
  if (!stage) return { value: file.unit[field] };
  const task = file.tasks[stage];
  if (task?.attempt !== attempt) return undefined;
  if (TASK_FIELDS.includes(field)) return { value: fieldsOf(task)[field] || null };
  const item = task.items.find(({ key }) => key === field);
  return item && { value: item.value, doneAt: item.doneAt, failing: fails(item, item.value) };
}

/** Comments may reach the server in another order than a phone showed them in. */
export const sortedComments = (text) => text?.split('\n').sort().join(' ') || null;

export const outcomeName = (frozen) => (frozen ? `${frozen.outcome} ${frozen.reason}` : null);

/** All that a person can read on a task when they give a verdict, by name. Their own decisions and photos are no news to them. */
export function pictureOf({ unit }, task, reader) {
  const picture = { outcome: outcomeName(task.attempts.findLast(({ by }) => by.id !== reader.id)) };
  const fields = fieldsOf(task);
  for (const field of TASK_FIELDS) picture[field] = fields[field] || null;
  for (const { key, value, comment } of task.items) {
    picture[key] = value;
    picture[`${key} comments`] = sortedComments(comment);
  }
  for (const { id, by, purpose } of task.attachments)
    if (by.id !== reader.id && purpose !== 'signature') picture[`photo ${id}`] = true;
  const ofUnit = task.stage === 'accounting' ? 'dealerId' : 'fuel';
  return { ...picture, [ofUnit]: unit[ofUnit] };
}

/** The names under which two pictures differ. */
export const differing = (a, b) =>
  Object.keys({ ...a, ...b }).filter((name) => (a[name] ?? null) !== (b[name] ?? null));

const VERDICTS = ['pass', 'fail', 'confirm', 'verify', 'reject', 'dispatch', 'complete', 'stop'];
export const isVerdict = ({ kind, action }) => kind === 'handover' || VERDICTS.includes(action);

/** Whether a deed is an answer, comment or field on the record that a verdict freezes. */
export const isEntryUnder = (verdict, deed) =>
  ['answer', 'comment', 'field'].includes(deed.kind) &&
  ['unitId', 'stage', 'attempt'].every((part) => deed[part] === verdict[part]);

/**
 * The one step that bad news lets by. What a technician finds in commissioning can reach that task only after their own
 * Mark complete has opened it. The news goes on holding the oven.
 */
export const opensCommissioningFor = (step, authorId, news) =>
  step?.action === 'complete' && step.person.id === authorId && news?.stage === 'commissioning';
