import type { Hold, Unit } from '@ovens/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/common';
import { Holds } from '@/components/unit';
import { RADIUS, useAppTheme } from '@/constants/theme';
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
  const isPlaced = ({ id }: Hold) => placed.some((hold) => hold.id === id);
  if (!answering && (holds.length !== placed.length || !holds.every(isPlaced))) setPlaced(holds);
  return {
    /** While a checklist is open, these include any that have been released since. */
    atTop: placed.map((hold) => holds.find(({ id }) => id === hold.id) ?? hold),
    arrived: holds.findLast((hold) => !isPlaced(hold)),
    place: () => setPlaced(holds)
  };
}

/** A hold that is released keeps its height, so that the rows below it stay where they are. */
function KeptHold({ unit, hold }: { unit: Unit; hold: Hold }) {
  const { t } = useWords();
  const { soft } = useAppTheme().tones.good;
  const [height, setHeight] = useState<number>();
  const isOpen = unit.holds.some(({ id }) => id === hold.id);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={!isOpen && [styles.released, { minHeight: height, backgroundColor: soft }]}
    >
      <Holds unit={{ ...unit, held: undefined, holds: isOpen ? [hold] : [] }} />
      {!isOpen && <Callout tone="good" title={t('edits.releaseHold')} />}
    </View>
  );
}

export function HoldsAtTop({ unit, holds, answering }: { unit: Unit; holds: Hold[]; answering: boolean }) {
  if (!answering) return <Holds unit={{ ...unit, holds }} />;
  return holds.map((hold) => <KeptHold key={hold.id} unit={unit} hold={hold} />);
}

const styles = StyleSheet.create({ released: { justifyContent: 'center', borderRadius: RADIUS } });
