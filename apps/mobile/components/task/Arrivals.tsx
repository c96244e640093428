import { taskIdOf, type Stage, type Unit } from '@ovens/domain';
import { isEntry, type Unapplied } from '@ovens/sync';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { Button, Icon, Row } from '@/components/common';
import { useAnchors } from '@/components/navigation';
import { isClashOn } from '@/components/sync';
import type { IconName } from '@/constants/states';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { useQueue } from '@/store/queue';

/**
 * Whether the unit's Not applied card has its place at the top of the task. One for answers or photos that is made while
 * the checklist is open waits until it is asked for, or it would push another row under a finger.
 */
export function useTaskSetback(unit: Unit, stage: Stage, answering: boolean) {
  const { exists, stopsAStep, unannounced } = useQueue(
    useShallow(({ notApplied }) => {
      const entries = notApplied.find(({ lane }) => lane === unit.id)?.entries ?? [];
      return {
        exists: entries.length > 0,
        stopsAStep: entries.some(({ edit }) => !isEntry(edit.command) && !edit.file),
        // A clash is announced already, by the meter and on its own row.
        unannounced: entries.find((entry) => !isClashOn(taskIdOf(unit.id, stage), entry))
      };
    })
  );
  const [placed, setPlaced] = useState(exists);
  const atTop = exists && (placed || stopsAStep || !answering);
  if (atTop !== placed) setPlaced(atTop);
  return { atTop, arrived: atTop ? undefined : unannounced, place: () => setPlaced(true) };
}

/** Bad news that came while the checklist was open. It stands above the buttons, where it moves none of the page. */
export function Arrival({ icon, words, onShow }: { icon: IconName; words: string; onShow(): void }) {
  const { t } = useWords();
  const { soft, onSoft } = useAppTheme().tones.bad;
  const anchors = useAnchors();
  // A blocked verdict leads to the top too, and must find there what it names.
  useEffect(() => anchors.onReveal((id) => id === 'top' && onShow()), [anchors, onShow]);
  return (
    <Row role="alert" gap="m" style={[styles.notice, { backgroundColor: soft }]}>
      <Icon name={icon} color={onSoft} />
      <Text variant="titleSmall" numberOfLines={3} style={[styles.words, { color: onSoft }]}>
        {words}
      </Text>
      <Button mode="text" tone="bad" label={t('holds.show')} onPress={() => anchors.reveal('top')} />
    </Row>
  );
}

/** An answer or a photo that was refused. A conflict says in its own words that the edit was not applied. */
export function ArrivedSetback({ entry: { error }, onShow }: { entry: Unapplied; onShow(): void }) {
  const { t, reason } = useWords();
  return (
    <Arrival
      icon="cloud-alert"
      words={error?.code === 'stale' ? reason(error) : t('sync.badgeRefused')}
      onShow={onShow}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  words: { flex: 1 }
});
