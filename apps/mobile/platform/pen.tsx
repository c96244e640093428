import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { captureRef } from 'react-native-view-shot';
import type { PenProps, PictureOf } from './types';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export function Pen({ onPoint, onLift, children }: PenProps) {
  // The pen starts at a distance of 0. Otherwise the page would take the touch and scroll.
  const pan = useMemo(
    () =>
      Gesture.Pan().runOnJS(true).minDistance(0).maxPointers(1).onBegin(onPoint).onUpdate(onPoint).onFinalize(onLift),
    [onLift, onPoint]
  );
  return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}

export const pictureOf: PictureOf = async ({ view }) => {
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
  return /^\w+:/.test(uri) ? uri : `file://${uri}`;
};
