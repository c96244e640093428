import { ConfirmSheet, useSheet } from '@/components/common';
import { DraftNotice } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import type { KeptPhoto } from '@/service/photos';
import { discardPhotos } from './FormPhotos';

/** The notice of a draft that may hold photos or a signature. Those cannot be typed again, so Discard asks first. */
export function KeptDraft({ photos, onDiscard }: { photos: KeptPhoto[]; onDiscard(): Promise<unknown> }) {
  const { t } = useWords();
  const question = useSheet();
  const discard = async () => {
    await onDiscard();
    await discardPhotos({ photos });
  };
  return (
    <>
      <DraftNotice onDiscard={() => question.show(true)} />
      {question.shown && (
        <ConfirmSheet
          title={t('verdict.discardTitle')}
          body={t('verdict.discardBody')}
          action={t('common.discardDraft')}
          onConfirm={discard}
          onClose={question.close}
        />
      )}
    </>
  );
}
