import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { acceptInviteSchema, identityKey, loginSchema, refuse, setupSchema, type Session } from '@ovens/domain';
import type { InferType } from 'yup';
import type { SignedIn } from '../common/caller';
import { Config } from '../config/config';
import { Database, type Write } from '../shared/database/database';
import { RateLimits } from '../shared/limits/rate-limits';
import { Secrets } from '../shared/secrets';
import { findAccount, findAccountByEmail, hasUsers, saveAccount, type Account } from '../store/users.repository';
import { hashCode, hashPassword, passwordMatches, setupCode } from '../access/credentials';
import { SessionsService } from '../access/sessions.service';
import { learnFromDevice } from './first-device';

export type Login = InferType<typeof loginSchema>;
export type Acceptance = InferType<typeof acceptInviteSchema>;
export type Setup = InferType<typeof setupSchema>;

const badCredentials = () => refuse('bad_credentials', undefined, 401);

@Injectable()
export class AuthService implements OnModuleInit {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly sessions: SessionsService,
    private readonly limits: RateLimits
  ) {}

  async onModuleInit(): Promise<void> {
    const { admin } = this.config;
    if (!admin || (await hasUsers(this.database.reader))) return;
    const passwordHash = await hashPassword(admin.password);
    await this.database.write((write) => this.addFirstAdmin(write, identityKey(admin.email), 'Admin', passwordHash));
  }

  /** The code that makes the first admin, for as long as there is none. */
  async pendingSetupCode(): Promise<string | undefined> {
    return (await hasUsers(this.database.reader)) ? undefined : setupCode(this.secrets);
  }

  async setUp({ email, name, code, password, device }: Setup, address: string): Promise<Session> {
    const right = await this.limits.guess('set-up', address, async () => {
      const expected = await this.pendingSetupCode();
      return (expected && hashCode(this.secrets, code) === hashCode(this.secrets, expected)) || undefined;
    });
    if (!right) throw refuse('bad_code');
    const passwordHash = await hashPassword(password);
    return this.database.write(async (write) => {
      const admin = await this.addFirstAdmin(write, email, name, passwordHash);
      if (!admin) throw refuse('bad_code');
      await learnFromDevice(write, admin, device);
      return this.sessions.open(write, admin);
    });
  }

  async logIn({ email, password, device }: Login, address: string): Promise<Session> {
    const known = await this.limits.guess(email, address, async () => {
      const account = await findAccountByEmail(this.database.reader, email);
      return (await passwordMatches(password, account?.passwordHash)) && account?.active ? account : undefined;
    });
    if (!known) throw badCredentials();
    return this.database.write(async (write) => {
      // A reset may have come while the password was being checked.
      const account = await findAccount(write.db, known.id);
      if (!account?.active || account.passwordHash !== known.passwordHash) throw badCredentials();
      await learnFromDevice(write, account, device);
      return this.sessions.open(write, account);
    });
  }

  async acceptInvite({ email, code, password, name }: Acceptance, address: string): Promise<Session> {
    const codeHash = hashCode(this.secrets, code);
    const holdsCode = (account?: Account): account is Account =>
      account?.codeHash === codeHash && (account.codeExpiresAt ?? '') > new Date().toISOString();

    // Counted apart from passwords: whoever needs a reset has often just used up their tries at those.
    const invited = await this.limits.guess(`code ${email}`, address, async () => {
      const account = await findAccountByEmail(this.database.reader, email);
      return holdsCode(account) ? account : undefined;
    });
    if (!invited) throw refuse('bad_code');
    const passwordHash = await hashPassword(password);
    return this.database.write(async (write) => {
      const account = await findAccount(write.db, invited.id);
      if (!holdsCode(account)) throw refuse('bad_code');
      if (!account.active) throw refuse('deactivated');
      const accepted = { ...account, name: name ?? account.name, passwordHash, codeHash: null, codeExpiresAt: null };
      return this.sessions.open(write, await saveAccount(write, account, accepted));
    });
  }

  logOut(signedIn: SignedIn): Promise<object> {
    return this.database.write(async (write) => {
      const account = await findAccount(write.db, signedIn.profile.id);
      if (account?.pushToken) await saveAccount(write, account, { ...account, pushToken: null });
      await this.sessions.end(write, signedIn);
      return {};
    });
  }

  private async addFirstAdmin(write: Write, email: string, name: string, passwordHash: string) {
    if (await hasUsers(write.db)) return undefined;
    const blank = { dealerId: null, pushToken: null, codeHash: null, codeExpiresAt: null };
    return saveAccount(write, undefined, {
      id: randomUUID(),
      email,
      name,
      role: 'admin',
      active: 1,
      passwordHash,
      ...blank
    });
  }
}
