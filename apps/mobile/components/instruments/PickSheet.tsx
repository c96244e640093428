import { byTag, matches, sameTag } from '@ovens/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Fill, Icon, Mono, Muted, Row, Sheet, Touch } from '@/components/common';
import { SearchField } from '@/components/form';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { InstrumentTag } from './InstrumentTag';

/** A shorter list is quicker to read than to search. */
const SEARCH_FROM = 10;

interface PickProps {
  tags: readonly string[];
  /** The sheet saves however it is closed, as any answer on a checklist does. */
  onPicked(tags: string[]): unknown;
}

export function PickSheet({ tags, onPicked }: PickProps) {
  const { t } = useWords();
  const { card, colors } = useAppTheme();
  const register = useRecords((view) => view.list('instrument'));
  const [picked, setPicked] = useState([...tags]);
  const [search, setSearch] = useState('');
  const has = (list: readonly string[], tag: string) => list.some((other) => sameTag(other, tag));
  const toggle = (tag: string) =>
    setPicked(has(picked, tag) ? picked.filter((other) => !sameTag(other, tag)) : [...picked, tag]);

  const offered = register.filter(({ tag, retired }) => !retired || has(tags, tag)).sort(byTag);
  // A tag that the register lacks is listed too, so that it can be taken off here.
  const strangers = tags.filter((tag) => !offered.some((instrument) => sameTag(instrument.tag, tag)));
  const rows = [
    ...strangers.map((tag) => ({ tag, instrument: undefined })),
    ...offered.map((instrument) => ({ tag: instrument.tag, instrument }))
  ];
  const done = () => onPicked(picked);
  return (
    <Sheet
      title={t('instruments.pickTitle')}
      onClose={done}
      footer={() => <Button mode="filled" label={t('common.done')} onPress={done} />}
    >
      {rows.length >= SEARCH_FROM && (
        <SearchField label={t('instruments.search')} value={search} onChange={setSearch} />
      )}
      {rows
        .filter(({ tag, instrument }) => matches(`${tag} ${instrument?.name ?? ''}`, search))
        .map(({ tag, instrument }) => (
          <Touch
            key={tag}
            role="checkbox"
            aria-checked={has(picked, tag)}
            onPress={() => toggle(tag)}
            style={[styles.row, { backgroundColor: card }]}
          >
            <Icon
              name={has(picked, tag) ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={28}
              color={colors.primary}
            />
            <Fill>
              <Row wrap="close" style={styles.head}>
                <Mono size={16}>{tag}</Mono>
                {instrument && <InstrumentTag instrument={instrument} />}
              </Row>
              {instrument && <Muted>{instrument.name}</Muted>}
            </Fill>
          </Touch>
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET.main,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS
  }
});
