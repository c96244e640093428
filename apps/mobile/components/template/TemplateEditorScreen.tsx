import {
  check,
  closestTemplate,
  Refusal,
  TEMPLATE_STAGES,
  templateIdOf,
  variantQuery,
  type Template,
  type Variant
} from '@ovens/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Callout, DangerButton, dotted, Fill, Row, useSheet } from '@/components/common';
import { Choices, Input } from '@/components/form';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { useDraft } from '@/hooks/useDraft';
import { useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { templateService } from '@/service/resources';
import { toast } from '@/store/toast';
import { ItemList } from './ItemList';
import { ItemSheet, type EditedItem } from './ItemSheet';
import { Preview } from './Preview';
import { useVariantName } from './TemplatesScreen';

function Editor({ variant, saved, basis }: { variant: Variant; saved?: Template; basis: Template }) {
  const { t, term, failure } = useWords();
  const nameOf = useVariantName();
  const [mode, setMode] = useState<'edit' | 'preview'>('edit');
  const [problem, setProblem] = useState<unknown>(null);
  const sheet = useSheet<{ index: number }>();
  const {
    value: draft,
    update,
    discard
  } = useDraft(`template/${templateIdOf(variant)}`, () => ({
    name: saved?.name ?? dotted(basis.name, variant.model),
    revision: saved?.revision,
    items: basis.items as EditedItem[]
  }));
  const { items } = draft;
  const change = (next: (all: EditedItem[]) => EditedItem[]) => update((now) => ({ ...now, items: next(now.items) }));
  const splice = (index: number, remove: number, ...added: EditedItem[]) =>
    change((all) => [...all.slice(0, index), ...added, ...all.slice(index + remove)]);
  const leave = () => discard().then(goBack);

  const save = async (revision = draft.revision) => {
    try {
      const template = await templateService.save(variant, { ...draft, revision });
      toast(t('templates.saved', { revision: template.revision }));
      await leave();
    } catch (error) {
      setProblem(error);
    }
  };
  const index = sheet.shown?.index ?? -1;
  const editing = items[index];

  return (
    <Screen
      narrow
      title={term('stage', variant.stage)}
      subtitle={nameOf(variant)}
      pinned={
        <Choices
          look="filter"
          label={t('templates.view')}
          options={(['edit', 'preview'] as const).map((value) => ({ value, label: t(`templates.${value}`) }))}
          value={mode}
          onChange={(value) => setMode(value)}
        />
      }
      footer={
        <Footer>
          {problem !== null && (
            <Fill style={styles.problem}>
              <Callout tone="bad" title={failure(problem)}>
                {problem instanceof Refusal && problem.status === 409 && (
                  <Button tone="bad" label={t('sync.reapply')} onPress={() => save(saved?.revision)} />
                )}
              </Callout>
            </Fill>
          )}
          <Button grow icon="plus" label={t('templates.addItem')} onPress={() => sheet.show({ index: items.length })} />
          <Button grow mode="filled" label={t('common.save')} onPress={() => save()} />
        </Footer>
      }
    >
      {mode === 'preview' ? (
        <Preview key={JSON.stringify(items)} edited={items} />
      ) : (
        <>
          {basis.starter && <Callout tone="warn" title={t('templates.starter')} body={t('templates.starterBody')} />}
          <Input
            label={term('field', 'name')}
            hint={t('templates.revisionHint')}
            value={draft.name}
            onChangeText={(name) => void update((now) => ({ ...now, name }))}
          />
          <ItemList items={items} onEdit={(index) => sheet.show({ index })} onChange={change} />
          <DangerButton
            label={t('templates.discard')}
            title={t('templates.discardTitle')}
            body={t('common.cannotUndo')}
            onConfirm={leave}
          />
          {saved && (variant.model || variant.fuel) && (
            <DangerButton
              label={t('templates.delete')}
              title={t('templates.deleteTitle')}
              body={t('templates.deleteBody')}
              onConfirm={() => templateService.remove(variant).then(leave)}
            />
          )}
        </>
      )}
      {sheet.shown && (
        <ItemSheet
          key={index}
          stage={variant.stage}
          item={editing ?? { section: items.at(-1)?.section }}
          sections={[...new Set(items.flatMap(({ section }) => section ?? []))]}
          onSave={(item) => splice(index, 1, item)}
          onClose={sheet.close}
          after={
            editing && (
              <Row wrap>
                <Button
                  grow
                  icon="content-copy"
                  label={t('templates.duplicate')}
                  onPress={() =>
                    splice(index + 1, 0, { ...editing, key: null }).then(() => sheet.show({ index: index + 1 }))
                  }
                />
                <DangerButton
                  label={t('templates.removeItem')}
                  title={t('templates.removeItemTitle')}
                  body={editing.label}
                  onConfirm={() => splice(index, 1).then(sheet.close)}
                />
              </Row>
            )
          }
        />
      )}
    </Screen>
  );
}

/** A variant that does not exist yet starts from the closest one that does. */
export function TemplateEditorScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<Record<string, string>>();
  const templates = useRecords((view) => view.list('template'));
  const stage = TEMPLATE_STAGES.find((known) => known === params.stage);
  const variant = stage && { stage, ...check(variantQuery, params).value };
  const basis = variant && closestTemplate(templates, variant);
  if (!variant || !basis) return <MissingScreen title={t('templates.title')} />;
  const id = templateIdOf(variant);
  return <Editor key={id} variant={variant} basis={basis} saved={basis.id === id ? basis : undefined} />;
}

const styles = StyleSheet.create({ problem: { flexBasis: '100%' } });
