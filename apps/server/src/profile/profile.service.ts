import { Injectable } from '@nestjs/common';
import { changePasswordSchema, invalidField, notFound, profileSchema, type Profile } from '@ovens/domain';
import type { InferType } from 'yup';
import { hashPassword, passwordMatches } from '../access/credentials';
import { SessionsService } from '../access/sessions.service';
import { Receipts } from '../commands/receipts';
import type { Sender, SignedIn } from '../common/caller';
import { Database } from '../shared/database/database';
import { RateLimits } from '../shared/limits/rate-limits';
import { findAccount, profileOf, saveAccount } from '../store/users.repository';

export type ProfileChanges = InferType<typeof profileSchema>;
export type PasswordChange = InferType<typeof changePasswordSchema>;

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly sessions: SessionsService,
    private readonly limits: RateLimits
  ) {}

  edit(sender: Sender, changes: ProfileChanges): Promise<Profile> {
    return this.receipts.once(sender, ['editProfile', changes], async (write) => {
      const account = await findAccount(write.db, sender.actor.id);
      if (!account) throw notFound();
      return profileOf(await saveAccount(write, account, { ...account, ...changes }));
    });
  }

  /** Ends the account's other sessions. */
  async changePassword(sender: Sender, { sessionId, profile }: SignedIn, change: PasswordChange, address: string) {
    const proven = await this.limits.guess(profile.email, address, async () => {
      const hash = (await findAccount(this.database.reader, profile.id))?.passwordHash;
      return (await passwordMatches(change.currentPassword, hash)) ? hash : undefined;
    });
    const passwordHash = proven ? await hashPassword(change.password) : null;

    // Refused inside the write, because a repeat names a password that is no longer current.
    return this.receipts.once(sender, ['changePassword', change], async (write): Promise<Profile> => {
      const account = await findAccount(write.db, profile.id);
      if (!proven || account?.passwordHash !== proven) throw invalidField('currentPassword', 'wrong_password');
      await this.sessions.endAll(write, account.id, 'password_changed', sessionId);
      return profileOf(await saveAccount(write, account, { ...account, passwordHash }));
    });
  }
}
