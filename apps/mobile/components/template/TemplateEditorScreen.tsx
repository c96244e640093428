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
import { useClashSheet } from '@/components/admin/ClashSheet';
import {
  Button,
  Callout,
  Columns,
  ConfirmSheet,
  DangerButton,
  dotted,
  Fill,
  Heading,
  Stack,
  useSheet
} from '@/components/common';
import { Choices, DraftNotice, Input } from '@/components/form';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { useRecords } from '@/hooks/useRecords';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { templateService } from '@/service/resources';
import { toast } from '@/store/toast';
import { DraftItemSheet, type OpenedItem } from './DraftItemSheet';
import { ItemList } from './ItemList';
import { Preview } from './Preview';
import { useVariantName } from './TemplatesScreen';
import { useItemWords } from './useItemWords';
import { mergedWith, useTemplateDraft, type KnownDraft } from './useTemplateDraft';

const MODES = ['edit', 'preview'] as const;

/** @param basis the template that this variant's tasks get now: its own, or the closest if it is new. */
function Editor({ variant, basis }: { variant: Variant; basis: Template }) {
  const { t, term, failure } = useWords();
  const { wide } = useWindowSize();
  const { sayClash } = useItemWords();
  const nameOf = useVariantName();
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const [problem, setProblem] = useState<string | null>(null);
  const itemSheet = useSheet<OpenedItem>();
  const discarding = useSheet();
  const clashSheet = useClashSheet();

  const id = templateIdOf(variant);
  const saved = basis.id === id ? basis : undefined;
  const start = { name: saved?.name ?? dotted(basis.name, variant.model), items: basis.items };
  const { draft, unsaved, clashing, orphaned, set, discard, startOver } = useTemplateDraft(id, start, saved);
  const inForce = saved ? t('templates.inForce', { revision: saved.revision }) : t('templates.notMade', { ...basis });
  const leave = () => discard().then(goBack);

  async function save(mine: KnownDraft): Promise<void> {
    setProblem(null);
    try {
      const { revision } = await templateService.save(variant, mine);
      toast(t('templates.saved', { revision }));
      await leave();
    } catch (error) {
      const refusal = error instanceof Refusal ? error.body : undefined;
      const clashes = refusal?.clashes?.map(sayClash);
      const keepMine = clashes && (await clashSheet.ask({ message: failure(error), clashes }));
      if (!keepMine) return setProblem(failure(error));
      const { name, items, revision } = refusal?.current as Template;
      const settled = { ...mergedWith(mine, { name, items }, keepMine).content, was: { name, items }, revision };
      await set(settled);
      await save(settled);
    }
  }

  const editor = (
    <Stack>
      {clashing && <Callout tone="warn" title={t('templates.clashing')} body={t('templates.clashingBody')} />}
      {orphaned && <Callout tone="warn" title={t('templates.orphaned')} />}
      {basis.starter && <Callout tone="warn" title={t('templates.starter')} body={t('templates.starterBody')} />}
      <Input
        label={term('field', 'name')}
        hint={t('templates.revisionHint')}
        value={draft.name}
        onChangeText={(name) => void set({ ...draft, name })}
      />
      <ItemList
        items={draft.items}
        inForce={basis.items}
        onEdit={(index) => itemSheet.show({ draft, index })}
        onChange={(items) => set({ ...draft, items })}
      />
      {saved && (variant.model || variant.fuel) && (
        <DangerButton
          label={t('templates.delete')}
          title={t('templates.deleteTitle')}
          body={t('templates.deleteBody')}
          onConfirm={() => templateService.remove(variant).then(leave)}
        />
      )}
    </Stack>
  );
  const preview = (
    <Stack>
      {wide && <Heading>{t('templates.preview')}</Heading>}
      <Preview key={JSON.stringify(draft.items)} edited={draft.items} />
    </Stack>
  );

  return (
    <Screen
      title={term('stage', variant.stage)}
      subtitle={dotted(nameOf(variant), saved && t('templates.revision', { revision: saved.revision }))}
      pinned={
        !wide && (
          <Choices
            look="filter"
            label={t('templates.view')}
            options={MODES.map((value) => ({ value, label: t(`templates.${value}`) }))}
            value={mode}
            onChange={(value) => setMode(value)}
          />
        )
      }
      footer={
        <Footer>
          {unsaved && <DraftNotice detail={inForce} onDiscard={() => discarding.show(true)} />}
          {problem && (
            <Fill style={styles.problem}>
              <Callout tone="bad" title={problem} />
            </Fill>
          )}
          <Button
            grow
            icon="plus"
            label={t('templates.addItem')}
            onPress={() => itemSheet.show({ draft, index: draft.items.length })}
          />
          <Button grow mode="filled" label={t('common.save')} onPress={() => save(draft)} />
        </Footer>
      }
    >
      <Columns>
        {(wide || mode === 'edit') && editor}
        {(wide || mode === 'preview') && preview}
      </Columns>
      {itemSheet.shown && (
        <DraftItemSheet
          key={itemSheet.shown.index}
          {...itemSheet.shown}
          stage={variant.stage}
          templateId={id}
          onChange={set}
          onOpen={itemSheet.show}
          onClose={itemSheet.close}
        />
      )}
      {discarding.shown && (
        <ConfirmSheet
          title={t('templates.discardTitle')}
          body={t('common.cannotUndo')}
          action={t('templates.discard')}
          onConfirm={() => startOver().then(() => setProblem(null))}
          onClose={discarding.close}
        />
      )}
      {clashSheet.sheet}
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
  return <Editor key={templateIdOf(variant)} variant={variant} basis={basis} />;
}

const styles = StyleSheet.create({ problem: { flexBasis: '100%' } });
