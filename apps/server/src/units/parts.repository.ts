import { prepared } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';

export type Part = Schema['parts'];

const selectPart = prepared((db, { id }: { id: string }) => db.selectFrom('parts').selectAll().where('id', '=', id));

/** Where a hold, an inspection or a photo belongs. A removed photo keeps its row, so its id is never used again. */
export const findPart = async (db: Db, id: string): Promise<Part | undefined> => (await selectPart(db, { id }))[0];

export const insertPart = prepared((db, part: Part) => db.insertInto('parts').values(part));
