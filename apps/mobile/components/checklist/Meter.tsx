import { inTheWay, isFailing, progressOf, tally, type Attachment, type ChecklistItem } from '@ovens/domain';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Bar, Button, dotted, Fill, IconButton, Mono, Row } from '@/components/common';
import { useAnchors } from '@/components/navigation';
import { BAR_FONT_SCALE, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { useWords } from '@/hooks/useWords';

interface MeterProps {
  items: readonly ChecklistItem[];
  photos: readonly Attachment[];
  /** The rows and fields where the person's edit clashed with a colleague's. */
  clashes?: readonly string[];
}

/** Live progress, and a jump to the next clash or else to each thing missing or failing in turn. */
export function Meter({ items, photos, clashes = [] }: MeterProps) {
  const { t } = useWords();
  const { tones } = useAppTheme();
  const anchors = useAnchors();
  const { largeText } = useWindowSize();
  const progress = progressOf(items);
  const { answered, required } = tally(items);
  const given = items.filter(({ value }) => value !== null).length;
  const failing = items.filter(isFailing).length;
  const waiting = inTheWay(items, photos);
  const [next] = waiting;
  const lastJump = useRef<string>(undefined);
  const jump = () => {
    const target = waiting[waiting.findIndex(({ id }) => id === lastJump.current) + 1] ?? next;
    lastJump.current = target?.id;
    if (target) anchors.moveTo(target.id);
  };
  const onward = { icon: 'arrow-down', label: t('checklist.next'), onPress: jump } as const;
  const [clash] = clashes;
  const toClash = {
    icon: 'account-multiple',
    label: t('checklist.notApplied', { count: clashes.length }),
    onPress: () => clash && anchors.reveal(clash)
  } as const;
  return (
    <Row gap="m" style={styles.meter}>
      <Fill
        role="progressbar"
        aria-label={t('checklist.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progress}
        style={styles.figure}
      >
        <Row>
          {required > 0 && <Mono>{`${progress}%`}</Mono>}
          <Text variant="bodyMedium" maxFontSizeMultiplier={BAR_FONT_SCALE} style={styles.words}>
            {dotted(
              required ? t('checklist.answered', { answered, required }) : t('checklist.noneRequired'),
              !required && `${given} / ${items.length}`,
              failing > 0 && t('checklist.failing', { count: failing })
            )}
          </Text>
        </Row>
        <Bar
          share={required ? progress / 100 : given / items.length}
          tone={failing ? 'bad' : next || !required ? 'info' : 'good'}
          height={8}
        />
      </Fill>
      {clash &&
        (largeText ? (
          <IconButton {...toClash} color={tones.bad.strong} />
        ) : (
          <Button mode="text" tone="bad" {...toClash} />
        ))}
      {next && !clash && (largeText ? <IconButton {...onward} /> : <Button mode="text" {...onward} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: TARGET.least, paddingLeft: SPACE.xs },
  words: { flex: 1, minWidth: 0 },
  figure: { gap: SPACE.xs, minWidth: '40%' }
});
