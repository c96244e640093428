import {
  assertNotFuture,
  canChangeEntry,
  createMaintenanceSchema,
  placeInLog,
  today,
  type Body,
  type MaintenanceEntry
} from '@ovens/domain';
import { Button, Card, DangerButton, dotted, Entry, Muted, Section, useSheet } from '@/components/common';
import { ChoiceField, DayField, Field, FormSheet, type Submitted } from '@/components/form';
import { byTime } from '@/components/navigation';
import { useProfile, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';

function EntrySheet({ unitId, entry, onClose }: { unitId: string; entry?: MaintenanceEntry; onClose(): void }) {
  const { t } = useWords();
  const save = useSave();
  const profile = useProfile();
  const technicians = useRecords((view) => view.list('colleague').filter(({ role }) => role === 'technician'));
  const people = [profile, ...technicians, ...(entry ? [{ id: entry.technicianId, name: entry.technicianName }] : [])];
  const options = [...new Map(people.map(({ id, name }) => [id, { value: id, label: name }])).values()];
  const initial = {
    unitId,
    date: entry?.date ?? today(),
    technicianId: entry?.technicianId ?? profile.id,
    work: entry?.work ?? '',
    parts: entry?.parts ?? ''
  };

  const submit = async (
    body: Body<'createMaintenance'>,
    form: Submitted<Body<'createMaintenance'>, typeof initial>
  ) => {
    const { changes, was } = form;
    assertNotFuture('date', changes.date, today());
    if (!entry) return save({ type: 'createMaintenance', id: newId(), unitId, body });
    if (Object.keys(changes).length)
      await save({ type: 'editMaintenance', id: entry.id, unitId, body: { ...changes, was } });
  };
  const remove = (id: string) => save({ type: 'deleteMaintenance', id, unitId, body: {} }).then(onClose);

  return (
    <FormSheet
      title={t(entry ? 'maintenance.edit' : 'maintenance.add')}
      action={t('common.save')}
      schema={createMaintenanceSchema}
      initial={initial}
      draftKey={`maintenance/${entry?.id ?? unitId}`}
      onSubmit={submit}
      onClose={onClose}
      after={
        entry && (
          <DangerButton
            label={t('maintenance.delete')}
            title={t('maintenance.deleteTitle')}
            body={t('common.cannotUndo')}
            onConfirm={() => remove(entry.id)}
          />
        )
      }
    >
      <DayField name="date" />
      <ChoiceField name="technicianId" options={options} />
      <Field name="work" multiline />
      <Field name="parts" />
    </FormSheet>
  );
}

export function MaintenanceLog({ unitId }: { unitId: string }) {
  const { t, term, day } = useWords();
  const profile = useProfile();
  const sheet = useSheet<{ entry?: MaintenanceEntry }>();
  const entries = useRecords((view) =>
    view
      .list('maintenance')
      .filter((entry) => entry.unitId === unitId)
      .sort(byTime(placeInLog))
      .reverse()
  );
  // The form follows a colleague's edit. If they delete the entry, it stays open with what was typed.
  const editing = entries.find(({ id }) => id === sheet.shown?.entry?.id) ?? sheet.shown?.entry;
  return (
    <Section title={t('maintenance.title')}>
      {entries.map((entry) => (
        <Entry
          key={entry.id}
          title={entry.work}
          detail={dotted(
            day(entry.date),
            entry.technicianName,
            entry.parts && `${term('field', 'parts')}: ${entry.parts}`
          )}
          onPress={canChangeEntry(profile, entry) ? () => sheet.show({ entry }) : undefined}
        />
      ))}
      {!entries.length && (
        <Card>
          <Muted>{t('maintenance.none')}</Muted>
        </Card>
      )}
      <Button icon="plus" label={t('maintenance.add')} onPress={() => sheet.show({})} />
      {sheet.shown && <EntrySheet unitId={unitId} entry={editing} onClose={sheet.close} />}
    </Section>
  );
}
