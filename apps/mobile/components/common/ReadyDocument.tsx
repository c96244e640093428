import { useWords } from '@/hooks/useWords';
import { useReadyDocument } from '@/store/ready-document';
import { Button } from './Button';
import { Sheet } from './Sheet';

const close = () => useReadyDocument.setState({ ready: null });

/** Asks for the new tap that Safari wants before it shares a document which took a while to arrive. */
export function ReadyDocument() {
  const { t } = useWords();
  const ready = useReadyDocument((state) => state.ready);
  if (!ready) return null;
  return (
    <Sheet title={t('documents.ready')} onClose={close}>
      <Button
        mode="filled"
        icon="share-variant"
        label={t('common.share')}
        caption={ready.name}
        onPress={() => ready.share().then(close)}
      />
    </Sheet>
  );
}
