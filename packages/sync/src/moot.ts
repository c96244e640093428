// Edits that were not applied, and whose work has since gone through another way.
import { isSameValue, type ActionType, type Task } from '@ovens/domain';
import { attemptOf, isEntry, laneOf, type Edit } from './edit';
import { valuesWritten } from './edit-rules';
import { valuesOverwritten } from './guards';
import { taskIn } from './replay';
import type { Replica } from './replica';

const isApproved = ({ status }: Task) => status === 'approved';
const isSealed = ({ sealed, status }: Task) => sealed !== null && status !== 'rejected';

/** The steps that move an oven on. Any other carries a reason or a day of its own, which nobody else's can stand for. */
const ACHIEVED: Partial<Record<ActionType, (task: Task) => boolean>> = {
  pass: isApproved,
  confirm: isApproved,
  verify: isApproved,
  dispatch: isSealed,
  complete: isSealed
};

/** Whether the server's record already has all that this edit would put on it. Bad news never counts. */
export function isAchieved({ view }: Replica, edit: Edit): boolean {
  const { command, subject, news } = edit;
  const state = view.confirmed(laneOf(edit));
  const task = taskIn(state, subject);
  if (news || !task || attemptOf(command) !== task.attempt) return false;
  if (command.type === 'handover' || (command.type === 'attach' && command.body.purpose === 'signature')) {
    return Boolean(task.handover);
  }
  if (command.type === 'editTask' && command.body.action) return ACHIEVED[command.body.action.type]?.(task) ?? false;
  if (!isEntry(command) || !isSealed(task)) return false;
  const [written, standing] = [Object.entries(valuesWritten(command)), valuesOverwritten(command, state)];
  return written.length > 0 && written.every(([key, value]) => isSameValue(value, standing[key]));
}

/** An edit that was refused because a colleague had got there first stays, since its card is how the person learns so. */
export const mootEdits = (replica: Replica): Edit[] =>
  replica.outbox.all().filter((edit) => edit.setback && !edit.setback.forestalled && isAchieved(replica, edit));
