import { codeOn, isMistyped, labelNames, serialScanned } from '@ovens/domain';
import { Button, Callout, useSheet } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { ScanSheet } from './ScanSheet';

interface SerialCheckProps {
  label: string;
  serial: string;
  scanned: string | null;
  /** Null takes a scan back. */
  onScan(scanned: string | null): unknown;
}

/** Says whether the scanned oven is this one, and loudly if it is not. */
export function ScanVerdict({ serial, scanned }: Pick<SerialCheckProps, 'serial' | 'scanned'>) {
  const { t, reason } = useWords();
  if (!scanned) return null;
  return labelNames(scanned, serial) ? (
    <Callout tone="good" title={t('scan.right', { serial })} />
  ) : (
    <Callout
      tone="bad"
      title={reason({ code: 'wrong_oven', params: { scanned: codeOn(scanned), serial } })}
      body={isMistyped(scanned, serial) ? t('scan.otherLayout') : undefined}
    />
  );
}

/** Confirms that the oven in front of the person is this one. */
export function SerialCheck({ label, serial, scanned, onScan }: SerialCheckProps) {
  const { t, term } = useWords();
  const sheet = useSheet();
  const right = scanned !== null && labelNames(scanned, serial);
  return (
    <>
      <ScanVerdict serial={serial} scanned={scanned} />
      {!right && <Button icon="qrcode-scan" label={label} onPress={() => sheet.show(true)} />}
      {scanned && !right && isMistyped(scanned, serial) && (
        <Button icon="check" label={t('scan.labelSays', { serial })} onPress={() => onScan(serial)} />
      )}
      {scanned && !right && <Button mode="text" icon="close" label={t('scan.clear')} onPress={() => onScan(null)} />}
      {sheet.shown && (
        <ScanSheet
          title={label}
          label={term('field', 'serial')}
          onScan={(text) => onScan(serialScanned(text, serial))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
