import type { Person, Role } from './vocabulary';

/** Whoever is asking. An account with no role sees nothing. */
export interface Actor extends Person {
  role: Role | null;
  dealerId: string | null;
}

/** What decides which records someone reaches. */
export type Access = Pick<Actor, 'role' | 'dealerId'>;

export interface Profile extends Actor {
  email: string;
  active: boolean;
  pushToken: string | null;
}

/** An account as admins see it. `invited` holds until the person has set a password. */
export interface User extends Omit<Profile, 'pushToken'> {
  invited: boolean;
}
