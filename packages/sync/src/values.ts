import { type ChecklistItem, type Command, type Task, type Unit } from '@ovens/domain';
import { isVerdict, type Edit } from './edit';
import { taskIn, type LaneState } from './replay';

type Values = Record<string, string | null>;

const asText = (value: unknown) => (Array.isArray(value) ? value.join('\n') : String(value ?? '')) || null;
const flatten = (record: object | null | undefined): Values =>
  Object.fromEntries(Object.entries(record ?? {}).map(([key, value]) => [key, asText(value)]));

const COMMENT = '#comment';

function taskValues({ attempt, items, notes, shipment, payment }: Task, { customer, dealerId }: Unit): Values {
  const { carrier, trackingNo } = shipment ?? {};
  const { invoiceNo, amount, currency } = payment ?? {};
  const values = flatten({
    attempt,
    notes,
    carrier,
    trackingNo,
    invoiceNo,
    amount,
    currency,
    ...(payment && { customer, dealerId })
  });
  for (const { id, value, comment } of items) Object.assign(values, { [id]: value, [id + COMMENT]: comment ?? null });
  return values;
}

/** What a person can read on a task or another record, by item id or field name. */
function valuesOf(state: LaneState, subject: string): Values {
  const task = taskIn(state, subject);
  return task && state.file
    ? taskValues(task, state.file.unit)
    : flatten(state.entries[subject] ?? state.recipe ?? state.file?.unit);
}

/** The values that a command writes. */
export function valuesIn(command: Command): Values {
  if (command.type === 'editTask') {
    const { answers = [], notes, shipment, payment } = command.body;
    const given = answers.flatMap(({ itemId, value, comment }) => [
      [itemId, value],
      [itemId + COMMENT, comment]
    ]);
    const written = [...given, ...Object.entries({ notes, ...shipment, ...payment })];
    return flatten(Object.fromEntries(written.filter(([, value]) => value !== undefined)));
  }
  const { doneAt, version, ...fields } = command.body as { doneAt?: string; version?: number };
  return command.type.startsWith('edit') ? flatten(fields) : {};
}

export function seenBy(command: Command, subject: string, shown: LaneState): Values {
  const touched = Object.keys(valuesIn(command));
  if (!touched.length && !isVerdict({ command })) return {};
  const values = valuesOf(shown, subject);
  return isVerdict({ command }) ? values : Object.fromEntries(touched.map((key) => [key, values[key] ?? null]));
}

export interface Difference {
  /** The checklist item, or else the name of a field. */
  about: ChecklistItem | string;
  comment: boolean;
  /** What this person wrote, or else saw. */
  mine: string | null;
  theirs: string | null;
  /** Reapplying writes `mine` over `theirs`. */
  clash: boolean;
}

/** What others have changed under these edits: every clash and, if there is a verdict among them, everything. */
export function differences(edits: Edit[], subject: string, confirmed: LaneState): Difference[] {
  const own = edits.filter((edit) => edit.subject === subject);
  const seen: Values = Object.assign({}, ...own.map((edit) => edit.seen).reverse());
  const written: Values = Object.assign({}, ...own.map((edit) => valuesIn(edit.command)));
  const items = taskIn(confirmed, subject)?.items ?? [];
  return Object.entries(valuesOf(confirmed, subject)).flatMap(([key, theirs]) => {
    const clash = key in written;
    const mine = (clash ? written[key] : seen[key]) ?? null;
    const shown = key in seen || own.some(isVerdict);
    if (!shown || theirs === (seen[key] ?? null) || theirs === mine) return [];
    const about = items.find(({ id }) => id === key || id + COMMENT === key) ?? key;
    return [{ about, comment: key.endsWith(COMMENT), mine, theirs, clash }];
  });
}
