import { openItemSchema, type OpenItem, type Stage, type Unit } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Muted, Section, Tag, useSheet } from '@/components/common';
import { Field, FormSheet, NoteSheet } from '@/components/form';
import { attachIntents, discardPhotos, PhotosField, PhotoStrip } from '@/components/photos';
import { useEngine } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import type { KeptPhoto } from '@/service/photos';
import { useUnitPhotos } from './Holds';

/** Leaves out photos on a task that the reader cannot open. */
const ItemPhotos = ({ unitId, ids }: { unitId: string; ids: readonly string[] }) => (
  <PhotoStrip photos={useUnitPhotos(unitId, ids)} />
);

/** Points left open at the site. With `addTo`, one can be added, with its photos on that stage's task. */
export function OpenItems({ unit, addTo }: { unit: Unit; addTo?: Stage }) {
  const { t, time } = useWords();
  const engine = useEngine();
  const save = useSave();
  const adding = useSheet();
  const closing = useSheet<OpenItem>();
  if (!unit.openItems.length && !addTo) return null;

  const add = (text: string, photos: KeptPhoto[]) => {
    const task = addTo && engine.view.file(unit.id)?.tasks[addTo];
    const body = { text, attachmentIds: photos.map(({ id }) => id) };
    return save([
      ...(task ? attachIntents(task, photos) : []),
      { type: 'addOpenItem', id: newId(), unitId: unit.id, body }
    ]);
  };
  const { shown } = closing;
  return (
    <Section title={t('openItems.title')}>
      {unit.openItems.map((item) => (
        <Card key={item.id}>
          <Text variant="titleMedium">{item.itemId ? t('openItems.answeredNo', { label: item.text }) : item.text}</Text>
          <Muted>{dotted(item.by.name, time(item.doneAt))}</Muted>
          <ItemPhotos unitId={unit.id} ids={item.attachmentIds} />
          {item.closed ? (
            <Tag tone="good" icon="check-circle">
              {t('openItems.closedBy', { name: item.closed.by.name, note: item.closed.note })}
            </Tag>
          ) : (
            <Button label={t('openItems.close')} onPress={() => closing.show(item)} />
          )}
        </Card>
      ))}
      {addTo && <Button icon="flag-plus-outline" label={t('openItems.add')} onPress={() => adding.show(true)} />}
      {adding.shown && (
        <FormSheet
          title={t('openItems.add')}
          intro={t('openItems.intro')}
          action={t('common.save')}
          schema={openItemSchema}
          initial={{ text: '', photos: [] as KeptPhoto[] }}
          draftKey={`open-item/${unit.id}`}
          onSubmit={({ text }, { values }) => add(text, values.photos)}
          onDiscard={discardPhotos}
          onClose={adding.close}
        >
          <Field name="text" multiline />
          <PhotosField name="photos" />
        </FormSheet>
      )}
      {shown && (
        <NoteSheet
          title={t('openItems.close')}
          intro={shown.text}
          action={t('openItems.close')}
          draftKey={`close/${unit.id}/${shown.id}`}
          onSubmit={(note) => save({ type: 'closeOpenItem', id: shown.id, unitId: unit.id, body: { note } })}
          onClose={closing.close}
        />
      )}
    </Section>
  );
}
