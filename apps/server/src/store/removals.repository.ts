import type { Write } from '../shared/database/database';
import type { RemovableKind } from '../shared/database/schema';

/** Tells those who listen to a topic, now and at their next pull, that these records are no longer theirs. */
export async function recordRemovals(write: Write, topic: string, kind: RemovableKind, ids: string[]): Promise<void> {
  if (!ids.length) return;
  const rows = ids.map((id) => ({ topic, seq: write.nextSeq(), kind, id }));
  await write.db.insertInto('removals').values(rows).execute();
  write.poke(topic);
}

export const recordRemoval = (write: Write, topic: string, kind: RemovableKind, id: string) =>
  recordRemovals(write, topic, kind, [id]);
