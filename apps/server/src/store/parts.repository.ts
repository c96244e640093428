import type { Instant } from '@ovens/domain';
import type { Db, Schema } from '../shared/database/schema';

export type Part = Schema['parts'];

/** Where a hold, an inspection or a photo belongs. A removed photo keeps its row, so its id is never used again. */
export const findPart = (db: Db, id: string): Promise<Part | undefined> =>
  db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();

export const insertPart = (db: Db, part: Part) => db.insertInto('parts').values(part).execute();

/** The unit's photos that still have their files, those that were taken off their task too. */
export const photosOfUnit = (db: Db, unitId: string): Promise<Part[]> =>
  db.selectFrom('parts').selectAll().where('unitId', '=', unitId).where('fileKey', 'is not', null).execute();

/** From now on no backup takes these photos' files. Pruning deletes them later. */
export async function discardFiles(db: Db, photos: Part[], discardedAt: Instant): Promise<void> {
  for (const { id, fileKey } of photos) {
    if (!fileKey) continue;
    await db.insertInto('discardedFiles').values({ fileKey, discardedAt }).execute();
    await db.updateTable('parts').set({ fileKey: null }).where('id', '=', id).execute();
  }
}

/** Stands for the unit in the row of a calibration certificate's photo. No unit's id holds a tilde. */
export const REGISTER = '~register';
