import { useState } from 'react';

/** Lets a save stop to ask its person something. Draw a sheet for `open`. The answer is null if they cancel. */
export function useQuestion<Question, Answer>() {
  const [open, setOpen] = useState<{ question: Question; answer(given: Answer | null): void } | null>(null);
  const ask = (question: Question) =>
    new Promise<Answer | null>((resolve) => {
      const answer = (given: Answer | null) => {
        setOpen(null);
        resolve(given);
      };
      setOpen({ question, answer });
    });
  return { open, ask };
}
