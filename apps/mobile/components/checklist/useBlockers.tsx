import { Refusal, type Obstacle } from '@ovens/domain';
import { dotted, Entry, Section, Sheet, useSheet } from '@/components/common';
import { useSaveTyping, type Refused } from '@/components/form';
import { useAnchors } from '@/components/navigation';
import { placeOf } from '@/components/sync';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';

const clashedPlaces = () =>
  useQueue
    .getState()
    .notApplied.flatMap(({ entries }) => entries.filter(({ state }) => state === 'clash').map(placeOf));

export type Blocker = Obstacle & {
  field?: string;
  /** Where it leads, if not to its item or field. */
  place?: string;
  /** Which record it is about, on a screen that has several. */
  about?: string;
};

export const blockersIn = ({ body }: Refusal): Blocker[] => body.blockers ?? body.issues ?? [body];

/** An unanswered check is listed by its label alone, under one heading for them all. */
type Listed = Refused & { unanswered?: boolean };

type Guarded = () => Promise<Blocker[] | void> | Blocker[] | void;

/**
 * A blocked action stays tappable. It names each blocker, goes to the first, and each one leads to its place.
 * @param told leaves out of a blocker what this screen's reader may not know.
 */
export function useBlockers(told = (blocker: Blocker) => blocker) {
  const { t, reason } = useWords();
  const anchors = useAnchors();
  const saveTyping = useSaveTyping();
  const sheet = useSheet<{ action: string; blockers: Listed[] }>();

  const worded = (obstacle: Blocker): Listed => {
    const id = obstacle.place ?? obstacle.itemId ?? obstacle.field ?? String(obstacle.params?.field ?? 'top');
    // An entry that was refused for anything but a clash is listed at the top, since its row may have gone.
    const atTop = obstacle.code === 'own_input_refused' && !clashedPlaces().includes(id);
    const unanswered = obstacle.code === 'item_unanswered';
    const words = unanswered ? String(obstacle.params?.label) : reason(told(obstacle));
    return { id: atTop ? 'top' : id, message: dotted(obstacle.about, words), unanswered };
  };
  const block = (action: string, blockers: Listed[]) => {
    if (blockers[0]) anchors.reveal(blockers[0].id);
    sheet.show({ action, blockers });
  };

  /** Saves what is typed, then runs the work. Blocked work either returns its blockers or throws a refusal. */
  async function guard(action: string, work: Guarded) {
    const refused = await saveTyping();
    if (refused.length) return block(action, refused);
    try {
      const obstacles = await work();
      if (obstacles?.length) block(action, obstacles.map(worded));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      block(action, blockersIn(error).map(worded));
    }
  }

  const go = (id: string) => () => {
    sheet.close();
    anchors.reveal(id);
  };
  const row = ({ id, message, unanswered }: Listed, index: number) => (
    <Entry
      key={index}
      icon={unanswered ? undefined : 'alert-circle-outline'}
      title={message}
      onPress={anchors.has(id) ? go(id) : undefined}
    />
  );
  const listed = sheet.shown?.blockers ?? [];
  const gaps = listed.filter(({ unanswered }) => unanswered);
  return {
    guard,
    sheet: sheet.shown && (
      <Sheet title={t('task.blocked', { action: sheet.shown.action })} onClose={sheet.close}>
        {listed.filter(({ unanswered }) => !unanswered).map(row)}
        {gaps.length > 0 && <Section title={t('task.unanswered', { total: gaps.length })}>{gaps.map(row)}</Section>}
      </Sheet>
    )
  };
}
