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

/** Says whether the scanned oven is this one, and loudly if it is not. */
export function ScanVerdict({ serial, scanned }: Pick<SerialCheckProps, 'serial' | 'scanned'>) {
  const { t, reason } = useWords();
  if (!scanned) return null;
  return sameName(scanned, serial) ? (
    <Callout tone="good" title={t('scan.right', { serial })} />
  ) : (
    <Callout tone="bad" title={reason({ code: 'wrong_oven', params: { scanned, serial } })} />
  );
}

/** Confirms that the oven in front of the person is this one. */
export function SerialCheck({ label, serial, scanned, onScan }: SerialCheckProps) {
  const { term } = useWords();
  const sheet = useSheet();
  const right = sameName(scanned, serial);
  return (
    <>
      <ScanVerdict serial={serial} scanned={scanned} />
      {!right && <Button icon="qrcode-scan" label={label} onPress={() => sheet.show(true)} />}
      {sheet.shown && <ScanSheet title={label} label={term('field', 'serial')} onScan={onScan} onClose={sheet.close} />}
    </>
  );
}
