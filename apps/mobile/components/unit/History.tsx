import { sayHistory, type Unit } from '@ovens/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Muted, RemoteState, Section } from '@/components/common';
import { usePaged } from '@/hooks/usePaged';
import { useWords } from '@/hooks/useWords';
import { unitService } from '@/service/resources';

const AT_FIRST = 8;

/** Who did what and when, newest first. It comes from the server, which alone has all of it. */
export function History({ unit }: { unit: Unit }) {
  const { t, time, detail, language } = useWords();
  const [shown, setShown] = useState(AT_FIRST);
  const { items, more, query } = usePaged(['history', unit.id], (cursor) => unitService.history(unit.id, cursor));

  const showMore = () => {
    if (shown >= items.length) more();
    setShown(Infinity);
  };
  return (
    <Section title={t('units.history')}>
      {items.length > 0 && (
        <Card>
          {items.slice(0, shown).map((line) => (
            <View key={line.id}>
              <Text variant="bodyLarge">{sayHistory(line, language)}</Text>
              {line.detail ? <Text variant="bodyMedium">“{detail(line)}”</Text> : null}
              <Muted>{dotted(line.by.name, time(line.doneAt))}</Muted>
            </View>
          ))}
          {(shown < items.length || query.hasNextPage) && <Button label={t('common.showMore')} onPress={showMore} />}
        </Card>
      )}
      <RemoteState query={query} />
    </Section>
  );
}
