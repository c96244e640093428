import { attachmentsOf, canDetach, type Attachment, type DamageCase, type Unit } from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Muted, Stack } from '@/components/common';
import { AddPhotos, attachIntent, PhotoStrip } from '@/components/photos';
import { useEngine, useProfile, useTask } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';

/** The photos that show a claim's amount. They are printed behind the letter. */
export function ClaimSupport({ unit, damage }: { unit: Unit; damage: DamageCase }) {
  const { t } = useWords();
  const engine = useEngine();
  const profile = useProfile();
  const task = useTask(unit.id, 'shipping');
  if (!task) return null;
  const photos = attachmentsOf(task).filter(({ inspectionId }) => inspectionId === damage.id);
  const lacksReceipt = !attachmentsOf(task).some(
    ({ id, purpose }) => purpose === 'receipt' && damage.attachmentIds.includes(id)
  );
  const removal = (photo: Attachment) =>
    canDetach(profile, task, photo)
      ? () => engine.submit({ type: 'detach', id: photo.id, unitId: unit.id, body: {} })
      : undefined;
  return (
    <Stack gap="s" role="group" aria-label={t('claim.support')}>
      <Text variant="titleSmall">{t('claim.support')}</Text>
      <Muted>{t('claim.supportHint')}</Muted>
      {lacksReceipt && <Muted>{t('claim.needsReceipt')}</Muted>}
      <PhotoStrip photos={photos} removal={removal} />
      <AddPhotos
        onPhoto={(photo) => engine.submit(attachIntent(task, { ...photo, purpose: 'claim', inspectionId: damage.id }))}
      />
    </Stack>
  );
}
