import {
  codeOn,
  labelNames,
  parseDecimal,
  parseTaskId,
  partCodesOn,
  unitsOnLabel,
  type ChecklistItem
} from '@ovens/domain';
import { useEffect, useRef, useState } from 'react';
import { useKeyBurst, type Burst } from '@/components/scan/useKeyBurst';
import { useOpenScanned } from '@/components/scan/useScanToOpen';
import { useEngine } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { toast } from '@/store/toast';

const SHORTEST_LABEL = 4;
/** No reading has as many digits as a barcode. */
const BARCODE_DIGITS = /^\d{10}/;

/** Only a field that has had a scan in it pays for what opening an oven needs. */
function Opener({ scan, taskId }: { scan: Burst; taskId: string }) {
  const { open, offer } = useOpenScanned(parseTaskId(taskId)?.stage);
  const opened = useRef<Burst>(null);
  useEffect(() => {
    if (opened.current !== scan) void open(scan.text);
    opened.current = scan;
  }, [open, scan]);
  return offer;
}

/** A keyboard-style scanner types into whichever answer has the focus. */
export function useScansInField({ kind, use, taskId }: ChecklistItem) {
  const { view } = useEngine();
  const { t } = useWords();
  const keys = useKeyBurst();
  const [scan, setScan] = useState<Burst | null>(null);

  // A gauge with a cable types as fast as a scanner, so a number is a reading unless it is an oven's serial.
  function isLabel({ text, isWhole }: Burst): boolean {
    if (text.length < SHORTEST_LABEL) return false;
    const isNoNumber = parseDecimal(text, '').problem?.code === 'not_a_number' || BARCODE_DIGITS.test(text);
    const namesOven = () => unitsOnLabel(text, view.list('unit')).length > 0;
    return isWhole ? isNoNumber && namesOven() : isNoNumber || namesOven();
  }

  /** A part or an instrument is named by the code on its label, without what the scanner and the label wrap it in. */
  function withCodes({ after, text }: Burst): string | undefined {
    if (use !== 'part' && use !== 'instruments') return undefined;
    const codes = use === 'part' ? partCodesOn(text).join(', ') : codeOn(text);
    return codes === text.trim() ? undefined : after.replace(text, () => codes);
  }

  return {
    note: keys.note,
    /** Call it on Enter or Tab. If a label was just scanned, it gives the text that the field should have instead. */
    take(): string | undefined {
      const burst = keys.end();
      if (!burst) return undefined;
      if (kind === 'text') return withCodes(burst);
      if (!isLabel(burst)) return undefined;
      const serial = view.task(taskId)?.serial;
      if (serial && labelNames(burst.text, serial)) toast(t('scan.right', { serial }));
      else setScan(burst);
      return burst.before;
    },
    /** Draw it beside the field. */
    opener: scan && <Opener scan={scan} taskId={taskId} />
  };
}
