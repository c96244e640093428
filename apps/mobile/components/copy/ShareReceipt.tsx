import { SITE_STAGES, taskIdOf } from '@ovens/domain';
import { useRef } from 'react';
import type { View } from 'react-native';
import { Button, Sheet, useSheet } from '@/components/common';
import { useEngine, useRecords } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { sharePicture } from '@/service/picture';
import { Receipt, type SignedOven } from './Receipt';

function ReceiptSheet({ ovens, onClose }: { ovens: [SignedOven, ...SignedOven[]]; onClose(): void }) {
  const { t } = useWords();
  const settings = useRecords((view) => view.list('settings')[0]);
  const paper = useRef<View>(null);
  const share = () => sharePicture(paper, `${ovens[0].unit.serial}-${t('receipt.file')}`);
  return (
    <Sheet title={t('copy.receipt')} onClose={onClose}>
      <Button mode="filled" icon="share-variant" label={t('common.share')} onPress={share} />
      <Receipt ref={paper} ovens={ovens} settings={settings} />
    </Sheet>
  );
}

/** Shows the receipt of those of these ovens that are signed for, and shares it as a picture. It needs no signal. */
export function ShareReceipt({ unitIds }: { unitIds: readonly string[] }) {
  const { t } = useWords();
  const { view } = useEngine();
  const sheet = useSheet();
  const handovers = useRecords((records) =>
    unitIds.map((id) => SITE_STAGES.flatMap((stage) => records.task(taskIdOf(id, stage))?.handover ?? []).at(-1))
  );
  const [first, ...others] = unitIds.flatMap((id, index) => {
    const [unit, handover] = [view.unit(id), handovers[index]];
    return unit && handover ? { unit, handover } : [];
  });
  if (!first) return null;
  return (
    <>
      <Button icon="receipt-text-outline" label={t('copy.shareReceipt')} onPress={() => sheet.show(true)} />
      {sheet.shown && <ReceiptSheet ovens={[first, ...others]} onClose={sheet.close} />}
    </>
  );
}
