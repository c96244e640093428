import type { Ddl } from '../ddl';

export async function letGo(ddl: Ddl): Promise<void> {
  await ddl.addColumn('inboxes', 'clearedUpTo', 'number');
  await ddl.createTable('lostFiles', { columns: { fileKey: 'id', acceptedAt: 'word' }, primary: ['fileKey'] });
}
