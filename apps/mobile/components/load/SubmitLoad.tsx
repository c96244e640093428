import { hasChecklist } from '@ovens/domain';
import type { RefObject } from 'react';
import { useBlockers } from '@/components/checklist';
import { Button, Callout, Card, ConfirmSheet, Fact, Muted, useSheet } from '@/components/common';
import { willHold } from '@/components/delivery/report';
import { goBack } from '@/components/navigation';
import type { Pad } from '@/components/photos';
import { useWords } from '@/hooks/useWords';
import { toast } from '@/store/toast';
import { PROBLEMS, type Crate } from './crates';
import type { Receiving, SoundReceipt } from './useReceiving';

const serialsOf = (crates: Crate[]) => crates.map(({ unit }) => unit.serial).join(', ');

function Summary({ receipt, entries, unmarked }: SoundReceipt) {
  const { t, term } = useWords();
  const crates = entries.map(({ crate }) => crate);
  const held = entries.filter(({ sound }) => sound && willHold(sound)).map(({ crate }) => crate);
  return (
    <>
      <Card>
        {(['received', ...PROBLEMS] as const).map((mark) => (
          <Fact key={mark} label={t(`load.marks.${mark}`)}>
            {serialsOf(crates.filter((crate) => crate.mark === mark))}
          </Fact>
        ))}
        <Fact label={term('field', 'receiverName')}>{receipt.receiverName}</Fact>
      </Card>
      {held.length > 0 && <Callout tone="bad" title={t('load.willHold', { serials: serialsOf(held) })} />}
      {unmarked.length > 0 && <Callout tone="warn" title={t('load.unmarked', { serials: serialsOf(unmarked) })} />}
      {entries.some(({ sound }) => sound && !hasChecklist(sound)) && <Muted>{t('load.noChecklist')}</Muted>}
    </>
  );
}

interface SubmitLoadProps {
  trackingNo: string;
  receiving: Receiving;
  pad: RefObject<Pad | null>;
}

/** Reports cannot be changed once they are filed, so they are checked, and then put before their author once more. */
export function SubmitLoad({ trackingNo, receiving, pad }: SubmitLoadProps) {
  const { t } = useWords();
  const { guard, sheet } = useBlockers();
  const question = useSheet<SoundReceipt>();
  const label = t('load.submit');
  const begin = () => {
    const checked = receiving.check();
    return Array.isArray(checked) ? checked : question.show(checked);
  };
  const submit = async (sound: SoundReceipt) => {
    const { results, blockers } = await receiving.submit(
      sound,
      async (copies) => (await pad.current?.captureCopies(copies)) ?? []
    );
    if (blockers.length) return blockers;
    const saved = t('load.saved', { trackingNo });
    // A refusal has been announced, and must not be covered by good news.
    if (!results.includes('not applied'))
      toast(results.includes('waiting') ? t('sync.savedWaiting', { saved }) : saved);
    goBack();
    return [];
  };
  const sound = question.shown;
  return (
    <>
      <Button grow mode="filled" label={label} onPress={() => guard(label, begin)} />
      {sound && (
        <ConfirmSheet
          title={label}
          body={t('load.outcome')}
          action={t('load.confirm')}
          tone="info"
          onConfirm={() => guard(label, () => submit(sound))}
          onClose={question.close}
        >
          <Summary {...sound} />
        </ConfirmSheet>
      )}
      {sheet}
    </>
  );
}
