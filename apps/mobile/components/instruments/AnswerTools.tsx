// The ways to answer an item about instruments or a part, other than by typing.
import {
  codeOn,
  codesOn,
  entriesIn,
  lookUp,
  parseTaskId,
  partCodesOn,
  sameTag,
  tagsIn,
  tagsText,
  type Instant,
  type ItemUse
} from '@ovens/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AnswerProps } from '@/components/checklist/types';
import { useItemTyping } from '@/components/checklist/typing-stores';
import { Button, IconButton, Row, Stack, useSheet } from '@/components/common';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { InstrumentsUsed } from './InstrumentsUsed';
import { PickSheet } from './PickSheet';

/** Typing is saved first. Otherwise it would stay in the field and be saved later, over the new value. */
function useAnswering({ item, sink, moveOn }: AnswerProps) {
  const typing = useItemTyping(sink, item, 'value');
  const toastOnFailure = useToastOnFailure();
  return (value: string, moreToCome = false) =>
    toastOnFailure(async () => {
      if (typing.get() !== undefined) await typing.save();
      await sink.answer({ itemId: item.id, value: value || null });
      if (value && !moreToCome) moveOn(item.id, value);
    });
}

interface LastInstruments {
  itemId: string;
  value: string;
  doneAt: Instant;
}

/** The instruments that this person named on their last oven, on this device and at this stage. */
function useLastInstruments({ item, sink }: AnswerProps): string | undefined {
  const { drafts } = useEngine();
  const { id: userId } = useProfile();
  const key = `instruments/${parseTaskId(item.taskId)?.stage}`;
  // It is read once, so that answering this oven neither changes the offer nor moves the rows below.
  const [offered] = useState(() => {
    const last = drafts.get<LastInstruments>(key);
    return last?.itemId === item.id && item.value !== null ? undefined : last;
  });
  const { id: itemId, value, doneAt, doneBy } = item;
  const isOwn = 'taskId' in sink && doneBy?.id === userId;
  useEffect(() => {
    if (!isOwn || !value || !doneAt || (drafts.get<LastInstruments>(key)?.doneAt ?? '') >= doneAt) return;
    // This is only a convenience, so a full storage is no reason to trouble the person.
    void drafts.set(key, { itemId, value, doneAt } satisfies LastInstruments).catch(() => undefined);
  }, [doneAt, drafts, isOwn, itemId, key, value]);
  return offered?.value;
}

function InstrumentTools(props: AnswerProps) {
  const { item } = props;
  const { t, term } = useWords();
  const answer = useAnswering(props);
  const last = useLastInstruments(props);
  const entries = useRecords((view) => view.list('instrument'));
  const day = useToday();
  const sheet = useSheet<'pick' | 'scan'>();
  const tags = tagsIn(item);
  const stage = parseTaskId(item.taskId)?.stage ?? 'production';

  const tagOn = (scanned: string) =>
    codesOn(scanned).find((code) => entries.some(({ tag }) => sameTag(tag, code))) ?? codeOn(scanned);
  const picked = (chosen: string[]) => {
    sheet.close();
    if (tagsText(chosen) !== tagsText(tags)) void answer(tagsText(chosen));
  };
  return (
    <>
      <Stack gap="s" style={props.dense && styles.wholeLine}>
        <Row wrap style={styles.buttons}>
          {entries.length > 0 && (
            <Button grow icon="format-list-checks" label={t('instruments.pick')} onPress={() => sheet.show('pick')} />
          )}
          <Button grow icon="qrcode-scan" label={t('instruments.scan')} onPress={() => sheet.show('scan')} />
          {last && (
            <Button grow icon="history" label={t('instruments.same')} caption={last} onPress={() => answer(last)} />
          )}
        </Row>
        {entries.length > 0 && tags.length > 0 && (
          <InstrumentsUsed stage={stage} instruments={tags.map((tag) => lookUp(tag, { entries, day }))} />
        )}
      </Stack>
      {sheet.shown === 'pick' && <PickSheet tags={tags} onPicked={picked} />}
      {sheet.shown === 'scan' && (
        <ScanSheet
          title={t('instruments.scanTitle')}
          label={term('field', 'instrument')}
          onScan={(scanned) => answer(tagsText([...tags, ...entriesIn(tagOn(scanned))]), true)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function PartTools(props: AnswerProps) {
  const { t, term } = useWords();
  const answer = useAnswering(props);
  const sheet = useSheet();
  const Scan = props.dense ? IconButton : Button;
  return (
    <>
      <Scan icon="barcode-scan" label={t('instruments.scanPart')} onPress={() => sheet.show(true)} />
      {sheet.shown && (
        <ScanSheet
          title={props.item.label}
          label={term('field', 'part')}
          onScan={(scanned) => answer(partCodesOn(scanned).join(', '))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const TOOLS: Partial<Record<ItemUse, (props: AnswerProps) => ReactNode>> = {
  instruments: InstrumentTools,
  part: PartTools
};

/** Goes under an item's own control. */
export function AnswerTools(props: AnswerProps) {
  const { use, kind } = props.item;
  const Tools = use && kind === 'text' ? TOOLS[use] : undefined;
  return Tools ? <Tools {...props} /> : null;
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' }, buttons: { alignItems: 'stretch' } });
