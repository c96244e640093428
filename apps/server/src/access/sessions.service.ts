import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { daysBefore, type Profile, type Session, type SessionEnding } from '@ovens/domain';
import type { SignedIn } from '../common/caller';
import { Database, type Write } from '../shared/database/database';
import { prepared, type Given } from '../shared/database/prepared';
import type { Db, Schema } from '../shared/database/schema';
import { topic } from '../shared/events/topics';
import { Secrets } from '../shared/secrets';
import { profileOf, type Account } from '../store/users.repository';

export const SESSION_DAYS = 90;
const MOST_VERIFIED = 10_000;

/** With no reason, the session was signed out, was lost in a restore, or never was. */
export interface Ended {
  because?: SessionEnding;
}

type SessionRow = Pick<Account, keyof Profile> & Omit<Schema['sessions'], 'id' | 'userId'> & { sessionId: string };

const sessionsWithUsers = (db: Db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['sessions.id as sessionId', 'expiresAt', 'endedBecause'])
    .select(['users.id', 'email', 'name', 'role', 'dealerId', 'active', 'pushToken']);

const sessionRows = prepared((db, given: Given<{ sessionId: string }>) =>
  sessionsWithUsers(db).where('sessions.id', '=', given('sessionId'))
);

function stateOf(row: SessionRow): SignedIn | Ended {
  if (row.endedBecause) return { because: row.endedBecause };
  if (!row.active) return { because: 'deactivated' };
  if (row.expiresAt <= new Date().toISOString()) return { because: 'expired' };
  return { sessionId: row.sessionId, profile: profileOf(row) };
}

/** A token only names a stored session, so a sign-out or a change of role holds from the next request. */
@Injectable()
export class SessionsService {
  private readonly jwt: JwtService;
  /** The session that each token names. A signature needs checking only once, while the session is read every time. */
  private readonly verified = new Map<string, string>();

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

  async fromToken(token: string): Promise<SignedIn | Ended> {
    const sessionId = this.sessionIdIn(token);
    const [row] = sessionId ? await sessionRows(this.database.reader, { sessionId }) : [];
    return row ? stateOf(row) : {};
  }

  /** The profile of each of these sessions that is still open, by session id. */
  async profilesOf(sessionIds: string[]): Promise<Map<string, Profile>> {
    const rows = await sessionsWithUsers(this.database.reader).where('sessions.id', 'in', sessionIds).execute();
    const open = rows.map(stateOf).filter((state) => 'profile' in state);
    return new Map(open.map(({ sessionId, profile }) => [sessionId, profile]));
  }

  async end(write: Write, { sessionId, profile }: SignedIn): Promise<void> {
    await write.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    write.poke(topic.account(profile.id));
  }

  async endAll(write: Write, userId: string, endedBecause: SessionEnding, except = ''): Promise<void> {
    await write.db
      .updateTable('sessions')
      .set({ endedBecause })
      .where('userId', '=', userId)
      .where('id', '!=', except)
      .execute();
    write.poke(topic.account(userId));
  }

  private sessionIdIn(token: string): string | undefined {
    if (this.verified.size > MOST_VERIFIED) this.verified.clear();
    try {
      const sessionId = this.verified.get(token) ?? this.jwt.verify<{ sid: string }>(token).sid;
      this.verified.set(token, sessionId);
      return sessionId;
    } catch {
      return undefined;
    }
  }
}
