import type { AttentionReason } from '@ovens/domain';
import { useState } from 'react';
import { Empty } from '@/components/common';
import { Choices } from '@/components/form';
import { ListScreen } from '@/components/navigation';
import { useWords } from '@/hooks/useWords';
import { AttentionRow } from './AttentionRow';
import { useAttention } from './useAttention';

/** Filters are worth their room in a long list where one reason, such as overdue claims, buries the others. */
const FILTERS_FROM = { rows: 12, rowsOfOneReason: 5 };

export function AttentionScreen() {
  const { t, count } = useWords();
  const all = useAttention();
  const [chosen, choose] = useState<AttentionReason | null>(null);
  const reasons = [...new Set(all.map(({ reason }) => reason))];
  const rowsOf = (only: AttentionReason | null) => all.filter(({ reason }) => !only || reason === only);
  const filtered =
    reasons.length > 1 &&
    all.length >= FILTERS_FROM.rows &&
    reasons.some((reason) => rowsOf(reason).length >= FILTERS_FROM.rowsOfOneReason);
  // Once the last row of the chosen reason has been dealt with, the list shows them all again.
  const filter = reasons.find((reason) => filtered && reason === chosen) ?? null;
  const options = [null, ...reasons].map((value) => ({
    value,
    label: `${t(value ? `attention.reasons.${value}` : 'attention.all')} ${count(rowsOf(value).length)}`
  }));
  return (
    <ListScreen
      dense
      title={t('attention.title')}
      items={rowsOf(filter)}
      keyOf={({ id }) => id}
      renderItem={({ item }) => <AttentionRow attention={item} lines={3} />}
      empty={<Empty icon="check-circle-outline" message={t('attention.none')} />}
    >
      {filtered && (
        <Choices
          look="filter"
          label={t('attention.filter')}
          options={options}
          value={filter}
          onChange={(value) => choose(value)}
        />
      )}
    </ListScreen>
  );
}
