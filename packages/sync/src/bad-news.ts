import { badNewsIn, condemns, needsHold, requestFor, stampOf, type Body, type Task } from '@ovens/domain';
import type { Edit } from './edit';
import type { Replica } from './replica';

/** All that these edits say against a task, as one edit. Version 0 is always stale, so it applies nothing. */
function newsOf(task: Task, edits: Edit[]): Body<'editTask'> {
  const bodies = edits.flatMap(({ command }) => (command.type === 'editTask' ? [command.body] : []));
  const answers = bodies.flatMap((body) => body.answers ?? []).filter(({ value }) => value !== undefined);
  return {
    version: 0,
    answers: [...new Map(answers.map((answer) => [answer.itemId, answer])).values()],
    action: bodies.findLast(({ action }) => condemns(task, action))?.action
  };
}

/** Requests that tell the server of bad news that is stuck here under "Not applied", so that it holds the unit. */
export function untoldBadNews({ outbox, cache, context }: Replica) {
  return outbox.allSetbacks().flatMap((setback) => {
    const edits = outbox.editsOf(setback);
    return [...new Set(edits.map(({ subject }) => subject))].flatMap((taskId) => {
      const task = cache.get('task', taskId);
      const own = edits.filter((edit) => edit.subject === taskId);
      if (!task || own.every(({ id }) => setback.reportedIds.includes(id))) return [];
      const body = newsOf(task, own);
      if (!needsHold(task, body.action) || !badNewsIn(task, body, stampOf(context())).length) return [];
      const request = requestFor({ type: 'editTask', id: taskId, unitId: task.unitId, body });
      return [{ setbackId: setback.id, editIds: own.map(({ id }) => id), request }];
    });
  });
}

export async function markTold({ outbox }: Replica, setbackId: string, editIds: string[]): Promise<void> {
  const setback = outbox.setback(setbackId);
  if (setback) await outbox.park({ ...setback, reportedIds: [...setback.reportedIds, ...editIds] });
}
