import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { canonicalJson, daysBefore, refuse, type Instant } from '@ovens/domain';
import type { Sender } from '../common/caller';
import { Database, type Write } from '../shared/database/database';
import { prepared, type Given } from '../shared/database/prepared';
import type { Schema } from '../shared/database/schema';
import { Secrets } from '../shared/secrets';

type Key = Pick<Schema['receipts'], 'userId' | 'keyHash'>;

/** What names a request's receipt, and tells a repeat of it from another request under the same key. */
export type Ticket = Key & { fingerprint: string };

const [IV_BYTES, TAG_BYTES] = [12, 16];
/** Every answer leaves a receipt, so its digests are cut short: 96 bits for one user's keys, and 72 for a request. */
const [KEY_CHARACTERS, FINGERPRINT_CHARACTERS] = [16, 12];
const hashOf = (key: string) => hash('sha256', key, 'base64url').slice(0, KEY_CHARACTERS);

const receiptsWith = prepared((db, given: Given<Key>) =>
  db
    .selectFrom('receipts')
    .select(['fingerprint', 'doc'])
    .where('userId', '=', given('userId'))
    .where('keyHash', '=', given('keyHash'))
);

const insertReceipt = prepared((db, given: Given<Schema['receipts']>) =>
  db.insertInto('receipts').values({
    userId: given('userId'),
    keyHash: given('keyHash'),
    fingerprint: given('fingerprint'),
    applied: given('applied'),
    createdAt: given('createdAt'),
    doc: given('doc')
  })
);

export function assertEpoch({ epoch }: Sender, write: Write): void {
  if (epoch !== undefined && epoch !== write.epoch) throw refuse('restored', undefined, 412);
}

/**
 * The first reply to each `Idempotency-Key`, per user. Only a hash of the key is stored, and whatever could be secret is
 * keyed with the key itself, so the table alone gives away no password or invite code.
 */
@Injectable()
export class Receipts {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets
  ) {}

  ticketFor({ actor, key }: Sender, request: unknown): Ticket | undefined {
    if (!key) return undefined;
    const digest = hash('sha256', canonicalJson(request));
    return {
      userId: actor.id,
      keyHash: hashOf(key),
      fingerprint: this.secrets.digest('request', key, digest).slice(0, FINGERPRINT_CHARACTERS)
    };
  }

  async read({ db }: Write, ticket: Ticket): Promise<string | undefined> {
    const [receipt] = await receiptsWith(db, ticket);
    if (receipt && receipt.fingerprint !== ticket.fingerprint) throw refuse('key_reused');
    return receipt?.doc;
  }

  async save({ db }: Write, ticket: Ticket, doc: string, applied = true): Promise<void> {
    await insertReceipt(db, { ...ticket, applied: Number(applied), createdAt: new Date().toISOString(), doc });
  }

  /** A write that is not one of the domain's commands. A repeat gets the first reply, and `work` does not run. */
  once<T extends object>(sender: Sender, request: unknown, work: (write: Write) => Promise<T>): Promise<T> {
    const ticket = this.ticketFor(sender, request);
    return this.database.write(async (write) => {
      assertEpoch(sender, write);
      const first = ticket && (await this.read(write, ticket));
      if (first) return this.unseal(sender, first) as T;
      const reply = await work(write);
      if (ticket) await this.save(write, ticket, this.seal(sender, reply));
      return reply;
    });
  }

  /** Replaces the reply that `once` kept, with what was learnt after the commit. */
  async amend(sender: Sender, reply: object): Promise<void> {
    const { actor, key } = sender;
    if (!key) return;
    const doc = this.seal(sender, reply);
    await this.database.write(({ db }) =>
      db
        .updateTable('receipts')
        .set({ doc })
        .where('userId', '=', actor.id)
        .where('keyHash', '=', hashOf(key))
        .execute()
    );
  }

  /** Those of a user's keys whose writes were applied. */
  async known(userId: string, keys: string[]): Promise<string[]> {
    if (!keys.length) return [];
    const rows = await this.database.reader
      .selectFrom('receipts')
      .select('keyHash')
      .where('userId', '=', userId)
      .where('keyHash', 'in', keys.map(hashOf))
      .where('applied', '=', 1)
      .execute();
    const held = new Set(rows.map(({ keyHash }) => keyHash));
    return keys.filter((key) => held.has(hashOf(key)));
  }

  /**
   * Deletes the receipts of keys that their sender will never use again. Only the sender can know that: a phone may send a
   * request again after months. Today's receipts stay, because a delayed copy of their request may still be on its way.
   */
  async release(userId: string, keys: string[], now: Instant): Promise<void> {
    if (!keys.length) return;
    await this.database.write(({ db }) =>
      db
        .deleteFrom('receipts')
        .where('userId', '=', userId)
        .where('keyHash', 'in', keys.map(hashOf))
        .where('createdAt', '<', daysBefore(now, 1))
        .execute()
    );
  }

  private seal({ key }: Sender, reply: object): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.secrets.derive('reply', key), iv);
    const text = Buffer.concat([cipher.update(JSON.stringify(reply)), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), text]).toString('base64');
  }

  private unseal({ key }: Sender, doc: string): unknown {
    const bytes = Buffer.from(doc, 'base64');
    const cipher = createDecipheriv('aes-256-gcm', this.secrets.derive('reply', key), bytes.subarray(0, IV_BYTES));
    cipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    return JSON.parse(Buffer.concat([cipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)), cipher.final()]).toString());
  }
}
