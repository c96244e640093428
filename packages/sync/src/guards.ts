// What an edit tells the server of what its author saw.
import { colleagueAnsweredAt, digestOfValues, ownComment, type Answer, type Command, type Values } from '@ovens/domain';
import { ruleOf, valuesWritten } from './edit-rules';
import { taskIn, type LaneState } from './replay';

function guardedAnswer(answer: Answer, taskId: string, state: LaneState, readerId: string): Answer {
  const item = taskIn(state, taskId)?.items.find(({ id }) => id === answer.itemId);
  if (answer.value === undefined) return { commentWas: (item && ownComment(item, readerId)?.text) ?? null, ...answer };
  return { was: item?.value ?? null, wasAt: colleagueAnsweredAt(item, readerId), ...answer };
}

/** The values that stand where a command writes. */
export function valuesOverwritten(command: Command, state: LaneState): Values {
  const standing = ruleOf(command).standing?.(state, command) ?? {};
  return Object.fromEntries(Object.keys(valuesWritten(command)).map((key) => [key, standing[key] ?? null]));
}

export const withBody = <C extends Command>(command: C, changes: object): C => ({
  ...command,
  body: { ...command.body, ...changes }
});

/** The command with the values that it overwrites, taken from this state wherever it does not name them itself. */
export function withValuesSeen(command: Command, state: LaneState, readerId: string): Command {
  if (command.type === 'answer') {
    const answers = command.body.answers.map((answer) => guardedAnswer(answer, command.id, state, readerId));
    return withBody(command, { answers });
  }
  const was = valuesOverwritten(command, state);
  if (!Object.keys(was).length) return command;
  return withBody(command, { was: { ...was, ...('was' in command.body ? command.body.was : undefined) } });
}

/** The command as if its author had made it on this state. */
export function rebased(command: Command, state: LaneState, readerId: string): Command {
  if (command.type !== 'answer') return withValuesSeen(withBody(command, { was: undefined }), state, readerId);
  // An answer for a whole site becomes one for this oven, since its author has now looked at this one.
  const answers = command.body.answers.map(({ was, wasAt, groupId, ...answer }) => answer);
  return withValuesSeen(withBody(command, { answers }), state, readerId);
}

export const covering = (command: Command, seen: Values | undefined): Command =>
  seen ? withBody(command, { seen: digestOfValues(seen) }) : command;
