import {
  canAdminister,
  colleagueOf,
  digestOf,
  formerAccessAfter,
  sameName,
  scopeKeyOf,
  type Access,
  type Notice,
  type Profile,
  type User
} from '@ovens/domain';
import type { Write } from '../shared/database/database';
import { decode } from '../shared/database/docs';
import type { Db, Schema } from '../shared/database/schema';
import { topic } from '../shared/events/topics';

export type Account = Schema['users'];

export function profileOf({
  id,
  email,
  name,
  role,
  dealerId,
  active,
  pushToken
}: Pick<Account, keyof Profile>): Profile {
  return { id, email, name, role, dealerId, active: active === 1, pushToken };
}

export function userOf(account: Account): User {
  const { pushToken, ...user } = profileOf(account);
  return { ...user, invited: account.passwordHash === null };
}

export const findAccount = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findAccountByEmail = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const hasUsers = async (db: Db) =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

export const allUsers = async (db: Db) => (await db.selectFrom('users').selectAll().execute()).map(userOf);

export const usersAfter = async (db: Db, email: string, limit: number) =>
  (await db.selectFrom('users').selectAll().where('email', '>', email).orderBy('email').limit(limit).execute()).map(
    userOf
  );

/** The active users whom a notice could be for. `addressNotice` has the last word. */
export async function usersNamedBy(db: Db, { roles, userIds, dealerId }: Notice) {
  const dealers = dealerId ? await db.selectFrom('users').select('dealerId').distinct().execute() : [];
  const spellings = dealers.map((dealer) => dealer.dealerId).filter((spelling) => sameName(spelling, dealerId));
  return db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'dealerId'])
    .where('active', '=', 1)
    .where((eb) =>
      eb.or([
        ...roles.map((role) => eb('role', '=', role)),
        ...userIds.map((id) => eb('id', '=', id)),
        ...spellings.map((spelling) => eb('dealerId', '=', spelling))
      ])
    )
    .execute();
}

export async function formerAccessOf(db: Db, userId: string): Promise<Access[]> {
  const row = await db.selectFrom('formerAccess').select('doc').where('userId', '=', userId).executeTakeFirst();
  return row ? decode<Access[]>(row.doc) : [];
}

async function rememberAccess(db: Db, before: Account, after: Access): Promise<void> {
  const doc = JSON.stringify(formerAccessAfter(await formerAccessOf(db, before.id), before, after));
  await db.replaceInto('formerAccess').values({ userId: before.id, doc }).execute();
}

export const countOtherAdmins = async (db: Db, id: string) =>
  (await db.selectFrom('users').selectAll().where('role', '=', 'admin').execute())
    .map(userOf)
    .filter((user) => user.id !== id && canAdminister(user)).length;

/** `seq` moves only when other staff would see a difference. */
export async function saveAccount(
  write: Write,
  before: Account | undefined,
  changed: Omit<Account, 'seq'>
): Promise<Account> {
  const asColleague = (account?: Omit<Account, 'seq'>) =>
    JSON.stringify((account && colleagueOf(profileOf(account))) ?? null);
  const shows = asColleague(before) !== asColleague(changed);
  const account = { ...changed, seq: shows ? write.nextSeq() : (before?.seq ?? 0) };
  if (before) await write.db.updateTable('users').set(account).where('id', '=', account.id).execute();
  else await write.db.insertInto('users').values(account).execute();
  if (before && scopeKeyOf(before) !== scopeKeyOf(account)) await rememberAccess(write.db, before, account);
  write.poke(topic.account(account.id), ...(shows ? [topic.staff] : []));
  if (!before || digestOf(userOf(before)) !== digestOf(userOf(account))) write.poke(topic.admins);
  return account;
}
