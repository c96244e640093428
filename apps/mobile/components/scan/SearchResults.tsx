import { Button, Empty, RemoteState } from '@/components/common';
import type { usePaged } from '@/hooks/usePaged';
import { useWords } from '@/hooks/useWords';

interface NoMatchProps {
  query: string;
  /** What to say when everything has been searched. */
  message: string;
  phoneOnly: boolean;
  /** Given while a filter narrows the list. */
  onClearFilter?: false | (() => void);
}

/** Says what was not found, and where it was looked for. */
export function NoMatch({ query, message, phoneOnly, onClearFilter }: NoMatchProps) {
  const { t } = useWords();
  const text = query.trim();
  if (!onClearFilter) return <Empty icon="magnify" message={phoneOnly ? t('find.notOnPhone', { text }) : message} />;
  return (
    <Empty icon="filter-outline" message={t(text ? 'find.noneFiltered' : 'find.filterEmpty', { text })}>
      <Button label={t('find.clearFilter')} onPress={onClearFilter} />
    </Empty>
  );
}

/** Goes under a list that the server continues. A page may add no rows, and then scrolling would never ask for the next. */
export function MoreRows({ paged: { query, more } }: { paged: ReturnType<typeof usePaged<unknown>> }) {
  const { t } = useWords();
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
    return <Button mode="text" label={t('common.showMore')} onPress={more} />;
  }
  return <RemoteState query={query} />;
}
