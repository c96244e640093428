import { stillOpen, type Profile, type Unit } from '@ovens/domain';
import { useEffect } from 'react';
import { carryPhotos } from '@/service/carried-photos';
import { useQueue } from '@/store/queue';
import { useLink, useProfile, useRecords } from './useRecords';

const mayFallTo = ({ id, role }: Profile, { returnVisit: visit }: Unit) =>
  visit !== undefined && (visit.assigneeId === id || (visit.assigneeId === null && role === 'technician'));

const sifted = new WeakMap<Unit[], Unit[]>();

/** The hook below is asked again at each answer, so it goes through all units only when their list is a new one. */
function withReturnVisits(units: Unit[]): Unit[] {
  const found = sifted.get(units) ?? units.filter(({ returnVisit }) => returnVisit);
  sifted.set(units, found);
  return found;
}

/** Keeps the photos of this person's return visits on the phone, since a colleague took them and a kitchen has no signal. */
export function useReturnVisitPhotos(): void {
  const { folder } = useLink();
  const profile = useProfile();
  const ids = useRecords((view) =>
    withReturnVisits(view.list('unit'))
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
