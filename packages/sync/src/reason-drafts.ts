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

/** A task that a reason is for, with enough of its oven in case that has left the phone by the time it is read. */
type Subject = Pick<Task, 'id' | 'unitId' | 'stage' | 'attempt' | 'serial'>;

/** What the reason under a draft's key was asked for. */
interface Asked {
  key: string;
  type: ActionType;
  subjects: Subject[];
}

const ASKED = 'asked/';

/** The key under which the app's form keeps the fields `reason` and `category`, for a task or for a whole site. */
export const reasonKeyOf = (taskOrSiteId: string, type: ActionType) => `why/${taskOrSiteId}/${type}`;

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
  unitIds = () => this.all().flatMap(({ subjects }) => subjects.map(({ unitId }) => unitId));

  /** Call it as a reason's sheet opens. */
  open(key: string, type: ActionType, taskIds: readonly string[]): Promise<void> {
    this.inHand.add(key);
    const subjects = taskIds
      .flatMap((id) => this.replica.view.task(id) ?? [])
      .map(({ id, unitId, stage, attempt, serial }) => ({ id, unitId, stage, attempt, serial }));
    return this.drafts.set(ASKED + key, { key, type, subjects } satisfies Asked);
  }

  close(key: string): Promise<void> {
    this.inHand.delete(key);
    return this.replica.turn(async () => (this.replica.closed ? undefined : this.keepOvertaken(false)));
  }

  /**
   * Call it in a turn.
   * @param pulled only a pull shows that a task is gone. At any other time, another tab may be reloading the cache.
   */
  async keepOvertaken(pulled: boolean): Promise<void> {
    const { cache } = this.replica;
    if (!this.all().length || !cache.position.whole) return;
    await cache.openUnits(this.unitIds());
    for (const asked of this.all()) await this.settle(asked, pulled);
  }

  /** A site's reason is set aside for each oven as that one is overtaken, and stays a draft for the others. */
  private async settle(asked: Asked, pulled: boolean): Promise<void> {
    const { key, type, subjects } = asked;
    const { reason = '', category } =
      this.drafts.get<{ values: { reason?: string; category?: Category | null } }>(key)?.values ?? {};
    const action = { type, reason: reason.trim(), category };
    const isKnown = ({ id }: Subject) => pulled || this.replica.view.task(id) !== undefined;
    const movedOn = subjects.filter((subject) => isKnown(subject) && !this.isOffered(subject, type));
    const overtaken = movedOn.filter((subject) => !this.isOwnDoing(subject, action));
    const left = subjects.filter((subject) => !movedOn.includes(subject));
    const isInHand = this.inHand.has(key);

    if (isInHand) left.push(...overtaken);
    else if (action.reason) for (const subject of overtaken) await this.setAside(subject, action);

    if (!left.length) await this.drafts.setInTurn(key, undefined);
    if (!left.length || (!action.reason && !isInHand)) await this.drafts.setInTurn(ASKED + key, undefined);
    else if (left.length < subjects.length) await this.drafts.setInTurn(ASKED + key, { ...asked, subjects: left });
  }

  private isOffered({ unitId, stage }: Subject, type: ActionType): boolean {
    const { view, profile } = this.replica;
    const file = view.file(unitId);
    const task = file?.tasks[stage];
    if (!file || !task || !canWork(profile, stage)) return false;
    // No signature today is a button of the signing screen, and not of the task.
    return type === 'unsigned' ? takesAction(file.unit, task, type) : stepsOffered(profile, file, stage).includes(type);
  }

  /** The person has submitted this very reason, or has thought better of it and given another verdict. */
  private isOwnDoing({ id, unitId }: Subject, { type, reason }: Action): boolean {
    const last = this.replica.outbox
      .lane(unitId)
      .findLast(({ subject, command }) => command.type === 'handover' || (subject === id && 'action' in command.body));
    if (!last) return false;
    const done = last.command.type === 'editTask' ? last.command.body.action : undefined;
    return done?.type === type ? done.reason === reason : isVerdict(last.command) && !last.setback;
  }

  /** It can never be finished now, so a Fail or a Cannot proceed counts as bad news, and holds its oven. */
  private async setAside({ id, unitId, attempt, serial }: Subject, action: Action): Promise<void> {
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
