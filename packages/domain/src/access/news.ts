import { taskIdOf } from '../ids';
import { sayHistory, sayNotice } from '../messages';
import type { Actor, HistoryEvent, HistoryLine, Instant, Notice, Notification } from '../model';
import { canWork, isOwnDealer, isStaff, seesStanding, stagesOf } from './scope';

/** A line of history as this reader gets it, or null. The caller has checked `canSeeUnit`. */
export function viewEvent(actor: Actor, id: string, event: HistoryEvent): HistoryLine | null {
  const { audience, dealerId } = event;
  const inStage = event.stage === null || canWork(actor, event.stage);
  const toDealer = audience === 'dealer' && isOwnDealer(actor, dealerId);
  const toStaff = audience === 'stage' ? inStage : event.stage === null || seesStanding(actor, event.stage);
  if (isStaff(actor) ? !toStaff : !toDealer) return null;
  const { unitId, code, params, stage, by, doneAt, at } = event;
  const { detail = null, news } = isStaff(actor) && inStage ? event : {};
  return { id, unitId, code, params, stage, by, doneAt, at, message: sayHistory(event), detail, news };
}

/**
 * What one active user gets of a notice, or null. Nobody is told, through their role, of what they did themselves.
 * Someone outside the task's scope learns only the serial and the outcome.
 */
export function addressNotice(
  notice: Notice,
  from: Pick<Actor, 'id'>,
  to: Actor,
  id: string,
  now: Instant
): Notification | null {
  const byName = isStaff(to) && notice.userIds.includes(to.id);
  const byRole = (isStaff(to) && notice.roles.some((role) => role === to.role)) || isOwnDealer(to, notice.dealerId);
  if (!byName && (!byRole || to.id === from.id)) return null;

  const { code, stage, serial, unitId } = notice;
  const inScope = stage === null || stagesOf(to).includes(stage);
  const params = { serial, ...(stage && { stage }) };
  return {
    id,
    code,
    params,
    message: sayNotice({ code, params }),
    detail: inScope ? notice.detail : null,
    news: inScope ? notice.news : undefined,
    unitId,
    taskId: stage && inScope ? taskIdOf(unitId, stage) : null,
    createdAt: now,
    readAt: null
  };
}
