import { laneOf } from '@ovens/sync';
import { useShallow } from 'zustand/react/shallow';
import { useQueue } from '@/store/queue';
import { SetbackCard } from './SetbackCard';

/** The work not applied on one unit or recipe or, with no lane, on all of them. */
export function Setbacks({ lane }: { lane?: string }) {
  const setbacks = useQueue(
    useShallow(({ notApplied }) =>
      notApplied.filter(({ edits }) => !lane || edits.some((edit) => laneOf(edit) === lane))
    )
  );
  return setbacks.map((setback) => <SetbackCard key={setback.id} setback={setback} named={!lane} />);
}
