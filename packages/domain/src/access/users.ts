import type { EditUserInput } from '../input';
import type { Colleague, User } from '../model';
import { refuse } from '../refusal';
import { isStaff } from './scope';

export const canAdminister = (user: User) => user.role === 'admin' && user.active && !user.invited;

/**
 * The account after an admin's edit. Only a dealer keeps a dealer ID, or an account that has yet to get its role.
 * @param otherAdmins how many other accounts `canAdminister`.
 */
export function editUser<T extends User>(user: T, changes: EditUserInput, otherAdmins: number): T {
  const next = { ...user, ...changes };
  if (isStaff(next)) next.dealerId = null;
  if (canAdminister(user) && !canAdminister(next) && otherAdmins === 0) throw refuse('last_admin');
  return next;
}

/** The account as other staff see it, or null if it is not one of them. */
export const colleagueOf = (user: Omit<User, 'invited'>): Colleague | null =>
  user.active && user.role && isStaff(user) ? { id: user.id, name: user.name, role: user.role } : null;
