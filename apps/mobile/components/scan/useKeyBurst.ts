import { useRef } from 'react';

/** A scanner types far faster than this; a person does not. */
const KEY_GAP_MS = 100;

/** A field's text before the first of some keys that came in quick succession, after the first, and after the last. */
interface Keys {
  before: string;
  first: string;
  last: string;
  at: number;
}

export interface Burst {
  before: string;
  after: string;
  /** What the keys typed. */
  text: string;
  /** It came in one piece, as from a paste, or from a phone with a scanner built in. */
  isWhole: boolean;
}

function burstOf({ before, first, last }: Keys): Burst {
  const texts = { before, after: last, isWhole: first === last };
  if (texts.isWhole) return { ...texts, text: last.startsWith(before) ? last.slice(before.length) : last };
  // The first key may have replaced a selection. The others went in right after it.
  let caret = 0;
  while (caret < first.length && first[caret] === last[caret]) caret++;
  return { ...texts, text: caret ? last.slice(caret - 1, caret + last.length - first.length) : '' };
}

/** Notices what a keyboard-style scanner types into a field, which gets its keys like anyone else's. */
export function useKeyBurst() {
  const keys = useRef<Keys>(null);
  const running = () => (keys.current && Date.now() - keys.current.at <= KEY_GAP_MS ? keys.current : null);
  return {
    /** Call it with each change of the field's text. */
    note(before: string, text: string): void {
      keys.current = { before, first: text, ...running(), last: text, at: Date.now() };
    },
    /** Call it when the field gets Enter or Tab. It gives the keys that led straight up to that, once. */
    end(): Burst | null {
      const ended = running();
      keys.current = null;
      return ended && burstOf(ended);
    }
  };
}
