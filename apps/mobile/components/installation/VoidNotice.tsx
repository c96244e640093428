import type { Obstacle, Statement } from '@ovens/domain';
import { Callout, dotted } from '@/components/common';
import { useWords } from '@/hooks/useWords';

interface VoidNoticeProps {
  /** The oven's serial, where the signature is for several. */
  about: string | false;
  reasons: readonly Obstacle[];
  signed?: Statement;
  now: Statement;
}

const itemsOf = ({ checklists }: Statement) =>
  new Map(
    checklists.flatMap(({ stage, items }) => items.map((item) => [`${stage}/${item.section}/${item.label}`, item]))
  );

/** Says that a signature no longer stands, and what has changed since the customer gave it. */
export function VoidNotice({ about, reasons, signed, now }: VoidNoticeProps) {
  const { t, term, answer, reason } = useWords();
  const [first, ...others] = reasons;
  if (!first) return null;

  const lines = others.map(reason);
  const compare = (label: string, mine: string, theirs: string) => {
    if (mine !== theirs) lines.push(`${label}: ${t('handover.changed', { mine, theirs })}`);
  };
  if (signed) {
    for (const field of ['serial', 'model'] as const) compare(term('field', field), signed[field], now[field]);
    const [before, after] = [itemsOf(signed), itemsOf(now)];
    for (const [key, item] of new Map([...before, ...after])) {
      const say = (items: typeof before) => answer({ ...item, value: items.get(key)?.value ?? null });
      compare(item.label, say(before), say(after));
    }
  }
  return <Callout tone="bad" title={dotted(about, reason(first))} body={lines.join('\n')} />;
}
