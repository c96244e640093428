import type { Unapplied } from '@ovens/sync';
import { Card, ConfirmSheet, Muted } from '@/components/common';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { Differences } from './Differences';
import { useEditWords } from './useEditWords';

/**
 * What changed under a verdict, a signature or a deletion, before it is sent again.
 * @param entry as it was when the sheet opened. If more changes meanwhile, it comes back for another review.
 */
export function ReviewSheet({ entry, onClose }: { entry: Unapplied; onClose(): void }) {
  const { t } = useWords();
  const { what } = useEditWords();
  const { engine, sync } = useLink();
  const reapply = async () => {
    await engine.reapply(entry);
    void sync();
  };
  return (
    <ConfirmSheet
      title={t('sync.reviewTitle')}
      body={t('sync.reviewIntro', { what: what(entry.edit) })}
      action={t('sync.reapplyReviewed')}
      tone="info"
      onConfirm={reapply}
      onClose={onClose}
    >
      <Card>
        <Differences as="changed" differences={entry.differences} />
        {!entry.differences.length && <Muted>{t('sync.reviewNothing')}</Muted>}
      </Card>
    </ConfirmSheet>
  );
}
