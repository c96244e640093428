import type { Template } from '@ovens/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ConfirmSheet, Entry, useSheet } from '@/components/common';
import { useIsInFront } from '@/components/navigation';
import { useWords } from '@/hooks/useWords';
import { templateService } from '@/service/resources';
import { toast } from '@/store/toast';

/** Offers to move the tests that are not yet begun to the lists in force. It draws nothing while there are none. */
export function OutdatedTests({ templates }: { templates: readonly Template[] }) {
  const { t } = useWords();
  const asking = useSheet();
  // The server reads every open test for this, so it is asked when a list changes, and not at every answer.
  const inForce = templates.filter(({ stage }) => stage === 'production').map(({ id, revision }) => [id, revision]);
  const { data, refetch } = useQuery({
    queryKey: ['outdated-tests', inForce],
    queryFn: templateService.outdatedTests,
    // A list that was just saved reaches the phone a moment later. The row must not blink out under a finger then.
    placeholderData: keepPreviousData,
    enabled: useIsInFront()
  });
  if (!data?.count) return null;

  const move = async () => {
    try {
      toast(t('outdated.moved', await templateService.moveOutdatedTests()));
    } finally {
      await refetch();
    }
  };
  return (
    <>
      <Entry
        icon="update"
        title={t('outdated.title', data)}
        detail={t('outdated.offer')}
        onPress={() => asking.show(true)}
      />
      {asking.shown && (
        <ConfirmSheet
          tone="info"
          title={t('outdated.title', data)}
          body={t('outdated.body')}
          action={t('outdated.move', data)}
          onConfirm={move}
          onClose={asking.close}
        />
      )}
    </>
  );
}
