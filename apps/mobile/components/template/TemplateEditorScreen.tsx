import { LIMITS, Refusal, templateIdOf, type Template, type Variant } from '@ovens/domain';
import { router } from 'expo-router';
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
  MoreMenu,
  Stack,
  useSheet
} from '@/components/common';
import { Choices, DraftNotice, Input } from '@/components/form';
import { Footer, goBack, MissingScreen, Screen } from '@/components/navigation';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';
import { documentService, templateService } from '@/service/resources';
import { toast } from '@/store/toast';
import { DraftItemSheet, type OpenedItem } from './DraftItemSheet';
import { ItemList } from './ItemList';
import { MissedFuels, useMissedFuels } from './MissedFuels';
import { Preview } from './Preview';
import { useItemWords } from './useItemWords';
import { mergedWith, useTemplateDraft, type KnownDraft } from './useTemplateDraft';
import { pageAbout, useNamedVariant, useVariantName } from './variants';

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
  const [landed, setLanded] = useState<{ index: number } | null>(null);
  const discarding = useSheet();
  const missedFuels = useMissedFuels(variant);
  const warning = useSheet();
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
      const settled = {
        ...mergedWith(mine, { name, items }, keepMine).content,
        was: { name, items },
        revision,
        reason: mine.reason
      };
      await set(settled);
      await save(settled);
    }
  }

  const editor = (
    <Stack>
      <MissedFuels variant={variant} />
      {clashing && <Callout tone="warn" title={t('templates.clashing')} body={t('templates.clashingBody')} />}
      {orphaned && <Callout tone="warn" title={t('templates.orphaned')} />}
      {basis.starter && <Callout tone="warn" title={t('templates.starter')} body={t('templates.starterBody')} />}
      <Input
        label={term('field', 'name')}
        hint={t('templates.revisionHint')}
        value={draft.name}
        onChangeText={(name) => void set({ ...draft, name })}
      />
      <Input
        label={t('templates.reason')}
        maxLength={LIMITS.paragraph}
        value={draft.reason ?? ''}
        onChangeText={(reason) => void set({ ...draft, reason })}
      />
      <ItemList
        landed={landed}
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
      actions={
        <MoreMenu
          actions={[
            saved !== undefined && {
              icon: 'history',
              label: t('revisions.title'),
              onPress: () => router.push(pageAbout(variant, 'revisions'))
            },
            {
              icon: 'tray-arrow-up',
              label: t('listImport.title'),
              onPress: () => router.push(pageAbout(variant, 'import'))
            },
            saved !== undefined && {
              icon: 'tray-arrow-down',
              label: t('templates.export'),
              onPress: () => documentService.checklist(saved)
            }
          ]}
        />
      }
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
          <Button
            grow
            mode="filled"
            label={t('common.save')}
            onPress={() => (missedFuels && !saved ? warning.show(true) : save(draft))}
          />
        </Footer>
      }
    >
      <Columns>
        {(wide || mode === 'edit') && editor}
        {(wide || mode === 'preview') && preview}
      </Columns>
      {itemSheet.shown && (
        <DraftItemSheet
          key={`${itemSheet.shown.index}/${itemSheet.shown.draft.items.length}`}
          {...itemSheet.shown}
          stage={variant.stage}
          templateId={id}
          onChange={set}
          onLanded={(index) => {
            setMode('edit');
            setLanded({ index });
          }}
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
      {warning.shown && (
        <ConfirmSheet
          tone="info"
          title={t('templates.missed')}
          body={t('templates.missedBody', { fuels: missedFuels })}
          action={t('templates.saveAnyway')}
          onConfirm={() => save(draft)}
          onClose={warning.close}
        />
      )}
      {clashSheet.sheet}
    </Screen>
  );
}

/** A variant that does not exist yet starts from the closest one that does. */
export function TemplateEditorScreen() {
  const { t } = useWords();
  const named = useNamedVariant();
  return named ? (
    <Editor key={templateIdOf(named.variant)} {...named} />
  ) : (
    <MissingScreen title={t('templates.title')} />
  );
}

const styles = StyleSheet.create({ problem: { flexBasis: '100%' } });
