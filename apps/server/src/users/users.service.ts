import { setTimeout as delay } from 'node:timers/promises';
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  assertResettable,
  daysBefore,
  editUser,
  invalidField,
  LIMITS,
  notFound,
  scopeKeyOf,
  type EditUserInput,
  type Invitation,
  type InviteInput,
  type Page,
  type Profile,
  type User
} from '@ovens/domain';
import { hashCode, newCode } from '../access/credentials';
import { SessionsService } from '../access/sessions.service';
import { Receipts } from '../commands/receipts';
import type { Sender } from '../common/caller';
import { pageOf, readCursor, type PageQuery } from '../common/paging';
import { Config } from '../config/config';
import { emptyInbox } from '../store/notifications.repository';
import { Database, type Write } from '../shared/database/database';
import { Mailer } from '../shared/mail/mailer';
import { Secrets } from '../shared/secrets';
import { letterFor, mailOutcome, type Occasion } from './letter';
import {
  countOtherAdmins,
  findAccount,
  findAccountByEmail,
  saveAccount,
  userOf,
  usersAfter,
  type Account
} from '../store/users.repository';

/** The admin who sends a code, and the address by which they reached the server. */
export interface Inviter {
  sender: Sender;
  origin: string;
}

async function assertEmailFree({ db }: Write, email: string): Promise<void> {
  if (await findAccountByEmail(db, email)) throw invalidField('email', 'email_taken', { email });
}

@Injectable()
export class UsersService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly secrets: Secrets,
    private readonly sessions: SessionsService,
    private readonly mailer: Mailer
  ) {}

  async list({ cursor, limit }: PageQuery): Promise<Page<User>> {
    const [after] = readCursor(cursor, 'string') ?? [''];
    return pageOf(await usersAfter(this.database.reader, after, limit + 1), limit, ({ email }) => [email]);
  }

  invite(inviter: Inviter, input: InviteInput): Promise<Invitation> {
    const { email, name, role = null, dealerId = null } = input;
    return this.sendCode(inviter, 'invite', input, async (write) => {
      await assertEmailFree(write, email);
      const asked = { id: randomUUID(), email, name: name ?? email, role, dealerId, active: true, invited: true };
      const { invited, ...user } = editUser(asked, {}, 0);
      return this.issueCode(write, undefined, { ...user, active: 1 });
    });
  }

  /** The old password stops working, so the last admin changes their own instead. */
  reset(inviter: Inviter, id: string, keptSessionId?: string): Promise<Invitation> {
    return this.sendCode(inviter, 'reset', id, async (write) => {
      const account = await findAccount(write.db, id);
      if (!account) throw notFound();
      assertResettable(userOf(account), await countOtherAdmins(write.db, id));
      return this.issueCode(write, account, account, keptSessionId);
    });
  }

  edit(sender: Sender, id: string, changes: EditUserInput): Promise<User> {
    return this.receipts.once(sender, ['editUser', id, changes], async (write) => {
      const account = await findAccount(write.db, id);
      if (!account) throw notFound();
      const otherAdmins = await countOtherAdmins(write.db, id);
      const { email, name, role, dealerId, active } = editUser(userOf(account), changes, otherAdmins);
      const readdressed = email !== account.email;
      if (readdressed) await assertEmailFree(write, email);
      const pushToken = active ? account.pushToken : null;
      const saved = await saveAccount(write, account, {
        ...account,
        // The code may have been mailed to a stranger at the mistyped address.
        ...(readdressed && { codeHash: null, codeExpiresAt: null }),
        email,
        name,
        role,
        dealerId,
        active: Number(active),
        pushToken
      });
      if (!active) await this.sessions.endAll(write, id, 'deactivated');
      if (scopeKeyOf(saved) !== scopeKeyOf(account)) await emptyInbox(write, id, new Date().toISOString());
      return userOf(saved);
    });
  }

  /** Replaces an account's password and sessions with a one-time code. */
  async issueCode(
    write: Write,
    before: Account | undefined,
    user: Pick<Account, Exclude<keyof Profile, 'pushToken'>>,
    keptSessionId?: string
  ): Promise<Invitation> {
    const inviteCode = newCode();
    const account = await saveAccount(write, before, {
      ...user,
      pushToken: null,
      passwordHash: null,
      codeHash: hashCode(this.secrets, inviteCode),
      codeExpiresAt: daysBefore(new Date().toISOString(), -LIMITS.inviteDays)
    });
    await this.sessions.endAll(write, account.id, 'reset', keptSessionId);
    return { ...userOf(account), inviteCode, mail: 'off' };
  }

  /** The mail goes out after the commit, and not again for a repeat. */
  private async sendCode(
    { sender, origin }: Inviter,
    occasion: Occasion,
    request: unknown,
    issue: (write: Write) => Promise<Invitation>
  ): Promise<Invitation> {
    let issued: Invitation | undefined;
    const reply = await this.receipts.once(sender, [occasion, request], async (write) => (issued = await issue(write)));
    if (!issued || !this.config.mail) return reply;
    const from = (await findAccount(this.database.reader, sender.actor.id))?.email ?? issued.email;
    const letter = { from, ...letterFor(occasion, issued, this.config.publicUrl ?? origin) };
    const posting = await Promise.race([this.mailer.send(letter), delay(this.mailer.patienceMs, null, { ref: false })]);
    const invitation = { ...issued, ...mailOutcome(posting) };
    await this.receipts.amend(sender, invitation);
    return invitation;
  }
}
