import { asText, Refusal } from '@ovens/domain';
import { useWords } from '@/hooks/useWords';
import { useClashSheet } from './ClashSheet';

type Values = Record<string, unknown>;

interface FieldWords {
  label: string;
  /** For a value that is not plain text. */
  say?(value: unknown): string;
}

/**
 * Saves a form's changed fields against what it showed. If a colleague has changed one of the same fields, the person
 * chooses between the two values and the save is made again. Draw `sheet` beside the form.
 */
export function useMergedSave<Saved>(send: (body: object) => Promise<Saved>, wordsOf: (field: string) => FieldWords) {
  const { failure } = useWords();
  const { ask, sheet } = useClashSheet();

  async function save({ changes, was }: { changes: Values; was: Values }): Promise<Saved> {
    try {
      return await send({ ...changes, was });
    } catch (error) {
      if (!(error instanceof Refusal) || !error.body.fields) throw error;
      const { fields } = error.body;
      const current = error.body.current as Values;
      const clashes = fields.map((id) => {
        const { label, say = (value) => asText(value) ?? '—' } = wordsOf(id);
        return { id, about: label, mine: say(changes[id]), theirs: say(current[id]) };
      });
      const keepMine = await ask({ message: failure(error), clashes });
      if (!keepMine) throw error;
      const kept = Object.entries(changes).filter(([field]) => !fields.includes(field) || keepMine.includes(field));
      const shown = Object.fromEntries(keepMine.map((field) => [field, current[field]]));
      return save({ changes: Object.fromEntries(kept), was: { ...was, ...shown } });
    }
  }
  return { save, sheet };
}
