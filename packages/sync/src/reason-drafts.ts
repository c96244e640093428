import {
  canWork,
  refuse,
  stepsOffered,
  takesAction,
  type Action,
  type ActionType,
  type Category,
  type Task
} from '@ovens/domain';
import type { Drafts } from './drafts';
import { isVerdict } from './edit';
import type { Replica } from './replica';
import { editFor } from './submit';

/** The step that a reason is for, and its oven, in case that has left the phone by the time it is read. */
interface Asked extends Pick<Task, 'id' | 'unitId' | 'stage' | 'attempt' | 'serial'> {
  type: ActionType;
}

const ASKED = 'asked/';

/** The key under which the app's form keeps the fields `reason` and `category`. */
export const reasonKeyOf = (taskId: string, type: ActionType) => `why/${taskId}/${type}`;

/**
 * The reasons that a person has typed for a Fail, a Cannot proceed or the like, and not submitted. Once a colleague has
 * moved the task on, no button opens their sheet, so they move to "Not applied".
 */
export class ReasonDrafts {
  /** The keys whose sheets are open. The person can still finish those and submit them. */
  private readonly inHand = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly drafts: Drafts
  ) {}

  private all = () => this.drafts.keys(ASKED).flatMap((key) => this.drafts.get<Asked>(key) ?? []);
  unitIds = () => this.all().map(({ unitId }) => unitId);

  /** Call it as a reason's sheet opens. */
  async open(taskId: string, type: ActionType): Promise<void> {
    const key = reasonKeyOf(taskId, type);
    const task = this.replica.view.task(taskId);
    this.inHand.add(key);
    if (!task) return;
    const { id, unitId, stage, attempt, serial } = task;
    await this.drafts.set(ASKED + key, { id, unitId, stage, attempt, serial, type } satisfies Asked);
  }

  close(taskId: string, type: ActionType): Promise<void> {
    this.inHand.delete(reasonKeyOf(taskId, type));
    return this.replica.turn(async () => (this.replica.closed ? undefined : this.keepOvertaken(false)));
  }

  /**
   * Call it in a turn.
   * @param pulled only a pull shows that a task is gone. At any other time, another tab may be reloading the cache.
   */
  async keepOvertaken(pulled: boolean): Promise<void> {
    const { cache, view } = this.replica;
    const begun = this.all();
    if (!begun.length || !cache.position.whole) return;
    await cache.openUnits(this.unitIds());
    for (const asked of begun) {
      const key = reasonKeyOf(asked.id, asked.type);
      if (!pulled && !view.task(asked.id)) continue;
      const { reason = '', category } =
        this.drafts.get<{ values: { reason?: string; category?: Category | null } }>(key)?.values ?? {};
      const action = { type: asked.type, reason: reason.trim(), category };
      const isOvertaken = !this.isOffered(asked);
      const isOwnDoing = isOvertaken && this.isOwnDoing(asked, action);
      if (this.inHand.has(key) && !isOwnDoing) continue;
      if (isOvertaken && action.reason && !isOwnDoing) await this.setAside(asked, action);
      if (isOvertaken) await this.drafts.setInTurn(key, undefined);
      if (isOvertaken || !action.reason) await this.drafts.setInTurn(ASKED + key, undefined);
    }
  }

  private isOffered({ unitId, stage, type }: Asked): boolean {
    const { view, profile } = this.replica;
    const file = view.file(unitId);
    const task = file?.tasks[stage];
    if (!file || !task || !canWork(profile, stage)) return false;
    // No signature today is a button of the signing screen, and not of the task.
    return type === 'unsigned' ? takesAction(file.unit, task, type) : stepsOffered(profile, file, stage).includes(type);
  }

  /** The person has submitted this very reason, or has thought better of it and given another verdict. */
  private isOwnDoing({ id, unitId }: Asked, { type, reason }: Action): boolean {
    const last = this.replica.outbox
      .lane(unitId)
      .findLast(({ subject, command }) => command.type === 'handover' || (subject === id && 'action' in command.body));
    if (!last) return false;
    const done = last.command.type === 'editTask' ? last.command.body.action : undefined;
    return done?.type === type ? done.reason === reason : isVerdict(last.command) && !last.setback;
  }

  /** It can never be finished now, so a Fail or a Cannot proceed counts as bad news, and holds its oven. */
  private async setAside({ id, unitId, attempt, serial }: Asked, action: Action): Promise<void> {
    const { replica } = this;
    const { outbox, view, device } = replica;
    const at = device.now();
    const body = { attempt, action };
    const edit = editFor(
      replica,
      { type: 'editTask', id, unitId, body, title: serial, asTyped: true },
      view.state(unitId)
    );
    const setback = { status: 0, error: refuse('reason_overtaken').body, foreseen: false, at };
    await outbox.put([{ ...edit, id: outbox.nextId(at, device.newId()), needs: [], setback }]);
  }
}
