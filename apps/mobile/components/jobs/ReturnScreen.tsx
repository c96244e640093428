import { bySerial, canPlan, sameSite, type Unit } from '@ovens/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Callout, dotted, IconButton, Row, Tag, Tool, useSheet } from '@/components/common';
import { SiteCard } from '@/components/installation';
import { MissingScreen, Screen, useRecordId } from '@/components/navigation';
import { Setbacks, WaitingTag } from '@/components/sync';
import { Holds, OpenItems } from '@/components/unit';
import { useEngine, useOpenedUnit, useProfile, useUnit } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { PlanSheet } from './PlanSheet';
import { DayTag } from './TripCard';

function OvenItems({ unitId }: { unitId: string }) {
  useOpenedUnit(unitId, () => true);
  const unit = useUnit(unitId);
  if (!unit) return null;
  return (
    <>
      <Setbacks lane={unitId} />
      <Holds unit={unit} />
      <OpenItems unit={unit} title={dotted(unit.serial, unit.model)} />
      <WaitingTag lane={unitId} />
    </>
  );
}

function Return({ unit }: { unit: Unit }) {
  const { t } = useWords();
  const profile = useProfile();
  const today = useToday();
  const sheet = useSheet();
  const { view } = useEngine();
  // An oven whose last item has just been closed stays in view, so that nothing moves under a finger.
  const [neighbours] = useState(() =>
    view
      .list('unit')
      .filter((other) => other.id !== unit.id && other.returnVisit && sameSite(other, unit))
      .sort(bySerial)
  );
  const { id, customer, site, returnVisit: visit } = unit;
  const trip = visit && { customer, site, isReturn: true, day: visit.returnBy, assigneeId: visit.assigneeId };
  return (
    <Screen
      narrow
      title={t('returnVisit.title')}
      subtitle={customer}
      actions={<IconButton icon="toaster-oven" label={t('units.detail')} onPress={() => router.push(`/unit/${id}`)} />}
    >
      {trip ? (
        <Row wrap>
          <DayTag trip={trip} today={today} />
          <Tag tone="neutral" icon="account-outline">
            {visit.assigneeName ?? t('jobs.unassigned')}
          </Tag>
        </Row>
      ) : (
        <Callout tone="good" title={t('returnVisit.done', { serial: unit.serial })} />
      )}
      <SiteCard unit={unit}>
        {trip && canPlan(profile, trip) && (
          <Tool icon="calendar-edit" word={t('plan.word')} label={t('plan.return')} onPress={() => sheet.show(true)} />
        )}
      </SiteCard>
      {[unit, ...neighbours].map((oven) => (
        <OvenItems key={oven.id} unitId={oven.id} />
      ))}
      {sheet.shown && trip && <PlanSheet trip={trip} onClose={sheet.close} />}
    </Screen>
  );
}

/** What was left open at one site, for whoever goes back there. */
export function ReturnScreen() {
  const { t } = useWords();
  const id = useRecordId();
  const { searching } = useOpenedUnit(id);
  const unit = useUnit(id);
  return unit ? <Return unit={unit} /> : <MissingScreen title={t('returnVisit.title')} searching={searching} />;
}
