import type { Difference, NotApplied } from '@ovens/sync';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, DangerButton, dotted, Fact, Muted, Row, Sheet, useSheet } from '@/components/common';
import { PhotoStrip, photosOf } from '@/components/photos';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { useEditWords } from './useEditWords';

function Differences({ differences }: { differences: Difference[] }) {
  const { t, term, answer } = useWords();
  return differences.map(({ about, comment, mine, theirs, clash }, index) => {
    const field = typeof about === 'string';
    const show = (value: string | null) =>
      field || comment || about.kind !== 'bool' ? (value ?? '—') : answer({ ...about, value });
    return (
      <Fact
        key={index}
        label={field ? term('field', about as 'notes') : dotted(about.label, comment && term('field', 'comment'))}
      >
        {t(clash ? 'sync.clash' : 'sync.changed', { mine: show(mine), theirs: show(theirs) })}
      </Fact>
    );
  });
}

/** Work that was not applied: why, what it holds, and the ways on. */
export function SetbackCard({ setback, named }: { setback: NotApplied; named?: boolean }) {
  const { t, reason } = useWords();
  const { what, where } = useEditWords();
  const { engine, sync } = useLink();
  const review = useSheet<NotApplied>();
  const [listed, setListed] = useState(false);
  const { id, error, edits, conflict, hasVerdict, differences, refusedPhoto } = setback;
  const clashes = differences.filter(({ clash }) => clash);

  const retry = async (shown: NotApplied, how = engine.retry) => {
    await how(shown);
    review.close();
    void sync();
  };
  const reapply = () => (conflict && hasVerdict ? review.show(setback) : retry(setback));

  return (
    <Callout
      tone="bad"
      icon="cloud-alert"
      title={reason(error)}
      body={dotted(named && edits[0] && where(edits[0]), t('sync.kept', { count: edits.length }))}
    >
      {clashes.length > 0 && (
        <Card>
          <Differences differences={clashes} />
        </Card>
      )}
      {listed && (
        <Card>
          {edits.map((edit) => (
            <Text key={edit.id} variant="bodyMedium" selectable>
              {what(edit)}
            </Text>
          ))}
          <PhotoStrip photos={photosOf(edits.flatMap(({ file, command }) => (file ? [command.id] : [])))} />
          <DangerButton
            label={t('sync.dismiss')}
            title={t('sync.dismissTitle')}
            body={t('sync.dismissBody', { count: edits.length })}
            onConfirm={() => engine.dismiss(id)}
          />
        </Card>
      )}
      <Row wrap>
        <Button grow mode="filled" tone="bad" label={t(conflict ? 'sync.reapply' : 'common.retry')} onPress={reapply} />
        <Button grow tone="bad" label={t(listed ? 'sync.hide' : 'sync.show')} onPress={() => setListed(!listed)} />
      </Row>
      {setback.stillApplying.length > 0 && (
        <Button
          tone="bad"
          label={t('sync.sendTheRest', { count: setback.stillApplying.length })}
          onPress={() => retry(setback, engine.sendTheRest)}
        />
      )}
      {refusedPhoto && (
        <Button tone="bad" label={t('sync.withoutPhoto')} onPress={() => retry(setback, engine.retryWithoutPhoto)} />
      )}
      {review.shown && (
        <Sheet title={t('sync.reviewTitle')} onClose={review.close}>
          <Muted>{t(review.shown.differences.length ? 'sync.reviewIntro' : 'sync.reviewNothing')}</Muted>
          <Differences differences={review.shown.differences} />
          <Button mode="filled" label={t('sync.reapplyVerdict')} onPress={() => review.shown && retry(review.shown)} />
        </Sheet>
      )}
    </Callout>
  );
}
