import {
  DummyDriver,
  Kysely,
  MysqlAdapter,
  MysqlIntrospector,
  MysqlQueryCompiler,
  sql,
  type Compilable,
  type RawBuilder
} from 'kysely';
import type { Db } from './schema';

/** Stands in a query for one of the values that each run gives. */
export type Given<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

class Blank<Values> {
  constructor(readonly name: keyof Values) {}
}

/** It only writes SQL. SQLite also reads names in MySQL's backticks, so one text serves both. */
const builder: Db = new Kysely({
  dialect: {
    createAdapter: () => new MysqlAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new MysqlIntrospector(db),
    createQueryCompiler: () => new MysqlQueryCompiler()
  }
});

/**
 * A query that is built once and run with different values. It is for the queries that the commonest requests run,
 * since building a short one takes longer than the database takes to answer it.
 */
export function prepared<Values = void, Row = unknown>(build: (db: Db, given: Given<Values>) => Compilable<Row>) {
  const query = build(builder, (name) => sql`${new Blank<Values>(name)}`).compile();
  const isBlank = (parameter: unknown): parameter is Blank<Values> => parameter instanceof Blank;

  return async (db: Db, values: Values): Promise<Row[]> => {
    const parameters = query.parameters.map((parameter) => (isBlank(parameter) ? values[parameter.name] : parameter));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** As `prepared`, for a query that is narrowed to one dealer unless its `dealerKey` is null. */
export function preparedByScope<Values extends { dealerKey: string | null }, Row>(
  build: (db: Db, given: Given<Values>, isDealers: boolean) => Compilable<Row>
) {
  const ofFactory = prepared<Values, Row>((db, given) => build(db, given, false));
  const ofDealer = prepared<Values, Row>((db, given) => build(db, given, true));
  return (db: Db, values: Values) => (values.dealerKey === null ? ofFactory : ofDealer)(db, values);
}
