// Turning an accepted import's rows into units, in writes so short that other people go on saving.
import { setTimeout as sleep } from 'node:timers/promises';
import { execute, type Context, type Notice } from '@ovens/domain';
import type { Database, Write } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { followNewUnits } from '../store/derived';
import { tailInserts } from '../store/derived/tails';
import { importedId, rowsLeft, takeRows, type Import, type ImportRow } from '../store/imports.repository';
import { insertNewUnits } from '../store/new-units.repository';
import { deliverNotices } from '../store/notifications.repository';
import { fullContext } from './context';

export const UNITS_A_WRITE = 3;
export const ROWS_A_WRITE = 100;

/** The pause lets a save that has arrived meanwhile have a commit of its own, rather than wait for the next slice too. */
export async function writeSlice<T>(database: Database, work: (write: Write) => Promise<T>): Promise<T> {
  const result = await database.write(work);
  await sleep(1);
  return result;
}

async function everyRowLeft({ reader }: Database, importId: string): Promise<ImportRow[]> {
  const rows: ImportRow[] = [];
  for (let from = 0; ;) {
    const some = await rowsLeft(reader, importId, ROWS_A_WRITE, from);
    const last = some.at(-1);
    if (!last) return rows;
    rows.push(...some);
    from = last.position + 1;
    await sleep(1);
  }
}

/**
 * The search index is most of what an import writes, and goes in several times faster in its own order than unit by
 * unit. A search gives only units that exist, so these rows find nothing until their units are made.
 */
async function indexAhead(database: Database, importId: string, stop: AbortSignal): Promise<void> {
  const rows = await everyRowLeft(database, importId);
  const units = rows.map(({ position, body }) => ({ ...body, id: importedId(importId, position) }));
  for await (const insert of tailInserts(units)) {
    const isNeeded = await writeSlice(database, async ({ db }) => {
      // Another server that has begun to make the units has indexed them all, and one may have been renamed since.
      const [first] = await rowsLeft(db, importId, 1);
      if (first?.position !== rows[0]?.position) return false;
      await insert(db);
      return true;
    });
    if (!isNeeded || stop.aborted) return;
  }
}

function judge(importId: string, { position, body }: ImportRow, context: Context) {
  const id = importedId(importId, position);
  const { refusal, file, events, notices } = execute(null, { type: 'createUnit', id, unitId: id, body }, context);
  if (refusal || !file) throw new Error(`Row ${position} of an accepted import gave no unit`, { cause: refusal });
  return { file, events, notices };
}

async function liveRevisions(db: Db): Promise<string> {
  const rows = await db.selectFrom('templates').select('seq').where('live', '=', 1).orderBy('seq').execute();
  return rows.map(({ seq }) => seq).join();
}

type ContextReader = (db: Db) => Promise<Context>;

/** Reading the checklists costs more than making a few units, so they are read again only when one has changed. */
function contextReader({ actor, begunAt }: Import): ContextReader {
  let last: { revisions: string; context: Context } | undefined;
  return async (db) => {
    const revisions = await liveRevisions(db);
    if (revisions === last?.revisions) return last.context;
    // Fuels were checked before the import was accepted. A model that has got its first one since must not stop it now.
    last = { revisions, context: { ...(await fullContext(db, actor, begunAt)), hasHadFuel: () => false } };
    return last.context;
  };
}

/** Says whether the import is whole now. */
async function makeNextUnits(
  write: Write,
  { id, actor, begunAt, count, dealerKeys }: Import,
  contextIn: ContextReader
): Promise<boolean> {
  const { db } = write;
  const { rows, areLast } = await takeRows(db, id, UNITS_A_WRITE);
  if (!rows.length) return true;
  const context = await contextIn(db);
  const made = rows.map((row) => judge(id, row, context));
  await insertNewUnits(write, made);
  await followNewUnits(
    db,
    made.map(({ file }) => file)
  );

  if (rows[0]?.position === 0) {
    // Several units give one notification between them.
    const notices = (made[0]?.notices ?? []).map((one): Notice => (count > 1 ? { ...one, code: 'imported' } : one));
    await deliverNotices(write, notices, actor, begunAt);
  }
  if (areLast) write.poke(topic.staff, topic.stage('production'), ...dealerKeys.map(topic.dealer));
  return areLast;
}

/** It goes on from wherever the import was left, and several servers may do so at once. */
export async function makeUnits(database: Database, accepted: Import, stop: AbortSignal): Promise<void> {
  await indexAhead(database, accepted.id, stop);
  const contextIn = contextReader(accepted);
  for (let isWhole = false; !isWhole && !stop.aborted;) {
    isWhole = await writeSlice(database, (write) => makeNextUnits(write, accepted, contextIn));
  }
}
