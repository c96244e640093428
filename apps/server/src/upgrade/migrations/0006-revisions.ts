import type { Ddl } from '../ddl';

export async function revisions(ddl: Ddl): Promise<void> {
  await ddl.addColumn('templates', 'reason', 'text');
}
