import { isNotApplicable, NOT_APPLICABLE, parseAnswer } from '@ovens/domain';
import { useTyped } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import type { AnswerProps } from './types';
import { useItemTyping } from './typing-stores';
import { useScansInField } from './useScansInField';

/**
 * An answer that is typed.
 * @param saved the item's value as its field shows it.
 */
export function useTypedAnswer({ item, sink, moveOn }: AnswerProps, saved: string) {
  const { term } = useWords();
  const store = useItemTyping(sink, item, 'value');
  const { value: text, error, hint, onChangeText, onBlur } = useTyped({ id: item.id, store, saved });
  const notApplicable = isNotApplicable({ ...item, value: text });
  const parsed = text === saved ? item.value : parseAnswer(item, text).value;
  /** A tapped answer goes by way of the typing. Otherwise text left in the field would be saved over it a moment later. */
  const answerWith = (chosen: string) => {
    onChangeText(chosen);
    onBlur();
  };
  const scans = useScansInField(item);
  /** Whether what has just been typed was a scanned label, which has then been dealt with. */
  const tookScan = () => {
    const instead = scans.take();
    if (instead !== undefined) answerWith(instead);
    return instead !== undefined;
  };
  return {
    tookScan,
    scanOpener: scans.opener,
    error,
    hint,
    /** What would be stored. Undefined while the text is not valid. */
    parsed,
    field: {
      value: notApplicable ? '' : text,
      placeholder: notApplicable ? term('answer', 'not_applicable') : undefined,
      enterKeyHint: 'next' as const,
      onChangeText(typed: string) {
        scans.note(text, typed);
        onChangeText(typed);
      },
      onBlur: () => void (tookScan() || onBlur()),
      onSubmitEditing: () => !tookScan() && parsed !== undefined && moveOn(item.id, parsed)
    },
    answerWith,
    setNotApplicable() {
      answerWith(NOT_APPLICABLE);
      moveOn(item.id, NOT_APPLICABLE);
    }
  };
}
