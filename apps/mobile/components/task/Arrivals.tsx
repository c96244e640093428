import { taskIdOf, type Stage, type Unit } from '@ovens/domain';
import { isEntry } from '@ovens/sync';
import { useState } from 'react';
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
  const { exists, stopsAStep, onlyClashes } = useQueue(
    useShallow(({ notApplied }) => {
      const entries = notApplied.find(({ lane }) => lane === unit.id)?.entries ?? [];
      return {
        exists: entries.length > 0,
        stopsAStep: entries.some(({ edit }) => !isEntry(edit.command) && !edit.file),
        onlyClashes: entries.every((entry) => isClashOn(taskIdOf(unit.id, stage), entry))
      };
    })
  );
  const [placed, setPlaced] = useState(exists);
  const atTop = exists && (placed || stopsAStep || !answering);
  if (atTop !== placed) setPlaced(atTop);
  // A clash is announced already, by the meter and on its own row.
  return { atTop, arrived: !atTop && !onlyClashes, place: () => setPlaced(true) };
}

/** Bad news that came while the checklist was open. It stands above the buttons, where it moves none of the page. */
export function Arrival({ icon, words, onShow }: { icon: IconName; words: string; onShow(): void }) {
  const { t } = useWords();
  const { soft, onSoft } = useAppTheme().tones.bad;
  const anchors = useAnchors();
  const show = () => {
    onShow();
    anchors.reveal('top');
  };
  return (
    <Row role="alert" gap="m" style={[styles.notice, { backgroundColor: soft }]}>
      <Icon name={icon} color={onSoft} />
      <Text variant="titleSmall" numberOfLines={3} style={[styles.words, { color: onSoft }]}>
        {words}
      </Text>
      <Button mode="text" tone="bad" label={t('holds.show')} onPress={show} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  words: { flex: 1 }
});
