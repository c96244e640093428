import type { Difference } from '@ovens/sync';
import { dotted, Fact } from '@/components/common';
import { PhotoStrip } from '@/components/photos';
import { useWords } from '@/hooks/useWords';
import { useEditWords } from './useEditWords';

interface DifferencesProps {
  differences: readonly Difference[];
  /** In a clash the person wrote their value. Under a verdict they only saw it. */
  as: 'clash' | 'changed';
}

function Changed({ difference, as }: { difference: Difference } & Pick<DifferencesProps, 'as'>) {
  const { t, term, time, answer } = useWords();
  const { fieldName, fieldValue } = useEditWords();
  if (difference.is === 'photos') {
    const { added } = difference;
    return (
      <>
        <Fact label={term('field', 'attachments')}>{t(added.length ? 'sync.photosAdded' : 'sync.photoRemoved')}</Fact>
        <PhotoStrip photos={added} />
      </>
    );
  }
  if (difference.is === 'outcome') {
    const { outcome, reason, by, doneAt } = difference.attempt;
    return (
      <Fact label={dotted(term('field', 'outcome'), by.name, time(doneAt))}>
        {dotted(term('outcome', outcome), reason)}
      </Fact>
    );
  }

  const both = (say: (value: string | null) => string) =>
    t(`sync.${as}`, { mine: say(difference.mine), theirs: say(difference.theirs) });
  const who = as === 'changed' && difference.by?.name;
  if (difference.is === 'field') {
    const { field } = difference;
    return <Fact label={dotted(fieldName(field), who)}>{both((value) => fieldValue(field, value))}</Fact>;
  }
  const { is, question, removed } = difference;
  const isComment = is === 'comment';
  const say = (value: string | null) => (isComment && value ? `“${value}”` : answer({ ...question, value }));
  return (
    <Fact label={dotted(question.label, isComment && term('field', 'comment'), who)}>
      {removed ? t('sync.removed', { mine: say(difference.mine) }) : both(say)}
    </Fact>
  );
}

/** What others changed under an edit, each beside this person's value. */
export const Differences = ({ differences, as }: DifferencesProps) =>
  differences.map((difference, index) => <Changed key={index} difference={difference} as={as} />);
