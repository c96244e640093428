import { useShallow } from 'zustand/react/shallow';
import { useQueue } from '@/store/queue';
import { NotAppliedCard } from './NotAppliedCard';

/** The work not applied on one unit or recipe or, with no lane, on all of them. */
export function Setbacks({ lane, taskId }: { lane?: string; taskId?: string }) {
  const shown = useQueue(useShallow(({ notApplied }) => notApplied.filter((work) => !lane || work.lane === lane)));
  return shown.map((work) => <NotAppliedCard key={work.lane} work={work} named={!lane} taskId={taskId} />);
}
