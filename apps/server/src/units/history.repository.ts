import type { HistoryEvent } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { prepared } from '../shared/database/prepared';
import type { Db, Schema, Stored } from '../shared/database/schema';

const insertRow = prepared((db, row: Schema['history']) => db.insertInto('history').values(row));

export async function appendHistory(write: Write, events: HistoryEvent[]): Promise<void> {
  for (const event of events) {
    await insertRow(write.db, { unitId: event.unitId, seq: write.nextSeq(), doc: JSON.stringify(event) });
  }
}

/** Newest first. */
export async function historyOf(db: Db, unitId: string, before: number, limit: number) {
  const rows = await db
    .selectFrom('history')
    .select(['seq', 'doc'])
    .where('unitId', '=', unitId)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ seq, doc }): Stored<HistoryEvent> => ({ seq, record: JSON.parse(doc) }));
}
