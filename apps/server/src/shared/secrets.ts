import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';
import type { Db } from './database/schema';

/** The factory's signing secret. It lives in the database, so that all servers share it. */
export class Secrets {
  private constructor(readonly key: KeyObject) {}

  static async read(db: Db): Promise<Secrets> {
    const { secret } = await db.selectFrom('state').select('secret').executeTakeFirstOrThrow();
    return new Secrets(createSecretKey(secret, 'base64url'));
  }

  /** 32 bytes that only this factory can work out from the parts. */
  derive(...parts: unknown[]): Buffer {
    return createHmac('sha256', this.key).update(JSON.stringify(parts)).digest();
  }

  digest(...parts: unknown[]): string {
    return this.derive(...parts).toString('base64url');
  }
}
