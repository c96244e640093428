import type { Ddl } from '../ddl';

export async function register(ddl: Ddl): Promise<void> {
  await ddl.createTable('instruments', {
    columns: { id: 'id', seq: 'number', doc: 'text' },
    primary: ['id'],
    unique: [['seq']]
  });
  await ddl.createTable('traces', {
    columns: {
      unitId: 'id',
      stage: 'word',
      position: 'number',
      kind: 'word',
      key: 'key',
      entry: 'key',
      firstDay: 'word',
      lastDay: 'word?'
    },
    primary: ['unitId', 'stage', 'position'],
    clustered: true,
    indexes: [['kind', 'key', 'unitId']]
  });
}
