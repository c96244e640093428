// 1.0.0 guarded an edit by its record's version. These give it the guards of today, from what its author was shown.
import {
  asText,
  commentKeyOf,
  digestOf,
  parseTaskId,
  shownInFormat1,
  STATEMENT_FORMATS,
  type Command,
  type UnitFile,
  type Values
} from '@ovens/domain';
import type { Edit } from '../edit';
import { ruleOf, valuesWritten } from '../edit-rules';
import { withBody } from '../guards';
import type { LaneState } from '../replay';
import type { Replica } from '../replica';
import { editFor, partsOf, type Intent } from '../submit';
import type { Edit1 } from './format-1';

const intentsOf = ({ command, seen }: Edit1): Intent[] => {
  if (command.type !== 'editTask') return [withBody(command, { version: undefined })];
  const { answers = [], version, doneAt, attempt, ...others } = command.body;
  const guarded = answers.map((answer) => ({
    ...answer,
    was: seen[answer.itemId] ?? null,
    commentWas: seen[commentKeyOf(answer.itemId)] ?? null
  }));
  const intents: Intent[] = [{ ...command, type: 'answer', body: { doneAt, attempt, answers: guarded } }];
  if (Object.keys(others).length) intents.push({ ...command, body: { doneAt, attempt, ...others } });
  return intents.flatMap(partsOf);
};

/**
 * What a verdict covered, once the phone no longer holds its record as the person saw it. 1.0.0 noted neither photos nor
 * rejections, so they count as unseen, and the person is asked to review any that there are.
 */
function coveredAsNoted(now: Values, { attempt, ...noted }: Values): Values {
  if (!('notes' in now)) return {};
  const { serial = null, model = null, fuel = null } = now;
  const texts = Object.entries(noted).map(([key, value]) => [key, asText(value)]);
  return { serial, model, fuel, ...Object.fromEntries(texts) };
}

/**
 * Names the parts of the statement that were shown, if they can be rebuilt to the signed digest. Without them a
 * corrected address would void the signature, and so would a colleague's comment, which 1.0.0 wrote over and 2.0.0 keeps.
 */
function withStatementShown(command: Command<'handover'>, file: UnitFile | null): Command {
  const { taskId, language = 'en', digest } = command.body;
  const stage = parseTaskId(taskId)?.stage;
  if (!file || !stage) return command;
  const now = shownInFormat1(file, stage);
  const items = now.stages.flatMap((signed) => file.tasks[signed]?.items ?? []);
  const comments = items.flatMap(({ id, comments = [] }) =>
    comments.slice(-1).map(({ text }) => ({ itemId: id, text }))
  );
  const shown = { ...now, comments };
  const isSigned = digestOf(STATEMENT_FORMATS[1]?.build(file, shown, language)) === digest;
  return isSigned ? withBody(command, { statementFormat: 1, shown }) : command;
}

function guarded(intent: Intent, old: Edit1, state: LaneState, readerId: string, movedOn: boolean): Intent {
  const now = ruleOf(intent).covers?.(state, intent, readerId);
  if (now) {
    const command = intent.type === 'handover' ? withStatementShown(intent, state.file) : intent;
    return { ...command, shown: movedOn ? coveredAsNoted(now, old.seen) : now };
  }
  const fields = Object.keys(valuesWritten(intent));
  if (intent.type === 'answer' || !fields.length || old.base === null) return intent;
  // A form noted its values at Save, which may have been after a colleague's change arrived behind it.
  const noted = movedOn && intent.type !== 'editTask' ? {} : old.seen;
  return withBody(intent, { was: Object.fromEntries(fields.map((field) => [field, noted[field] ?? null])) });
}

/**
 * One old edit as today's edits, in its old place in the queue. The ids are the same each time.
 * @param before its lane with the edits before it.
 * @param movedOn whether the phone has pulled a later version of its record than the person was shown.
 */
export function editsFromFormat1(replica: Replica, old: Edit1, before: LaneState, movedOn: boolean): Edit[] {
  const { view, profile } = replica;
  let state = view.including(before, old.command);
  return intentsOf(old).map((intent, index) => {
    const whole = { ...guarded(intent, old, state, profile.id, movedOn), file: old.file, title: old.title };
    // It is kept as it is even if today's schema would refuse it, so that it can be read under "Not applied".
    const made = editFor(replica, { ...whole, asTyped: true }, state);
    // A verdict was given at its own `doneAt`, and must not be dated by the moment of this migration.
    const edit = { ...made, command: withBody(made.command, { reckonedAt: undefined }) };
    state = view.replay(state, edit.command).state;
    return { ...edit, id: index ? `${old.id}.${String(index).padStart(4, '0')}` : old.id, needs: old.needs };
  });
}
