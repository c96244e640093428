import type { Ddl } from '../ddl';

export async function copies(ddl: Ddl): Promise<void> {
  await ddl.createTable('copiesDue', { columns: { unitId: 'id', mailId: 'id', dueAt: 'word' }, primary: ['unitId'] });
}
