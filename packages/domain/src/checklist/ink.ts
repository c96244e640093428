export interface Point {
  x: number;
  y: number;
}

/** The longer side, in pixels, at which an image is tested for ink. */
export const INK_SIDE = 400;
/** A mark must reach across this share of the pad's longer side. A tap does not. */
const LEAST_SPAN = 0.06;
/** How far from the paper's grey, out of 255, a pixel must be to count as ink. */
const LEAST_CONTRAST = 48;

function spans(points: Iterable<Point>, size: number): boolean {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, right, top, bottom] = [Math.min(left, x), Math.max(right, x), Math.min(top, y), Math.max(bottom, y)];
  }
  return Math.max(right - left, bottom - top) >= Math.max(4, LEAST_SPAN * size);
}

/** Whether any one stroke drawn on a pad of this width is more than a tap. */
export const strokesHaveInk = (strokes: readonly (readonly Point[])[], width: number) =>
  strokes.some((stroke) => spans(stroke, width));

/** Whether a greyscale image, one byte a pixel and flattened onto white, shows more than blank paper or a dot. */
export function imageHasInk(grey: Uint8Array, width: number): boolean {
  const paper = Uint8Array.from(grey).sort()[grey.length >> 1] ?? 0;
  const size = Math.max(width, grey.length / width);
  const ink: Point[] = [];
  grey.forEach((value, index) => {
    if (Math.abs(value - paper) >= LEAST_CONTRAST) ink.push({ x: index % width, y: Math.floor(index / width) });
  });
  return ink.length >= LEAST_SPAN * size && spans(ink, size);
}
