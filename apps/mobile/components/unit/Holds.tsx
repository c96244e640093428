import { holdSchema, isAdmin, type Hold, type Stage, type Unit } from '@ovens/domain';
import { Button, Callout, dotted, useSheet } from '@/components/common';
import { Field, FormSheet, NoteSheet } from '@/components/form';
import { attachIntents, discardPhotos, PhotosField, PhotoStrip } from '@/components/photos';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import type { KeptPhoto } from '@/service/photos';

/** Shows a hold's photos, leaving out any that are on a task which the user cannot open. */
export function UnitPhotos({ unitId, ids }: { unitId: string; ids: readonly string[] }) {
  const photos = useRecords((view) =>
    Object.values(view.file(unitId)?.tasks ?? {}).flatMap((task) =>
      task.attachments.filter(({ id }) => ids.includes(id))
    )
  );
  return <PhotoStrip photos={photos} />;
}

/** Each open hold. An undecided damage hold is released through its decision instead. */
export function Holds({ unit }: { unit: Unit }) {
  const { t, time } = useWords();
  const engine = useEngine();
  const admin = isAdmin(useProfile());
  const release = useSheet<Hold>();
  const undecided = (hold: Hold) => unit.damageCases.some(({ holdId, decision }) => holdId === hold.id && !decision);
  const { shown } = release;
  return (
    <>
      {unit.holds.map((hold) => (
        <Callout
          key={hold.id}
          tone="bad"
          icon="hand-back-right"
          title={t('holds.reason', { reason: hold.reason })}
          body={dotted(hold.by.name, time(hold.doneAt), !admin && t('holds.adminReleases'))}
        >
          {hold.source !== 'damage' && <UnitPhotos unitId={unit.id} ids={hold.attachmentIds} />}
          {admin && !undecided(hold) && (
            <Button tone="bad" label={t('holds.release')} onPress={() => release.show(hold)} />
          )}
        </Callout>
      ))}
      {shown && (
        <NoteSheet
          title={t('holds.release')}
          intro={shown.reason}
          action={t('holds.release')}
          draftKey={`release/${shown.id}`}
          onSubmit={(note) => engine.submit({ type: 'releaseHold', id: shown.id, unitId: unit.id, body: { note } })}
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
  const submit = (reason: string, photos: KeptPhoto[]) => {
    const task = stage && engine.view.file(unitId)?.tasks[stage];
    const hold = {
      type: 'hold',
      id: newId(),
      unitId,
      body: { reason, attachmentIds: photos.map(({ id }) => id) }
    } as const;
    return engine.submit(hold, ...(task ? attachIntents(task, photos) : []));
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
