import { parseTaskId, stageIn } from '@ovens/domain';
import type { Edit } from '@ovens/sync';
import { dotted } from '@/components/common';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** Says what an edit is, with what the person wrote, so that it can be read even if it is never applied. */
export function useEditWords() {
  const { t, term, answer } = useWords();
  const { view } = useEngine();

  const what = ({ command, subject, file }: Edit): string => {
    const { type, body } = command;
    if (type === 'attach') return dotted(term('purpose', body.purpose ?? 'photo'), file?.name);
    if (type !== 'editTask') {
      const said = Object.entries(body).filter(
        ([key, value]) => typeof value === 'string' && !/^(doneAt|digest|language)$|Id$/.test(key)
      );
      return dotted(t(`edits.${type}`), ...said.map(([, value]) => String(value)));
    }
    const items = view.task(subject)?.items;
    const answers = (body.answers ?? []).map(({ itemId, value, comment }) => {
      const item = items?.find(({ id }) => id === itemId);
      const shown = value === undefined ? comment : item?.kind === 'bool' ? answer({ ...item, value }) : value;
      return `${item?.label ?? t('edits.answer')}: ${shown || '—'}`;
    });
    const typed = { notes: body.notes, ...body.shipment, ...body.payment };
    const fields = (Object.keys(typed) as (keyof typeof typed)[]).filter((field) => typed[field] !== undefined);
    return dotted(
      ...answers,
      ...fields.map((field) => `${term('field', field)}: ${typed[field] || '—'}`),
      body.action && t(`actions.${body.action.type}`),
      body.action?.reason
    );
  };
  const where = (edit: Edit) => {
    const stage = stageIn(edit.command) ?? parseTaskId(edit.subject)?.stage;
    return dotted(edit.title, stage && term('stage', stage));
  };
  return { what, where };
}
