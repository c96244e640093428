import { breaches } from '../../../../domain/test/random';
import { contentOf, differing, isOpen, opens, outcomeName, pictureOf, troubledBeside } from '../reading';

const GATES = ['pass', 'confirm', 'dispatch', 'complete'];
const UNDOING = ['retest', 'resume', 'reopen'];

function mayDo({ person, kind, stage }, { unit }) {
  if (person.role === 'dealer')
    return person.dealerId === unit.dealerId && stage === 'shipping' && ['photo', 'inspection'].includes(kind);
  if (stage) return opens(person, stage);
  return kind === 'hold' || person.role === 'admin';
}

/** A dealer has no part in the factory's checklists and photos, even those of their own earlier role. */
const hasPhoto = ({ person }, task, id) =>
  task.attachments.some((photo) => photo.id === id && (person.role !== 'dealer' || photo.dealerId === person.dealerId));
const hasItem = (task, key) => task.items.some((item) => item.key === key);

const isBlocked = (file, task) => breaches(file.unit, task).length > 0 || troubledBeside(file, task.stage).length > 0;

/** The task is no longer in the state in which the person chose their action, or no longer shows what it did. */
function hasMoved(deed, file, task) {
  const shown = deed.file.tasks[deed.stage];
  const step = ({ status, sealed }) => `${status === 'pending' ? 'in_progress' : status} ${Boolean(sealed)}`;
  if (step(task) !== step(shown)) return true;
  if (UNDOING.includes(deed.action)) return deed.lastOutcome !== outcomeName(task.attempts.at(-1));
  const isStrict = deed.kind === 'handover' || [...GATES, 'verify'].includes(deed.action);
  return isStrict && differing(deed.picture, pictureOf(file, task, deed.person)).length > 0;
}

const RULED_OUT = {
  answer: (deed, file, task) => deed.invalid || !isOpen(task) || task.sealed || !contentOf(file, deed),
  comment: ({ itemKey }, _file, task) => !isOpen(task) || task.sealed || !hasItem(task, itemKey),
  field: (_deed, _file, task) => !isOpen(task),
  photo: ({ itemKey, person }, _file, task) => itemKey && (person.role === 'dealer' || !hasItem(task, itemKey)),
  unassign: ({ person }, _file, task) =>
    task.status === 'approved' || (task.assigneeId && task.assigneeId !== person.id),
  action: (deed, file, task) =>
    hasMoved(deed, file, task) ||
    (!UNDOING.includes(deed.action) && !isOpen(task)) ||
    (GATES.includes(deed.action) && isBlocked(file, task)) ||
    (deed.action === 'verify' && !(task.payment.invoiceNo && task.payment.amount && task.payment.currency)) ||
    (deed.action === 'confirm' && task.status === 'pending') ||
    (deed.action === 'reopen' && file.unit.stages.shipping?.sealed),
  handover: (deed, file, task) =>
    hasMoved(deed, file, task) ||
    isBlocked(file, task) ||
    !hasPhoto(deed, task, deed.signatureId) ||
    signedPartsDiffer(deed.file, file),
  inspection: (deed, _file, task) => !task.sealed || deed.photoIds.some((id) => !hasPhoto(deed, task, id)),
  hold: () => false,
  release: ({ holdId }, { unit }) => !unit.holds.some(({ id }) => id === holdId),
  // A phone that was killed while it made room in its storage may lack the task until its next pull.
  sendBack: (_deed, { tasks }) => tasks.production?.status !== 'approved',
  unitField: ({ field }, { unit }) => field === 'fuel' && unit.tested
};

/** A signature also covers the open items, and the installation unless that has been signed for. */
function signedPartsDiffer(shown, file) {
  const answers = ({ tasks }) => JSON.stringify(tasks.installation?.items.map(({ value }) => value));
  const unseen = ({ id, closed }) => !closed && !shown.unit.openItems.some((open) => open.id === id && !open.closed);
  const isSigned = ({ tasks }) => tasks.installation?.status === 'approved';
  if (isSigned(shown) && !isSigned(file)) return true;
  return answers(shown) !== answers(file) || file.unit.openItems.some(unseen);
}

/** Whether something that a deed touches rules it out in this state of its unit, other than a clash in its own cell. */
export function isRuledOut(deed, file, onPhone = false) {
  const task = file?.tasks[deed.stage];
  if (!file || !mayDo(deed, file)) return true;
  const workable = task?.reach === 'reached' || (onPhone && task?.reach === 'ahead' && deed.stage === 'installation');
  if (deed.stage && (!workable || task.attempt !== deed.attempt)) return true;
  return Boolean(RULED_OUT[deed.kind](deed, file, task));
}
