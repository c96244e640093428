import {
  canPlan,
  canWork,
  invalidField,
  isAdmin,
  jobOf,
  planReturnSchema,
  planVisitSchema,
  sameSite,
  bySerial,
  type Job,
  type Trip
} from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { useField } from 'formik';
import { useState } from 'react';
import { dotted, Muted, Row, Stack } from '@/components/common';
import { Chip, ChoiceField, DayField, FieldNote, FormSheet } from '@/components/form';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';

type Planned = Pick<Trip, 'customer' | 'site' | 'isReturn' | 'day' | 'assigneeId'>;

function OvenChoice({ jobs, usualDay }: { jobs: Job[]; usualDay: Job['day'] }) {
  const { t, weekday } = useWords();
  const [{ value: chosen }, { error }, { setValue }] = useField<string[]>('unitIds');
  const toggle = (id: string) =>
    setValue(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <Stack gap="xs">
      <Muted>{t('plan.ovens')}</Muted>
      <Row wrap role="group" aria-label={t('plan.ovens')}>
        {jobs.map(({ unit, day }) => (
          <Chip
            key={unit.id}
            role="checkbox"
            label={dotted(unit.serial, day && day !== usualDay && weekday(day))}
            chosen={chosen.includes(unit.id)}
            onPress={() => void toggle(unit.id)}
          />
        ))}
      </Row>
      <FieldNote error={error && t('plan.chooseOven')} />
    </Stack>
  );
}

/** Sets the day and the person of a whole site at once. Each oven is an edit of its own, against what was shown here. */
export function PlanSheet({ trip, onClose }: { trip: Planned; onClose(): void }) {
  const { t } = useWords();
  const profile = useProfile();
  const { view } = useEngine();
  const save = useSave();
  const colleagues = useRecords((records) => records.list('colleague'));
  const { customer, site, isReturn } = trip;
  const [jobs] = useState(() =>
    view
      .list('unit')
      .filter((unit) => sameSite(unit, trip))
      .sort(bySerial)
      .flatMap((unit) => jobOf(unit) ?? [])
      .filter((job) => (job.stage === null) === isReturn && canPlan(profile, job))
  );
  const people = colleagues.filter(({ id, role }) =>
    isAdmin(profile) ? canWork({ role, dealerId: null }, 'commissioning') : id === profile.id
  );
  const dayField = isReturn ? 'returnBy' : 'visitOn';

  async function submit(day: string | null, assigneeId: string | null, unitIds: string[]) {
    if (!unitIds.length) throw invalidField('unitIds', 'required');
    const intents = jobs
      .filter((job) => unitIds.includes(job.unit.id) && (job.day !== day || job.assigneeId !== assigneeId))
      .map((job): Intent => {
        const body = { [dayField]: day, assigneeId, was: { [dayField]: job.day, assigneeId: job.assigneeId } };
        return { type: isReturn ? 'planReturn' : 'planVisit', id: job.unit.id, unitId: job.unit.id, body };
      });
    if (intents.length) await save(intents, t('plan.saved', { customer }));
  }

  return (
    <FormSheet
      title={t(isReturn ? 'plan.return' : 'plan.visit')}
      intro={dotted(customer, site)}
      action={t('common.save')}
      schema={isReturn ? planReturnSchema : planVisitSchema}
      initial={{
        visitOn: trip.day ?? '',
        returnBy: trip.day ?? '',
        assigneeId: trip.assigneeId ?? (isAdmin(profile) ? null : profile.id),
        // An oven that has another day keeps it unless it is ticked.
        unitIds: jobs.filter(({ day }) => day === null || day === trip.day).map(({ unit }) => unit.id)
      }}
      onSubmit={(_clean, { values }) => submit(values[dayField] || null, values.assigneeId, values.unitIds)}
      onClose={onClose}
    >
      <DayField name={dayField} />
      <ChoiceField<string | null>
        name="assigneeId"
        options={[
          ...people.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('jobs.unassigned') }
        ]}
      />
      {jobs.length > 1 && <OvenChoice jobs={jobs} usualDay={trip.day} />}
    </FormSheet>
  );
}
