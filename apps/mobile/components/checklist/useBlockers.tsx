import { Refusal, type Obstacle } from '@ovens/domain';
import { Button, Entry, Sheet, useSheet } from '@/components/common';
import { useSaveTyping, type Refused } from '@/components/form';
import { Footer, useAnchors } from '@/components/navigation';
import { useWords } from '@/hooks/useWords';

type Guarded = () => Promise<Obstacle[] | void> | Obstacle[] | void;

/** A blocked action stays tappable. It names each blocker, goes to the first, and each one leads to its place. */
export function useBlockers() {
  const { t, reason } = useWords();
  const anchors = useAnchors();
  const saveTyping = useSaveTyping();
  const sheet = useSheet<{ action: string; blockers: Refused[] }>();

  const worded = (obstacle: Obstacle & { field?: string }): Refused => ({
    id: obstacle.itemId ?? obstacle.field ?? String(obstacle.params?.field ?? 'top'),
    message: reason(obstacle)
  });
  const block = (action: string, blockers: Refused[]) => {
    if (blockers[0]) anchors.reveal(blockers[0].id);
    sheet.show({ action, blockers });
  };

  /** Saves what is typed, then runs the work. Blocked work either returns its blockers or throws a refusal. */
  async function guard(action: string, work: Guarded, despiteTyping = false) {
    const refused = await saveTyping();
    if (refused.length && !despiteTyping) return block(action, refused);
    try {
      const obstacles = await work();
      if (obstacles?.length) block(action, obstacles.map(worded));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      block(action, (error.body.blockers ?? error.body.issues ?? [error.body]).map(worded));
    }
  }

  const go = (id: string) => () => {
    sheet.close();
    anchors.reveal(id);
  };
  return {
    guard,
    sheet: sheet.shown && (
      <Sheet title={t('task.blocked', { action: sheet.shown.action })} onClose={sheet.close}>
        {sheet.shown.blockers.map(({ id, message }, index) => (
          <Entry
            key={index}
            icon="alert-circle-outline"
            title={message}
            onPress={anchors.has(id) ? go(id) : undefined}
          />
        ))}
      </Sheet>
    )
  };
}

/** A screen's one action, with its blockers. */
export function GuardedFooter({ label, onSubmit }: { label: string; onSubmit: Guarded }) {
  const { guard, sheet } = useBlockers();
  return (
    <Footer>
      <Button grow mode="filled" label={label} onPress={() => guard(label, onSubmit)} />
      {sheet}
    </Footer>
  );
}
