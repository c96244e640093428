import { mayChangeTraces, STAGES, tracesOf, type Task } from '@ovens/domain';
import { readSettings } from '../settings.repository';
import type { Derivation } from './derivation';

/** Well inside SQLite's limit on parameters. */
const ROWS_A_STATEMENT = 500;

/** What a recall reads. */
export const traces: Derivation = {
  tables: ['traces'],
  async follow(db, before, after) {
    if (!after) {
      if (before) await db.deleteFrom('traces').where('unitId', '=', before.unit.id).execute();
      return;
    }
    const unitId = after.unit.id;
    for (const stage of STAGES) {
      const [was, task] = [before?.tasks[stage], after.tasks[stage]];
      if (!task || task === was || !mayChangeTraces(was, task)) continue;
      const { timeZone } = await readSettings(db);
      const tracesIn = (version: Task | undefined) => (version ? tracesOf(version, timeZone) : []);
      const found = tracesIn(task);
      if (JSON.stringify(found) === JSON.stringify(tracesIn(was))) continue;

      await db.deleteFrom('traces').where('unitId', '=', unitId).where('stage', '=', stage).execute();
      const rows = found.map((trace, position) => ({ ...trace, unitId, stage, position }));
      while (rows.length) await db.insertInto('traces').values(rows.splice(0, ROWS_A_STATEMENT)).execute();
    }
  }
};
