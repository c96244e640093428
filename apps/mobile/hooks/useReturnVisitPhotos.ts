import { stillOpen, type Profile, type Unit } from '@ovens/domain';
import { useEffect } from 'react';
import { carryPhotos } from '@/service/carried-photos';
import { useQueue } from '@/store/queue';
import { useLink, useProfile, useRecords } from './useRecords';

const mayFallTo = ({ id, role }: Profile, { returnVisit: visit }: Unit) =>
  visit !== undefined && (visit.assigneeId === id || (visit.assigneeId === null && role === 'technician'));

/** Keeps the photos of this person's return visits on the phone, since a colleague took them and a kitchen has no signal. */
export function useReturnVisitPhotos(): void {
  const { folder } = useLink();
  const profile = useProfile();
  const ids = useRecords((view) =>
    view
      .list('unit')
      .filter((unit) => mayFallTo(profile, unit))
      .flatMap(stillOpen)
      .flatMap(({ attachmentIds }) => attachmentIds)
  );
  useEffect(() => {
    const leaving = new AbortController();
    const carry = () => void (useQueue.getState().syncedAt && carryPhotos(folder, ids, leaving.signal));
    carry();
    // A photo may reach the server long after its item, so those that are missing are asked for after each sync.
    const unsubscribe = useQueue.subscribe(
      (now, before) => ids.length > 0 && now.syncedAt !== before.syncedAt && carry()
    );
    return () => {
      leaving.abort();
      unsubscribe();
    };
  }, [folder, ids]);
}
