import type { HistoryEvent } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import type { Db } from '../shared/database/schema';
import { historyDocOf, historyEventIn } from './history-doc';

export async function appendHistory(write: Write, events: HistoryEvent[]): Promise<void> {
  for (const event of events) {
    const row = { unitId: event.unitId, seq: write.nextSeq(), doc: historyDocOf(event) };
    await write.db.insertInto('history').values(row).execute();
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
  return rows.map(({ seq, doc }) => ({ seq, record: historyEventIn(unitId, doc) }));
}
