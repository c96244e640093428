import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Kysely } from 'kysely';
import { StartError } from '../../config/config';
import { Ddl } from './ddl';
import type { Engine } from './engine';
import { MIGRATIONS } from './migrations';

export class NewerData extends StartError {}

/** Which migrations the data has had and which it still needs. Data from a newer release is refused. */
export async function migrationState({ writer }: Engine): Promise<{ done: string[]; pending: string[] }> {
  const { rows } = await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`
    .execute(writer)
    .catch((error: Error & { code?: string }) => {
      if (error.code === 'ER_NO_SUCH_TABLE' || error.message.startsWith('no such table')) return { rows: [] };
      throw new StartError(`The database cannot be read: ${error.message || error.code}`);
    });
  const done = rows.map(({ name }) => name);
  const unknown = done.filter((name) => !(name in MIGRATIONS));
  if (unknown.length) {
    throw new NewerData(`This data was written by a newer release (${unknown.join(', ')}). Run that release instead`);
  }
  return { done, pending: Object.keys(MIGRATIONS).filter((name) => !done.includes(name)) };
}

/** Runs those of `names` that the data has not had. */
export async function migrate(engine: Engine, names = Object.keys(MIGRATIONS)): Promise<void> {
  if (!(await migrationState(engine)).pending.length) return;
  const migrations = Object.entries(MIGRATIONS)
    .filter(([name]) => names.includes(name))
    .map(([name, up]) => [name, { up: (db: Kysely<unknown>) => up(new Ddl(db, engine.name)) }] as const);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: engine.writer, provider }).migrateToLatest();
  if (error) throw error;
}
