import type { HistoryEvent } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { prepared, type Given } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';
import { historyDocOf, historyEventIn } from './history-doc';

const insertLine = prepared((db, given: Given<Schema['history']>) =>
  db.insertInto('history').values({ unitId: given('unitId'), seq: given('seq'), doc: given('doc') })
);

export async function appendHistory(write: Write, events: HistoryEvent[]): Promise<void> {
  for (const event of events) {
    await insertLine(write.db, { unitId: event.unitId, seq: write.nextSeq(), doc: historyDocOf(event) });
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
