import type { TemplateChange, TemplateItem } from '@ovens/domain';
import { Entry, Heading, Muted, Stack, Tag } from '@/components/common';
import type { IconName } from '@/constants/states';
import type { Tone } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { useItemWords } from './useItemWords';

const LOOKS: Record<TemplateChange['is'], { tone: Tone; icon: IconName }> = {
  renamed: { tone: 'neutral', icon: 'pencil-outline' },
  added: { tone: 'good', icon: 'plus' },
  removed: { tone: 'bad', icon: 'minus' },
  changed: { tone: 'warn', icon: 'pencil-outline' },
  moved: { tone: 'neutral', icon: 'swap-vertical' }
};

export function Changes({ changes }: { changes: readonly TemplateChange[] }) {
  const { t, term } = useWords();
  const { fields, summary } = useItemWords();
  function detailOf(change: TemplateChange): string | null {
    if (change.is === 'renamed') return `${change.from} → ${change.to}`;
    if (change.is !== 'changed') return change.is === 'moved' ? null : summary(change.item);
    const parts = change.fields.map((field) => fields[field]);
    return parts.map(({ label, say }) => `${label}: ${say(change.before)} → ${say(change.item)}`).join('\n');
  }
  if (!changes.length) return <Muted>{t('revisions.noChanges')}</Muted>;
  return changes.map((change, index) => (
    <Entry
      key={index}
      title={change.is === 'renamed' ? term('field', 'name') : change.item.label}
      detail={detailOf(change)}
      trailing={<Tag {...LOOKS[change.is]}>{t(`changes.${change.is}`)}</Tag>}
    />
  ));
}

/** A list for reading, under its headings. */
export function ListedItems({ items }: { items: readonly TemplateItem[] }) {
  const { summary } = useItemWords();
  return items.map((item, index) => (
    <Stack key={item.key} gap="s">
      {item.section && item.section !== items[index - 1]?.section && <Heading>{item.section}</Heading>}
      <Entry title={item.label} detail={[summary(item), item.help].filter(Boolean).join('\n')} />
    </Stack>
  ));
}
