import {
  attachmentsOf,
  holdSchema,
  isAdmin,
  tasksIn,
  type Attachment,
  type Hold,
  type Stage,
  type Unit
} from '@ovens/domain';
import { Button, Callout, dotted, useSheet } from '@/components/common';
import { Field, FormSheet, NoteSheet } from '@/components/form';
import { attachIntents, discardPhotos, PhotosField, PhotoStrip, type Shown } from '@/components/photos';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import type { KeptPhoto } from '@/service/photos';

/** The records of these photos that are on the phone, those from before a send-back too. */
export function useUnitPhotos(unitId: string, ids: readonly string[]): Attachment[] {
  return useRecords((view) => {
    const known = tasksIn(view.file(unitId) ?? { tasks: {} }).flatMap(attachmentsOf);
    return ids.flatMap((id) => known.find((photo) => photo.id === id) ?? []);
  });
}

/** All staff can open a hold's photos, even those on a task that their phone does not carry. */
function HoldPhotos({ hold: { unitId, attachmentIds } }: { hold: Hold }) {
  const known = useUnitPhotos(unitId, attachmentIds);
  return <PhotoStrip photos={attachmentIds.map((id): Shown => known.find((photo) => photo.id === id) ?? { id })} />;
}

/** Each open hold. An undecided damage hold is released through its decision instead. */
export function Holds({ unit }: { unit: Unit }) {
  const { t, time, hold: reasonOf } = useWords();
  const save = useSave();
  const admin = isAdmin(useProfile());
  const release = useSheet<Hold>();
  const undecided = (hold: Hold) => unit.damageCases.some(({ holdId, decision }) => holdId === hold.id && !decision);
  const { shown } = release;
  return (
    <>
      {unit.held && !unit.holds.length && (
        <Callout tone="bad" icon="hand-back-right" title={t('cases.held')} body={t('cases.heldBody')} />
      )}
      {unit.holds.map((hold) => (
        <Callout
          key={hold.id}
          tone="bad"
          icon="hand-back-right"
          title={t('holds.reason', { reason: reasonOf(hold) })}
          body={dotted(hold.by.name, time(hold.doneAt), !admin && t('holds.adminReleases'))}
        >
          {hold.source !== 'damage' && <HoldPhotos hold={hold} />}
          {admin && !undecided(hold) && (
            <Button tone="bad" label={t('holds.release')} onPress={() => release.show(hold)} />
          )}
        </Callout>
      ))}
      {shown && (
        <NoteSheet
          title={t('holds.release')}
          intro={reasonOf(shown)}
          action={t('holds.release')}
          draftKey={`release/${shown.id}`}
          onSubmit={(note) => save({ type: 'releaseHold', id: shown.id, unitId: unit.id, body: { note } })}
          onClose={release.close}
        />
      )}
    </>
  );
}

/** With a stage, the hold can have photos, which go on that task. */
export function HoldSheet({
  unitId,
  stage,
  title,
  onClose
}: {
  unitId: string;
  stage?: Stage;
  title?: string;
  onClose(): void;
}) {
  const { t } = useWords();
  const engine = useEngine();
  const save = useSave();
  const submit = (reason: string, photos: KeptPhoto[]) => {
    const task = stage && engine.view.file(unitId)?.tasks[stage];
    const hold = {
      type: 'hold',
      id: newId(),
      unitId,
      body: { reason, attachmentIds: photos.map(({ id }) => id) }
    } as const;
    return save([hold, ...(task ? attachIntents(task, photos) : [])]);
  };
  return (
    <FormSheet
      title={title ?? t('holds.add')}
      intro={t('holds.intro')}
      action={t('holds.add')}
      tone="bad"
      schema={holdSchema}
      initial={{ reason: '', photos: [] as KeptPhoto[] }}
      draftKey={`hold/${unitId}/${stage ?? ''}`}
      onSubmit={({ reason }, { values }) => submit(reason, values.photos)}
      onDiscard={discardPhotos}
      onClose={onClose}
    >
      <Field name="reason" multiline />
      {stage && <PhotosField name="photos" />}
    </FormSheet>
  );
}
