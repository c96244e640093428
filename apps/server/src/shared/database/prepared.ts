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
  constructor(
    readonly name: string,
    readonly index?: number
  ) {}

  valueIn(values: object): unknown {
    const value = (values as Record<string, unknown>)[this.name];
    return this.index === undefined ? value : (value as unknown[])[this.index];
  }
}

function standIn(name: string, value: unknown): unknown {
  if (typeof value === 'boolean') return value;
  return Array.isArray(value) ? value.map((_, index) => new Slot(name, index)) : new Slot(name);
}

/** What a query's text may depend on: its flags and the lengths of its lists. */
function shapeOf(values: object): string {
  let shape = '';
  for (const value of Object.values(values)) {
    if (typeof value === 'boolean') shape += `${value} `;
    else if (Array.isArray(value)) shape += `${value.length} `;
  }
  return shape;
}

/**
 * A query that is built once for each shape, on first use, where building it costs more than running it. `build` is
 * given flags as they are, and a stand-in for any other value or entry of a list, which it may pass on but not look at.
 */
export function prepared<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, values: Values): Promise<Row[]> => {
    const shape = shapeOf(values);
    let query = queries.get(shape);
    if (!query) {
      const standIns = Object.entries(values).map(([name, value]) => [name, standIn(name, value)]);
      queries.set(shape, (query = build(compiler, Object.fromEntries(standIns)).compile()));
    }
    const parameters = query.parameters.map((slot) => (slot instanceof Slot ? slot.valueIn(values) : slot));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
