import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { StartError } from '../config/config';
import { rebuildDerived } from '../store/derived';
import { Ddl } from './ddl';
import type { Engine } from '../shared/database/engine';
import { MIGRATIONS } from './migrations';
import { allOrNothing } from './rewrite';

export class NewerData extends StartError {}

/** Which migrations the data has had and which it still needs. Data from a newer release is refused. */
export async function migrationState({ writer }: Engine): Promise<{ done: string[]; pending: string[] }> {
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`
    .execute(writer)
    .catch((error: Error & { code?: string }) => {
      if (error.code === 'ER_NO_SUCH_TABLE' || error.message.startsWith('no such table')) return { rows: [] };
      if (error instanceof StartError) throw error;
      throw new StartError(`The database cannot be read: ${error.message || error.code}`);
    });
  const done = rows.map(({ name }) => name);
  const unknown = done.filter((name) => !(name in MIGRATIONS));
  if (unknown.length) {
    throw new NewerData(`This data was written by a newer release (${unknown.join(', ')}). Run that release instead`);
  }
  return { done, pending: Object.keys(MIGRATIONS).filter((name) => !done.includes(name)) };
}

const NEWEST = Object.keys(MIGRATIONS).at(-1);

/**
 * Runs those of `names` that the data has not had. The newest migration ends by rebuilding the derived tables, because
 * only then do the stored records have the shape that today's code reads. If that is cut short, it is run again.
 */
export async function migrate(engine: Engine, names = Object.keys(MIGRATIONS)): Promise<void> {
  if (!(await migrationState(engine)).pending.length) return;
  const migrations: Record<string, Migration> = {};
  for (const [name, change] of Object.entries(MIGRATIONS).filter(([known]) => names.includes(known))) {
    migrations[name] = {
      async up(db) {
        await change(new Ddl(db, engine.name));
        if (name === NEWEST) await allOrNothing(db, rebuildDerived);
      }
    };
  }
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: engine.writer, provider }).migrateToLatest();
  if (error) throw error;
}
