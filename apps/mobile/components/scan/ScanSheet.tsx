import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Callout, Sheet, type SheetProps } from '@/components/common';
import { Input, VERBATIM } from '@/components/form';
import { CameraDenied } from '@/components/photos';
import { RADIUS } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';

interface ScanProps extends SheetProps {
  label: string;
  onScan(text: string): unknown;
}

function Scanner({ label, onScan, onClose }: ScanProps) {
  const { t } = useWords();
  const [permission] = useCameraPermissions({ request: true });
  const [typed, setTyped] = useState('');
  const [failed, setFailed] = useState(false);
  useEffect(() => void shell.loadScanner().catch(() => setFailed(true)), []);
  const done = useRef(false);
  const finish = (text: string) => {
    if (done.current || !text.trim()) return;
    done.current = true;
    onClose();
    onScan(text.trim());
  };
  return (
    <>
      {permission?.granted && !failed && (
        <CameraView
          style={styles.camera}
          barcodeScannerSettings={{ barcodeTypes: ['qr', 'code128', 'code39', 'datamatrix'] }}
          onMountError={() => setFailed(true)}
          onBarcodeScanned={({ data }) => finish(data)}
        />
      )}
      {permission?.granted && failed && (
        <Callout tone="warn" icon="camera-off-outline" title={t('scan.failed')} body={t('scan.orType')} />
      )}
      {permission?.status === 'denied' && <CameraDenied body={t('scan.orType')} />}
      <Input {...VERBATIM} label={label} value={typed} onChangeText={setTyped} onSubmitEditing={() => finish(typed)} />
      <Button mode="filled" label={t('scan.use')} onPress={() => finish(typed)} />
    </>
  );
}

/** Reads a QR code or a barcode with the camera. Typing, or a keyboard-style scanner, is always there too. */
export const ScanSheet = (props: ScanProps) => (
  <Sheet title={props.title} onClose={props.onClose}>
    <Scanner {...props} />
  </Sheet>
);

const styles = StyleSheet.create({ camera: { height: 260, borderRadius: RADIUS, overflow: 'hidden' } });
