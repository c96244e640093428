import { Button, IconButton } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';

/** @param inList it stands at the foot of a list, with its words, and not in the app bar. */
export function ExportDeliveries({ inList = false }) {
  const { t } = useWords();
  const action = { icon: 'tray-arrow-down', label: t('cases.export'), onPress: documentService.deliveries } as const;
  return inList ? <Button mode="text" {...action} /> : <IconButton {...action} />;
}
