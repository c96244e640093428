import {
  canPlan,
  isHeld,
  sayOpenItem,
  stateOf,
  stillOpen,
  taskIdOf,
  type Day,
  type Job,
  type Trip
} from '@ovens/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Fill, Muted, Row, StateTag, Tag, Tool } from '@/components/common';
import { RecordRow } from '@/components/navigation';
import { WaitingTag } from '@/components/sync';
import { HeldTag } from '@/components/unit';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useOpenedUnit, useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** Nearly every job is on the phone, so only one that would not open in a basement is marked. */
function NotReadyTag({ unitId }: { unitId: string }) {
  const { t } = useWords();
  const { searching } = useOpenedUnit(unitId, () => true);
  const ready = useRecords((_view, engine) => engine.isReadyOffline(unitId));
  if (ready || searching) return null;
  return (
    <Tag tone="warn" icon="cellphone-off">
      {t('jobs.notReady')}
    </Tag>
  );
}

function OvenRow({ unit, stage }: Job) {
  const { t, term, language } = useWords();
  const [first, ...others] = stillOpen(unit);
  const state = stage && stateOf(unit, stage);
  const work = stage
    ? dotted(term('stage', stage), unit.stages[stage]?.stallReason)
    : dotted(
        first && sayOpenItem(first, language),
        others.length > 0 && t('attention.others', { count: others.length })
      );
  const id = stage ? taskIdOf(unit.id, stage) : unit.id;
  return (
    <RecordRow
      mono
      id={id}
      href={stage ? `/task/${id}` : `/return/${id}`}
      title={unit.serial}
      facts={[work, dotted(unit.model, unit.fuel && term('fuel', unit.fuel))]}
    >
      {isHeld(unit) && <HeldTag />}
      {state && state !== 'pending' && <StateTag state={state} />}
      <NotReadyTag unitId={unit.id} />
      <WaitingTag lane={unit.id} />
    </RecordRow>
  );
}

export function DayTag({ trip: { day, isReturn }, today }: { trip: Pick<Trip, 'day' | 'isReturn'>; today: Day }) {
  const words = useWords();
  if (!day) return null;
  const isLate = day < today;
  // A day long past is given with its year.
  const named = isLate ? words.day(day) : words.weekday(day);
  return (
    <Tag tone={isLate ? 'warn' : 'info'} icon={isLate ? 'clock-alert-outline' : 'calendar-clock'}>
      {isReturn ? words.t('jobs.due', { day: named }) : named}
    </Tag>
  );
}

interface TripCardProps {
  trip: Trip;
  today: Day;
  /** What the heading above it already says. */
  says?: 'day' | 'person';
  onPlan(): void;
}

/** One kitchen, with the ovens that wait there. */
export function TripCard({ trip, today, says, onPlan }: TripCardProps) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const profile = useProfile();
  const { customer, site, jobs, isReturn, assigneeId, assigneeName } = trip;
  const person = says !== 'person' && assigneeId !== profile.id && (assigneeName ?? t('jobs.unassigned'));
  const showsDay = says !== 'day' && trip.day !== null;
  const [first] = jobs;
  return (
    <Card style={styles.card}>
      <Row style={[styles.head, { borderColor: colors.outlineVariant }]}>
        <Fill style={styles.words}>
          <Text variant="titleMedium" style={styles.customer}>
            {customer}
          </Text>
          <Muted>{site}</Muted>
          {(showsDay || person) && (
            <Row wrap gap="xs">
              {showsDay && <DayTag trip={trip} today={today} />}
              {person && (
                <Tag tone="neutral" icon="account-outline">
                  {person}
                </Tag>
              )}
            </Row>
          )}
        </Fill>
        {canPlan(profile, trip) && (
          <View>
            <Tool icon="calendar-edit" word={t('plan.word')} label={t('plan.label', { customer })} onPress={onPlan} />
          </View>
        )}
      </Row>
      <View style={styles.ovens}>
        {jobs.map((job) => (
          <OvenRow key={job.unit.id} {...job} />
        ))}
        {first && !isReturn && jobs.length > 1 && (
          <View style={styles.visit}>
            <Button
              mode="text"
              icon="storefront-outline"
              label={t('jobs.visit', { count: jobs.length })}
              onPress={() => router.push(`/visit/${first.unit.id}`)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginHorizontal: SPACE.m, marginBottom: SPACE.s, overflow: 'hidden' },
  head: { paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingVertical: SPACE.s, borderBottomWidth: 1 },
  words: { gap: 2 },
  customer: { fontWeight: '700' },
  // The card's own edge takes the place of the last row's line.
  ovens: { marginBottom: -1 },
  visit: { paddingVertical: 2 }
});
