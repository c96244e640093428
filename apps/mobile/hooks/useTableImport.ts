import { Refusal, type SheetNotes, type SheetOptions } from '@ovens/domain';
import { useRef, useState } from 'react';
import { documents } from '@/platform/documents';
import { useWords } from './useWords';

interface Picked<Report> {
  name: string;
  part: Blob;
  /** What the person has said about the file. */
  options: SheetOptions;
  notes?: SheetNotes;
  report?: Report;
  problem?: string;
}

export interface SheetAnswers {
  notes: SheetNotes | undefined;
  options: SheetOptions;
  /** How many unclear columns the person has yet to name or leave out. Nothing is imported until there are none. */
  undecided: number;
  answer(more: SheetOptions): Promise<unknown>;
}

type Send<Report> = (part: Blob, query: { columns?: string; encoding?: string }) => Promise<Report>;

/** A spreadsheet that is picked, previewed after each answer about it, and then sent again to be saved. */
export function useTableImport<Report extends SheetNotes>(preview: Send<Report>) {
  const { failure } = useWords();
  const [picked, setPicked] = useState<Picked<Report> | null>(null);
  const latest = useRef<Picked<Report> | null>(null);

  async function send(file: Picked<Report>, request: Send<Report>) {
    const { name, part, options } = file;
    // The reply to an earlier answer must not be shown as the preview of a later one.
    const show = (outcome: Partial<Picked<Report>>) =>
      latest.current === file && setPicked({ name, part, options, notes: file.notes, ...outcome });
    latest.current = file;
    try {
      const columns = options.columns && JSON.stringify(options.columns);
      const report = await request(part, { columns, encoding: options.encoding });
      show({ report, notes: report });
      return report;
    } catch (error) {
      show({ problem: failure(error), notes: (error instanceof Refusal && error.body.sheet) || file.notes });
      return undefined;
    }
  }

  const options = picked?.options ?? {};
  const decided = Object.keys(options.columns ?? {});
  const answers: SheetAnswers = {
    notes: picked?.notes,
    options,
    undecided: picked?.notes?.unclear.filter(({ heading }) => !decided.includes(heading)).length ?? 0,
    async answer(more) {
      if (!picked) return;
      // The old preview goes at once, so that nobody imports on the strength of it.
      const next = { name: picked.name, part: picked.part, notes: picked.notes, options: { ...options, ...more } };
      setPicked(next);
      await send(next, preview);
    }
  };

  return {
    picked,
    answers,
    choose: async () => {
      const file = await documents.pickTable();
      if (file) await send({ ...file, options: {} }, preview);
    },
    /** Gives the server's report, or nothing if it was refused. */
    confirm: async (save: Send<Report>) => (picked ? send(picked, save) : undefined)
  };
}
