import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import stringify from 'fast-json-stable-stringify';
import removeAccents from 'remove-accents';

/** The form in which serials, models, dealer IDs and emails are compared: trimmed, ignoring case and the kind of space. */
export const identityKey = (text: string) => text.trim().normalize('NFC').replace(/\s/g, ' ').toLowerCase();

export const sameName = (a: string | null | undefined, b: string | null | undefined) =>
  identityKey(a ?? '') === identityKey(b ?? '');

/** The form in which text is searched: ignoring case and accents. */
export const searchKey = (text: string) => removeAccents(identityKey(text));

export const matches = (text: string | null | undefined, query: string) =>
  searchKey(text ?? '').includes(searchKey(query));

/** SHA-256, in hex, of a value as JSON with sorted keys. */
export const digestOf = (value: unknown) => bytesToHex(sha256(stringify(value)));
