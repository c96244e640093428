import { placeInLog, type MaintenanceEntry } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { stored } from '../shared/database/docs';
import type { Db, Stored } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { recordRemoval } from './removals.repository';

export async function findEntry(db: Db, id: string): Promise<Stored<MaintenanceEntry> | null> {
  const row = await db.selectFrom('maintenance').select(['seq', 'doc']).where('id', '=', id).executeTakeFirst();
  return row ? stored(row) : null;
}

export async function entriesOfUnits(db: Db, unitIds: string[]): Promise<Stored<MaintenanceEntry>[]> {
  if (!unitIds.length) return [];
  const rows = await db.selectFrom('maintenance').select(['seq', 'doc']).where('unitId', 'in', unitIds).execute();
  return rows.map((row) => stored(row));
}

/** Latest date first. */
export const latestEntries = (db: Db, unitId: string | undefined, before: string, limit: number) =>
  db
    .selectFrom('maintenance')
    .select(['place', 'doc'])
    .$if(Boolean(unitId), (query) => query.where('unitId', '=', unitId ?? ''))
    .where('place', '<', before)
    .orderBy('place', 'desc')
    .limit(limit)
    .execute();

export async function saveEntry(write: Write, id: string, entry: MaintenanceEntry | null): Promise<void> {
  if (!entry) {
    await write.db.deleteFrom('maintenance').where('id', '=', id).execute();
    return recordRemoval(write, topic.staff, 'maintenance', id);
  }
  const row = { id, unitId: entry.unitId, place: placeInLog(entry), seq: write.nextSeq(), doc: JSON.stringify(entry) };
  await write.db.replaceInto('maintenance').values(row).execute();
  write.poke(topic.staff);
}
