import { attachmentsOf, canWork, isAdmin, tasksIn } from '../access';
import type { Command } from '../api/commands';
import { attachmentUrl } from '../ids';
import { LIMITS } from '../limits';
import type { Actor, Attachment, Stage, Task } from '../model';
import { forbidden, invalidField, notFound, refuse } from '../refusal';
import { isClosed } from './actions';
import type { UnitUpdate } from './unit-update';
import { assertWorkable } from './workable';

/** A photo goes to the attempt in which it was taken, even if that has been frozen since. */
export function attach(update: UnitUpdate, stage: Stage, { id, body }: Command<'attach'>): void {
  const { actor, inked = false, provisional = false } = update.context;
  const task = update.task(stage);
  const { itemId = null, purpose = 'photo' } = body;
  const attempt = body.attempt ?? task.attempt;
  const current = attempt === task.attempt;
  const frozen = task.attempts.findLast((earlier) => earlier.number === attempt);
  if (current) assertWorkable(update, task);
  else if (!frozen) throw invalidField('attempt', 'unknown_attempt');

  const home = current || !frozen ? task : frozen;
  const items = [
    ...(actor.role === 'dealer' ? [] : home.items),
    ...(home.inspectionItems ?? task.inspectionItems ?? [])
  ];
  if (itemId && !items.some((item) => item.id === itemId)) throw invalidField('itemId', 'unknown_item');
  if (attachmentsOf(task).some((photo) => photo.id === id)) throw refuse('id_taken');
  if (home.attachments.length >= LIMITS.photosPerTask) {
    throw invalidField('attachments', 'too_many', { max: LIMITS.photosPerTask });
  }
  if (purpose === 'signature' && !inked) throw invalidField('file', 'no_ink');

  const photo: Attachment = {
    id,
    taskId: task.id,
    url: attachmentUrl(id),
    itemId,
    attempt,
    purpose,
    inked,
    by: update.stamp.by,
    dealerId: actor.role === 'dealer' ? actor.dealerId : null,
    doneAt: update.stamp.doneAt,
    uploadedAt: update.stamp.at,
    pending: provisional,
    later: !current || isClosed(task)
  };
  const alsoFrozen = !current || task.result !== null;
  update.annotate(stage, {
    attachments: current ? [...task.attachments, photo] : task.attachments,
    attempts: task.attempts.map((earlier) =>
      alsoFrozen && earlier === frozen ? { ...earlier, attachments: [...earlier.attachments, photo] } : earlier
    )
  });
  update.log('photo_added', { stage, audience: 'stage' });
}

/** Whoever took a photo, or an admin, may take it off a checklist that is still open and was never frozen with it. */
export const canDetach = (actor: Actor, task: Task, photo: Attachment) =>
  (photo.by.id === actor.id || isAdmin(actor)) &&
  !task.sealed &&
  !isClosed(task) &&
  !task.attempts.some((attempt) => attempt.attachments.some(({ id }) => id === photo.id));

export function detach(update: UnitUpdate, { id }: Command<'detach'>): void {
  const task = tasksIn(update).find((candidate) => attachmentsOf(candidate).some((photo) => photo.id === id));
  const photo = task && attachmentsOf(task).find((candidate) => candidate.id === id);
  if (!task || !photo || !canWork(update.context.actor, task.stage)) throw notFound();
  const { actor } = update.context;
  if (photo.by.id !== actor.id && !isAdmin(actor)) throw forbidden();
  if (!canDetach(actor, task, photo)) throw refuse('checklist_locked');
  update.annotate(task.stage, { attachments: task.attachments.filter((other) => other !== photo) });
  update.log('photo_removed', { stage: task.stage, audience: 'stage' });
}
