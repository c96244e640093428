import { checklistIdsOf, unpackTask, type Checklist, type PackedTask, type Task } from '@ovens/domain';
import { decode } from '../shared/database/docs';
import type { Db, Stored } from '../shared/database/schema';

/** A checklist's id is the digest of its text, so one that has been read is right for good, in any database. */
const remembered = new Map<string, Checklist>();
const MOST_REMEMBERED = 500;

async function findChecklists(db: Db, ids: string[]): Promise<Map<string, Checklist | undefined>> {
  const found = new Map(ids.map((id) => [id, remembered.get(id)]));
  const missing = [...found.keys()].filter((id) => !found.get(id));
  if (!missing.length) return found;
  if (remembered.size > MOST_REMEMBERED) remembered.clear();
  for (const { id, doc } of await db.selectFrom('checklists').selectAll().where('id', 'in', missing).execute()) {
    const checklist = decode<Checklist>(doc);
    found.set(id, checklist);
    remembered.set(id, checklist);
  }
  return found;
}

/** Rows of `tasks` as whole tasks, each with the text of its checklists. */
export async function unpackRows(db: Db, rows: { seq: number; doc: string }[]): Promise<Stored<Task>[]> {
  const packed = rows.map(({ seq, doc }) => ({ seq, task: decode<PackedTask>(doc) }));
  const checklists = await findChecklists(
    db,
    packed.flatMap(({ task }) => checklistIdsOf(task))
  );
  return packed.map(({ seq, task }) => ({ seq, record: unpackTask(task, (id) => checklists.get(id)) }));
}

/** Stores those that are new. Writes take turns, so no other can add the same one meanwhile. */
export async function saveChecklists(db: Db, checklists: Checklist[]): Promise<void> {
  if (!checklists.length) return;
  const ids = checklists.map(({ id }) => id);
  const present = await db.selectFrom('checklists').select('id').where('id', 'in', ids).execute();
  for (const checklist of checklists.filter(({ id }) => !present.some((row) => row.id === id))) {
    await db
      .insertInto('checklists')
      .values({ id: checklist.id, doc: JSON.stringify(checklist) })
      .execute();
  }
}
