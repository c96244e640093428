import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder } from 'kysely';
import type { Db } from '../shared/database/schema';
import type { Engine } from '../shared/database/engine';

/** Folding a name can lengthen it, so a `key` has room to spare. */
const TYPES = {
  word: sql`varchar(32)`,
  id: sql`varchar(64)`,
  key: sql`varchar(255)`,
  number: sql`bigint`,
  real: sql`double`,
  text: sql`longtext`
};

/** With a question mark, the column may be null. */
type Column = keyof typeof TYPES | `${keyof typeof TYPES}?`;

export interface Table {
  columns: Record<string, Column>;
  primary: string[];
  /** Narrow rows, which SQLite then stores in the order of their key, as MySQL does all rows. */
  clustered?: boolean;
  unique?: string[][];
  indexes?: string[][];
}

const unlessThere = (error: NodeJS.ErrnoException) => {
  if (error.code !== 'ER_DUP_KEYNAME') throw error;
};

/**
 * What a migration is given. It describes tables once, for both databases. MySQL cannot undo half a migration, so
 * each step must be safe to run again.
 */
export class Ddl {
  constructor(
    readonly db: Db,
    private readonly engine: Engine['name']
  ) {}

  /** The new column is null in every row. */
  async addColumn(table: string, column: string, type: keyof typeof TYPES): Promise<void> {
    const columns = (await this.db.introspection.getTables()).find(({ name }) => name === table)?.columns ?? [];
    if (columns.some(({ name }) => name === column)) return;
    await this.db.schema.alterTable(table).addColumn(column, TYPES[type]).execute();
  }

  /** Makes a table `clustered`, as it is on MySQL already. The table must have no index but its key. */
  async cluster(name: string, table: Pick<Table, 'columns' | 'primary'>): Promise<void> {
    if (this.engine === 'mysql') return;
    const [former, columns] = [`${name}Before`, Object.keys(table.columns).map(sql.ref)];
    await this.db.schema.alterTable(name).renameTo(former).execute();
    await this.createTable(name, { ...table, clustered: true });
    await sql`insert into ${sql.table(name)} select ${sql.join(columns)} from ${sql.table(former)}`.execute(this.db);
    await this.db.schema.dropTable(former).execute();
  }

  async createTable(name: string, { columns, primary, clustered, unique = [], indexes = [] }: Table): Promise<void> {
    let table: CreateTableBuilder<string, string> = this.db.schema.createTable(name).ifNotExists();
    for (const [column, type] of Object.entries(columns)) {
      const nullable = (definition: ColumnDefinitionBuilder) =>
        type.endsWith('?') ? definition : definition.notNull();
      table = table.addColumn(column, TYPES[type.replace('?', '') as keyof typeof TYPES], nullable);
    }
    table = table.addPrimaryKeyConstraint(`${name}_key`, primary);
    // Text compares by code point, trailing spaces included, as in SQLite.
    if (this.engine === 'mysql') table = table.modifyEnd(sql`character set utf8mb4 collate utf8mb4_0900_bin`);
    else if (clustered) table = table.modifyEnd(sql`without rowid`);
    await table.execute();

    const index = (on: string[]) =>
      this.db.schema
        .createIndex([name, ...on].join('_'))
        .on(name)
        .columns(on);
    for (const on of unique) await index(on).unique().execute().catch(unlessThere);
    for (const on of indexes) await index(on).execute().catch(unlessThere);
  }
}
