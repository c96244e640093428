import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import stringify from 'fast-json-stable-stringify';
import removeAccents from 'remove-accents';

/** Control characters other than spacing, and those that Unicode draws as nothing: joiners, direction marks, fillers. */
const INVISIBLE =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class -- These are the characters to be found.
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff9-\ufffb]|\udb40[\udc00-\uddef]/g;

/** Trimmed, and without the characters that a paste or a scanner brings along unseen. */
export const visible = (text: string) => text.replace(INVISIBLE, '').trim();

/**
 * Ignores only case and the kind of space. Stored ids are digests of this, so it must never change, and it is how 1.0.0
 * told names apart.
 */
export const spellingKey = (text: string) => text.trim().normalize('NFC').replace(/\s/g, ' ').toLowerCase();

/** Cyrillic and Greek letters whose capitals are drawn as Latin ones. Mu is left out, so that μA is never mA. */
const LOOK_ALIKES = 'авекмнорстухіјѕαβεζηικνορτυχ';
const LATIN_TWINS = 'abekmhopctyxijsabezhiknoptyx';
const LOOK_ALIKE = new RegExp(`[${LOOK_ALIKES}]`, 'g');
const inLatin = (text: string) => text.replace(LOOK_ALIKE, (letter) => LATIN_TWINS.charAt(LOOK_ALIKES.indexOf(letter)));

const FULL_OR_HALF_WIDTH = /[\uff01-\uffee]+/g;

/** A name that 1.0.0 stored with nothing visible in it keeps its characters, or it would equal having no name. */
const plainForm = (text: string) =>
  spellingKey((visible(text) || text).replace(FULL_OR_HALF_WIDTH, (run) => run.normalize('NFKC')))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/ {2,}/g, ' ');

/** Text without any of this needs only its case folded. That is most text, and a search folds thousands at each key. */
const NEEDS_FOLDING = /[^ -~]|^ | $| {2}/;

const keyBy = (fold: (text: string) => string) => (text: string) =>
  NEEDS_FOLDING.test(text) ? fold(text) : text.toLowerCase();

/** The form in which codes and names are compared. Two texts that look the same, in any case, have the same key. */
export const identityKey = keyBy((text) => inLatin(plainForm(text)));

export const sameName = (a: string | null | undefined, b: string | null | undefined) =>
  identityKey(a ?? '') === identityKey(b ?? '');

/** Orders text in its own alphabet, ignoring case and accents. */
export const sortKey = keyBy((text) => removeAccents(plainForm(text)));

/** The form in which text is searched: ignoring case and accents. */
export const searchKey = keyBy((text) => inLatin(sortKey(text)));

export const matches = (text: string | null | undefined, query: string) =>
  searchKey(text ?? '').includes(searchKey(query));

/** Puts SN-9 before SN-10. `localeCompare` would make a collator for each comparison, which is many times slower. */
export const inNumberOrder = new Intl.Collator('en', { numeric: true }).compare;

/** JSON with sorted keys, so that equal values give the same text. */
export const canonicalJson = (value: unknown) => stringify(value);

/** SHA-256, in hex, of a value's `canonicalJson`. */
export const digestOf = (value: unknown) => bytesToHex(sha256(canonicalJson(value)));
