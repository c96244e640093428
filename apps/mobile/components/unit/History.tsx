import { sayHistory, type Unit } from '@ovens/domain';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Muted, RemoteState, Section } from '@/components/common';
import { usePaged } from '@/hooks/usePaged';
import { useWords } from '@/hooks/useWords';
import { unitService } from '@/service/resources';
import { useQueue } from '@/store/queue';

const AT_FIRST = 8;

/** Who did what and when, newest first. It comes from the server, which alone has all of it. */
export function History({ unit }: { unit: Unit }) {
  const { t, time, language } = useWords();
  const [shown, setShown] = useState(AT_FIRST);
  const { items, more, query } = usePaged(['history', unit.id], (cursor) => unitService.history(unit.id, cursor));
  const sent = useQueue((queue) => queue.queued === 0);
  const { refetch } = query;
  useEffect(() => void (sent && refetch({ cancelRefetch: false })), [refetch, sent, unit]);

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
              {line.detail ? <Text variant="bodyMedium">“{line.detail}”</Text> : null}
              <Muted>{dotted(line.by.name, time(line.doneAt))}</Muted>
            </View>
          ))}
          {(shown < items.length || query.hasNextPage) && <Button label={t('common.showMore')} onPress={showMore} />}
        </Card>
      )}
      {(!items.length || query.isFetchingNextPage) && <RemoteState query={query} />}
    </Section>
  );
}
