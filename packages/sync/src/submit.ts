import {
  assertClear,
  badNewsIn,
  commandOf,
  COMMANDS,
  commentKeyOf,
  parseAnswer,
  sameName,
  serialTaken,
  taskIdIn,
  type ChecklistItem,
  type Command,
  type Obstacle,
  type Refusal,
  type UploadFile,
  type Values
} from '@ovens/domain';
import { isEntry, isVerdict, laneOf, subjectOf, type Edit } from './edit';
import { ruleOf, valuesWritten } from './edit-rules';
import { covering, withBody, withValuesSeen } from './guards';
import { isAchieved } from './moot';
import { supersededBy } from './overwrites';
import { taskIn, type LaneState } from './replay';
import type { Replica } from './replica';
import { discard, ownEntriesRefused } from './set-aside';

/**
 * A command as a screen gives it. Its `attempt` and `was` are taken from the phone's records unless it names them, as a
 * form must, since the records can change while it is open.
 */
export type Intent = Command & {
  file?: UploadFile;
  /** For a verdict: the `valuesCovered` that the person reviewed. It is refused if they no longer stand. */
  shown?: Values;
  /** For an answer: its item as the person saw it, in case it has left the checklist since. */
  item?: ChecklistItem;
  /** What to call its unit, in case that has left the phone. */
  title?: string;
  /** It is typing that something has overtaken. It is kept to be read, so its text need not be valid. */
  asTyped?: boolean;
  typedAs?: Edit['typedAs'];
};

/** Each answer, comment and action is an edit of its own, so that one which is refused takes no other with it. */
export function partsOf(intent: Intent): Intent[] {
  if (intent.type === 'answer') {
    return intent.body.answers
      .flatMap(({ comment, commentWas, ...answer }) => [
        ...(answer.value === undefined ? [] : [answer]),
        ...(comment === undefined ? [] : [{ itemId: answer.itemId, doneAt: answer.doneAt, comment, commentWas }])
      ])
      .map((answer) => withBody(intent, { answers: [answer] }));
  }
  if (intent.type !== 'editTask' || !intent.body.action || !Object.keys(valuesWritten(intent)).length) return [intent];
  const { action, attempt, doneAt } = intent.body;
  return [withBody(intent, { action: undefined }), { ...intent, body: { action, attempt, doneAt } }];
}

const asJson = <T>(value: T): T => JSON.parse(JSON.stringify(value));

function isReadable(command: Command, find: (itemId: string) => ChecklistItem | undefined): boolean {
  if (command.type !== 'answer') return COMMANDS[command.type].schema.isValidSync(command.body);
  return command.body.answers.every(({ itemId, value }) => {
    const item = find(itemId);
    return !item || !parseAnswer(item, value ?? null).problem;
  });
}

/** An intent that brings its own time was made earlier, so the present moment says nothing about it. */
const isTimed = (intent: Intent) => !intent.body.doneAt && ruleOf(intent).timed?.(intent) === true;

/** The edit that an intent makes on this state, without its place in the queue. */
export function editFor(replica: Replica, intent: Intent, state: LaneState): Omit<Edit, 'id' | 'needs'> {
  const { file, shown, item: itemShown, title, asTyped, typedAs, ...given } = intent;
  const { profile, device } = replica;
  const task = taskIn(state, taskIdIn(intent) ?? '');
  const dated = withBody<Command>(asJson(given), {
    doneAt: device.now(),
    reckonedAt: isVerdict(intent) || isTimed(intent) ? replica.reckonedNow() : undefined,
    attempt: task?.attempt,
    ...asJson(given.body)
  });
  const seen = shown ?? ruleOf(dated).covers?.(state, dated, profile.id);
  const guarded = asJson(covering(withValuesSeen(dated, state, profile.id), seen));
  const command: Command = asTyped ? guarded : commandOf(guarded.type, guarded.id, guarded.unitId, guarded.body);

  const items = itemShown ? [itemShown] : (task?.items ?? []);
  const answered = command.type === 'answer' ? command.body.answers.map(({ itemId }) => itemId) : [];
  const isNamed = (item: ChecklistItem) =>
    answered.includes(item.id) || seen?.[item.id] || seen?.[commentKeyOf(item.id)];
  const find = (itemId: string) => [...items, ...(task?.inspectionItems ?? [])].find((item) => item.id === itemId);
  return {
    command,
    subject: subjectOf(command),
    title: title ?? titleOf(state, command),
    about: ruleOf(command).about?.(state, command),
    questions: items.filter(isNamed).map(({ id, label, kind, unit }) => ({ id, label, kind, unit })),
    seen,
    file,
    typedAs,
    unreadable: (asTyped && !isReadable(command, find)) || undefined,
    news: badNewsIn(command, task?.attempt ?? 1, find, state.file?.unit.serial)[0]?.news
  };
}

function titleOf({ recipe, file }: LaneState, { type, body }: Command): string {
  if (type === 'createUnit') return body.serial;
  return type === 'createRecipe' ? body.title : (recipe?.title ?? file?.unit.serial ?? '');
}

function needsOf({ outbox }: Replica, command: Command, state: LaneState): string[] {
  const photoIds = ruleOf(command).photos?.(state, command) ?? [];
  const isNeeded = ({ file, command: { type, id } }: Edit) => (file ? photoIds.includes(id) : type === 'createUnit');
  return outbox
    .lane(laneOf({ command }))
    .filter(isNeeded)
    .map(({ id }) => id);
}

function assertSerialFree({ view }: Replica, command: Command): void {
  const serial = (command.type === 'createUnit' || command.type === 'editUnit') && command.body.serial;
  if (!serial) return;
  const holders = view.list('unit').filter((unit) => sameName(unit.serial, serial));
  if (holders.length && !holders.some(({ id }) => id === command.id)) throw serialTaken(serial);
}

/** Whether the person can mend what was refused by changing what they typed. */
const isBadInput = ({ status, body }: Refusal) =>
  status === 422 && body.issues !== undefined && body.code !== 'unknown_item';

/** What becomes of an edit that the rulebook refuses at once. Entries and bad news are kept, whatever overtook them. */
function fateOf(edit: Pick<Edit, 'command' | 'news'>, refusal: Refusal): 'queued' | 'set aside' | 'refused' {
  // A recall holds ovens that were finished too long ago to be on this phone.
  if (edit.command.type === 'hold' && edit.command.body.groupId && refusal.status === 404) return 'queued';
  const clashed = refusal.body.fields;
  if (clashed) return clashed.length < Object.keys(valuesWritten(edit.command)).length ? 'queued' : 'set aside';
  return (isEntry(edit.command) || edit.news) && !isBadInput(refusal) ? 'set aside' : 'refused';
}

const laneIn = (intents: Intent[]) => intents[0]?.unitId ?? intents[0]?.id ?? '';

/** The edits that intents would make, each with its fate. It saves nothing, and throws what `submit` would reject with. */
export function judge(replica: Replica, intents: Intent[], unsaved: (verdict: Command) => Obstacle[]) {
  const { outbox, view } = replica;
  const lane = laneIn(intents);
  let state = view.state(lane);
  return intents.flatMap(partsOf).map((intent) => {
    const before = view.including(state, intent);
    const edit = editFor(replica, intent, before);
    const { command } = edit;
    assertSerialFree(replica, command);
    if (isVerdict(command)) assertClear([...unsaved(command), ...ownEntriesRefused(outbox.setAsideIn(lane), edit)]);
    const { refusal, state: after } = view.replay(before, command);
    const fate = refusal ? fateOf(edit, refusal) : 'queued';
    if (fate === 'refused') throw refusal;
    if (fate === 'queued') state = after;
    return { edit, before, after: state, overtakenBy: fate === 'set aside' ? refusal : null };
  });
}

/**
 * Judges intents on one unit or recipe together, then saves them one by one. It resolves, with the edits' ids, only
 * once they are stored, and rejects with the `Refusal` that the server would give.
 * @param unsaved names the typing on a task that has not become an edit.
 */
export async function submit(replica: Replica, intents: Intent[], unsaved: (verdict: Command) => Obstacle[]) {
  const { cache, outbox, view, device } = replica;
  const lane = laneIn(intents);
  if (!cache.isOpened(lane)) await cache.openUnits([lane]);

  const ids: string[] = [];
  for (const { before, after, overtakenBy, ...step } of judge(replica, intents, unsaved)) {
    const id = outbox.nextId(device.now(), device.newId());
    const edit: Edit = { ...step.edit, id, needs: needsOf(replica, step.edit.command, before) };
    if (overtakenBy) {
      const { current, items, ...error } = overtakenBy.body;
      const forestalled = isAchieved(replica, edit) || undefined;
      const setback = { status: overtakenBy.status, error, foreseen: true, forestalled, at: device.now() };
      await outbox.put([{ ...edit, setback }]);
    } else {
      await outbox.append(edit);
      view.advance(lane, edit.command, after);
    }
    ids.push(id);
    // The new edit is saved, and hides the older values until they can be removed.
    await discard(replica, supersededBy(edit, outbox.setAsideIn(lane))).catch(() => undefined);
  }
  return ids;
}

/** For edits that are not verdicts, each on a unit of its own. */
export async function submitEach(replica: Replica, intents: Intent[]): Promise<void> {
  await replica.cache.openUnits(intents.flatMap(({ unitId }) => unitId ?? []));
  for (const intent of intents) await submit(replica, [intent], () => []);
}
