import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { daysBefore, type Session } from '@ovens/domain';
import type { SignedIn } from '../common/caller';
import { Database, type Write } from '../shared/database/database';
import { topic } from '../shared/events/topics';
import { Secrets } from '../shared/secrets';
import { profileInSession, profileOf, type Account } from '../store/users.repository';

export const SESSION_DAYS = 90;

/** A token only names a stored session, so a sign-out or a change of role holds from the next request. */
@Injectable()
export class SessionsService {
  private readonly jwt: JwtService;

  constructor(
    private readonly database: Database,
    { key }: Secrets
  ) {
    this.jwt = new JwtService({ secretOrKeyProvider: () => key, verifyOptions: { algorithms: ['HS256'] } });
  }

  async open({ db }: Write, account: Account): Promise<Session> {
    const [id, now] = [randomUUID(), new Date().toISOString()];
    await db.deleteFrom('sessions').where('userId', '=', account.id).where('expiresAt', '<', now).execute();
    await db
      .insertInto('sessions')
      .values({ id, userId: account.id, expiresAt: daysBefore(now, -SESSION_DAYS) })
      .execute();
    return { token: this.jwt.sign({ sid: id }), profile: profileOf(account) };
  }

  async fromToken(token: string): Promise<SignedIn | undefined> {
    let sessionId: string;
    try {
      sessionId = this.jwt.verify<{ sid: string }>(token).sid;
    } catch {
      return undefined;
    }
    return this.find(sessionId);
  }

  async find(sessionId: string): Promise<SignedIn | undefined> {
    const profile = await profileInSession(this.database.reader, sessionId, new Date().toISOString());
    return profile && { sessionId, profile };
  }

  async end(write: Write, { sessionId, profile }: SignedIn): Promise<void> {
    await write.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    write.poke(topic.account(profile.id));
  }

  async endAll(write: Write, userId: string, except = ''): Promise<void> {
    await write.db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();
    write.poke(topic.account(userId));
  }
}
