import { isTooShort, NOT_APPLICABLE, stopwatchText, timerValue, timingOf, type Start } from '@ovens/domain';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useMemo, useReducer } from 'react';
import { StyleSheet } from 'react-native';
import { Bar, Button, Callout, ConfirmSheet, Fill, Mono, Muted, Row, Stack, useSheet } from '@/components/common';
import { useAppTheme } from '@/constants/theme';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { followTimer, keepStopwatch, stopwatch } from '@/service/stopwatch';
import { isOffline, useQueue } from '@/store/queue';
import { Judgement } from './Judgement';
import { NotApplicable, useGive } from './Options';
import type { AnswerProps } from './types';

const TICK_MS = 500;
/** How long Start waits for the server's time, when the device's own is in doubt. */
const ASK_SERVER_MS = 1_500;

/** With no signal, nothing vouches for time spent asleep, so a screen that locked itself would hold a timer still. */
function useAwakeWithNoSignal(isTiming: boolean): void {
  const tag = useId();
  const needed = useQueue((queue) => isTiming && isOffline(queue));
  useEffect(() => {
    if (!needed) return;
    // Where the device will not stay awake, the time is still added at the next contact.
    const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [needed, tag]);
}

function runningIn(value: string | null): Start | null {
  const timing = timingOf(value);
  return timing?.seconds === null ? timing : null;
}

/** The seconds that a timer with this value has run, kept up to date. Null unless it is running. */
export function useSecondsRunning(value: string | null): number | null {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const running = useMemo(() => runningIn(value), [value]);
  useAwakeWithNoSignal(running !== null);
  useEffect(() => {
    if (!running) return;
    void followTimer(running);
    const ticking = setInterval(tick, TICK_MS);
    return () => clearInterval(ticking);
  }, [running]);
  return running && stopwatch.secondsSince(running);
}

/** A step that is started and stopped. Its start is an answer, so it outlives the screen and a colleague can stop it. */
export function Timer(props: AnswerProps) {
  const { t, limits } = useWords();
  const { tones } = useAppTheme();
  const { sync } = useLink();
  const { item, sink, dense, moveOn } = props;
  const give = useGive(props);
  const asking = useSheet<'stop' | 'again' | 'na'>();
  const timing = timingOf(item.value);
  const running = runningIn(item.value);
  const stoppedFrom = timing && !running ? timing.startedAt : null;
  const seconds = useSecondsRunning(item.value) ?? timing?.seconds ?? 0;
  const short = isTooShort(seconds, item);
  const isOwedTime = running !== null && stopwatch.isOwedTime(running);
  const uncertainty = running && stopwatch.uncertaintyOf(running);

  useEffect(() => {
    if (stoppedFrom) stopwatch.forget(stoppedFrom);
  }, [stoppedFrom]);

  const save = async (value: string) => {
    await sink.answer({ itemId: item.id, value });
    moveOn(item.id, value);
  };
  const start = async () => {
    if (!stopwatch.knowsTheTime()) await Promise.race([sync(), new Promise((done) => setTimeout(done, ASK_SERVER_MS))]);
    const started = stopwatch.start();
    await keepStopwatch();
    await save(timerValue({ ...started, seconds: null }));
  };
  const stop = async () => {
    if (running) await save(timerValue({ ...running, seconds: stopwatch.secondsSince(running) }));
  };
  const setNotApplicable = () => give(NOT_APPLICABLE);

  const button = () => {
    if (!timing) return <Button mode="filled" compact={dense} icon="play" label={t('timer.start')} onPress={start} />;
    if (!running) return <Button icon="restart" label={t('timer.again')} onPress={() => asking.show('again')} />;
    return (
      <Button
        mode="filled"
        compact={dense}
        tone={short ? 'neutral' : 'good'}
        icon="stop"
        label={t('timer.stop')}
        onPress={short ? () => asking.show('stop') : stop}
      />
    );
  };
  return (
    <Stack gap="xs">
      <Row style={dense ? undefined : styles.roomy}>
        <Fill role="timer" aria-label={item.label} style={styles.figure}>
          <Mono size={26} color={timing && !short ? tones.good.strong : undefined}>
            {stopwatchText(seconds)}
          </Mono>
          <Bar share={Math.min(1, seconds / (item.leastSeconds ?? 1))} tone={short ? 'info' : 'good'} height={6} />
        </Fill>
        {button()}
        <NotApplicable item={item} dense={dense} onChoose={timing ? () => asking.show('na') : setNotApplicable} />
      </Row>
      <Judgement item={item} dense={dense} />
      {isOwedTime && <Muted>{t('timer.inDoubt')}</Muted>}
      {uncertainty && <Muted>{t(`timer.uncertain.${uncertainty}`)}</Muted>}
      {asking.shown && (
        <ConfirmSheet
          title={t(asking.shown === 'stop' ? 'timer.stopTitle' : 'timer.discardTitle')}
          body={asking.shown === 'stop' ? t('timer.stopBody', { limits: limits(item) }) : t('timer.discardBody')}
          action={t(`timer.confirm.${asking.shown}`)}
          onConfirm={{ stop, again: start, na: setNotApplicable }[asking.shown]}
          onClose={asking.close}
        >
          {asking.shown === 'stop' && isOwedTime && <Callout tone="warn" title={t('timer.stopInDoubt')} />}
          {asking.shown === 'stop' && uncertainty === 'adopted' && (
            <Callout tone="warn" title={t('timer.uncertain.adopted')} />
          )}
        </ConfirmSheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ roomy: { minHeight: 60 }, figure: { gap: 2 } });
