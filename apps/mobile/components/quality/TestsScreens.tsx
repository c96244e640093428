import { taskIdOf, type Reading, type TestedUnit } from '@ovens/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, dotted, Empty, Entry, Muted, RemoteState, Tag } from '@/components/common';
import { ListScreen } from '@/components/navigation';
import { usePaged } from '@/hooks/usePaged';
import { useWords } from '@/hooks/useWords';
import { reportService } from '@/service/resources';
import { ReadingChart } from './ReadingChart';

const keyOf = ({ unitId, attempt }: TestedUnit) => `${unitId}/${attempt}`;

function TestRow({
  test,
  good,
  children,
  limits
}: {
  test: TestedUnit;
  good: boolean;
  children: string;
  limits?: ReactNode;
}) {
  const { t, time } = useWords();
  return (
    <Entry
      mono
      title={test.serial}
      detail={dotted(test.model, t('records.testNumber', { number: test.attempt }), test.by.name, time(test.at))}
      onPress={() => router.push(`/task/${taskIdOf(test.unitId, 'production')}`)}
    >
      <Tag tone={good ? 'good' : 'bad'} icon={good ? 'check-circle' : 'close-octagon'}>
        {children}
      </Tag>
      {limits ? <Muted>{limits}</Muted> : null}
    </Entry>
  );
}

/** The tests behind a bar, or those made with an instrument. */
export function TestsScreen() {
  const { t, term } = useWords();
  const { title, ...filter } = useLocalSearchParams<Record<string, string>>();
  const { items, more, query } = usePaged(['tests', filter], (cursor) => reportService.attempts({ ...filter, cursor }));
  return (
    <ListScreen
      title={t('quality.tests')}
      subtitle={title}
      items={items}
      keyOf={keyOf}
      renderItem={({ item }) => (
        <TestRow test={item} good={item.result === 'pass'}>
          {term('outcome', item.result)}
        </TestRow>
      )}
      empty={query.isSuccess && <Empty icon="gauge-empty" message={t('quality.noTests')} />}
      end={<RemoteState query={query} />}
      onEndReached={more}
    />
  );
}

/** One reading across units, against its limits. */
export function ReadingsScreen() {
  const { t, answer, range } = useWords();
  const { key, title } = useLocalSearchParams<{ key: string; title: string }>();
  const { items, more, query } = usePaged(['readings', key], (cursor) => reportService.readings({ key, cursor }));
  return (
    <ListScreen<Reading>
      title={t('quality.readings')}
      subtitle={title}
      items={items}
      keyOf={keyOf}
      renderItem={({ item }) => (
        <TestRow test={item} good={!item.outOfRange} limits={range(item)}>
          {dotted(answer({ ...item, kind: 'number' }), item.outOfRange && t('checklist.outOfRange'))}
        </TestRow>
      )}
      empty={query.isSuccess && <Empty icon="gauge-empty" message={t('quality.noTests')} />}
      end={<RemoteState query={query} />}
      onEndReached={more}
    >
      {items.length > 0 && (
        <Card>
          <ReadingChart readings={items} />
          <Muted>{t('quality.legend')}</Muted>
        </Card>
      )}
    </ListScreen>
  );
}
