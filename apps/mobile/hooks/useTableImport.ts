import { useState } from 'react';
import { documents } from '@/platform/documents';
import { useWords } from './useWords';

interface Picked<Report> {
  name: string;
  part: Blob;
  report?: Report;
  problem?: string;
}

/** A spreadsheet that is picked, previewed, and then sent again to be saved. */
export function useTableImport<Report>(preview: (part: Blob) => Promise<Report>) {
  const { failure } = useWords();
  const [picked, setPicked] = useState<Picked<Report> | null>(null);

  async function send({ name, part }: Picked<Report>, request: (part: Blob) => Promise<Report>) {
    try {
      const report = await request(part);
      setPicked({ name, part, report });
      return report;
    } catch (error) {
      setPicked({ name, part, problem: failure(error) });
      return undefined;
    }
  }

  return {
    picked,
    choose: async () => {
      const file = await documents.pickTable();
      if (file) await send(file, preview);
    },
    /** Gives the server's report, or nothing if it was refused. */
    confirm: async (save: (part: Blob) => Promise<Report>) => (picked ? send(picked, save) : undefined)
  };
}
