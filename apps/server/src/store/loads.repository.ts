import type { Db } from '../shared/database/schema';

/** The ids of the ovens that are or were on a load. It checks no access. */
export async function unitIdsOnLoad(db: Db, loadId: string): Promise<string[]> {
  const rows = await db.selectFrom('loads').select('unitId').where('loadId', '=', loadId).execute();
  return rows.map(({ unitId }) => unitId);
}
