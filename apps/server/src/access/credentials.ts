import { randomInt } from 'node:crypto';
import { LIMITS } from '@ovens/domain';
import bcrypt from 'bcrypt';
import { HEAVY_WORK } from '../shared/limits/heavy-work';
import type { Secrets } from '../shared/secrets';

const COST = 10;
/** Checked when there is no account, so that the answer takes as long as for a wrong password. */
const NOBODYS_HASH = bcrypt.genSaltSync(COST) + '.'.repeat(31);

/** Nobody is known until their password has been checked, so all wait in one line. */
const inTurn = <T>(work: () => Promise<T>) => HEAVY_WORK.passwords.take('anyone', work);

export const hashPassword = (password: string) => inTurn(() => bcrypt.hash(password, COST));

export async function passwordMatches(password: string, hash: string | null | undefined): Promise<boolean> {
  const same = await inTurn(() => bcrypt.compare(password, hash ?? NOBODYS_HASH));
  return same && Buffer.byteLength(password) <= LIMITS.passwordBytes;
}

/** No two of these look alike. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTWXYZ23456789';
const CODE_LENGTH = 12;

/** Such as K7QD-M2XH-9RTB. */
function codeFrom(pick: (index: number) => number): string {
  const letters = Array.from({ length: CODE_LENGTH }, (_, index) => ALPHABET[pick(index) % ALPHABET.length]);
  return letters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

export const newCode = () => codeFrom(() => randomInt(ALPHABET.length));

/** The same on every server and at every start. It is good only while the factory has no user. */
export const setupCode = (secrets: Secrets) => codeFrom((index) => secrets.derive('setup').readUInt16BE(2 * index));

/** Case, spaces and hyphens do not matter. */
export const hashCode = (secrets: Secrets, code: string) =>
  secrets.digest('code', code.toUpperCase().replace(/[^A-Z0-9]/g, ''));
