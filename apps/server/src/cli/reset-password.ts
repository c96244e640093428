import { identityKey, LIMITS } from '@ovens/domain';
import { createApp } from '../app';
import { assertExists } from '../backup/storage';
import { Config, StartError, type Env } from '../config/config';
import { Database } from '../shared/database/database';
import { findAccountByEmail } from '../store/users.repository';
import { UsersService } from '../users/users.service';

/** What an admin's reset does, for when no admin can sign in. The server may be running. */
export async function resetPassword(env: Env, email: string): Promise<void> {
  const config = new Config({ ...env, ADMIN_EMAIL: '', ADMIN_PASSWORD: '', LOG_LEVEL: 'silent' });
  assertExists(config);
  const app = await (await createApp(config)).init();
  try {
    const { inviteCode } = await app.get(Database).write(async (write) => {
      const account = await findAccountByEmail(write.db, identityKey(email));
      if (!account) throw new StartError(`No account has the email ${email}`);
      if (!account.active) throw new StartError(`${email} is deactivated. An admin must activate it first`);
      return app.get(UsersService).issueCode(write, account, account);
    });
    console.log(`The old password and every session of ${email} have ended.`);
    console.log(`Set a new one from the sign-in screen, within ${LIMITS.inviteDays} days, with this one-time code:`);
    console.log(inviteCode);
  } finally {
    await app.close();
  }
}
