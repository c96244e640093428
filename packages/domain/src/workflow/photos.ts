import { attachmentsOf, canWork, isAdmin, tasksIn } from '../access';
import type { Command } from '../api/commands';
import { attachmentUrl } from '../ids';
import { LIMITS } from '../limits';
import { STAGE_RULES, type Actor, type Attachment, type DamageCase, type Stage, type Task } from '../model';
import { forbidden, invalidField, notFound, refuse } from '../refusal';
import { isClosed } from './actions';
import type { UnitUpdate } from './unit-update';
import { assertWorkable } from './workable';

function assertSupportsClaim({ context }: UnitUpdate, stage: Stage, damage: DamageCase | undefined): void {
  if (!canWork(context.actor, 'shipping')) throw forbidden();
  if (!damage || !STAGE_RULES[stage].delivers) throw invalidField('inspectionId', 'invalid');
}

/** A photo goes to the attempt in which it was taken, even if that has been frozen since. */
export function attach(update: UnitUpdate, stage: Stage, { id, body }: Command<'attach'>): void {
  const { actor, inked = false, provisional = false } = update.context;
  const task = update.task(stage);
  const { itemId = null, purpose = 'photo' } = body;
  const damage = purpose === 'claim' ? update.unit.damageCases.find(({ id }) => id === body.inspectionId) : undefined;
  const attempt = damage?.attempt ?? body.attempt ?? task.attempt;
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
  if (purpose === 'claim') assertSupportsClaim(update, stage, damage);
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
    ...(purpose === 'claim' && { inspectionId: body.inspectionId }),
    doneAt: update.stamp.doneAt,
    uploadedAt: update.stamp.at,
    pending: provisional,
    later: purpose !== 'claim' && (!current || isClosed(task))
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

/**
 * Whoever took a photo, or an admin, may take it off a checklist that is still open and was never frozen with it. What
 * supports a claim is no part of the task's record, so they may take that off at any time.
 */
export function canDetach(actor: Actor, task: Task, photo: Attachment): boolean {
  const isFrozen = task.attempts.some((attempt) => attempt.attachments.some(({ id }) => id === photo.id));
  const isOpen = !task.sealed && !isClosed(task) && !isFrozen;
  return (photo.by.id === actor.id || isAdmin(actor)) && (isOpen || photo.purpose === 'claim');
}

export function detach(update: UnitUpdate, { id }: Command<'detach'>): void {
  const task = tasksIn(update).find((candidate) => attachmentsOf(candidate).some((photo) => photo.id === id));
  const photo = task && attachmentsOf(task).find((candidate) => candidate.id === id);
  if (!task || !photo || !canWork(update.context.actor, task.stage)) throw notFound();
  const { actor } = update.context;
  if (photo.by.id !== actor.id && !isAdmin(actor)) throw forbidden();
  if (!canDetach(actor, task, photo)) throw refuse('checklist_locked');
  const without = (photos: Attachment[]) => photos.filter((other) => other.id !== id);
  update.annotate(task.stage, {
    attachments: without(task.attachments),
    attempts: task.attempts.map((earlier) =>
      earlier.attachments.includes(photo) ? { ...earlier, attachments: without(earlier.attachments) } : earlier
    )
  });
  update.log('photo_removed', { stage: task.stage, audience: 'stage' });
}
