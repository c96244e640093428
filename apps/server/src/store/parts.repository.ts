import type { Db, Schema } from '../shared/database/schema';

export type Part = Schema['parts'];

/** Where a hold, an inspection or a photo belongs. A removed photo keeps its row, so its id is never used again. */
export const findPart = (db: Db, id: string): Promise<Part | undefined> =>
  db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();

export const insertPart = (db: Db, part: Part) => db.insertInto('parts').values(part).execute();

/** Stands for the unit in the row of a calibration certificate's photo. No unit's id holds a tilde. */
export const REGISTER = '~register';
