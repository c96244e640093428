// The order in which edits go.
import { isSiteStage, STAGE_RULES, stageIn } from '@ovens/domain';
import type { Edit } from './edit';
import { ruleOf } from './edit-rules';
import type { Replica } from './replica';
import type { Trouble } from './replies';

export interface Failure {
  trouble: Trouble;
  tries: number;
}

/** Why an edit is still in the queue. */
export type Wait = { for: 'turn' | 'delivery' | 'earlier' | 'photo' } | ({ for: 'retry' } & Failure);

const isSiteWork = ({ command }: Edit) => ruleOf(command).atSite === true || isSiteStage(stageIn(command));
const isBackground = ({ command }: Edit) => ruleOf(command).pace === 'background';

/** The server takes work on an installation only once its oven has arrived. Later work at the site waits with it. */
export function awaitingDelivery({ cache }: Replica, queued: readonly Edit[]): Set<Edit> {
  const isAhead = ({ command }: Edit) => {
    const stage = command.type === 'assign' ? null : stageIn(command);
    const stages = cache.get('unit', command.unitId ?? '')?.stages;
    return stage !== null && STAGE_RULES[stage].workedAhead === true && stages?.[stage]?.reach === 'ahead';
  };
  const first = queued.findIndex(isAhead);
  return new Set(first < 0 ? [] : queued.slice(first).filter(isSiteWork));
}

/**
 * An edit follows what it needs. Unless it is urgent, it also follows every earlier edit of its lane, but for photos and
 * for work that awaits the delivery, since the edit that records the delivery may be behind that work.
 */
function follows(edit: Edit, earlier: Edit, undelivered: Set<Edit>): boolean {
  if (edit.needs.includes(earlier.id)) return true;
  return ruleOf(edit.command).pace !== 'urgent' && !isBackground(earlier) && !undelivered.has(earlier);
}

/** The edits of a lane that may be sent now. */
export function readyIn(replica: Replica, lane: string): Edit[] {
  const queued = replica.outbox.queuedIn(lane);
  const undelivered = awaitingDelivery(replica, queued);
  const isFirst = (edit: Edit) => !queued.some((other) => other.id < edit.id && follows(edit, other, undelivered));
  return queued.filter((edit) => !undelivered.has(edit) && isFirst(edit));
}

/** Each queued edit of a lane, with what it waits for. */
export function waitsIn(replica: Replica, lane: string, failures: ReadonlyMap<string, Failure>): [Edit, Wait][] {
  const queued = replica.outbox.queuedIn(lane);
  const undelivered = awaitingDelivery(replica, queued);
  const stuck: Edit[] = [];
  const waitOf = (edit: Edit): Wait => {
    if (undelivered.has(edit)) return { for: 'delivery' };
    const failure = failures.get(edit.id);
    if (failure) return { for: 'retry', ...failure };
    const blocker = stuck.find((earlier) => follows(edit, earlier, undelivered));
    if (!blocker) return { for: 'turn' };
    return { for: isBackground(blocker) ? 'photo' : 'earlier' };
  };
  return queued.map((edit) => {
    const wait = waitOf(edit);
    if (wait.for !== 'turn') stuck.push(edit);
    return [edit, wait];
  });
}
