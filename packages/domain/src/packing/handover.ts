import type { Handover, Statement } from '../model';

type StatementList = Statement['checklists'][number];
type Line = StatementList['items'][number];

/** Each line after `items` holds only what differs from the line before it. */
type PackedList = StatementList & { following?: Partial<Line>[] };

/** A signed statement is the largest thing on a task, and most of its lines repeat each other's fields. */
export type PackedHandover = Omit<Handover, 'statement'> & {
  statement: Omit<Statement, 'checklists'> & { checklists: PackedList[] };
};

const fieldsOf = (line: Line) => Object.entries(line).filter(([, value]) => value !== undefined);
const shapeOf = (line: Line) => String(fieldsOf(line).map(([name]) => name));

function packList(list: StatementList): PackedList {
  const [first, ...rest] = list.items;
  // A line that lacked a field would inherit it, and the statement would no longer match its digest.
  if (!first || rest.some((line) => shapeOf(line) !== shapeOf(first))) return list;
  const following = rest.map((line, index) => {
    const before = new Map(fieldsOf(list.items[index] ?? first));
    return Object.fromEntries(fieldsOf(line).filter(([name, value]) => value !== before.get(name)));
  });
  return { ...list, items: [first], following };
}

function unpackList({ following = [], ...list }: PackedList): StatementList {
  const items = [...list.items];
  for (const changes of following) {
    const before = items.at(-1);
    if (before) items.push({ ...before, ...changes });
  }
  return { ...list, items };
}

export const packHandover = ({ statement, ...handover }: Handover): PackedHandover => ({
  ...handover,
  statement: { ...statement, checklists: statement.checklists.map(packList) }
});

export const unpackHandover = ({ statement, ...handover }: PackedHandover): Handover => ({
  ...handover,
  statement: { ...statement, checklists: statement.checklists.map(unpackList) }
});
