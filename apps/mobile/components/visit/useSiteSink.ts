import { refuse, siteChecks, taskIdOf, type Stage } from '@ovens/domain';
import type { Intent } from '@ovens/sync';
import { useMemo } from 'react';
import type { DraftSink } from '@/components/checklist';
import { attachIntent } from '@/components/photos';
import { useLink } from '@/hooks/useRecords';
import { newId } from '@/platform/ids';
import { copiesOf } from '@/service/photos';

/**
 * Records what is entered for the site on each of a visit's ovens, as one edit an oven.
 * @param ovenIds the units' ids, with commas between.
 */
export function useSiteSink(anchorId: string, stage: Stage, ovenIds: string): DraftSink {
  const { engine, folder } = useLink();
  return useMemo(() => {
    // This is read at the tap, since a colleague's No may have arrived after the row was drawn.
    const ovensAsking = (checkId: string) => {
      const tasks = ovenIds.split(',').flatMap((unitId) => engine.view.task(taskIdOf(unitId, stage)) ?? []);
      const check = siteChecks(tasks, engine.status.profile.id).find(({ id }) => id === checkId);
      if (!check) throw refuse('changed_meanwhile');
      return check.ovens;
    };
    return {
      draftKey: `visit/${anchorId}/${stage}`,
      async answer(given) {
        const groupId = newId();
        const intents = ovensAsking(given.itemId).map(({ task: { id, unitId, attempt }, item }): Intent => {
          // `was` is fixed here, so that an answer which arrives while this one waits its turn is not written over.
          const answer = { ...given, itemId: item.id, was: item.value, groupId };
          return { type: 'answer', id, unitId, body: { attempt, answers: [answer] } };
        });
        await engine.submitEach(intents);
      },
      async attach(photo, row) {
        const ovens = ovensAsking(row.id);
        const photos = [photo, ...(await copiesOf(folder, photo, ovens.length - 1))];
        await engine.submitEach(
          ovens.map(({ task, item }, index) => attachIntent(task, { ...(photos[index] ?? photo), itemId: item.id }))
        );
      }
    };
  }, [anchorId, engine, folder, ovenIds, stage]);
}
