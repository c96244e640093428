import { scopeKeyOf, type Actor } from '@ovens/domain';
import { joinChanges } from '../common/json';
import type { Db } from '../shared/database/schema';
import { changesByUnit } from './changes';

const MOST_BYTES = 4 * 2 ** 20;

/** A task that changed, with the counter's value for it and for its unit, as read in this pull. */
export interface ChangedTask {
  taskId: string;
  unitId: string;
  seq: number;
  unitSeq: number | null;
}

/**
 * One answer is pulled by every phone at its stage, so it is made ready to send once. Bytes are kept under the reader's
 * scope and the exact writes that they came from, and a pull asks only for writes that it has just read as current.
 */
export class SentTasks {
  private kept = new Map<string, Buffer>();
  private bytes = 0;

  /** These tasks, each with its unit. */
  async changes(db: Db, actor: Actor, epoch: string, tasks: ChangedTask[]): Promise<Buffer[]> {
    if (this.bytes > MOST_BYTES) [this.kept, this.bytes] = [new Map(), 0];
    const { kept } = this;
    const reader = `${epoch} ${scopeKeyOf(actor)}`;
    const keys = new Map<string, string>();
    for (const { unitId, unitSeq, seq } of tasks)
      keys.set(unitId, `${seq} ${keys.get(unitId) ?? `of ${unitSeq} ${reader}`}`);

    const missing = tasks.filter(({ unitId }) => !kept.has(keys.get(unitId) ?? ''));
    const unitIds = [...new Set(missing.map(({ unitId }) => unitId))];
    const loaded = await changesByUnit(
      db,
      actor,
      unitIds,
      missing.map(({ taskId }) => taskId)
    );
    return [...keys].flatMap(([unitId, key]) => {
      const bytes = kept.get(key) ?? joinChanges(loaded.get(unitId) ?? []);
      if (!kept.has(key)) this.bytes += bytes.length;
      kept.set(key, bytes);
      return bytes.length ? [bytes] : [];
    });
  }
}
