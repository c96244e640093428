import { STAGES, type Stage } from './model';

/** Ids made by a client never hold `~`, so derived ids can be taken apart again. */
export const ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;

export const taskIdOf = (unitId: string, stage: Stage) => `${unitId}~${stage}`;
export const itemIdOf = (ownerId: string, key: string) => `${ownerId}~${key}`;
/** The owner of the items of a Shipping task's delivery inspection. */
export const reportIdOf = (taskId: string) => `${taskId}~report`;
export const attachmentUrl = (id: string) => `/attachments/${id}`;

export function parseTaskId(taskId: string): { unitId: string; stage: Stage } | null {
  const [unitId, name, extra] = taskId.split('~');
  const stage = STAGES.find((candidate) => candidate === name);
  return unitId && stage && extra === undefined ? { unitId, stage } : null;
}
