import type { RecordKind } from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { prepared } from '../shared/database/prepared';
import type { Schema } from '../shared/database/schema';

const insertRow = prepared((db, row: Schema['removals']) => db.insertInto('removals').values(row));

/** Tells those who listen to a topic, now and at their next pull, that a record is no longer theirs. */
export async function recordRemoval(write: Write, topic: string, kind: RecordKind, id: string): Promise<void> {
  await insertRow(write.db, { topic, seq: write.nextSeq(), kind, id });
  write.poke(topic);
}
