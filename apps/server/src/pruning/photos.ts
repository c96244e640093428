import { daysBefore } from '@ovens/domain';
import type { Db } from '../shared/database/schema';
import type { FileStore } from '../shared/files/file-store';
import { discardFiles, photosOfUnit, type Part } from '../store/parts.repository';
import { thumbnailKeyOf } from '../store/photos';
import { loadFile } from '../store/units.repository';
import type { Chore, Round } from './round';

/** A backup that began before a file was discarded has this long to copy it. */
const DISCARDED_DAYS = 30;
const TASKS_A_BATCH = 10;

/**
 * The unit's photos that nothing names. The whole record is searched as text, so a photo is kept by an earlier attempt, a
 * hold, a report, a claim or a signed statement, and also by any field that a later release adds.
 */
async function unusedPhotos(db: Db, unitId: string): Promise<Part[]> {
  const photos = await photosOfUnit(db, unitId);
  const file = photos.length ? await loadFile(db, unitId) : null;
  if (!file) return [];
  const record = JSON.stringify(file);
  return photos.filter(({ id }) => !record.includes(id));
}

/** Taking a photo off a task writes that task, so only the tasks written since the last sweep are looked at. */
export async function* discardRemovedPhotos({ database, now, seq, sweptUpTo }: Round): Chore {
  const { reader } = database;
  const written = reader.selectFrom('tasks').select(['unitId', 'seq']).where('seq', '<=', seq);
  for (let after = sweptUpTo; ;) {
    const tasks = await written.where('seq', '>', after).orderBy('seq').limit(TASKS_A_BATCH).execute();
    const last = tasks.at(-1);
    if (!last) break;
    for (const unitId of new Set(tasks.map((task) => task.unitId))) {
      if (!(await unusedPhotos(reader, unitId)).length) continue;
      // It is judged again under the write lock, since a record may have come to name the photo meanwhile.
      await database.write(async ({ db }) => discardFiles(db, await unusedPhotos(db, unitId), now));
    }
    after = last.seq;
    yield;
  }
  await database.write(({ db }) => db.updateTable('pruning').set({ sweptUpTo: seq }).execute());
}

/** The row goes last, so a deletion that is cut short is done again. */
export async function* deleteDiscardedFiles({ database, now }: Round, files: FileStore): Chore {
  const due = database.reader
    .selectFrom('discardedFiles')
    .select('fileKey')
    .where('discardedAt', '<', daysBefore(now, DISCARDED_DAYS));
  for (const { fileKey } of await due.execute()) {
    await files.remove(fileKey);
    await files.remove(thumbnailKeyOf(fileKey));
    await database.write(({ db }) => db.deleteFrom('discardedFiles').where('fileKey', '=', fileKey).execute());
    yield;
  }
}
