import type { Hold, Unit } from '@ovens/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button, Icon, Row } from '@/components/common';
import { useAnchors } from '@/components/navigation';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useSettled } from '@/hooks/useSettled';
import { useWords } from '@/hooks/useWords';

const QUIET_HOLD_MS = 2_000;

/**
 * Splits a unit's holds into those at the top of its task and those that arrived while its checklist was being answered.
 * At the top, a new one would be out of sight, or would push another row under a finger that is already on its way.
 */
export function useTaskHolds(unit: Unit, answering: boolean) {
  // A colleague's No holds the unit only for the moment until it lands, which is not worth announcing.
  const lasting = useSettled(unit.holds, QUIET_HOLD_MS);
  const holds = unit.holds.filter(({ id, quiet }) => !quiet || lasting.some((hold) => hold.id === id));
  const [placed, setPlaced] = useState(holds);
  const isPlaced = ({ id }: Hold) => !answering || placed.some((hold) => hold.id === id);
  return {
    atTop: holds.filter(isPlaced),
    arrived: holds.findLast((hold) => !isPlaced(hold)),
    place: () => setPlaced(holds)
  };
}

/** Stands above the task's buttons, where it covers the page and moves none of it. */
export function ArrivedHold({ hold, onShow }: { hold: Hold; onShow(): void }) {
  const { t, hold: reasonOf } = useWords();
  const { soft, onSoft } = useAppTheme().tones.bad;
  const anchors = useAnchors();
  const show = () => {
    onShow();
    anchors.reveal('top');
  };
  return (
    <Row role="alert" gap="m" style={[styles.notice, { backgroundColor: soft }]}>
      <Icon name="hand-back-right" color={onSoft} />
      <Text variant="titleSmall" numberOfLines={3} style={[styles.reason, { color: onSoft }]}>
        {t('holds.reason', { reason: reasonOf(hold) })}
      </Text>
      <Button mode="text" tone="bad" label={t('holds.show')} onPress={show} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  reason: { flex: 1 }
});
