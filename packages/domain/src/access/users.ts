import type { EditUserInput } from '../input';
import { withoutClash } from '../merge';
import type { Access, Colleague, User } from '../model';
import { invalidField, refuse } from '../refusal';
import { isStaff, scopeKeyOf } from './scope';

export const canAdminister = (user: User) => user.role === 'admin' && user.active && !user.invited;

/**
 * The account after an admin's edit. Only a dealer keeps a dealer ID, or an account that has yet to get its role.
 * @param otherAdmins how many other accounts `canAdminister`.
 */
export function editUser(user: User, { was, ...changes }: EditUserInput, otherAdmins: number): User {
  const next = { ...user, ...withoutClash(user, changes, was) };
  if (isStaff(next)) next.dealerId = null;
  if (next.email !== user.email) {
    if (!user.invited) throw invalidField('email', 'email_in_use');
    // Someone who was invited without a name goes by their address.
    if (next.name === user.email) next.name = next.email;
  }
  if (canAdminister(user) && !canAdminister(next) && otherAdmins === 0) throw refuse('last_admin');
  return next;
}

/**
 * A deactivated account could not use its code. Resetting a password ends the old one, so the only admin who can sign
 * in must not be reset.
 */
export function assertResettable(user: User, otherAdmins: number): void {
  if (!user.active) throw refuse('activate_first', { name: user.name });
  if (canAdminister(user) && otherAdmins === 0) throw refuse('last_admin');
}

/** The roles and dealer IDs that an account has had, after an edit. Bad news written under them still counts. */
export function formerAccessAfter(former: readonly Access[], before: Access, after: Access): Access[] {
  const known = [after, ...former].some((access) => scopeKeyOf(access) === scopeKeyOf(before));
  return known || before.role === null ? [...former] : [...former, { role: before.role, dealerId: before.dealerId }];
}

/** The account as other staff see it, or null if it is not one of them. */
export const colleagueOf = (user: Omit<User, 'invited'>): Colleague | null =>
  user.active && user.role && isStaff(user) ? { id: user.id, name: user.name, role: user.role } : null;
