import { commentKeyOf, isNo, wasCorrected, type ColleagueEntry } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { ITEM_VIEWS } from '@/components/checklist';
import { Card, dotted, Muted, Stack, Tag } from '@/components/common';
import { PhotoStrip } from '@/components/photos';
import { useEditWords } from '@/components/sync';
import { useWords } from '@/hooks/useWords';

/** The key in `valuesCovered` that an entry is part of. */
function keyOf(entry: ColleagueEntry): string {
  switch (entry.is) {
    case 'comment':
      return commentKeyOf(entry.item.id);
    case 'answer':
      return entry.item.id;
    case 'field':
      return entry.field;
    case 'photo':
      return 'attachments';
  }
}

/** A good answer that was only tapped. There can be dozens, and they must not bury a comment or a reading. */
function isPlain(entry: ColleagueEntry): boolean {
  if (entry.is !== 'answer') return false;
  const { item } = entry;
  return ITEM_VIEWS[item.kind].tapped && item.value !== null && !isNo(item) && !wasCorrected(item);
}

function Notable({ entry, isNew }: { entry: ColleagueEntry; isNew: boolean }) {
  const { t, term, answer } = useWords();
  const { fieldName, fieldValue } = useEditWords();
  const words = (): [about: string, said: string | null] => {
    switch (entry.is) {
      case 'comment':
        return [entry.item.label, `“${entry.text}”`];
      case 'field':
        return [fieldName(entry.field), fieldValue(entry.field, entry.text)];
      case 'photo':
        return [term('purpose', entry.photo.purpose), null];
      case 'answer': {
        const { item } = entry;
        const values = item.replaced?.map(({ value }) => answer({ ...item, value })).join(', ');
        return [item.label, dotted(answer(item), wasCorrected(item) && t('checklist.corrected', { values }))];
      }
    }
  };
  const [about, said] = words();
  return (
    <Stack gap="xs">
      {isNew && (
        <Tag tone="warn" icon="new-box">
          {t('verdict.justChanged')}
        </Tag>
      )}
      <Muted>{dotted(entry.by.name, about)}</Muted>
      {said && <Text variant="titleMedium">{said}</Text>}
      {entry.is === 'photo' && <PhotoStrip photos={[entry.photo]} />}
    </Stack>
  );
}

interface ColleagueEntriesProps {
  entries: readonly ColleagueEntry[];
  /** The keys of the values that have changed since the person last looked. */
  changedKeys: readonly string[];
}

/** What others have put on a task: whatever has just changed, then words, photos and readings, then plain answers. */
export function ColleagueEntries({ entries, changedKeys }: ColleagueEntriesProps) {
  const { t, answer } = useWords();
  if (!entries.length) return null;
  const fresh = entries.filter((entry) => changedKeys.includes(keyOf(entry)));
  const earlier = entries.filter((entry) => !fresh.includes(entry));
  const notable = [...fresh, ...earlier.filter((entry) => !isPlain(entry))];
  const plain = earlier.filter(isPlain).filter((entry) => entry.is === 'answer');
  return (
    <Card role="group" aria-label={t('verdict.colleagues')}>
      <Text variant="titleSmall">{t('verdict.colleagues')}</Text>
      {notable.map((entry, index) => (
        <Notable key={index} entry={entry} isNew={fresh.includes(entry)} />
      ))}
      {plain.length > 0 && (
        <Stack gap="xs">
          {plain.map(({ item, by }) => (
            <Muted key={item.id}>{dotted(by.name, `${item.label}: ${answer(item)}`)}</Muted>
          ))}
        </Stack>
      )}
    </Card>
  );
}
