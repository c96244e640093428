import type { Yield } from '@ovens/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Card, Empty, Entry, RemoteState, Section } from '@/components/common';
import { SearchField } from '@/components/form';
import { Screen, useIsTab } from '@/components/navigation';
import { useRemote } from '@/hooks/useRemote';
import { useWords } from '@/hooks/useWords';
import { documentService, reportService } from '@/service/resources';
import { BarRow } from './BarRow';

const openTests = (params: Record<string, string>) => router.push({ pathname: '/tests', params });

function YieldRow({ label, counts, filter }: { label: string; counts: Yield; filter: Record<string, string> }) {
  const { t } = useWords();
  const { tested, passedFirstTime: passed } = counts;
  const figure = t('quality.yield', { percent: Math.round((100 * passed) / tested), passed, tested });
  return (
    <BarRow
      label={label}
      figure={figure}
      share={passed / tested}
      tone="good"
      onPress={() => openTests({ ...filter, title: label })}
    />
  );
}

export function QualityScreen() {
  const { t, day, count } = useWords();
  const [instrument, setInstrument] = useState('');
  const query = useRemote(['quality'], reportService.quality);
  const { byWeek = [], byModel = [], mostFailed = [], readings = [] } = query.data ?? {};
  const findInstrument = () => instrument.trim() && openTests({ instrument, title: instrument });
  return (
    <Screen root={useIsTab('quality')} title={t('tabs.quality')}>
      <RemoteState query={query} />
      {query.data && !byModel.length && <Empty icon="chart-box-outline" message={t('quality.none')} />}
      {byModel.length > 0 && (
        <>
          <Section title={t('quality.byWeek')}>
            <Card>
              {[...byWeek]
                .sort((a, b) => b.week.localeCompare(a.week))
                .map((counts) => (
                  <YieldRow key={counts.week} label={day(counts.week)} counts={counts} filter={{ week: counts.week }} />
                ))}
            </Card>
          </Section>
          <Section title={t('quality.byModel')}>
            <Card>
              {byModel.map((counts) => (
                <YieldRow key={counts.model} label={counts.model} counts={counts} filter={{ model: counts.model }} />
              ))}
            </Card>
          </Section>
        </>
      )}
      {mostFailed.length > 0 && (
        <Section title={t('quality.mostFailed')}>
          <Card>
            {mostFailed.map(({ key, label, failures }) => (
              <BarRow
                key={key}
                label={label}
                figure={count(failures)}
                share={failures / (mostFailed[0]?.failures ?? 1)}
                tone="bad"
                onPress={() => openTests({ failedKey: key, title: label })}
              />
            ))}
          </Card>
        </Section>
      )}
      {readings.length > 0 && (
        <Section title={t('quality.readings')}>
          {readings.map(({ key, label }) => (
            <Entry
              key={key}
              icon="chart-scatter-plot"
              title={label}
              onPress={() => router.push({ pathname: '/readings', params: { key, title: label } })}
            />
          ))}
          <Button icon="file-export-outline" label={t('quality.export')} onPress={documentService.readings} />
        </Section>
      )}
      <Section title={t('quality.instrument')}>
        <SearchField
          label={t('quality.instrumentId')}
          value={instrument}
          onChange={setInstrument}
          onSubmit={findInstrument}
        />
        <Button label={t('quality.find')} onPress={findInstrument} />
      </Section>
    </Screen>
  );
}
