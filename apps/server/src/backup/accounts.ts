import { scopeKeyOf } from '@ovens/domain';
import type { Db } from '../shared/database/schema';
import { allUsers } from '../store/users.repository';

export const ACCOUNT_TABLES = ['users', 'sessions', 'formerAccess'];

const stateOf = (db: Db) => db.selectFrom('state').selectAll().executeTakeFirstOrThrow();

/** Whether `present` is the backup's own factory at a later time. Its accounts then say who has access today. */
export async function followsOn(backup: Db, present: Db): Promise<boolean> {
  const [then, now] = [await stateOf(backup), await stateOf(present)];
  const ids = new Set((await allUsers(present)).map(({ id }) => id));
  return then.secret === now.secret && then.seq <= now.seq && (await allUsers(backup)).every(({ id }) => ids.has(id));
}

/** Whoever has changed role or dealer since the backup must not get the old one's inbox back. */
export async function withdrawOutgrownNotices(backup: Db, restored: Db): Promise<void> {
  const scopes = new Map((await allUsers(backup)).map((user) => [user.id, scopeKeyOf(user)]));
  for (const user of await allUsers(restored)) {
    if (scopes.get(user.id) === scopeKeyOf(user)) continue;
    await restored.deleteFrom('notifications').where('userId', '=', user.id).execute();
  }
}

/** Nothing says which of a backup's sessions and codes were ended or used since, so none comes back. */
export async function endSessionsAndCodes(restored: Db): Promise<void> {
  await restored.deleteFrom('sessions').execute();
  await restored.updateTable('users').set({ codeHash: null, codeExpiresAt: null, pushToken: null }).execute();
}
