import type { NotApplied, Unapplied } from '@ovens/sync';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, ConfirmSheet, dotted, Entry, Row, useSheet } from '@/components/common';
import { useAnchors } from '@/components/navigation';
import { isSigned, PhotoStrip, photosOf, SignaturePad, type Pad } from '@/components/photos';
import { useLink } from '@/hooks/useRecords';
import { useWords, type Words } from '@/hooks/useWords';
import { ClashChoice, isClashOn, placeOf } from './Clash';
import { Differences } from './Differences';
import { ReviewSheet } from './ReviewSheet';
import { useEditWords } from './useEditWords';

/** A longer list of edits is folded, so that Try again stays in view. */
const LINES_UNFOLDED = 4;

const needsDecision = ({ state }: Unapplied) => state === 'clash' || state === 'review';

function whyNot({ error }: Unapplied, { t, reason }: Words): string {
  return error ? (error.blockers ?? [error]).map(reason).join('\n') : t('sync.ready');
}

/** Entries that are stopped by the same thing are shown together. One that needs a decision stands alone. */
function byReason(entries: readonly Unapplied[], words: Words): Unapplied[][] {
  const groups = new Map<string, Unapplied[]>();
  for (const entry of entries) {
    const key = needsDecision(entry) ? entry.edit.id : whyNot(entry, words);
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups.values()];
}

function EditLines({ entries, taskId }: { entries: readonly Unapplied[]; taskId?: string }) {
  const { t } = useWords();
  const { what, stageOf } = useEditWords();
  const [unfolded, setUnfolded] = useState(false);
  const edits = entries.map(({ edit }) => edit);
  const written = edits.filter(({ file }) => !file);
  const shown = unfolded ? written : written.slice(0, LINES_UNFOLDED);
  return (
    <>
      {shown.map((edit) => (
        <Text key={edit.id} variant="bodyLarge" selectable>
          {dotted(edit.subject !== taskId && stageOf(edit), what(edit))}
        </Text>
      ))}
      {shown.length < written.length && (
        <Button mode="text" label={t('sync.showAll', { count: written.length })} onPress={() => setUnfolded(true)} />
      )}
      <PhotoStrip photos={photosOf(edits.filter(({ file }) => file).map(({ command }) => command.id))} />
    </>
  );
}

function Group({ entries, taskId, children }: { entries: Unapplied[]; taskId?: string; children: ReactNode }) {
  const words = useWords();
  const { t } = words;
  const { engine } = useLink();
  const review = useSheet<Unapplied>();
  const dismissal = useSheet<Unapplied[]>();
  const [first] = entries;
  if (!first) return null;
  const dismissed = dismissal.shown;
  return (
    <Card>
      <Text variant="titleMedium">{whyNot(first, words)}</Text>
      <EditLines entries={entries} taskId={taskId} />
      {children}
      {first.state === 'clash' ? (
        <ClashChoice entry={first} />
      ) : (
        <>
          <Differences as="changed" differences={entries.flatMap(({ differences }) => differences)} />
          <Row wrap>
            <Button grow tone="bad" label={t('sync.dismiss')} onPress={() => dismissal.show(entries)} />
            {first.state === 'review' && <Button grow label={t('sync.reapply')} onPress={() => review.show(first)} />}
          </Row>
        </>
      )}
      {review.shown && <ReviewSheet entry={review.shown} onClose={review.close} />}
      {dismissed && (
        <ConfirmSheet
          title={t('sync.dismissTitle')}
          body={t('sync.dismissBody', { count: dismissed.length })}
          action={t('sync.dismiss')}
          onConfirm={() => engine.dismiss(...dismissed)}
          onClose={dismissal.close}
        >
          <EditLines entries={dismissed} taskId={taskId} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

interface NotAppliedCardProps {
  work: NotApplied;
  /** The screen is not about this unit or recipe, so the card names it. */
  named: boolean;
  /** The task on this screen. Its clashes are settled on their own rows, so the card only leads to them. */
  taskId?: string;
}

/** One unit's or recipe's work that was not applied: why not as things stand, what it holds, and the ways on. */
export function NotAppliedCard({ work, named, taskId }: NotAppliedCardProps) {
  const words = useWords();
  const { t } = words;
  const { what } = useEditWords();
  const { engine, sync } = useLink();
  const anchors = useAnchors();
  const onRows = work.entries.filter((entry) => isClashOn(taskId, entry));
  const others = work.entries.filter((entry) => !onRows.includes(entry));
  const retried = others.filter((entry) => !needsDecision(entry));
  const [pads] = useState(() => new Map<string, Pad | null>());
  const signatureOf = ({ edit: { id, drawn } }: Unapplied) =>
    drawn && <SignaturePad key={id} ref={(pad) => void pads.set(id, pad)} strokes={drawn.strokes} />;
  const send = (how: (work: NotApplied) => Promise<unknown>) => async () => {
    for (const { edit } of retried) {
      const picture = edit.drawn && isSigned(edit.drawn.strokes) && (await pads.get(edit.id)?.capture());
      if (picture) await engine.reports.sign(edit.id, picture);
    }
    await how(work);
    void sync();
  };
  // The server may report a conflict that the phone's own records do not show. Sending it again is then a Reapply.
  const isConflict = retried.every(({ error }) => error?.code === 'stale');

  return (
    <Callout
      tone="bad"
      icon="cloud-alert"
      title={dotted(named && work.title, t('sync.notApplied'))}
      body={t('sync.kept', { count: work.entries.length })}
    >
      {onRows.map((entry) => (
        <Entry
          key={entry.edit.id}
          icon="account-multiple"
          title={what(entry.edit)}
          detail={t('sync.chooseOnRow')}
          onPress={() => anchors.reveal(placeOf(entry))}
        />
      ))}
      {byReason(others, words).map((entries) => (
        <Group key={entries[0]?.edit.id} entries={entries} taskId={taskId}>
          {entries.map(signatureOf)}
        </Group>
      ))}
      {retried.length > 0 && (
        <Button mode="filled" label={t(isConflict ? 'sync.reapply' : 'common.retry')} onPress={send(engine.retry)} />
      )}
      {work.refusedPhotos.length > 0 && (
        <Button
          label={t('sync.withoutPhoto', { count: work.refusedPhotos.length })}
          onPress={send(engine.retryWithoutPhotos)}
        />
      )}
    </Callout>
  );
}
