// 1.0.0 told apart serials and dealer IDs that only look the same. They are one name from now on, so those that it
// stored as two are kept apart here, and the admins are told.
import { digestOf, identityKey, LIMITS, sayNotice, spellingKey, visible, type Notification } from '@ovens/domain';
import { readState } from '../../shared/database/database';
import type { Db } from '../../shared/database/schema';
import { findUnit } from '../../store/units.repository';
import type { Ddl } from '../ddl';
import { allOrNothing, rewriteDocs } from '../rewrite';

/** Such a key is the same under both rules, so its unit need not be read. */
const PLAIN_CODE = /^[!-~]*$/;

/** 1.0.0 took this one invisible character for a space. Dropped, it would make the dealer "D 1" into the dealer "D1". */
const BYTE_ORDER_MARK = '\ufeff';
const spacedOut = (dealerId: string) => dealerId.replaceAll(BYTE_ORDER_MARK, ' ');

async function tellAdmins(db: Db, about: Pick<Notification, 'code' | 'params' | 'unitId'>): Promise<void> {
  const message = sayNotice(about);
  const createdAt = new Date().toISOString();
  let { seq } = await readState(db);
  for (const { id: userId } of await db.selectFrom('users').select('id').where('role', '=', 'admin').execute()) {
    // A migration that is run again makes the same id, and so tells nobody twice.
    const id = digestOf([userId, about]).slice(0, 32);
    const notification: Notification = { ...about, id, message, detail: null, taskId: null, createdAt, readAt: null };
    seq++;
    const row = { id, userId, unitId: about.unitId, place: seq, unread: 1, seq, doc: JSON.stringify(notification) };
    await db.replaceInto('notifications').values(row).execute();
  }
  await db.updateTable('state').set({ seq }).execute();
}

/** A serial is never rewritten, since customers have signed for it. A twin keeps its old key, which is still unique. */
async function rekeySerials(db: Db): Promise<void> {
  const units = await db.selectFrom('units').select(['id', 'serialKey']).orderBy('place').execute();
  const taken = new Set(units.map(({ serialKey }) => serialKey));
  for (const { id, serialKey: oldKey } of units) {
    if (PLAIN_CODE.test(oldKey)) continue;
    const serial = (await findUnit(db, id))?.serial ?? oldKey;
    const serialKey = identityKey(serial);
    if (serialKey === oldKey) continue;
    if (taken.has(serialKey)) {
      await tellAdmins(db, { code: 'serial_look_alike', params: { serial }, unitId: id });
    } else {
      taken.add(serialKey);
      await db.updateTable('units').set({ serialKey }).where('id', '=', id).execute();
    }
  }
}

/** Each dealer ID in use, by its key in 1.0.0, with its oldest oven if it has one. */
async function dealersIn(db: Db) {
  const dealers = new Map<string, { dealerId: string; unitId: string }>();
  for (const { dealerId } of await db.selectFrom('users').select('dealerId').orderBy('seq').execute()) {
    if (dealerId) dealers.set(spellingKey(dealerId), { dealerId, unitId: '' });
  }
  const units = await db.selectFrom('units').select(['id', 'dealerKey']).orderBy('place').execute();
  for (const { id, dealerKey } of units) {
    if (!dealerKey || dealers.get(dealerKey)?.unitId) continue;
    const dealerId = (await findUnit(db, id))?.dealerId;
    if (dealerId) dealers.set(spellingKey(dealerId), { dealerId, unitId: id });
  }
  return dealers;
}

/** The new name of each dealer ID that would otherwise become another dealer's, by its key in 1.0.0. */
async function nameTwins(db: Db): Promise<Map<string, string>> {
  const dealers = await dealersIn(db);
  const taken = new Set(dealers.keys());
  const names = new Map<string, string>();
  for (const [oldKey, { dealerId, unitId }] of dealers) {
    if (identityKey(oldKey) === oldKey) continue;
    const spelled = spacedOut(dealerId);
    let name = spelled;
    for (let copy = 2; taken.has(identityKey(name)); copy++) {
      const suffix = ` (${copy})`;
      name = visible(spelled).slice(0, LIMITS.code - suffix.length) + suffix;
    }
    taken.add(identityKey(name));
    if (name === spelled) continue;
    names.set(oldKey, name);
    await tellAdmins(db, { code: 'dealer_look_alike', params: { from: dealerId, to: name }, unitId });
  }
  return names;
}

async function mayHaveMarks(db: Db): Promise<boolean> {
  const marked = `%${BYTE_ORDER_MARK}%`;
  const user = await db.selectFrom('users').select('id').where('dealerId', 'like', marked).limit(1).executeTakeFirst();
  const unit = await db.selectFrom('units').select('id').where('doc', 'like', marked).limit(1).executeTakeFirst();
  return Boolean(user ?? unit);
}

/** A dealer ID decides who sees an oven. Left alone, two that look alike would see each other's customers. */
async function separateDealers(db: Db): Promise<void> {
  const names = await nameTwins(db);
  if (!names.size && !(await mayHaveMarks(db))) return;
  const newNameOf = (dealerId: string) => names.get(spellingKey(dealerId)) ?? spacedOut(dealerId);
  const renamed = (dealerId: unknown) => (typeof dealerId === 'string' ? newNameOf(dealerId) : dealerId);
  const withNewNames = (doc: string) =>
    JSON.stringify(JSON.parse(doc), (field, value: unknown) => {
      if (field === 'formerDealerIds' && Array.isArray(value)) return value.map(renamed);
      return field === 'dealerId' ? renamed(value) : value;
    });

  for (const { id, dealerId } of await db.selectFrom('users').select(['id', 'dealerId']).execute()) {
    const name = dealerId && newNameOf(dealerId);
    if (name !== dealerId) await db.updateTable('users').set({ dealerId: name }).where('id', '=', id).execute();
  }
  for (const table of ['units', 'tasks'] as const) {
    await rewriteDocs(db, table, (record) => {
      const before = JSON.stringify(record);
      const after = withNewNames(before);
      return after === before ? null : JSON.parse(after);
    });
  }
  const lines = await db.selectFrom('history').selectAll().where('doc', 'like', '%"dealerId":%').execute();
  for (const { unitId, seq, doc: before } of lines) {
    const doc = withNewNames(before);
    if (doc === before) continue;
    await db.updateTable('history').set({ doc }).where('unitId', '=', unitId).where('seq', '=', seq).execute();
  }
}

/** Rebuilding the derived tables gives every other key its new form. */
export const lookAlikes = (ddl: Ddl) =>
  allOrNothing(ddl.db, async (db) => {
    await rekeySerials(db);
    await separateDealers(db);
  });
