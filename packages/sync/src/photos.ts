import type { Body, Instant, Task, UploadFile } from '@ovens/domain';
import type { Intent } from './submit';

/** An image that is safely on the phone, under the id that its attachment will have. */
export interface KeptPhoto extends UploadFile {
  id: string;
  /** When it was taken or added, by the server's clock as the phone reckons it. Its form may be submitted much later. */
  takenAt?: Instant;
}

export type Filing = Pick<Body<'attach'>, 'itemId' | 'purpose' | 'inspectionId'>;

export function attachIntent(
  task: Pick<Task, 'id' | 'unitId' | 'attempt'>,
  { id, path, name, takenAt, itemId, purpose, inspectionId }: KeptPhoto & Filing
): Intent {
  return {
    type: 'attach',
    id,
    unitId: task.unitId,
    body: { taskId: task.id, attempt: task.attempt, itemId, purpose, inspectionId, reckonedAt: takenAt },
    file: { path, name }
  };
}
