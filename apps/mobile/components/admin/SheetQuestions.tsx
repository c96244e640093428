import { SHEET_ENCODINGS, type SheetEncoding } from '@ovens/domain';
import { Button, Callout, Card, Muted, Section, useSheet } from '@/components/common';
import { Choices } from '@/components/form';
import type { SheetAnswers } from '@/hooks/useTableImport';
import { useWords } from '@/hooks/useWords';

/** Asks what each unclear column holds, so that none is dropped without its owner knowing. */
function UnclearColumns({ notes, options, undecided, answer }: SheetAnswers) {
  const { t, term } = useWords();
  if (!notes?.unclear.length) return null;
  const chosen = new Map(Object.entries(options.columns ?? {}));
  const choices = [
    ...notes.freeFields.map((field) => ({ value: field, label: term('field', field) })),
    { value: null, label: t('import.leaveOut') }
  ];
  return (
    <Section title={t('import.unclear')}>
      {undecided > 0 && <Callout tone="warn" title={t('import.undecided', { count: undecided })} />}
      {notes.unclear.map(({ heading, sample }, index) => (
        <Card key={index}>
          <Choices<string | null>
            label={t(sample ? 'import.columnWith' : 'import.column', { heading, sample })}
            options={choices}
            value={chosen.get(heading)}
            onChange={(field) => void answer({ columns: { ...options.columns, [heading]: field } })}
          />
        </Card>
      ))}
    </Section>
  );
}

/** A text file that is not Unicode does not say which alphabet it is in, and only a person can see a wrong letter. */
function Alphabet({ notes, options, answer }: SheetAnswers) {
  const { t } = useWords();
  const list = useSheet();
  const encoding = notes?.encoding;
  if (!encoding || (encoding.startsWith('utf') && !options.encoding)) return null;
  const nameOf = (value: SheetEncoding) => t(`import.encodings.${value}`);
  return (
    <Card>
      <Muted>{t('import.readAs', { alphabet: nameOf(encoding) })}</Muted>
      {list.shown ? (
        <Choices
          look="filter"
          label={t('import.otherAlphabet')}
          options={SHEET_ENCODINGS.map((value) => ({ value, label: nameOf(value) }))}
          value={encoding}
          onChange={(value) => void answer({ encoding: value })}
        />
      ) : (
        <Button label={t('import.otherAlphabet')} onPress={() => list.show(true)} />
      )}
    </Card>
  );
}

/** What only the person can say about the file that they picked. */
export const SheetQuestions = (answers: SheetAnswers) => (
  <>
    <UnclearColumns {...answers} />
    <Alphabet {...answers} />
  </>
);
