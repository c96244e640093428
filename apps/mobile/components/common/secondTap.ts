import type { GestureResponderEvent } from 'react-native';

/** A glove's second tap begins up to 300 ms after the first, and a tap is counted when the finger lifts. */
export const SECOND_TAP_MS = 450;
/** How far a finger that was not aimed again can drift, in dp. Two targets' centres are at least 48 apart. */
export const SECOND_TAP_DRIFT = 32;

let lastTap: { x: number; y: number; at: number } | undefined;

/**
 * Whether this tap only repeats the last one: in the same place, and too soon to have been aimed. It would land on
 * whatever the first tap put under the finger, such as another button or a row of the screen behind.
 * A key press or a screen reader's action has no place, so it always counts.
 */
function isSecondTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) return false;
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  // The touch's own time is used, because a busy phone can handle the second tap long after it happened.
  // A phone puts that time on the native event, and a browser on React's.
  const at = timestamp ?? event.timeStamp;
  if (lastTap && at - lastTap.at < SECOND_TAP_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < SECOND_TAP_DRIFT) {
    return true;
  }
  lastTap = { x, y, at };
  return false;
}

/** Typing shows that the hand has moved on, so the tap after it is never a second tap. */
export const forgetLastTap = () => void (lastTap = undefined);

/** Wraps an `onPress` so that it ignores a second tap. Every shared control does this already. */
export const ignoringSecondTap = (onPress: () => unknown) => (event?: GestureResponderEvent) => {
  if (!isSecondTap(event)) onPress();
};
