import { isAwaited, isHeld, isLeftBehind, sameName } from '@ovens/domain';
import { hasDetail } from '@ovens/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ConfirmSheet,
  dotted,
  Fill,
  Icon,
  Mono,
  Muted,
  Row,
  Tag,
  Touch,
  useSheet
} from '@/components/common';
import { ReceiptSentence } from '@/components/delivery/DamageAdvice';
import { DamageDetail } from '@/components/delivery/DamageDetail';
import { Choices } from '@/components/form';
import { Place, useAnchors } from '@/components/navigation';
import { Setbacks, WaitingTag } from '@/components/sync';
import { HeldTag } from '@/components/unit';
import type { IconName } from '@/constants/states';
import { SPACE, TARGET, useAppTheme, type Tone } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { PROBLEMS, type Crate, type Mark } from './crates';
import { placeOfCrate, type Receiving } from './useReceiving';

export const MARK_LOOK: Record<Mark, { tone: Tone; icon: IconName }> = {
  received: { tone: 'good', icon: 'checkbox-marked' },
  damaged: { tone: 'bad', icon: 'alert-octagon' },
  short: { tone: 'bad', icon: 'package-variant-minus' },
  missing: { tone: 'warn', icon: 'truck-remove-outline' }
};

function Name({ crate: { unit, task, report } }: { crate: Crate }) {
  const { t } = useWords();
  const pieces = task.shipment?.pieces;
  return (
    <Fill>
      <Mono>{unit.serial}</Mono>
      <Muted>
        {dotted(
          pieces !== undefined && t('load.pieces', { count: pieces }),
          unit.model,
          sameName(report?.scannedSerial, unit.serial) && t('load.scanned')
        )}
      </Muted>
    </Fill>
  );
}

/** What is already on record for the oven, whoever gave it. */
function OnRecord({ crate: { unit, task } }: { crate: Crate }) {
  const { t, term, time } = useWords();
  const report = task.inspections?.at(-1);
  const absence = isLeftBehind(unit) ? task.shipment?.leftBehind?.at(-1) : undefined;
  const record = report ?? absence;
  if (!record && !isHeld(unit)) return null;
  return (
    <Row wrap>
      {report && (
        <Tag {...MARK_LOOK[report.condition === 'ok' ? 'received' : 'damaged']}>
          {report.refused ? t('inspection.refuse') : term('condition', report.condition)}
        </Tag>
      )}
      {!report && absence && <Tag {...MARK_LOOK.missing}>{t('load.wasMissing')}</Tag>}
      {isHeld(unit) && <HeldTag />}
      <WaitingTag lane={unit.id} />
      {record && <Muted>{dotted(record.receiverName, time(record.doneAt))}</Muted>}
    </Row>
  );
}

/** One oven of a load. A tap checks it off, and Problem opens the exceptions. */
export function CrateCard({ crate, receiving }: { crate: Crate; receiving: Receiving }) {
  const { t } = useWords();
  const { tones, colors } = useAppTheme();
  const anchors = useAnchors();
  const discarding = useSheet<{ isMissing: boolean }>();
  const [opened, setOpened] = useState(false);
  const { unit, report, mark } = crate;
  const place = placeOfCrate(crate);
  const problem = PROBLEMS.find((candidate) => candidate === mark);
  const canTick = !problem && (isAwaited(unit) || mark !== null);

  const reset = (isMissing: boolean) => {
    setOpened(false);
    return receiving.reset(crate, isMissing);
  };
  const askToReset = (isMissing: boolean) =>
    report && hasDetail(report) ? discarding.show({ isMissing }) : reset(isMissing);
  const choose = (chosen: (typeof PROBLEMS)[number]) => {
    if (chosen === 'missing') return askToReset(true);
    // The advice and the camera open under the choice, and must not do so below the edge of the screen.
    requestAnimationFrame(() => anchors.reveal(place));
    return receiving.mark(crate, chosen);
  };
  const tick = () => {
    setOpened(false);
    return receiving.mark(crate, mark ? null : 'received');
  };
  const icon = (
    <Icon
      size={32}
      name={mark ? MARK_LOOK[mark].icon : canTick ? 'checkbox-blank-outline' : 'clipboard-check-outline'}
      color={mark ? tones[MARK_LOOK[mark].tone].strong : colors.onSurfaceVariant}
    />
  );
  const isFurther = mark === 'received' && report !== undefined && hasDetail(report);
  const discarded = discarding.shown;

  return (
    <Place id={place} role="group" aria-label={unit.serial} style={styles.crate}>
      <Card style={styles.card}>
        <Row>
          {canTick ? (
            <Touch role="checkbox" aria-checked={mark === 'received'} onPress={tick} style={styles.name}>
              {icon}
              <Name crate={crate} />
            </Touch>
          ) : (
            <Row style={styles.name}>
              {icon}
              <Name crate={crate} />
            </Row>
          )}
          {canTick && <Button mode="text" tone="bad" label={t('load.problem')} onPress={() => setOpened(!opened)} />}
          {problem && <Button mode="text" label={t('load.undo')} onPress={() => askToReset(false)} />}
        </Row>
        <OnRecord crate={crate} />
        {(opened || problem) && (
          <Choices
            look="bare"
            label={t('load.problem')}
            options={PROBLEMS.map((value) => ({ value, label: t(`load.marks.${value}`), tone: MARK_LOOK[value].tone }))}
            value={problem}
            onChange={choose}
          />
        )}
        {(isFurther || (opened && !problem)) && (
          <Button
            mode="text"
            icon="clipboard-list-outline"
            label={t('load.fullReport')}
            onPress={() => router.push(`/inspection/${unit.id}`)}
          />
        )}
      </Card>
      <Setbacks lane={unit.id} />
      {mark === 'missing' && (
        <ReceiptSentence>{t('inspection.sentence.missing', { serial: unit.serial })}</ReceiptSentence>
      )}
      {report?.condition === 'damaged' && (
        <DamageDetail
          unit={unit}
          report={{ ...report, kind: report.kind ?? 'arrival' }}
          update={(change) => receiving.updateReport(crate, change)}
          placePrefix={place}
        />
      )}
      {discarded && (
        <ConfirmSheet
          title={t('load.discardTitle', { serial: unit.serial })}
          body={t('load.discardBody')}
          action={t('common.discardDraft')}
          onConfirm={() => reset(discarded.isMissing)}
          onClose={discarding.close}
        />
      )}
    </Place>
  );
}

const styles = StyleSheet.create({
  crate: { gap: SPACE.s },
  card: { paddingVertical: SPACE.s, paddingHorizontal: SPACE.m, gap: SPACE.s },
  name: { flex: 1, minWidth: 0, minHeight: TARGET.main, flexDirection: 'row', alignItems: 'center', gap: SPACE.m }
});
