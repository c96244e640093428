// How the tags of instruments are read from what a tester typed or scanned.
import { isNotApplicable } from '../checklist/judge';
import type { ChecklistItem } from '../model';
import { identityKey, visible } from '../text';

/** What stands between two tags, or two lots, in one answer. */
export const LIST_SEPARATOR = /[,;\n，、；]/;

export const entriesIn = (typed: string | null): string[] =>
  (typed ?? '').split(LIST_SEPARATOR).map(visible).filter(Boolean);

const wordsIn = (text: string) =>
  identityKey(text)
    .split(/[\s:=/&+()]+/)
    .map((word) => word.replace(/^[#.-]+|[.-]+$/g, ''))
    .filter(Boolean);

/** The form in which tags are compared: ignoring case, and the punctuation around and between their words. */
export const tagKey = (tag: string) => wordsIn(tag).join(' ');

export const sameTag = (a: string, b: string) => tagKey(a) === tagKey(b);

export const withoutRepeats = (tags: readonly string[]) =>
  tags.filter((tag, index) => tags.findIndex((other) => sameTag(other, tag)) === index);

export const tagsText = (tags: readonly string[]) => withoutRepeats(tags).join(', ');

/** An answer that is nothing but commas counts as one tag, or it would fill the item without naming an instrument. */
export function tagsIn(item: ChecklistItem): string[] {
  const { use, value } = item;
  if (use !== 'instruments' || value === null || isNotApplicable(item)) return [];
  const entries = entriesIn(value);
  return entries.length ? withoutRepeats(entries) : [value];
}

const MOST_WORDS_IN_A_RUN = 4;

/**
 * The keys that find one entry of an answer: the whole of it, and each run of its words. Answers from before the
 * register are free text, such as "Meter:DMM-7 and Fluke 87".
 */
export function keysFinding(entry: string): string[] {
  const words = wordsIn(entry);
  const runs = words.flatMap((_word, start) =>
    words.slice(start, start + MOST_WORDS_IN_A_RUN).map((_last, more) => words.slice(start, start + more + 1).join(' '))
  );
  return words.length ? [...new Set([words.join(' '), ...runs])] : [];
}
