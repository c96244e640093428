import {
  isNotApplicable,
  isOutside,
  isSpreadTooWide,
  joinReadings,
  meaningsOf,
  parseDecimal,
  readingsNeeded,
  splitReadings,
  spreadOf
} from '@ovens/domain';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { dotted, Fill, Icon, Mono, Muted, Row, Stack } from '@/components/common';
import { FieldNote, WhichNumber } from '@/components/form';
import { useFieldAt, type Focusable } from '@/components/navigation';
import { useAppTheme } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Judgement } from './Judgement';
import { NotApplicable } from './Options';
import { NumberInput, SignButton, withOtherSign } from './TypedAnswer';
import type { AnswerProps } from './types';
import { useTypedAnswer } from './useTypedAnswer';

/** On a phone, the next field hears of its focus a moment after this one has lost it. */
const FOCUS_MOVES_MS = 100;

/** Several readings, each judged as it is typed, with their spread worked out. */
export function Readings(props: AnswerProps) {
  const { t, term, decimal } = useWords();
  const { tones } = useAppTheme();
  const { item, dense } = props;
  const { field, parsed, error, hint, tookScan, scanOpener, answerWith, setNotApplicable } = useTypedAnswer(
    props,
    item.value ?? ''
  );
  const points = item.points ?? [];
  const saved = splitReadings(item.value ?? '');
  const typed = splitReadings(field.value);
  const texts = points.map((_, index) => typed[index] ?? '');
  const needed = readingsNeeded(item);
  const isSigned = item.min == null || item.min < 0;
  const firstBlank = Math.max(0, texts.indexOf(''));
  const entry = useFieldAt(item.id);
  const inputs = useRef<(Focusable | null)[]>([]);
  const focused = useRef<number | null>(null);

  const withReading = (index: number, text: string) =>
    joinReadings(texts.map((old, at) => (at === index ? text.replaceAll(';', '') : old)));
  const change = (index: number, text: string) => field.onChangeText(withReading(index, text));
  // The readings are saved together, or one that fails would go on the record again with each that followed it.
  const leave = (index: number) => {
    tookScan();
    if (focused.current === index) focused.current = null;
    setTimeout(() => focused.current === null && field.onBlur(), FOCUS_MOVES_MS);
  };
  const submit = (index: number) => {
    if (tookScan()) return;
    const endsEarly = !texts[index] && texts.filter(Boolean).length >= needed;
    const next = inputs.current[index + 1];
    if (next && !endsEarly) return next.focus();
    field.onBlur();
    field.onSubmitEditing();
  };

  const judged = { ...item, value: parsed ?? null };
  const spread = parsed && !isNotApplicable(judged) ? spreadOf(parsed) : null;
  const tooWide = Boolean(parsed && spread && isSpreadTooWide(parsed, item));
  const mayLeaveBlank = needed < points.length;
  // A dense row has one line for both the hint and the spread, so the hint stays until there is a spread to show.
  const hintOnly = dense && mayLeaveBlank && spread === null && !isNotApplicable(judged);
  return (
    <Stack gap="s" style={dense && styles.dense}>
      <Row wrap style={styles.points}>
        {points.map((point, index) => {
          const text = texts[index] ?? '';
          const reading = parseDecimal(text, point).value;
          const outside = reading !== undefined && isOutside(reading, item);
          return (
            <Stack key={point} gap="xs" style={[styles.point, dense && !isSigned && styles.densePoint]}>
              <Row gap="xs">
                <Muted small={dense}>{dotted(point, item.unit)}</Muted>
                {outside && <Icon name="alert-octagon" size={16} color={tones.bad.strong} />}
              </Row>
              <Row gap="xs">
                <Fill>
                  <NumberInput
                    ref={(input: Focusable | null) => {
                      inputs.current[index] = input;
                      if (index === firstBlank) entry(input);
                    }}
                    label={`${item.label}: ${point}`}
                    value={text === saved[index] ? decimal(text) : text}
                    aria-invalid={outside}
                    replaces={Boolean(saved[index]) && !isNotApplicable(item)}
                    outlineColor={outside ? tones.bad.strong : undefined}
                    activeOutlineColor={outside ? tones.bad.strong : undefined}
                    enterKeyHint="next"
                    dense={dense}
                    onChangeText={(next) => change(index, next)}
                    onFocus={() => (focused.current = index)}
                    onBlur={() => leave(index)}
                    onSubmitEditing={() => submit(index)}
                  />
                </Fill>
                <SignButton
                  min={item.min}
                  onPress={() => {
                    change(index, withOtherSign(text));
                    inputs.current[index]?.focus();
                  }}
                />
              </Row>
            </Stack>
          );
        })}
      </Row>
      <FieldNote error={texts.some((text) => meaningsOf(text)) ? null : error} hint={hint} />
      {points.map((point, index) => (
        <WhichNumber
          key={point}
          typed={texts[index] ?? ''}
          about={point}
          unit={item.unit}
          onChoose={(text) => answerWith(withReading(index, text))}
        />
      ))}
      <Row>
        <Fill>
          {!hintOnly && (
            <Row wrap>
              <Text variant="titleSmall">{t('checklist.spread')}</Text>
              <Mono size={dense ? 15 : undefined} color={tooWide ? tones.bad.strong : undefined}>
                {spread === null ? '—' : [decimal(spread), item.unit].filter(Boolean).join(' ')}
              </Mono>
              {isNotApplicable(judged) && <Muted>{term('answer', 'not_applicable')}</Muted>}
            </Row>
          )}
          {mayLeaveBlank && (hintOnly || !dense) && (
            <Muted small={dense}>{t('checklist.readingsNeeded', { needed })}</Muted>
          )}
        </Fill>
        <NotApplicable item={item} dense={dense} onChoose={setNotApplicable} />
      </Row>
      {scanOpener}
      <Judgement item={judged} dense={dense} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  dense: { gap: 0 },
  points: { alignItems: 'flex-end' },
  point: { flexGrow: 1, flexBasis: 108, maxWidth: 200 },
  densePoint: { flexBasis: 76, gap: 0 }
});
