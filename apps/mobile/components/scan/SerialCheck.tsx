import { sameName } from '@ovens/domain';
import { Button, Callout, useSheet } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { ScanSheet } from './ScanSheet';

interface SerialCheckProps {
  label: string;
  serial: string;
  scanned: string | null;
  onScan(scanned: string): unknown;
}

/** Confirms that the oven in front of the person is this one, and says so loudly if it is not. */
export function SerialCheck({ label, serial, scanned, onScan }: SerialCheckProps) {
  const { t, term, reason } = useWords();
  const sheet = useSheet();
  const right = sameName(scanned, serial);
  return (
    <>
      {right && <Callout tone="good" title={t('scan.right', { serial })} />}
      {scanned && !right && <Callout tone="bad" title={reason({ code: 'wrong_oven', params: { scanned, serial } })} />}
      {!right && <Button icon="qrcode-scan" label={label} onPress={() => sheet.show(true)} />}
      {sheet.shown && <ScanSheet title={label} label={term('field', 'serial')} onScan={onScan} onClose={sheet.close} />}
    </>
  );
}
