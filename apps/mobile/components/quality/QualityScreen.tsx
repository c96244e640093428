import { totalYield, yieldPercent, type Period, type QualitySummary, type Yield } from '@ovens/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import {
  Button,
  Card,
  Columns,
  Entry,
  Mono,
  Muted,
  RemoteState,
  Section,
  Stack,
  Tool,
  Tools
} from '@/components/common';
import { Choices, DayRange } from '@/components/form';
import { Screen, useIsTab } from '@/components/navigation';
import { useRemote } from '@/hooks/useRemote';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { documentService, reportService } from '@/service/resources';
import { BarRow } from './BarRow';
import { periodOf, PERIODS, sayPeriod, type PeriodName } from './periods';

type Filter = Record<string, string | undefined>;

interface Figures {
  summary: QualitySummary;
  period: Period;
}

const openTests = (params: Filter) => router.push({ pathname: '/tests', params });

function YieldRow({ label, counts, filter }: { label: string; counts: Yield; filter: Filter }) {
  const { t, decimal } = useWords();
  const { tested, passedFirstTime: passed } = counts;
  const figure = t('quality.yield', { percent: decimal(yieldPercent(counts)), passed, tested });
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

function Headline({ summary, period }: Figures) {
  const words = useWords();
  const { t, count, decimal } = words;
  const total = totalYield(summary.byModel);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="titleMedium">{t('audit.headline')}</Text>
        {total.tested > 0 && <Mono size={44}>{t('audit.percent', { percent: decimal(yieldPercent(total)) })}</Mono>}
        <Text variant="bodyLarge">
          {total.tested
            ? t('audit.outOf', { passed: count(total.passedFirstTime), tested: count(total.tested) })
            : t('audit.none')}
        </Text>
        <Muted>{sayPeriod(period, words)}</Muted>
      </Stack>
    </Card>
  );
}

/** What else can be done from here. The test log is of the period that is shown. */
function QualityTools({ period }: { period: Period }) {
  const { t } = useWords();
  return (
    <Tools>
      <Tool
        icon="text-search"
        word={t('recall.title')}
        label={t('recall.title')}
        onPress={() => router.push('/recall')}
      />
      <Tool
        icon="ruler-square-compass"
        word={t('instruments.title')}
        label={t('instruments.title')}
        onPress={() => router.push('/instruments')}
      />
      <Tool icon="file-pdf-box" word={t('audit.logPdf')} onPress={() => documentService.testLog(period, 'pdf')} />
      <Tool
        icon="file-export-outline"
        word={t('audit.logCsv')}
        onPress={() => documentService.testLog(period, 'csv')}
      />
    </Tools>
  );
}

function Yields({ summary: { byWeek, byModel, mostFailed }, period }: Figures) {
  const { t, day, count } = useWords();
  return (
    <Stack>
      {byModel.length > 0 && (
        <Section title={t('quality.byModel')}>
          <Card>
            {byModel.map(({ model, ...counts }) => (
              <YieldRow key={model} label={model} counts={counts} filter={{ ...period, model }} />
            ))}
          </Card>
        </Section>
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
                onPress={() => openTests({ ...period, failedKey: key, title: label })}
              />
            ))}
          </Card>
        </Section>
      )}
      {byWeek.length > 0 && (
        <Section title={t('quality.byWeek')}>
          <Card>
            {[...byWeek].reverse().map(({ week, ...counts }) => (
              <YieldRow key={week} label={day(week)} counts={counts} filter={{ ...period, week }} />
            ))}
          </Card>
        </Section>
      )}
    </Stack>
  );
}

function Readings({ summary: { readings }, period }: Figures) {
  const { t } = useWords();
  if (!readings.length) return null;
  return (
    <Section title={t('quality.readings')}>
      {readings.map(({ key, label }) => (
        <Entry
          key={key}
          icon="chart-scatter-plot"
          title={label}
          onPress={() => router.push({ pathname: '/readings', params: { ...period, key, title: label } })}
        />
      ))}
      <Button icon="file-export-outline" label={t('quality.export')} onPress={() => documentService.readings(period)} />
    </Section>
  );
}

export function QualityScreen() {
  const { t } = useWords();
  const today = useToday();
  const [name, setName] = useState<PeriodName>('quarter');
  const [dates, setDates] = useState<Period>({});
  const period = periodOf(name, today, dates);
  const query = useRemote(['quality', period], () => reportService.quality(period));
  const summary = query.data;

  const choose = (next: PeriodName) => {
    if (next === 'dates') setDates(period);
    setName(next);
  };
  return (
    <Screen root={useIsTab('quality')} title={t('tabs.quality')}>
      <Choices
        look="filter"
        label={t('audit.period')}
        options={PERIODS.map((value) => ({ value, label: t(`audit.periods.${value}`) }))}
        value={name}
        onChange={choose}
      />
      {name === 'dates' && <DayRange period={dates} onChange={setDates} />}
      <Columns>
        <Stack>
          {summary && <Headline summary={summary} period={period} />}
          {(!summary || query.isError) && <RemoteState query={query} />}
          <QualityTools period={period} />
          {summary && <Yields summary={summary} period={period} />}
        </Stack>
        {summary && <Readings summary={summary} period={period} />}
      </Columns>
    </Screen>
  );
}
