import { tasksIn, type UnitFile } from '@ovens/domain';
import type { Db } from '../../shared/database/schema';
import { taskColumns } from '../tasks.repository';
import { everyUnitId, loadFile, unitColumns } from '../units.repository';
import { claims } from './claims';
import { copies } from './copies';
import { counts } from './counts';
import type { Derivation } from './derivation';
import { fuels } from './fuels';
import { loads } from './loads';
import { quality } from './quality';
import { detailTails, serialTails } from './tails';
import { traces } from './traces';

const SEARCH: Derivation[] = [serialTails, detailTails];
const OTHERS: Derivation[] = [counts, fuels, quality, claims, loads, traces, copies];
const DERIVATIONS = [...SEARCH, ...OTHERS];
const OF_TASKS = DERIVATIONS.filter(({ readsNoTask }) => !readsNoTask);

/** Keeps every derived table in step with one change to a unit, inside the write's transaction. */
export async function followUnit(db: Db, before: UnitFile | null, after: UnitFile | null): Promise<void> {
  const concerned = before?.unit === after?.unit ? OF_TASKS : DERIVATIONS;
  for (const derivation of concerned) await derivation.follow(db, before, after);
}

/** Follows new units that are in the search index already. */
export async function followNewUnits(db: Db, files: UnitFile[]): Promise<void> {
  for (const derivation of OTHERS) {
    if (derivation.followNew) await derivation.followNew(db, files);
    else for (const file of files) await derivation.follow(db, null, file);
  }
}

/** Works out every derived table and column again, by following each stored unit as if it had just been made. */
export async function rebuildDerived(db: Db): Promise<void> {
  for (const table of DERIVATIONS.flatMap(({ tables }) => tables)) await db.deleteFrom(table).execute();
  for await (const id of everyUnitId(db)) {
    const file = await loadFile(db, id);
    if (!file) continue;
    await db.updateTable('units').set(unitColumns(file.unit)).where('id', '=', id).execute();
    for (const task of tasksIn(file)) {
      await db.updateTable('tasks').set(taskColumns(file.unit, task)).where('id', '=', task.id).execute();
    }
    await followUnit(db, null, file);
  }
}
