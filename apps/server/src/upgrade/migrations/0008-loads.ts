import type { Ddl } from '../ddl';

export async function loads(ddl: Ddl): Promise<void> {
  await ddl.createTable('loads', { columns: { loadId: 'id', unitId: 'id' }, primary: ['loadId', 'unitId'] });
}
