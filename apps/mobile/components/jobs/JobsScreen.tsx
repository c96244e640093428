import { addDays, canPlan, isAdmin, parseTaskId, tripsAmong, type Day, type Trip } from '@ovens/domain';
import { useMemo, useState } from 'react';
import { Empty, useSheet } from '@/components/common';
import { Choices } from '@/components/form';
import { linesOf, ListDetail, ListScreen, section, useIsTab, useRecordId } from '@/components/navigation';
import { TaskScreen } from '@/components/task/TaskScreen';
import { useProfile, useUnits } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useWords, type Words } from '@/hooks/useWords';
import { PlanSheet } from './PlanSheet';
import { ReturnScreen } from './ReturnScreen';
import { TripCard } from './TripCard';

const ARRANGEMENTS = ['byTechnician', 'byDay'] as const;

interface Group {
  title: string;
  trips: Trip[];
  /** What its title already says of each of its trips. */
  says?: 'day' | 'person';
}

const distinct = <T,>(values: (T | null)[]) => [...new Set(values)].filter((value) => value !== null);

function byDay(all: Trip[], today: Day, { t, weekday }: Words): Group[] {
  const trips = all.filter(({ isReturn }) => !isReturn);
  const named = { [today]: t('jobs.today'), [addDays(today, 1)]: t('jobs.tomorrow') };
  const ahead = distinct(trips.map(({ day }) => day)).filter((day) => day >= today);
  const on = (day: Day | null, title: string): Group => ({
    title,
    trips: trips.filter((trip) => trip.day === day),
    says: 'day'
  });
  return [
    { title: t('jobs.overdue'), trips: trips.filter(({ day }) => day !== null && day < today) },
    ...ahead.map((day) => on(day, named[day] ?? weekday(day))),
    { title: t('jobs.returns'), trips: all.filter(({ isReturn }) => isReturn) },
    on(null, t('jobs.unscheduled'))
  ];
}

function byTechnician(trips: Trip[], { t }: Words): Group[] {
  const names = distinct(trips.map(({ assigneeName }) => assigneeName)).sort((a, b) => a.localeCompare(b));
  return [null, ...names].map((name) => ({
    title: name ?? t('jobs.unassigned'),
    trips: trips.filter(({ assigneeName }) => assigneeName === name),
    says: 'person'
  }));
}

function JobList() {
  const words = useWords();
  const { t } = words;
  const profile = useProfile();
  const admin = isAdmin(profile);
  const units = useUnits();
  const today = useToday();
  const [arrangement, setArrangement] = useState<(typeof ARRANGEMENTS)[number]>('byTechnician');
  // The sheet belongs to the list, because a new day or person takes the card that opened it away.
  const { shown: planned, show: plan, close } = useSheet<Trip>();

  const lines = useMemo(() => {
    const trips = tripsAmong(units);
    const theirs = trips.filter((trip) => canPlan(profile, trip));
    const others: Group = { title: t('jobs.others'), trips: trips.filter((trip) => !canPlan(profile, trip)) };
    const groups =
      admin && arrangement === 'byTechnician' ? byTechnician(trips, words) : [...byDay(theirs, today, words), others];
    return groups.flatMap(({ title, trips, says }) =>
      section(title, trips, (trip) => <TripCard trip={trip} today={today} says={says} onPlan={() => plan(trip)} />)
    );
  }, [admin, arrangement, plan, profile, t, today, units, words]);

  return (
    <>
      <ListScreen
        dense
        root={useIsTab('jobs')}
        title={t(admin ? 'tabs.jobs' : 'jobs.title')}
        filters={
          admin && (
            <Choices<(typeof ARRANGEMENTS)[number]>
              look="filter"
              label={t('jobs.arrange')}
              options={ARRANGEMENTS.map((value) => ({ value, label: t(`jobs.${value}`) }))}
              value={arrangement}
              onChange={setArrangement}
            />
          )
        }
        {...linesOf(lines)}
        empty={<Empty icon="toolbox-outline" message={t('jobs.none')} />}
      />
      {planned && <PlanSheet trip={planned} onClose={close} />}
    </>
  );
}

/** An installation's row names its task, and a return visit's row its oven. */
const OpenedJob = () => (parseTaskId(useRecordId()) ? <TaskScreen /> : <ReturnScreen />);

export const JobsScreen = () => (
  <ListDetail wideDetail detail={<OpenedJob />}>
    <JobList />
  </ListDetail>
);
