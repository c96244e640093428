import { IconButton } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

export function ExportDeliveries() {
  const { t } = useWords();
  return <IconButton icon="tray-arrow-down" label={t('cases.export')} onPress={documentService.deliveries} />;
}
