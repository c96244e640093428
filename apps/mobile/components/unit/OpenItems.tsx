import {
  canCorrect,
  correctOpenItemSchema,
  mayCall,
  openItemSchema,
  sayOpenItem,
  type OpenItem,
  type Stage,
  type Unit
} from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Button, Card, dotted, Muted, Row, Section, Tag, useSheet } from '@/components/common';
import { Field, FormSheet, NoteSheet } from '@/components/form';
import { attachIntents, discardPhotos, PhotosField, PhotoStrip } from '@/components/photos';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useWords } from '@/hooks/useWords';
import { newId } from '@/platform/ids';
import type { KeptPhoto } from '@/service/photos';
import { useUnitPhotos } from './Holds';

/** Leaves out photos on a task that the reader cannot open. */
const ItemPhotos = ({ unitId, ids }: { unitId: string; ids: readonly string[] }) => (
  <PhotoStrip photos={useUnitPhotos(unitId, ids)} />
);

function CorrectButton({ unitId, item }: { unitId: string; item: OpenItem }) {
  const { t } = useWords();
  const { role } = useProfile();
  const save = useSave();
  const sheet = useSheet();
  const isOpenToChange = useRecords((view, engine) => {
    const file = view.file(unitId);
    return engine.isOpened(unitId) && file && canCorrect(file, item);
  });
  if (!mayCall(role, 'PATCH /units/:id/open-items/:itemId')) return null;
  return (
    <>
      {isOpenToChange && (
        <Button grow icon="pencil-outline" label={t('openItems.correct')} onPress={() => sheet.show(true)} />
      )}
      {sheet.shown && (
        <FormSheet
          title={t('openItems.correct')}
          action={t('common.save')}
          schema={correctOpenItemSchema}
          initial={{ text: item.text }}
          draftKey={`correct/${unitId}/${item.id}`}
          onSubmit={async (_all, { changes: { text }, was }) =>
            text && save({ type: 'correctOpenItem', id: item.id, unitId, body: { text, was } })
          }
          onClose={sheet.close}
        >
          <Field name="text" multiline />
        </FormSheet>
      )}
    </>
  );
}

/** Points left open at the site. With `addTo`, one can be added, with its photos on that stage's task. */
export function OpenItems({ unit, addTo, title }: { unit: Unit; addTo?: Stage; title?: string }) {
  const { t, time, language } = useWords();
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
    <Section title={title ?? t('openItems.title')}>
      {unit.openItems.map((item) => (
        <Card key={item.id}>
          <Text variant="titleMedium">{sayOpenItem(item, language)}</Text>
          {item.comment && <Text variant="bodyLarge">{item.comment}</Text>}
          <Muted>{dotted(item.by.name, time(item.doneAt))}</Muted>
          <ItemPhotos unitId={unit.id} ids={item.attachmentIds} />
          {item.closed ? (
            <Tag tone="good" icon="check-circle">
              {t('openItems.closedBy', { name: item.closed.by.name, note: item.closed.note })}
            </Tag>
          ) : (
            <Row wrap>
              <CorrectButton unitId={unit.id} item={item} />
              <Button grow icon="check" label={t('openItems.close')} onPress={() => closing.show(item)} />
            </Row>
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
          intro={sayOpenItem(shown, language)}
          action={t('openItems.close')}
          draftKey={`close/${unit.id}/${shown.id}`}
          onSubmit={(note) => save({ type: 'closeOpenItem', id: shown.id, unitId: unit.id, body: { note } })}
          onClose={closing.close}
        />
      )}
    </Section>
  );
}
