import type { Ddl } from '../ddl';

export async function imports(ddl: Ddl): Promise<void> {
  await ddl.createTable('imports', {
    columns: { id: 'id', state: 'word', begunAt: 'word', doc: 'text' },
    primary: ['id']
  });
  await ddl.createTable('importRows', {
    columns: { importId: 'id', position: 'number', serialKey: 'key', doc: 'text' },
    primary: ['importId', 'position'],
    indexes: [['serialKey']]
  });
}
