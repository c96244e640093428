import type { Write } from '../shared/database/database';
import type { RemovableKind } from '../shared/database/schema';

/** Tells those who listen to a topic, now and at their next pull, that a record is no longer theirs. */
export async function recordRemoval(write: Write, topic: string, kind: RemovableKind, id: string): Promise<void> {
  await write.db.insertInto('removals').values({ topic, seq: write.nextSeq(), kind, id }).execute();
  write.poke(topic);
}
