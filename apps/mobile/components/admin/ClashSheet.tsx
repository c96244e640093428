import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, Muted, Sheet } from '@/components/common';
import { Choices } from '@/components/form';
import { useQuestion } from '@/hooks/useQuestion';
import { useWords } from '@/hooks/useWords';

/** One thing that two admins both changed, in words. */
export interface ShownClash {
  id: string;
  about: string;
  mine: string;
  theirs: string;
}

interface Clashes {
  /** The refusal, which says who changed it. */
  message: string;
  clashes: ShownClash[];
}

type Side = 'mine' | 'theirs';

function ClashSheet({ message, clashes, onAnswer }: Clashes & { onAnswer(keepMine: string[] | null): void }) {
  const { t } = useWords();
  const [kept, setKept] = useState<Record<string, Side>>({});
  const [tried, setTried] = useState(false);
  const save = () => {
    setTried(true);
    const ids = clashes.map(({ id }) => id);
    if (ids.every((id) => kept[id])) onAnswer(ids.filter((id) => kept[id] === 'mine'));
  };
  return (
    <Sheet title={t('clash.title')} onClose={() => onAnswer(null)}>
      <Callout tone="warn" title={message} />
      {clashes.map(({ id, about, mine, theirs }) => (
        <Card key={id}>
          <Text variant="titleMedium">{about}</Text>
          <Choices<Side>
            look="bare"
            label={about}
            options={[
              { value: 'theirs', label: t('clash.theirs', { value: theirs }) },
              { value: 'mine', label: t('clash.mine', { value: mine }) }
            ]}
            value={kept[id]}
            error={tried && !kept[id] ? t('clash.choose') : null}
            onChange={(side) => setKept({ ...kept, [id]: side })}
          />
        </Card>
      ))}
      <Muted>{t('clash.rest')}</Muted>
      <Button mode="filled" label={t('sync.reapply')} onPress={save} />
      <Button label={t('common.cancel')} onPress={() => onAnswer(null)} />
    </Sheet>
  );
}

/** `ask` shows both values of each clash. It resolves with the ids of those in which the person keeps their own. */
export function useClashSheet() {
  const { open, ask } = useQuestion<Clashes, string[]>();
  return { ask, sheet: open && <ClashSheet {...open.question} onAnswer={open.answer} /> };
}
