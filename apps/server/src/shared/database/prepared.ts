import {
  DummyDriver,
  Kysely,
  MysqlAdapter,
  MysqlIntrospector,
  MysqlQueryCompiler,
  type Compilable,
  type CompiledQuery
} from 'kysely';
import type { Db } from './schema';

/** SQLite reads MySQL's quotes and placeholders too, so one text serves both. */
const compiler: Db = new Kysely({
  dialect: {
    createAdapter: () => new MysqlAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new MysqlIntrospector(db),
    createQueryCompiler: () => new MysqlQueryCompiler()
  }
});

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once, on first use, where building it costs more than running it. `build` is given a stand-in
 * for each value, so it may pass them on but not look at them.
 */
export function prepared<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  let query: CompiledQuery<Row> | undefined;
  return async (db: Db, values: Values): Promise<Row[]> => {
    query ??= build(
      compiler,
      Object.fromEntries(Object.keys(values).map((name) => [name, new Slot(name)])) as Values
    ).compile();
    const parameters = query.parameters.map((slot) =>
      slot instanceof Slot ? values[slot.name as keyof Values] : slot
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
