import type { Ddl } from '../ddl';

export async function pruning(ddl: Ddl): Promise<void> {
  await ddl.createTable('inboxes', {
    columns: { userId: 'id', readUpTo: 'number', readAt: 'word' },
    primary: ['userId']
  });
  await ddl.createTable('discardedFiles', { columns: { fileKey: 'id', discardedAt: 'word' }, primary: ['fileKey'] });
  await ddl.createTable('pruning', {
    columns: {
      id: 'number',
      ranAt: 'word',
      markedAt: 'word',
      markedSeq: 'number',
      oldUpTo: 'number',
      sweptUpTo: 'number'
    },
    primary: ['id']
  });
}
