import {
  acceptsAnswers,
  canWork,
  colleagueAnsweredAt,
  commentKeyOf,
  fieldEdit,
  fieldValuesOf,
  isClosed,
  isSameValue,
  isWorkable,
  ownComment,
  parseTaskId,
  Refusal,
  type ChecklistItem,
  type Command,
  type Obstacle,
  type TaskField
} from '@ovens/domain';
import type { Drafts } from './drafts';
import { attemptOf, subjectOf } from './edit';
import type { Replica } from './replica';
import { obstacleFor } from './set-aside';
import { submit, type Intent } from './submit';

/** A place on a task where a person types: an item's value or comment, or a field. */
export type Spot = { taskId: string; attempt: number } & ({ itemId: string; comment?: boolean } | { field: TaskField });

export interface Typed {
  /** Tells it from earlier typing in the same place. Typing from 1.0.0 has none. */
  id?: string;
  spot: Spot;
  text: string;
  /** The saved value, and for an answer its item, as they were shown when the typing began. */
  was: string | null;
  item?: ChecklistItem;
  /** The unit's serial, in case the unit leaves the phone before this is saved. */
  title: string;
}

const PREFIX = 'typing/';

export function typingKeyOf(spot: Spot): string {
  const name = 'field' in spot ? spot.field : spot.comment ? commentKeyOf(spot.itemId) : spot.itemId;
  return `${PREFIX}${spot.taskId}/${spot.attempt}/${name}`;
}

const signatureOf = ({ id, spot, text }: Typed) => `${id ?? typingKeyOf(spot)} ${text}`;

const unitIdOf = ({ taskId }: Spot) => parseTaskId(taskId)?.unitId ?? '';

function intentFor({ spot, text, was, item, title }: Typed, authorId: string): Intent {
  const { taskId: id, attempt } = spot;
  const about = { id, unitId: unitIdOf(spot), title };
  if ('field' in spot) {
    return {
      type: 'editTask',
      ...about,
      body: { attempt, ...fieldEdit(spot.field, text), was: { [spot.field]: was } }
    };
  }
  const { itemId } = spot;
  const answer = spot.comment
    ? { itemId, comment: text.trim() || null, commentWas: was }
    : { itemId, value: text, was, wasAt: colleagueAnsweredAt(item, authorId) };
  return { type: 'answer', ...about, item, body: { attempt, answers: [answer] } };
}

/**
 * What a person is typing on a task, until it becomes an edit. The engine holds it, and not a screen, because it must
 * block a verdict and outlive a colleague's whether or not that screen is open.
 */
export class Typing {
  constructor(
    private readonly replica: Replica,
    private readonly drafts: Drafts
  ) {}

  get = (spot: Spot) => this.drafts.get<Typed>(typingKeyOf(spot));
  all = (): Typed[] => this.drafts.keys(PREFIX).flatMap((key) => this.drafts.get<Typed>(key) ?? []);
  unitIds = () => this.all().map(({ spot }) => unitIdOf(spot));

  private shownAt(spot: Spot): Omit<Typed, 'text'> {
    const task = this.replica.view.task(spot.taskId);
    const begun = { id: this.replica.device.newId(), spot, title: task?.serial ?? '' };
    if ('field' in spot) return { ...begun, was: (task && fieldValuesOf(task)[spot.field]) ?? null };
    const item = task?.items.find(({ id }) => id === spot.itemId);
    const was = spot.comment ? item && ownComment(item, this.replica.profile.id)?.text : item?.value;
    return { ...begun, was: was ?? null, item };
  }

  /** `get` has the text at once. This resolves when storage has it. */
  set = (spot: Spot, text: string) =>
    this.drafts.set(typingKeyOf(spot), { ...(this.get(spot) ?? this.shownAt(spot)), text });

  discard = (spot: Spot) => this.drafts.set(typingKeyOf(spot), undefined);

  /**
   * Makes an edit of the text. Text that is not valid stays as typing, and this rejects with the reason. So does text
   * whose task is not on show, without rejecting: a reload of the cache closes its field although nobody has left it.
   */
  save = (spot: Spot): Promise<void> => {
    const isOnShow = () => this.replica.view.task(spot.taskId) !== undefined;
    return isOnShow() ? this.replica.turn(async () => (isOnShow() ? this.commit(spot) : undefined)) : Promise.resolve();
  };

  /** Saves all typing on a task. Resolves with the reason for each text that is not valid. */
  async saveAll(taskId: string): Promise<{ spot: Spot; refusal: Refusal }[]> {
    const refused = [];
    for (const { spot } of this.all().filter((typed) => typed.spot.taskId === taskId)) {
      try {
        await this.save(spot);
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        refused.push({ spot, refusal });
      }
    }
    return refused;
  }

  /** Names the typing on the attempt that this verdict would freeze. */
  blockersOf = (verdict: Command): Obstacle[] =>
    this.all()
      .filter(({ spot }) => spot.taskId === subjectOf(verdict) && spot.attempt === attemptOf(verdict))
      .filter(({ text, was }) => !isSameValue(text, was))
      .map(({ spot, item }) => obstacleFor('own_input_unsaved', 'field' in spot ? spot.field : (item ?? spot.itemId)));

  /**
   * Drops typing that became an edit just before the app was closed. Saved again later, it would pass for the person's
   * last word. Call it in a turn, before anything is sent.
   */
  dropSaved(): void {
    const saved = new Set(this.replica.outbox.all().map(({ typedAs }) => typedAs));
    for (const typed of this.all()) if (saved.has(signatureOf(typed))) this.drafts.forget(typingKeyOf(typed.spot));
  }

  private isOvertaken(spot: Spot): boolean {
    const task = this.replica.view.task(spot.taskId);
    if (!task || task.attempt !== spot.attempt || !canWork(this.replica.profile, task.stage)) return true;
    if ('field' in spot) return isClosed(task) || !isWorkable(task, true);
    return !acceptsAnswers(task) || !task.items.some(({ id }) => id === spot.itemId);
  }

  /**
   * Moves typing that has no place left to be typed in to "Not applied", where it can be read. Call it in a turn.
   * @param pulled only a pull shows that a task is gone. At any other time, another tab may be reloading the cache.
   */
  async keepOvertaken(pulled: boolean): Promise<void> {
    const { cache, view } = this.replica;
    if (!cache.position.whole) return;
    await cache.openUnits(this.unitIds());
    for (const { spot } of this.all()) {
      if ((pulled || view.task(spot.taskId)) && this.isOvertaken(spot)) await this.commit(spot);
    }
  }

  private async commit(spot: Spot): Promise<void> {
    const typed = this.get(spot);
    if (!typed) return;
    await this.replica.cache.openUnits([unitIdOf(spot)]);
    const intent = {
      ...intentFor(typed, this.replica.profile.id),
      asTyped: this.isOvertaken(spot),
      typedAs: signatureOf(typed)
    };
    if (!isSameValue(typed.text, typed.was)) await submit(this.replica, [intent], this.blockersOf);
    // The person may have typed on meanwhile. That text now replaces what has just been saved.
    const { text } = this.get(spot) ?? typed;
    await this.drafts.setInTurn(typingKeyOf(spot), text === typed.text ? undefined : { ...this.shownAt(spot), text });
  }
}
