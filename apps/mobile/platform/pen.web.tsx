// A browser has pointers and a canvas of its own. The phone's libraries would be a tenth of the first load.
import { useRef, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PenProps, PictureOf } from './types';

export const GestureRoot = ({ children }: { children: ReactNode }) => <View style={styles.root}>{children}</View>;

export function Pen({ onPoint, onLift, children }: PenProps) {
  // The first touch on the pad draws. The browser's primary touch may be a thumb that holds the edge of the screen.
  const drawing = useRef<number>(null);
  const move = ({ currentTarget, pointerId, clientX, clientY }: PointerEvent) => {
    if (pointerId !== drawing.current) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPoint({ x: clientX - left, y: clientY - top });
  };
  const press = (event: PointerEvent) => {
    // A palm that comes down beside the finger must not draw.
    if (drawing.current !== null || event.button !== 0) return;
    drawing.current = event.pointerId;
    event.currentTarget.setPointerCapture(event.pointerId);
    move(event);
  };
  const lift = ({ pointerId }: PointerEvent) => {
    if (pointerId !== drawing.current) return;
    drawing.current = null;
    onLift();
  };
  return (
    <div style={PAD} onPointerDown={press} onPointerMove={move} onPointerUp={lift} onPointerCancel={lift}>
      {children}
    </div>
  );
}

export const pictureOf: PictureOf = async ({ path, width, height, paper, ink, thickness }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const brush = canvas.getContext('2d');
  if (!brush) throw new Error('The browser gave no canvas');
  brush.fillStyle = paper;
  brush.fillRect(0, 0, width, height);
  brush.strokeStyle = ink;
  brush.lineWidth = thickness;
  brush.lineCap = 'round';
  brush.lineJoin = 'round';
  brush.stroke(new Path2D(path));
  return canvas.toDataURL('image/png');
};

/** Without these, a stroke would scroll the page or select its text. */
const PAD = { touchAction: 'none', userSelect: 'none', WebkitUserSelect: 'none' } as const;
const styles = StyleSheet.create({ root: { flex: 1 } });
