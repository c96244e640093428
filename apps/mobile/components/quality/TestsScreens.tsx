import { taskIdOf, type Reading, type TestedUnit } from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { dotted, Empty, Muted, RemoteState, Tag } from '@/components/common';
import { ListScreen, RecordRow } from '@/components/navigation';
import { usePaged } from '@/hooks/usePaged';
import { useRemote } from '@/hooks/useRemote';
import { useWords } from '@/hooks/useWords';
import { reportService } from '@/service/resources';
import { sayPeriod } from './periods';
import { ReadingChart } from './ReadingChart';

const keyOf = ({ unitId, attempt }: TestedUnit) => `${unitId}/${attempt}`;

interface TestRowProps {
  test: TestedUnit;
  good: boolean;
  /** The verdict or the reading. */
  children: string;
  /** What a reading was held to, which can change from one revision to the next. */
  limits?: string | null;
}

function TestRow({ test, good, children, limits }: TestRowProps) {
  const { t, time } = useWords();
  const attempt = test.attempt > 1 && t('records.testNumber', { number: test.attempt });
  const facts = [dotted(test.model, test.by.name, attempt), time(test.at)] as const;
  return (
    <RecordRow
      mono
      href={`/task/${taskIdOf(test.unitId, 'production')}`}
      title={test.serial}
      facts={limits === undefined ? facts : [...facts, limits]}
      status={
        <Tag tone={good ? 'good' : 'bad'} icon={good ? 'check-circle' : 'close-octagon'}>
          {children}
        </Tag>
      }
    />
  );
}

/** The tests behind a bar. */
export function TestsScreen() {
  const { t, term } = useWords();
  const { title, ...filter } = useLocalSearchParams<Record<string, string>>();
  const { items, more, query } = usePaged(['tests', filter], (cursor) => reportService.attempts({ ...filter, cursor }));
  return (
    <ListScreen
      dense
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

/** One reading across units: a chart for each set of limits, and then every value. */
export function ReadingsScreen() {
  const words = useWords();
  const { t, answer, range } = words;
  const { title, key, from, to } = useLocalSearchParams<{ key: string; title: string; from?: string; to?: string }>();
  const filter = { key, from, to };
  const { items, more, query } = usePaged(['readings', filter], (cursor) =>
    reportService.readings({ ...filter, cursor })
  );
  const chart = useRemote(['chart', filter], () => reportService.chart(filter));
  const { series = [] } = chart.data ?? {};
  return (
    <ListScreen<Reading>
      dense
      title={t('quality.readingsShort')}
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
      <Muted>{dotted(sayPeriod(filter, words), series.length > 0 && t('audit.legend'))}</Muted>
      {chart.isError && !query.isError && <RemoteState query={chart} />}
      {series.map((one) => (
        <ReadingChart key={[one.min, one.max, one.unit].join()} series={one} />
      ))}
    </ListScreen>
  );
}
